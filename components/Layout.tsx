import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { radii, spacing, useTheme } from "./theme";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  flex?: boolean;
}

export const Column = ({
  gap,
  align,
  justify,
  flex,
  style,
  ...rest
}: LayoutProps): ReactElement => (
  <View
    style={[
      { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
      flex && { flex: 1 },
      style,
    ]}
    {...rest}
  />
);

export const Row = ({
  align = "center",
  wrap,
  style,
  ...rest
}: LayoutProps & { wrap?: boolean }): ReactElement => (
  <Column
    align={align}
    style={[{ flexDirection: "row" }, wrap && { flexWrap: "wrap", alignContent: "center" }, style]}
    {...rest}
  />
);

export const Card = ({ gap = "sm", style, ...rest }: LayoutProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Column
      gap={gap}
      style={[{ padding: 14, borderRadius: radii.group, backgroundColor: colors.surface }, style]}
      {...rest}
    />
  );
};

export const Divider = (): ReactElement => {
  const { colors } = useTheme();

  return <View style={{ height: 1, backgroundColor: colors.border }} />;
};
