import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { buildContourPath } from "./contours";
import { spacing, useTheme } from "./theme";

const contourPaths = [40, 55, 70, 85].map(buildContourPath);

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { title: string; onPress: () => void };
}

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <Column aria-hidden align="center" justify="center" style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox="-110 -100 220 200" style={StyleSheet.absoluteFill}>
          {contourPaths.map((path, index) => (
            <Path
              key={index}
              d={path}
              fill={colors.accent}
              fillOpacity={index === 0 ? 0.08 : 0}
              stroke={colors.accent}
              strokeOpacity={0.6 - index * 0.15}
            />
          ))}
        </Svg>
        <Icon icon={icon} color="accent" size={36} />
      </Column>
      <Text variant="section" role="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  illustration: { width: 187, height: 170 },
  action: { marginTop: spacing.md },
});
