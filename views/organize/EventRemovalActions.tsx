import CalendarX from "lucide-react-native/icons/calendar-x";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCancelEvent, useDeleteEvent } from "@/api/events";
import type { Event } from "@/api/schema";
import {
  ConfirmSheet,
  FormTextField,
  ListGroup,
  ListRow,
  MutationSheet,
  showFormError,
} from "@/components";
import { useDismissTo } from "@/utils/useDismissTo";
import { createLengthValidator } from "@/utils/validation";

const validateReason = createLengthValidator(1, 500);

export const EventRemovalActions = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();
  const cancelEvent = useCancelEvent(event.id);
  const dismissTo = useDismissTo();
  const deleteEvent = useDeleteEvent(event.id);
  const form = useForm({ defaultValues: { reason: "" } });
  const [openSheet, setOpenSheet] = useState<"cancel" | "delete" | null>(null);

  const canCancel = event.status === "published" || event.status === "finished";
  const canDelete = event.status === "cancelled" || event.occupiedCount === 0;
  const closeSheet = (): void => setOpenSheet(null);

  const submitCancellation = form.handleSubmit(({ reason }) =>
    cancelEvent.mutate(reason, {
      onSuccess: closeSheet,
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <>
      <ListGroup>
        {canCancel && (
          <ListRow
            icon={CalendarX}
            titleColor="error"
            title={t("organize.cancelEvent")}
            onPress={() => setOpenSheet("cancel")}
          />
        )}
        {canDelete && (
          <ListRow
            icon={Trash}
            titleColor="error"
            title={t("organize.deleteEvent")}
            onPress={() => setOpenSheet("delete")}
          />
        )}
      </ListGroup>
      {openSheet === "cancel" && (
        <ConfirmSheet
          icon={CalendarX}
          title={t("organize.cancelTitle")}
          message={t(
            event.status === "finished"
              ? "organize.cancelFinishedMessage"
              : "organize.cancelMessage",
          )}
          confirmTitle={t("organize.cancelEvent")}
          busyTitle={t("organize.cancelling")}
          isBusy={cancelEvent.isPending}
          onConfirm={() => void submitCancellation()}
          onClose={closeSheet}
        >
          <FormTextField
            control={form.control}
            name="reason"
            validate={validateReason}
            label={t("organize.cancelReason")}
            placeholder={t("organize.cancelReasonExample")}
          />
        </ConfirmSheet>
      )}
      {openSheet === "delete" && (
        <MutationSheet
          icon={Trash}
          title={t("organize.deleteTitle")}
          message={t("organize.deleteMessage")}
          confirmTitle={t("organize.deleteEvent")}
          busyTitle={t("common.deleting")}
          mutation={deleteEvent}
          successMessage={t("organize.deleted")}
          onSuccess={() => dismissTo("/organize")}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
