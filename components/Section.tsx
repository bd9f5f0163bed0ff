import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { spacing } from "./theme";

interface SectionHeaderProps {
  title: string;
  caption?: string;
  /** Usually a TextButton. */
  action?: ReactNode;
}

export const SectionHeader = ({ title, caption, action }: SectionHeaderProps): ReactElement => (
  <Row
    wrap
    justify="space-between"
    style={{ columnGap: spacing.md, minHeight: 44, paddingBottom: 2 }}
  >
    <Text variant="section" role="heading">
      {title}
    </Text>
    {caption && <Text variant="caption">{caption}</Text>}
    {action}
  </Row>
);

export const Section = ({
  children,
  ...header
}: PropsWithChildren<SectionHeaderProps>): ReactElement => (
  <View style={{ marginTop: -spacing.xs }}>
    <SectionHeader {...header} />
    <Column gap="md">{children}</Column>
  </View>
);
