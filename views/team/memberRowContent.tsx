import type { TFunction } from "i18next";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { buildImageUri } from "@/api/images";
import type { TeamMember } from "@/api/schema";
import { Avatar, IconCircle } from "@/components";

/** A member has neither a name nor an email when a previous captain invited them. */
export const getMemberName = (member: TeamMember, t: TFunction): string =>
  member.displayName ?? member.email ?? t("team.members.unnamed");

/** Returns the props that identify `member` in a ListRow or an OptionRow. */
export const getMemberRowContent = (
  member: TeamMember,
  t: TFunction,
): { title: string; leading: ReactElement } => ({
  title: getMemberName(member, t),
  leading: member.displayName ? (
    <Avatar name={member.displayName} imageUri={buildImageUri(member.avatarUrl)} />
  ) : (
    <IconCircle icon={Mail} color="textSecondary" />
  ),
});
