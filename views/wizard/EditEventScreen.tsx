import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components";
import { createEventForm } from "@/models/eventForm";
import { EventWizard } from "./EventWizard";
import { OwnedEventLoader, OwnedFieldsLoader } from "./WizardLoader";

const ClosedEventScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen kind="modal" title={t("wizard.editTitle")}>
      <EmptyState
        icon={CalendarX}
        title={t("wizard.closedTitle")}
        message={t("wizard.closedMessage")}
        action={{
          title: t("organize.duplicateToDate"),
          onPress: () => router.replace(`/events/${eventId}/duplicate`),
        }}
      />
    </Screen>
  );
};

export const EditEventScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const title = t("wizard.editTitle");

  return (
    <OwnedEventLoader title={title} eventId={eventId}>
      {(event) =>
        event.status === "finished" || event.status === "cancelled" ? (
          <ClosedEventScreen eventId={eventId} />
        ) : (
          <OwnedFieldsLoader title={title}>
            {(fields) => (
              <EventWizard
                title={title}
                fields={fields}
                storageKey={eventId}
                initialValues={createEventForm(event)}
                editedEvent={event}
              />
            )}
          </OwnedFieldsLoader>
        )
      }
    </OwnedEventLoader>
  );
};
