import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Maximize from "lucide-react-native/icons/maximize-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, IconButton, Pressable, Row, goBack, radii, spacing, useTheme } from "@/components";
import type { FieldLayout } from "@/models/fieldLayout";
import { FieldMapPreview } from "./map/FieldMapPreview";

interface FieldMapHeaderProps {
  fieldId: string;
  layout: FieldLayout;
  action: ReactNode;
}

export const FieldMapHeader = ({ fieldId, layout, action }: FieldMapHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.header}>
      <Pressable
        aria-label={t("field.openMap")}
        onPress={() => router.navigate(`/fields/${fieldId}/map`)}
      >
        <FieldMapPreview layout={layout} height={250} topInset={insets.top} />
        <View style={[styles.expandIcon, { backgroundColor: colors.surfaceRaised }]}>
          <Icon icon={Maximize} size={16} />
        </View>
      </Pressable>
      <Row justify="space-between" style={[styles.buttons, { top: insets.top + spacing.sm }]}>
        <IconButton variant="raised" icon={ChevronLeft} label={t("common.back")} onPress={goBack} />
        {action}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  buttons: { position: "absolute", left: spacing.lg, right: spacing.lg, pointerEvents: "box-none" },
  expandIcon: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
  },
});
