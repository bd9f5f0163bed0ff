import Moon from "lucide-react-native/icons/moon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schedule } from "@/api/schema";
import { Column, InputError, TextButton, spacing } from "@/components";
import type { ScheduleViolation } from "@/models/schedule";
import { type PhaseError, isLikelyNextDay, setPhaseDayOffset } from "@/models/scheduleForm";
import { normalizeTime } from "@/utils/parseTime";
import type { ScheduleEditorProps } from "./PhaseRow";

interface PhaseErrorMessageProps extends ScheduleEditorProps {
  error: PhaseError;
  schedule: Schedule | null;
}

/** Explains `error`, and offers the next day for a time that seems to be after midnight. */
export const PhaseErrorMessage = ({
  scheduleForm,
  onChange,
  error,
  schedule,
}: PhaseErrorMessageProps): ReactElement => {
  const { t } = useTranslation();
  const isOrderError = "otherPhase" in error;

  const describeViolation = ({ phase, reason, otherPhase }: ScheduleViolation): string => {
    const { time, dayOffset } = scheduleForm.phases[otherPhase];
    const daySuffix = dayOffset > 0 ? ` ${t("common.dayOffset", { count: dayOffset })}` : "";
    return t(`wizard.schedule.orderErrors.${reason}`, {
      phase: t(`event.phases.${phase}`),
      otherPhase: t(`wizard.schedule.phasesInSentence.${otherPhase}`),
      time: normalizeTime(time) + daySuffix,
    });
  };

  const moveToNextDay = (): void =>
    onChange(
      setPhaseDayOffset(scheduleForm, error.phase, scheduleForm.phases[error.phase].dayOffset + 1),
    );

  return (
    <Column align="flex-end" style={{ paddingTop: spacing.xs, paddingRight: 6 }}>
      <InputError
        message={
          isOrderError ? describeViolation(error) : t(`wizard.schedule.timeErrors.${error.reason}`)
        }
      />
      {isOrderError && schedule && isLikelyNextDay(schedule, error) && (
        <TextButton
          icon={Moon}
          title={t("wizard.schedule.moveToNextDay")}
          onPress={moveToNextDay}
        />
      )}
    </Column>
  );
};
