import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { createDuplicateForm } from "@/models/eventForm";
import { EventWizard } from "./EventWizard";
import { OwnedEventLoader, OwnedFieldsLoader } from "./WizardLoader";

export const DuplicateEventScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const title = t("wizard.duplicateTitle");

  return (
    <OwnedEventLoader title={title} eventId={eventId}>
      {(event) => (
        <OwnedFieldsLoader title={title}>
          {(fields) => (
            <EventWizard
              title={title}
              fields={fields}
              storageKey={`duplicate:${eventId}`}
              initialValues={createDuplicateForm(event, openedAt)}
              sourceEvent={event}
            />
          )}
        </OwnedFieldsLoader>
      )}
    </OwnedEventLoader>
  );
};
