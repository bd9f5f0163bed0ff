import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Column,
  Icon,
  InputError,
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
import type { ChronoResult, VelocityUnit } from "@/models/chrono";
import { useFocusWhenSheetOpens } from "./useFocusWhenSheetOpens";

const UNIT_SYMBOLS: Record<VelocityUnit, string> = { fps: "FPS", mps: "m/s" };

interface VelocityFieldProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
  unit: VelocityUnit;
  onUnitChange: (unit: VelocityUnit) => void;
  /** Undefined until the form holds a valid measurement. */
  result?: ChronoResult;
  error?: string;
}

/** The velocity input beside the energy that it gives. */
export const VelocityField = ({
  value,
  onChange,
  onSubmit,
  unit,
  onUnitChange,
  result,
  error,
}: VelocityFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputRef = useFocusWhenSheetOpens();
  const label = t("checkIn.chrono.velocity", { unit: UNIT_SYMBOLS[unit] });
  const otherUnit = unit === "fps" ? "mps" : "fps";
  const resultColor = result?.isOverLimit ? "warning" : "accent";
  const energyColor = result ? resultColor : "textSecondary";

  return (
    <Column gap="xs">
      <Row gap="md">
        <Row
          style={[
            styles.frame,
            { backgroundColor: colors.surface, borderColor: colors[error ? "error" : resultColor] },
          ]}
        >
          <Column flex>
            <Text variant="caption" aria-hidden>
              {label}
            </Text>
            <TextInput
              aria-label={label}
              ref={inputRef}
              inputMode="decimal"
              enterKeyHint="done"
              keyboardAppearance={isDark ? "dark" : "light"}
              allowFontScaling={false}
              value={value}
              onChangeText={onChange}
              onSubmitEditing={onSubmit}
              style={[styles.number, styles.input]}
            />
          </Column>
          <Pressable
            aria-label={t("checkIn.chrono.switchUnit", {
              unit: UNIT_SYMBOLS[unit],
              otherUnit: UNIT_SYMBOLS[otherUnit],
            })}
            onPress={() => onUnitChange(otherUnit)}
            style={styles.unitButton}
          >
            <Icon icon={ArrowLeftRight} color="accent" size={16} />
            <Text variant="rowTitle">{UNIT_SYMBOLS[unit]}</Text>
          </Pressable>
        </Row>
        <Column style={styles.energy}>
          <Text variant="caption">
            {unit === "mps" && result ? `${result.fps} FPS` : t("checkIn.chrono.energy")}
          </Text>
          <Text color={energyColor} allowFontScaling={false} style={[styles.number, styles.joules]}>
            {(result?.joules ?? 0).toFixed(2)}
            <Text variant="rowTitle" color={energyColor}>
              {"\u00a0J"}
            </Text>
          </Text>
        </Column>
      </Row>
      {error && <InputError message={error} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.group,
  },
  number: { fontSize: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  input: { height: 46, padding: 0 },
  unitButton: {
    alignSelf: "stretch",
    alignItems: "flex-end",
    justifyContent: "space-between",
    minWidth: MIN_TOUCH_SIZE,
    paddingTop: 1,
    paddingBottom: 6,
  },
  energy: { minWidth: "32%", paddingTop: spacing.sm },
  joules: { lineHeight: 46 },
});
