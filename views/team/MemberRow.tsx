import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TeamMember } from "@/api/schema";
import { Icon, ListRow } from "@/components";
import { useFormatter } from "@/utils/formatter";
import { RoleBadge } from "./TeamRow";
import { getMemberRowContent } from "./memberRowContent";

interface MemberRowProps {
  member: TeamMember;
  /** Undefined unless the viewer is the captain. */
  onSelect?: (member: TeamMember) => void;
}

export const MemberRow = ({ member, onSelect }: MemberRowProps): ReactElement => {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const content = {
    ...getMemberRowContent(member, t),
    subtitle:
      member.status === "active"
        ? t("team.members.since", { month: formatPattern(member.addedAt, "MMM YYYY") })
        : t("team.members.invited"),
  };

  if (member.role === "captain") {
    return <ListRow {...content} trailing={<RoleBadge role="captain" />} />;
  }
  return (
    <ListRow
      {...content}
      trailing={onSelect && <Icon icon={Ellipsis} color="textSecondary" size={18} />}
      onPress={onSelect && (() => onSelect(member))}
    />
  );
};
