import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Pressable } from "./Pressable";
import { Text } from "./Text";
import { type ColorName, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "./theme";

interface ChipProps {
  title: string;
  onPress: () => void;
  isSelected?: boolean;
  /** "radio" is one of several, "checkbox" toggles, and "button" opens or does something. */
  role?: "button" | "radio" | "checkbox";
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  dotColor?: ColorName;
  disabled?: boolean;
}

export const Chip = ({
  title,
  onPress,
  isSelected = false,
  role = "button",
  icon,
  trailingIcon,
  dotColor,
  disabled,
}: ChipProps): ReactElement => {
  const { colors } = useTheme();
  const foreground = isSelected ? "background" : "text";

  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.touchArea}
    >
      <Row style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {dotColor && !isSelected && (
          <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
        )}
        {icon && <Icon icon={icon} color={foreground} size={15} />}
        <Text variant="label" color={foreground} numberOfLines={1}>
          {title}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={15} />}
      </Row>
    </Pressable>
  );
};

/** One line of chips that scrolls to the edges of the screen, also inside a Sheet. */
export const ChipRow = ({ children }: PropsWithChildren): ReactElement => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.rowContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: 260, justifyContent: "center" },
  chip: {
    gap: 6,
    justifyContent: "center",
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
