import History from "lucide-react-native/icons/history";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Event, Registration } from "@/api/schema";
import { Card, Row, Sheet, Text, TextButton, spacing } from "@/components";
import { getEventStatus } from "@/models/event";
import { getDisplayStatus, isRegistrationOpen } from "@/models/registration";
import { formatTime } from "@/utils/athensTime";
import { useNow } from "@/utils/useNow";
import { RegistrationBadge } from "@/views/event/RegistrationBadge";
import { CancelRegistrationSheet } from "./CancelRegistrationSheet";
import { OverlapWarning } from "./OverlapWarning";
import { StatusHistory } from "./StatusHistory";
import { StatusTracker } from "./StatusTracker";

interface StatusCardProps {
  event: Event;
  registration: Registration;
  now: number;
}

const StatusCard = ({ event, registration, now }: StatusCardProps): ReactElement => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"history" | "cancel" | null>(null);

  const status = getDisplayStatus(registration);
  const isPublished = getEventStatus(event, now) === "published";
  const isOpen = isRegistrationOpen(event, now);
  const canCancel = status === "approved" && isOpen;
  const hasNextAction = status === "cancelled" ? isOpen : isPublished;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between" aria-live="polite">
        <Text variant="rowTitle" role="heading">
          {isPublished ? t(`registration.headings.${status}`) : t("registration.yourRegistration")}
        </Text>
        <RegistrationBadge {...registration} />
      </Row>
      {registration.teamName && (
        <Text variant="caption">
          {t("team.register.withTeam", { name: registration.teamName })}
        </Text>
      )}
      {isPublished && <StatusTracker registration={registration} />}
      {registration.rejectionReason && (
        <Text selectable>{t("registration.quote", { text: registration.rejectionReason })}</Text>
      )}
      {hasNextAction && (
        <Text variant="caption">
          {t(`registration.nextActions.${status}`, { time: formatTime(event.arrivalAt) })}
        </Text>
      )}
      <Row wrap justify="space-between" style={styles.actions}>
        <TextButton
          icon={History}
          title={t("registration.history")}
          onPress={() => setOpenSheet("history")}
        />
        {/* While the registration is pending, this action is in the footer. */}
        {canCancel && (
          <TextButton
            color="error"
            title={t("registration.cancel")}
            onPress={() => setOpenSheet("cancel")}
          />
        )}
      </Row>
      {openSheet === "history" && (
        <Sheet title={t("registration.history")} onClose={closeSheet}>
          <StatusHistory registration={registration} />
        </Sheet>
      )}
      {openSheet === "cancel" && canCancel && (
        <CancelRegistrationSheet event={event} registration={registration} onClose={closeSheet} />
      )}
    </Card>
  );
};

/** The viewer's registration for `event`, and a warning about their other games at that time. */
export const RegistrationCard = ({ event }: { event: Event }): ReactElement => {
  const now = useNow();
  const registration = event.myRegistration;

  return (
    <>
      {registration && <StatusCard event={event} registration={registration} now={now} />}
      {isRegistrationOpen(event, now) && registration?.status !== "rejected" && (
        <OverlapWarning event={event} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { columnGap: spacing.md, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
