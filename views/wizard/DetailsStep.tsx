import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Column,
  FormTextField,
  ListGroup,
  Row,
  Section,
  SegmentedControl,
  Text,
} from "@/components";
import { CAPACITY_FORMAT, FEE_FORMAT, parseCapacity } from "@/models/eventForm";
import {
  type Validator,
  createLengthValidator,
  createNumberValidator,
  validateName,
  createOptionalNumberValidator,
} from "@/utils/validation";
import { DateRow } from "./DateRow";
import { FieldPartsSection } from "./FieldPartsSection";
import { FieldRow } from "./FieldRow";
import { ScheduleSection } from "./ScheduleSection";
import type { WizardState } from "./useEventWizard";

const validateDescription = createLengthValidator(0, 4000);
const validateCapacityFormat = createNumberValidator(CAPACITY_FORMAT);
const validateFee = createOptionalNumberValidator(FEE_FORMAT);

const PlayersSection = ({ wizard }: { wizard: WizardState }): ReactElement => {
  const { t } = useTranslation();
  const { form, values, publishedEvent } = wizard;
  const occupiedCount = publishedEvent?.occupiedCount ?? 0;

  const validateCapacity: Validator = (text) =>
    validateCapacityFormat(text) ??
    (parseCapacity(text) < occupiedCount
      ? t("wizard.details.capacityTooLow", { occupiedCount })
      : undefined);

  return (
    <Section title={t("wizard.details.players")}>
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormTextField
            control={form.control}
            name="capacity"
            validate={validateCapacity}
            label={t("wizard.details.capacity")}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
        <Column flex>
          <FormTextField
            control={form.control}
            name="fee"
            validate={validateFee}
            label={t("wizard.details.fee")}
            placeholder={t("common.free")}
            inputMode="decimal"
            selectTextOnFocus
          />
        </Column>
      </Row>
      <Column gap="sm">
        <SegmentedControl
          value={values.approvalMode}
          onChange={(approvalMode) => form.setValue("approvalMode", approvalMode)}
          segments={[
            { value: "manual", title: t("wizard.details.approvalModes.manual") },
            { value: "auto", title: t("wizard.details.approvalModes.auto") },
          ]}
        />
        <Text variant="caption">{t(`wizard.details.approvalHints.${values.approvalMode}`)}</Text>
      </Column>
    </Section>
  );
};

export interface DetailsStepProps {
  wizard: WizardState;
  onPickDate: () => void;
  onResolveConflicts: () => void;
}

export const DetailsStep = ({
  wizard,
  onPickDate,
  onResolveConflicts,
}: DetailsStepProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={wizard.form.control}
        name="title"
        validate={validateName}
        label={t("wizard.details.title")}
        placeholder={t("wizard.details.titleExample")}
        enterKeyHint="done"
      />
      <ListGroup>
        <FieldRow wizard={wizard} />
        <DateRow wizard={wizard} onPress={onPickDate} />
      </ListGroup>
      <FieldPartsSection wizard={wizard} onResolveConflicts={onResolveConflicts} />
      <ScheduleSection wizard={wizard} />
      <PlayersSection wizard={wizard} />
      <FormTextField
        control={wizard.form.control}
        name="description"
        validate={validateDescription}
        label={t("wizard.details.description")}
        placeholder={t("wizard.details.descriptionExample")}
        multiline
      />
    </>
  );
};
