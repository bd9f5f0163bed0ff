import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet } from "react-native";
import {
  Column,
  Icon,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  Pressable,
  Row,
  Text,
  TextInput,
  fontFamilies,
  radii,
  spacing,
  useTheme,
} from "@/components";
import type { SchedulePhase } from "@/models/schedule";
import { type ScheduleForm, setPhaseTime } from "@/models/scheduleForm";
import { addDays } from "@/utils/athensTime";
import { useFormatter } from "@/utils/formatter";
import { normalizeTime } from "@/utils/parseTime";
import { phaseIcons } from "@/views/event/phaseIcons";

const INPUT_WIDTH = 76;

export interface ScheduleEditorProps {
  scheduleForm: ScheduleForm;
  onChange: (scheduleForm: ScheduleForm) => void;
}

interface PhaseRowProps extends ScheduleEditorProps {
  phase: SchedulePhase;
  hasError: boolean;
  onPick: () => void;
}

/** The name of `phase`, which opens the picker, and an input for its time. `children` go below. */
export const PhaseRow = ({
  scheduleForm,
  onChange,
  phase,
  hasError,
  onPick,
  children,
}: PropsWithChildren<PhaseRowProps>): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate, formatPattern } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const { time, dayOffset } = scheduleForm.phases[phase];
  const date = addDays(scheduleForm.date, dayOffset);
  const name = t(`event.phases.${phase}`);
  const validBorderColor = isFocused ? colors.accent : colors.surfaceRaised;

  const handleBlur = (): void => {
    setIsFocused(false);
    if (normalizeTime(time) !== time) {
      onChange(setPhaseTime(scheduleForm, phase, normalizeTime(time)));
    }
  };

  return (
    <Column style={styles.row}>
      <Row gap="sm">
        <Pressable
          aria-label={t("wizard.schedule.pickTime", { phase: name, date: formatLongDate(date) })}
          onPress={onPick}
          style={styles.button}
        >
          <Icon icon={phaseIcons[phase]} color="textSecondary" size={18} />
          <Column flex>
            <Row gap="xs">
              <Text>{name}</Text>
              <Icon icon={ChevronDown} color="textSecondary" size={15} />
            </Row>
            {dayOffset > 0 && (
              <Text variant="badge" color="accent">
                {t("common.dayOffset", { count: dayOffset })} · {formatPattern(date, "ddd D")}
              </Text>
            )}
          </Column>
        </Pressable>
        <TextInput
          aria-label={t("wizard.schedule.timeOf", { phase: name })}
          value={time}
          onChangeText={(text) => onChange(setPhaseTime(scheduleForm, phase, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          style={[
            styles.input,
            {
              width: INPUT_WIDTH * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE),
              color: hasError ? colors.error : colors.text,
              borderColor: hasError ? colors.error : validBorderColor,
              backgroundColor: colors.surfaceRaised,
            },
          ]}
        />
      </Row>
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: spacing.sm, paddingVertical: 6 },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderWidth: 2,
    borderRadius: radii.input,
    fontFamily: fontFamilies.semibold,
    textAlign: "center",
  },
});
