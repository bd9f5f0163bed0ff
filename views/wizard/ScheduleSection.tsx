import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, ListGroup, Section, Text, TextButton } from "@/components";
import { SCHEDULE_PHASES, type SchedulePhase } from "@/models/schedule";
import { type ScheduleForm, parseScheduleForm } from "@/models/scheduleForm";
import { useDebouncedValue } from "@/utils/useDebouncedValue";
import { PhaseErrorMessage } from "./PhaseErrorMessage";
import { PhaseRow } from "./PhaseRow";
import { PhaseTimeSheet } from "./PhaseTimeSheet";
import { ShiftSheet } from "./ShiftSheet";
import type { WizardState } from "./useEventWizard";

const ERROR_DELAY_MS = 600;

export const ScheduleSection = ({
  wizard: { form, values },
}: {
  wizard: WizardState;
}): ReactElement => {
  const { t } = useTranslation();
  const [pickedPhase, setPickedPhase] = useState<SchedulePhase | null>(null);
  const [isShiftSheetOpen, setIsShiftSheetOpen] = useState(false);
  const { schedule, errors } = parseScheduleForm(values.schedule);
  // Typing "1030" passes through "1" and "103", so an error appears only once typing pauses.
  const debouncedErrors = parseScheduleForm(
    useDebouncedValue(values.schedule, ERROR_DELAY_MS),
  ).errors;
  const visibleErrors = errors.filter((error) =>
    debouncedErrors.some(({ phase }) => phase === error.phase),
  );

  const editorProps = {
    scheduleForm: values.schedule,
    onChange: (scheduleForm: ScheduleForm) => form.setValue("schedule", scheduleForm),
  };

  return (
    <Section
      title={t("wizard.schedule.title")}
      action={
        <TextButton
          icon={MoveHorizontal}
          title={t("wizard.schedule.shift")}
          disabled={errors.length > 0}
          onPress={() => setIsShiftSheetOpen(true)}
        />
      }
    >
      <Column gap="sm">
        <ListGroup>
          {SCHEDULE_PHASES.map((phase) => {
            const error = visibleErrors.find((visibleError) => visibleError.phase === phase);
            return (
              <PhaseRow
                key={phase}
                phase={phase}
                hasError={error !== undefined}
                onPick={() => setPickedPhase(phase)}
                {...editorProps}
              >
                {error && <PhaseErrorMessage error={error} schedule={schedule} {...editorProps} />}
              </PhaseRow>
            );
          })}
        </ListGroup>
        <Text variant="caption">{t("wizard.schedule.hint")}</Text>
      </Column>
      {pickedPhase && (
        <PhaseTimeSheet phase={pickedPhase} onClose={() => setPickedPhase(null)} {...editorProps} />
      )}
      {isShiftSheetOpen && (
        <ShiftSheet onClose={() => setIsShiftSheetOpen(false)} {...editorProps} />
      )}
    </Section>
  );
};
