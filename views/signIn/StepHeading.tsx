import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Column, IconCircle, Text, spacing } from "@/components";

interface StepHeadingProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export const StepHeading = ({ icon, title, message }: StepHeadingProps): ReactElement => (
  <Column gap="sm" style={{ paddingVertical: spacing.md }}>
    <IconCircle icon={icon} size={56} />
    <Text variant="title" role="heading">
      {title}
    </Text>
    <Text color="textSecondary">{message}</Text>
  </Column>
);
