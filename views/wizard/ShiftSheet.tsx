import * as Haptics from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Row, Sheet, Text } from "@/components";
import { shiftSchedule } from "@/models/scheduleForm";
import { useFormatter } from "@/utils/formatter";
import { normalizeTime } from "@/utils/parseTime";
import type { ScheduleEditorProps } from "./PhaseRow";

const STEP_MINUTES = [15, 60];

/** Moves every phase by the same amount. Each tap applies at once. */
export const ShiftSheet = ({
  scheduleForm,
  onChange,
  onClose,
}: ScheduleEditorProps & { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { formatDuration, formatLongDate } = useFormatter();
  const { arrivalAt, endAt } = scheduleForm.phases;

  const applyShift = (minuteCount: number): void => {
    void Haptics.selectionAsync();
    onChange(shiftSchedule(scheduleForm, minuteCount));
  };

  return (
    <Sheet title={t("wizard.schedule.shift")} onClose={onClose}>
      <Card accessible aria-live="polite" gap="xs" align="center">
        <Text variant="caption">{formatLongDate(scheduleForm.date)}</Text>
        <Row wrap gap="sm" justify="center">
          <Text variant="title">
            {normalizeTime(arrivalAt.time)}–{normalizeTime(endAt.time)}
          </Text>
          {endAt.dayOffset > 0 && (
            <Text variant="label" color="accent">
              {t("common.dayOffset", { count: endAt.dayOffset })}
            </Text>
          )}
        </Row>
      </Card>
      {STEP_MINUTES.map((stepMinutes) => (
        <Row key={stepMinutes} gap="md">
          {[-stepMinutes, stepMinutes].map((minuteCount) => (
            <Column key={minuteCount} flex>
              <Button
                variant="secondary"
                title={`${minuteCount < 0 ? "−" : "+"}${formatDuration(stepMinutes * 60_000)}`}
                onPress={() => applyShift(minuteCount)}
              />
            </Column>
          ))}
        </Row>
      ))}
      <Button title={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};
