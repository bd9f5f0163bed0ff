import type { ReactElement, ReactNode } from "react";
import type { AccessibilityProps } from "react-native";
import { Column, Row, Text, spacing } from "@/components";

interface WrappingRowProps extends AccessibilityProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  trailing: ReactNode;
}

/** A ListRow whose `trailing` moves under a `title` that leaves it no room. */
export const WrappingRow = ({
  leading,
  title,
  subtitle,
  trailing,
  ...accessibility
}: WrappingRowProps): ReactElement => (
  <Row gap="md" style={{ paddingHorizontal: 14, paddingVertical: 11 }} {...accessibility}>
    {leading}
    <Row flex wrap justify="space-between" style={{ columnGap: spacing.sm, rowGap: spacing.xs }}>
      <Column style={{ maxWidth: "100%" }}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {trailing}
    </Row>
  </Row>
);
