import type { LucideIcon } from "lucide-react-native";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, Text, radii, useTheme } from "@/components";
import { PIN_COLOR, PIN_FOREGROUND_COLOR } from "./mapStyles";

interface PinSymbolProps {
  icon?: LucideIcon;
  color?: string;
  size?: number;
}

/** With the default `icon` and `color`, it marks the position of a field. */
export const PinSymbol = ({
  icon: Glyph = Flag,
  color = PIN_COLOR,
  size = 30,
}: PinSymbolProps): ReactElement => (
  <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: color }]}>
    <Glyph color={PIN_FOREGROUND_COLOR} size={size * 0.52} />
  </View>
);

export const LabelSymbol = ({ text }: { text: string }): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={[styles.label, { backgroundColor: `${colors.background}d9` }]}>
      <Text variant="badge" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
};

/** A dot of diameter `size` in a full-sized touch target. */
export const HandleSymbol = ({ color, size }: { color: string; size: number }): ReactElement => (
  <View style={styles.touchArea}>
    <View style={[styles.circle, { width: size, height: size, backgroundColor: color }]} />
  </View>
);

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  circle: {
    ...centered,
    borderWidth: 2,
    borderColor: PIN_FOREGROUND_COLOR,
    borderRadius: radii.pill,
  },
  label: { maxWidth: 120, paddingHorizontal: 6, paddingVertical: 1, borderRadius: radii.badge },
  touchArea: { ...centered, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
