import TicketX from "lucide-react-native/icons/ticket-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCancelRegistration } from "@/api/registrations";
import type { Event, Registration } from "@/api/schema";
import { ConfirmSheet, showErrorToast, showSuccessToast } from "@/components";

interface CancelRegistrationSheetProps {
  event: Event;
  registration: Registration;
  onClose: () => void;
}

export const CancelRegistrationSheet = ({
  event,
  registration,
  onClose,
}: CancelRegistrationSheetProps): ReactElement => {
  const { t } = useTranslation();
  const cancelRegistration = useCancelRegistration(event);

  const handleConfirm = (): void => {
    // Unlike the callbacks of `mutate`, these also run after the sheet was dismissed.
    cancelRegistration.mutateAsync(registration.id).then(() => {
      showSuccessToast(t("registration.cancellation.done"));
      onClose();
    }, showErrorToast);
  };

  return (
    <ConfirmSheet
      icon={TicketX}
      title={t("registration.cancellation.title")}
      message={t(
        registration.status === "approved"
          ? "registration.cancellation.approvedMessage"
          : "registration.cancellation.pendingMessage",
      )}
      confirmTitle={t("registration.cancel")}
      busyTitle={t("registration.cancellation.busy")}
      isBusy={cancelRegistration.isPending}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};
