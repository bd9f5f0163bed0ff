import * as Haptics from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Chip,
  ChipRow,
  Column,
  MIN_TOUCH_SIZE,
  Pressable,
  Row,
  Sheet,
  Text,
  radii,
  useTheme,
} from "@/components";
import { MAX_SCHEDULE_DAYS, type SchedulePhase } from "@/models/schedule";
import { setPhaseDayOffset, setPhaseTime } from "@/models/scheduleForm";
import { addDays } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { formatMinuteOfDay, formatTwoDigits, parseTime } from "@/utils/parseTime";
import type { ScheduleEditorProps } from "./PhaseRow";

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const DAY_OFFSETS = Array.from({ length: MAX_SCHEDULE_DAYS + 1 }, (_, index) => index);

interface NumberGridProps {
  label: string;
  options: number[];
  value?: number;
  onChange: (value: number) => void;
}

const NumberGrid = ({ label, options, value, onChange }: NumberGridProps): ReactElement => {
  const { colors } = useTheme();

  const selectOption = (option: number): void => {
    void Haptics.selectionAsync();
    onChange(option);
  };

  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => selectOption(option)}
            style={styles.touchArea}
          >
            <View
              style={[
                styles.cell,
                { backgroundColor: option === value ? colors.accent : colors.surface },
              ]}
            >
              <Text
                variant="rowTitle"
                align="center"
                color={option === value ? "onAccent" : "text"}
              >
                {formatTwoDigits(option)}
              </Text>
            </View>
          </Pressable>
        ))}
      </Row>
    </Column>
  );
};

interface PhaseTimeSheetProps extends ScheduleEditorProps {
  phase: SchedulePhase;
  onClose: () => void;
}

/** Picks the day, hour and minute of `phase` without a keyboard. Each tap applies at once. */
export const PhaseTimeSheet = ({
  scheduleForm,
  onChange,
  phase,
  onClose,
}: PhaseTimeSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { time, dayOffset } = scheduleForm.phases[phase];
  const { minuteOfDay = 0, error } = parseTime(time);
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const name = t(`event.phases.${phase}`);

  const setTime = (newHour: number, newMinute: number): void =>
    onChange(setPhaseTime(scheduleForm, phase, formatMinuteOfDay(newHour * 60 + newMinute)));

  return (
    <Sheet title={name} hidesTitle onClose={onClose}>
      <Row gap="md">
        <Column flex>
          <Text variant="section" role="heading">
            {name}
          </Text>
          <Text variant="caption">{formatLongDate(addDays(scheduleForm.date, dayOffset))}</Text>
        </Column>
        <Text variant="title" aria-live="polite">
          {error ? "––:––" : formatMinuteOfDay(minuteOfDay)}
        </Text>
      </Row>
      {phase !== "arrivalAt" && (
        <ChipRow>
          {DAY_OFFSETS.map((count) => (
            <Chip
              key={count}
              role="radio"
              title={count === 0 ? t("wizard.schedule.sameDay") : t("common.dayOffset", { count })}
              isSelected={count === dayOffset}
              onPress={() => onChange(setPhaseDayOffset(scheduleForm, phase, count))}
            />
          ))}
        </ChipRow>
      )}
      <NumberGrid
        label={t("wizard.schedule.hour")}
        options={HOURS}
        value={error ? undefined : hour}
        onChange={(newHour) => setTime(newHour, minute)}
      />
      <NumberGrid
        label={t("wizard.schedule.minutes")}
        options={MINUTES}
        value={error ? undefined : minute}
        onChange={(newMinute) => setTime(hour, newMinute)}
      />
      <Button title={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: { margin: -2 },
  // Six columns; 100 / 6 can round up and wrap the sixth.
  touchArea: { width: "16.6%", minHeight: MIN_TOUCH_SIZE, padding: 2 },
  cell: { flexGrow: 1, justifyContent: "center", borderRadius: radii.input },
});
