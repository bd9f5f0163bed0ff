import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Column } from "./Layout";
import { type ColorName, getTint, radii, useTheme } from "./theme";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export const Icon = ({ icon: Glyph, color = "text", size = 20 }: IconProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Column aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </Column>
  );
};

/** An icon in a tinted circle whose diameter is `size`. */
export const IconCircle = ({ icon, color = "accent", size = 40 }: IconProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: getTint(colors[color]),
      }}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </Column>
  );
};
