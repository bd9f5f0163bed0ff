import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TeamMember, TeamRosterMember } from "@/api/schema";
import { Badge, Row, Text, spacing } from "@/components";
import { RegistrationBadge } from "@/views/event/RegistrationBadge";
import { getMemberRowContent } from "./memberRowContent";

interface MemberStatusRowProps {
  member: TeamMember;
  badge: ReactNode;
}

/** Unlike the `trailing` of a ListRow, `badge` moves under a name that leaves it no room. */
export const MemberStatusRow = ({ member, badge }: MemberStatusRowProps): ReactElement => {
  const { t } = useTranslation();
  const { leading, title } = getMemberRowContent(member, t);

  return (
    <Row accessible role="group" gap="md" style={{ paddingHorizontal: 14, paddingVertical: 11 }}>
      {leading}
      <Row flex wrap justify="space-between" style={{ columnGap: spacing.sm, rowGap: 2 }}>
        <Text variant="rowTitle">{title}</Text>
        {badge}
      </Row>
    </Row>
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
