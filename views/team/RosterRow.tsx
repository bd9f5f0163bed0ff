import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TeamMember, TeamRosterMember } from "@/api/schema";
import { Badge } from "@/components";
import { RegistrationBadge } from "@/views/event/RegistrationBadge";
import { WrappingRow } from "./WrappingRow";
import { getMemberRowContent } from "./memberRowContent";

interface MemberStatusRowProps {
  member: TeamMember;
  badge: ReactNode;
}

export const MemberStatusRow = ({ member, badge }: MemberStatusRowProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <WrappingRow accessible role="group" {...getMemberRowContent(member, t)} trailing={badge} />
  );
};

/** A member with what the captain may know of their registration. */
export const RosterRow = ({ member }: { member: TeamRosterMember }): ReactElement => {
  const { t } = useTranslation();
  const { registration, isRegisteredSeparately } = member;
  const title = t(
    isRegisteredSeparately ? "team.skipReasons.already_registered" : "team.register.notRegistered",
  );

  return (
    <MemberStatusRow
      member={member}
      badge={
        registration ? (
          <RegistrationBadge {...registration} />
        ) : (
          <Badge color="textSecondary" title={title} />
        )
      }
    />
  );
};
