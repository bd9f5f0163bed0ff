import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Field } from "@/api/schema";
import { Icon, ListGroup, ListRow, OptionRow, Sheet } from "@/components";
import { getDefaultPartIds } from "@/models/eventForm";
import { FieldThumbnail } from "@/views/event/FieldThumbnail";
import type { WizardState } from "./useEventWizard";

const THUMBNAIL_SIZE = 40;

/** The field of the event. It opens a list when there is another field to move to. */
export const FieldRow = ({ wizard }: { wizard: WizardState }): ReactElement => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { form, fields, field, selectedParts, publishedEvent } = wizard;
  const thumbnail = (
    <FieldThumbnail size={THUMBNAIL_SIZE} field={field} bookedParts={selectedParts} />
  );

  const selectField = (option: Field): void => {
    if (option.id !== field.id) {
      form.setValue("fieldId", option.id);
      form.setValue("fieldPartIds", getDefaultPartIds(option));
    }
    setIsSheetOpen(false);
  };

  if (publishedEvent) {
    return (
      <ListRow
        leading={thumbnail}
        title={field.name}
        subtitle={t("wizard.details.fixedField")}
        trailing={<Icon icon={Lock} color="textSecondary" size={18} />}
      />
    );
  }
  return (
    <>
      <ListRow
        leading={thumbnail}
        title={field.name}
        subtitle={t("wizard.details.field")}
        onPress={fields.length > 1 ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <Sheet title={t("wizard.details.field")} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {fields.map((option) => (
              <OptionRow
                key={option.id}
                role="radio"
                leading={<FieldThumbnail size={THUMBNAIL_SIZE} field={option} />}
                title={option.name}
                subtitle={option.region}
                isSelected={option.id === field.id}
                onPress={() => selectField(option)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
};
