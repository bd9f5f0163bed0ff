import type { ReactElement } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

interface PressableProps extends Omit<NativePressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed or disabled. */
export const Pressable = ({ style, disabled, ...rest }: PressableProps): ReactElement => (
  <NativePressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }, style]}
    {...rest}
  />
);
