import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { type ColorName, getTint, radii, useTheme } from "./theme";

interface NoticeProps {
  icon: LucideIcon;
  color?: ColorName;
  title?: string;
  message?: string;
  /** Usually a TextButton. */
  action?: ReactNode;
}

export const Notice = ({
  icon,
  color = "textSecondary",
  title,
  message,
  action,
}: NoticeProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Row
      gap="md"
      aria-live="polite"
      style={{
        paddingHorizontal: 14,
        borderRadius: radii.input,
        backgroundColor: getTint(colors[color]),
      }}
    >
      <Icon icon={icon} color={color} size={title ? 20 : 16} />
      <Column flex style={{ paddingVertical: 10 }}>
        {title && (
          <Text weight="semibold" color={color}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
};
