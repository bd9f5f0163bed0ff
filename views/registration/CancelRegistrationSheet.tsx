import TicketX from "lucide-react-native/icons/ticket-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCancelRegistration } from "@/api/registrations";
import type { Event, Registration } from "@/api/schema";
import { MutationSheet } from "@/components";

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
  const cancelRegistration = useCancelRegistration(event, registration.id);

  return (
    <MutationSheet
      icon={TicketX}
      title={t("registration.cancellation.title")}
      message={t(
        registration.status === "approved"
          ? "registration.cancellation.approvedMessage"
          : "registration.cancellation.pendingMessage",
      )}
      confirmTitle={t("registration.cancel")}
      busyTitle={t("registration.cancellation.busy")}
      mutation={cancelRegistration}
      successMessage={t("registration.cancellation.done")}
      onClose={onClose}
    />
  );
};
