import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { type ColorName, getTint, radii, spacing, useTheme } from "./theme";

interface BadgeProps {
  title: string;
  color: ColorName;
  icon?: LucideIcon;
}

export const Badge = ({ title, color, icon }: BadgeProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Row
      gap="xs"
      style={{
        maxWidth: "100%",
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderRadius: radii.badge,
        backgroundColor: getTint(colors[color]),
      }}
    >
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="badge" color={color}>
        {title}
      </Text>
    </Row>
  );
};
