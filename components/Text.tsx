import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, fontFamilies, typography, useTheme } from "./theme";

export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to "textSecondary" for a caption and to "text" otherwise. */
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  align?: "center" | "right";
  flex?: boolean;
}

export const Text = ({
  variant = "body",
  color,
  weight,
  align,
  flex,
  style,
  ...rest
}: TextProps): ReactElement => {
  const { colors } = useTheme();
  const defaultColor = variant === "caption" ? "textSecondary" : "text";

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        flex ? { flex: 1, minWidth: 0 } : { flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...rest}
    />
  );
};
