import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { IconCircle } from "./Icon";
import { Column } from "./Layout";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { type ColorName, spacing } from "./theme";

interface SheetHeadingProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: ReactNode;
}

/** The centred heading of a Sheet with `hidesTitle`. */
export const SheetHeading = ({ icon, color, title, message }: SheetHeadingProps): ReactElement => (
  <Column gap="sm" align="center" style={{ paddingBottom: spacing.xs }}>
    <IconCircle icon={icon} color={color} size={56} />
    <Text variant="section" role="heading" align="center">
      {title}
    </Text>
    {message && (
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    )}
  </Column>
);

interface ConfirmSheetProps {
  icon: LucideIcon;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmTitle: string;
  busyTitle?: string;
  isBusy?: boolean;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export const ConfirmSheet = ({
  icon,
  title,
  message,
  confirmTitle,
  busyTitle,
  isBusy,
  isDestructive = true,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactElement => {
  const { t } = useTranslation();

  return (
    <Sheet title={title} hidesTitle onClose={onClose}>
      <SheetHeading
        icon={icon}
        color={isDestructive ? "error" : "accent"}
        title={title}
        message={message}
      />
      {children}
      <Button
        variant={isDestructive ? "danger" : "primary"}
        title={confirmTitle}
        busyTitle={busyTitle}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button variant="secondary" title={t("common.back")} onPress={onClose} />
    </Sheet>
  );
};
