import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { createDefaultEventForm } from "@/models/eventForm";
import { EventWizard } from "./EventWizard";
import { OwnedFieldsLoader } from "./WizardLoader";

/** `fieldId` preselects one of the user's fields. */
export const NewEventScreen = ({ fieldId }: { fieldId?: string }): ReactElement => {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const title = t("organize.newEvent");

  return (
    <OwnedFieldsLoader title={title}>
      {(fields) => (
        <EventWizard
          title={title}
          fields={fields}
          storageKey="new"
          initialValues={createDefaultEventForm(
            fields.find(({ id }) => id === fieldId) ?? fields[0],
            openedAt,
          )}
        />
      )}
    </OwnedFieldsLoader>
  );
};
