import Megaphone from "lucide-react-native/icons/megaphone";
import Send from "lucide-react-native/icons/send";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCreateAnnouncement } from "@/api/registrations";
import type { Event } from "@/api/schema";
import { useEventWithOfflineCopy } from "@/api/tickets";
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  EmptyState,
  FormTextField,
  type QueryState,
  QueryView,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StaleDataNotice,
  showFormError,
  showSuccessToast,
} from "@/components";
import { getEventStatus } from "@/models/event";
import { useNow } from "@/utils/useNow";
import { createLengthValidator } from "@/utils/validation";
import { AnnouncementList } from "./AnnouncementList";

const validateText = createLengthValidator(1, 4000);

interface AnnouncementsProps {
  event: Event;
  query: QueryState<Event>;
}

const Announcements = ({ event, query }: AnnouncementsProps): ReactElement => {
  const { t } = useTranslation();
  const now = useNow();
  const createAnnouncement = useCreateAnnouncement(event.id);
  const form = useForm({ defaultValues: { text: "" } });
  const [isConfirming, setIsConfirming] = useState(false);

  const canSend = event.viewerRole === "organizer" && getEventStatus(event, now) === "published";
  const recipientCount = event.occupiedCount + event.pendingCount;
  const requestConfirmation = form.handleSubmit(() => setIsConfirming(true));

  const handleSend = (): void =>
    createAnnouncement.mutate(form.getValues("text"), {
      onSuccess: () => {
        form.reset();
        showSuccessToast(t("registration.announcements.sent"));
      },
      onError: (error) => showFormError(form, error),
      onSettled: () => setIsConfirming(false),
    });

  return (
    <>
      <ScreenScrollView onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        {canSend && (
          <FormTextField
            control={form.control}
            name="text"
            validate={validateText}
            multiline
            label={t("registration.announcements.label")}
            placeholder={t("registration.announcements.placeholder")}
            hint={t("registration.announcements.hint")}
          />
        )}
        {event.announcements.length > 0 ? (
          <AnnouncementList announcements={event.announcements} />
        ) : (
          <EmptyState
            icon={Megaphone}
            title={t("registration.announcements.empty")}
            message={t("registration.announcements.emptyHint")}
          />
        )}
      </ScreenScrollView>
      {canSend && (
        <ScreenFooter>
          <Button
            flex
            icon={Send}
            title={t("registration.announcements.send")}
            onPress={() => void requestConfirmation()}
          />
        </ScreenFooter>
      )}
      {isConfirming && (
        <ConfirmSheet
          icon={Megaphone}
          isDestructive={false}
          title={t("registration.announcements.confirmTitle", { count: recipientCount })}
          message={t("registration.announcements.confirmMessage")}
          confirmTitle={t("registration.announcements.confirm")}
          busyTitle={t("registration.announcements.sending")}
          isBusy={createAnnouncement.isPending}
          onConfirm={handleSend}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </>
  );
};

export const AnnouncementsScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const query = useEventWithOfflineCopy(eventId);

  return (
    <Screen title={t("organize.announcements")} subtitle={query.data?.title}>
      <QueryView query={query}>
        {(event) => <Announcements event={event} query={query} />}
      </QueryView>
    </Screen>
  );
};
