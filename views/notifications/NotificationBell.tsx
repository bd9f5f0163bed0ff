import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, radii, useTheme } from "@/components";
import { useHasUnreadNotifications } from "@/stores/notifications";

export const NotificationBell = (): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasUnread = useHasUnreadNotifications();

  return (
    <View>
      <IconButton
        icon={Bell}
        label={t(hasUnread ? "notifications.titleWithUnread" : "notifications.title")}
        onPress={() => router.navigate("/notifications")}
      />
      {hasUnread && (
        <View
          style={[
            styles.unreadMark,
            { backgroundColor: colors.error, borderColor: colors.surface },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  unreadMark: {
    position: "absolute",
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radii.pill,
    pointerEvents: "none",
  },
});
