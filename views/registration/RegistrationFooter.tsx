import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useRegister } from "@/api/registrations";
import type { Event, Registration } from "@/api/schema";
import { Button, Column, ScreenFooter, Text, showErrorToast, showSuccessToast } from "@/components";
import { getEventStatus } from "@/models/event";
import { isRegistrationOpen } from "@/models/registration";
import { useFormatter } from "@/utils/formatter";
import { useDoubleTapGuard } from "@/utils/useDoubleTapGuard";
import { useNow } from "@/utils/useNow";
import { RegisterButton } from "@/views/team/RegisterButton";
import { ShowTicketButton } from "@/views/tickets/ShowTicketButton";
import { CancelRegistrationSheet } from "./CancelRegistrationSheet";

const RegisterAction = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();
  const register = useRegister(event);
  const joinsWaitlist = event.remainingCapacity === 0 && event.approvalMode === "auto";
  const title = t(event.myRegistration ? "registration.registerAgain" : "registration.register");

  const handleRegister = (): void => {
    // Success unmounts this component, which would drop the callbacks of `mutate`.
    register.mutateAsync().then(({ bookingCode }) => {
      showSuccessToast(t(bookingCode ? "registration.ticketReady" : "registration.sent"));
    }, showErrorToast);
  };

  return (
    <RegisterButton
      event={event}
      title={joinsWaitlist ? t("registration.joinWaitlist") : title}
      busyTitle={t("registration.registering")}
      isBusy={register.isPending}
      onRegisterSelf={handleRegister}
    />
  );
};

const CancelAction = (props: { event: Event; registration: Registration }): ReactElement => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The button appears where Register was.
  const isNewButton = useDoubleTapGuard("cancel");

  return (
    <>
      <Button
        flex
        variant="secondary"
        title={t("registration.cancel")}
        disabled={isNewButton}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CancelRegistrationSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

const NextAction = ({ event, now }: { event: Event; now: number }): ReactElement => {
  const { t } = useTranslation();
  const registration = event.myRegistration;

  if (registration?.bookingCode) {
    return <ShowTicketButton flex registrationId={registration.id} />;
  }
  if (registration?.status === "rejected") {
    return (
      <Button
        flex
        variant="secondary"
        title={t("registration.findAnotherGame")}
        onPress={() => router.dismissTo("/")}
      />
    );
  }
  if (!isRegistrationOpen(event, now)) {
    return (
      <Text flex variant="label" color="textSecondary" align="right">
        {t("registration.closed")}
      </Text>
    );
  }
  return registration?.status === "pending" ? (
    <CancelAction event={event} registration={registration} />
  ) : (
    <RegisterAction event={event} />
  );
};

export const RegistrationFooter = ({ event }: { event: Event }): ReactElement | null => {
  const { t } = useTranslation();
  const { formatFee } = useFormatter();
  const now = useNow();

  if (getEventStatus(event, now) !== "published") {
    return null;
  }
  return (
    <ScreenFooter>
      <Column accessible style={{ minWidth: "25%", maxWidth: "45%" }}>
        <Text variant="section">{formatFee(event.feeCents)}</Text>
        {event.feeCents > 0 && <Text variant="caption">{t("registration.paidAtField")}</Text>}
      </Column>
      <NextAction event={event} now={now} />
    </ScreenFooter>
  );
};
