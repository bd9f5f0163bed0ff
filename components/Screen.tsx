import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, spacing, useTheme } from "./theme";

/** Goes to the previous screen, or to Discover when a link opened this one. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));

interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** "tab" has a large title, "stack" a back button and "modal" a close button. */
  kind?: "tab" | "stack" | "modal";
  onBack?: () => void;
  /** IconButtons at the right edge. */
  actions?: ReactNode;
}

export const ScreenHeader = ({
  title,
  subtitle,
  kind = "stack",
  onBack = goBack,
  actions,
}: ScreenHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Row gap="md" style={[styles.header, { marginTop: insets.top }]}>
      {kind === "stack" && (
        <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />
      )}
      {kind === "modal" && <IconButton icon={X} label={t("common.close")} onPress={onBack} />}
      <Column flex>
        {title && (
          <Text variant={kind === "tab" ? "title" : "section"} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {typeof subtitle === "string" ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );
};

export const Screen = ({
  children,
  ...header
}: PropsWithChildren<ScreenHeaderProps>): ReactElement => {
  const { colors } = useTheme();

  return (
    <Column flex style={{ backgroundColor: colors.background }}>
      <ScreenHeader {...header} />
      {children}
    </Column>
  );
};

/** A row for the primary action, above the safe area and the keyboard. It is the last child of Screen. */
export const ScreenFooter = ({
  isInTab,
  children,
}: PropsWithChildren<{ isInTab?: boolean }>): ReactElement => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = isInTab ? spacing.md : Math.max(insets.bottom, spacing.md);

  return (
    <KeyboardStickyView enabled={!isInTab} offset={{ opened: paddingBottom - spacing.md }}>
      <Row
        gap="md"
        style={[
          styles.footer,
          { paddingBottom, backgroundColor: colors.background, borderColor: colors.border },
        ]}
      >
        {children}
      </Row>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
