import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Attendee } from "@/api/schema";
import { Avatar, Column, IconCircle, Row, Text, spacing } from "@/components";
import { formatTeamAndCode, getAttendeeName } from "./checkInText";

export const AttendeeAvatar = ({ attendee }: { attendee: Attendee }): ReactElement =>
  attendee.displayName ? (
    <Avatar name={attendee.displayName} />
  ) : (
    <IconCircle icon={UserRound} color="textSecondary" />
  );

interface AttendeeHeaderProps {
  attendee: Attendee;
  badge?: ReactNode;
}

export const AttendeeHeader = ({ attendee, badge }: AttendeeHeaderProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Row gap="md">
      <AttendeeAvatar attendee={attendee} />
      <Column flex>
        <Row wrap justify="space-between" style={{ columnGap: spacing.sm }}>
          <Text variant="section" role="heading" numberOfLines={2}>
            {getAttendeeName(t, attendee)}
          </Text>
          {badge}
        </Row>
        <Text variant="caption">{formatTeamAndCode(attendee)}</Text>
      </Column>
    </Row>
  );
};
