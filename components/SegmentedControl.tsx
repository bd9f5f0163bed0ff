import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Pressable } from "./Pressable";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from "./theme";

interface Segment<Value> {
  value: Value;
  title: string;
  /** Shown in place of `title`, which screen readers still read. */
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => {
  const { colors } = useTheme();

  return (
    <Row
      role="radiogroup"
      align="stretch"
      style={{ borderRadius: radii.input, backgroundColor: colors.surface }}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? "text" : "textSecondary";
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.title}
            onPress={() => onChange(segment.value)}
            style={styles.touchArea}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: colors.surfaceRaised }],
              ]}
            >
              {segment.icon ? (
                <Icon icon={segment.icon} color={color} size={18} />
              ) : (
                <Text variant="label" color={color} align="center">
                  {segment.title}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  touchArea: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: 9,
  },
  selected: { boxShadow: "0 1px 2px #0000001f" },
});
