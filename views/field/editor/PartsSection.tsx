import PenTool from "lucide-react-native/icons/pen-tool";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Field } from "@/api/schema";
import {
  Column,
  FormTextField,
  IconButton,
  Notice,
  Row,
  Section,
  Text,
  TextButton,
} from "@/components";
import { buildFieldLayout, isUndivided } from "@/models/fieldLayout";
import { normalizeSearchText } from "@/utils/text";
import { validateName } from "@/utils/validation";
import { formatOutlineSummary } from "@/views/field/fieldText";
import { PartSwatch } from "@/views/field/map/FieldLegend";
import { OverlapWarning } from "./OverlapWarning";
import type { FieldForm } from "./fieldForm";

const MAX_PART_COUNT = 50;

interface PartsSectionProps {
  form: FieldForm;
  /** The saved field, or undefined for a new one. */
  field?: Field;
  onDrawPart: (index: number) => void;
}

export const PartsSection = ({ form, field, onDrawPart }: PartsSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const { fields: rows, append, remove } = useFieldArray({ control, name: "parts" });
  const parts = useWatch({ control, name: "parts" });
  const wholeFieldPartId = field && isUndivided(field) ? field.parts[0]?.id : undefined;
  const savedParts = field ? buildFieldLayout(field).parts : [];
  const removedParts = savedParts.filter(
    ({ partId }) => !rows.some((row) => row.partId === partId),
  );

  const addPart = (): void => {
    const { name, boundary } = form.getValues();
    // Events may have booked the whole field, so dividing it keeps that part as the first row.
    const keptParts =
      wholeFieldPartId && rows.length === 0
        ? [{ partId: wholeFieldPartId, name, vertices: boundary }]
        : [];
    append([...keptParts, { name: "", vertices: [] }], {
      focusName: `parts.${rows.length + keptParts.length}.name`,
    });
  };

  const validatePartName = (name: string, index: number): string | undefined => {
    const isDuplicate = form
      .getValues("parts")
      .slice(0, index)
      .some((part) => normalizeSearchText(part.name) === normalizeSearchText(name));
    return validateName(name) ?? (isDuplicate ? t("field.editor.duplicatePartName") : undefined);
  };

  return (
    <Section
      title={t("field.parts")}
      action={
        <TextButton
          icon={Plus}
          title={t("field.editor.addPart")}
          disabled={rows.length >= MAX_PART_COUNT}
          onPress={addPart}
        />
      }
    >
      {rows.length === 0 && <Text variant="caption">{t("field.editor.partsHint")}</Text>}
      {rows.map((row, index) => (
        <Row key={row.id} gap="sm" align="flex-start">
          <Column flex>
            <FormTextField
              control={control}
              name={`parts.${index}.name`}
              validate={(name) => validatePartName(name, index)}
              label={t("field.editor.partName", { number: index + 1 })}
              hidesLabel
              placeholder={t("field.editor.partName", { number: index + 1 })}
              hint={formatOutlineSummary(t, parts[index]?.vertices ?? [])}
              leading={<PartSwatch index={index} />}
            />
          </Column>
          <Row gap="xs" style={{ paddingTop: 3 }}>
            <IconButton
              icon={PenTool}
              label={t("field.editor.drawPart", { number: index + 1 })}
              onPress={() => onDrawPart(index)}
            />
            <IconButton
              variant="destructive"
              icon={Trash}
              label={t("field.editor.removePart", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
        </Row>
      ))}
      {removedParts.map((part) => (
        <Notice
          key={part.partId}
          icon={Trash}
          message={t("field.editor.partRemoved", { name: part.name })}
          action={
            <TextButton
              title={t("field.editor.restorePart")}
              onPress={() => append(part, { shouldFocus: false })}
            />
          }
        />
      ))}
      <OverlapWarning parts={parts} />
    </Section>
  );
};
