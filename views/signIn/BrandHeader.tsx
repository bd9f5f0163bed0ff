import { StatusBar } from "expo-status-bar";
import Languages from "lucide-react-native/icons/languages";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Column,
  FieldCoverImage,
  IconButton,
  Row,
  Text,
  TextButton,
  brandPalette,
  spacing,
} from "@/components";
import { LANGUAGE_NAMES } from "@/i18n/languageNames";
import { setLanguage, useLanguage } from "@/stores/preferences";

export const BrandHeader = ({ onClose }: { onClose?: () => void }): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const otherLanguage = useLanguage() === "el" ? "en" : "el";

  return (
    <Column
      justify="space-between"
      gap="xl"
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      <StatusBar style="light" />
      <FieldCoverImage layout="banner" />
      <Row justify={onClose ? "space-between" : "flex-end"}>
        {onClose && (
          <IconButton variant="cover" icon={X} label={t("common.close")} onPress={onClose} />
        )}
        <TextButton
          icon={Languages}
          color="onCover"
          title={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => setLanguage(otherLanguage)}
        />
      </Row>
      <Column gap="xs" style={styles.text}>
        <Text variant="display" role="heading" style={{ color: brandPalette.foreground }}>
          Enedra
        </Text>
        <Text color="onCover">{t("signIn.tagline")}</Text>
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    minHeight: 240,
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  text: { maxWidth: "68%" },
});
