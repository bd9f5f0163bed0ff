import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OrganizerRegistration } from "@/api/schema";
import { Card, Row, Sheet, Text, spacing } from "@/components";
import { formatBookingCode } from "@/models/bookingCode";
import { StatusHistory } from "@/views/registration/StatusHistory";
import { PlayerSummary, getPlayerName } from "./PlayerSummary";

const Property = ({ label, value }: { label: string; value?: string }): ReactElement | null =>
  value ? (
    <Row wrap justify="space-between" style={{ columnGap: spacing.md }}>
      <Text variant="caption">{label}</Text>
      <Text selectable>{value}</Text>
    </Row>
  ) : null;

interface PlayerSheetProps {
  registration: OrganizerRegistration;
  onClose: () => void;
}

/** The details of one registration. `children` are its buttons. */
export const PlayerSheet = ({
  registration,
  onClose,
  children,
}: PropsWithChildren<PlayerSheetProps>): ReactElement => {
  const { t } = useTranslation();
  const { email, teamName, bookingCode, rejectionReason } = registration;

  return (
    <Sheet title={getPlayerName(t, registration)} hidesTitle onClose={onClose}>
      <Row gap="md">
        <PlayerSummary registration={registration} />
      </Row>
      <Card>
        <Property label={t("registration.player.email")} value={email} />
        <Property label={t("registration.player.team")} value={teamName} />
        <Property
          label={t("registration.player.bookingCode")}
          value={bookingCode && formatBookingCode(bookingCode)}
        />
        <Property label={t("registration.player.rejectionReason")} value={rejectionReason} />
      </Card>
      <StatusHistory registration={registration} />
      <Row gap="md">{children}</Row>
    </Sheet>
  );
};
