import type { ReactElement } from "react";
import { View } from "react-native";
import { type ColorName, radii, useTheme } from "./theme";

interface ProgressBarProps {
  /** From 0 to 1. Screen readers skip the bar, so state the value in text beside it. */
  fraction: number;
  color?: ColorName;
}

export const ProgressBar = ({ fraction, color = "accent" }: ProgressBarProps): ReactElement => {
  const { colors } = useTheme();
  const barStyle = { height: 6, borderRadius: radii.pill };

  return (
    <View aria-hidden style={[barStyle, { backgroundColor: colors.border }]}>
      <View
        style={[
          barStyle,
          { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};
