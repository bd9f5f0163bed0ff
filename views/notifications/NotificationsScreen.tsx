import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import Settings from "lucide-react-native/icons/settings";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useMarkAllNotificationsRead, useNotifications } from "@/api/notifications";
import { invalidateResources } from "@/api/queryClient";
import type { Notification } from "@/api/schema";
import {
  Button,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScreenFooter,
  showErrorToast,
} from "@/components";
import { useHasUnreadNotifications } from "@/stores/notifications";
import { useLanguage } from "@/stores/preferences";
import { getAthensDate } from "@/utils/athensTime";
import { DayHeader } from "@/views/event/DayHeader";
import { NotificationPermissionCard } from "./NotificationPermissionCard";
import { NotificationRow } from "./NotificationRow";
import { getNotificationTarget, useOpenTarget } from "./notificationTarget";

const getCreationDate = ({ createdAt }: Notification): string => getAthensDate(createdAt);

/** Also refreshes the unread mark, which has a query of its own. */
const refetchNotifications = (): Promise<void> => invalidateResources("notifications");

export const NotificationsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const hasUnread = useHasUnreadNotifications();
  const markAllRead = useMarkAllNotificationsRead();
  const openTarget = useOpenTarget();
  const language = useLanguage();
  const { refetch } = notificationsQuery;

  // The server renders the text in the language of the request.
  useEffect(() => void refetch(), [refetch, language]);

  return (
    <Screen
      title={t("notifications.title")}
      actions={
        <IconButton
          icon={Settings}
          label={t("notifications.settings.title")}
          onPress={() => router.navigate("/settings")}
        />
      }
    >
      <QueryList
        query={{ ...notificationsQuery, refetch: refetchNotifications }}
        header={<NotificationPermissionCard />}
        getGroupKey={getCreationDate}
        renderGroupHeader={(notification) => <DayHeader date={getCreationDate(notification)} />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openTarget(getNotificationTarget(notification))}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
            action={{ title: t("common.errors.browseGames"), onPress: () => router.dismissTo("/") }}
          />
        }
      />
      {hasUnread && (
        <ScreenFooter>
          <Button
            flex
            variant="secondary"
            icon={CheckCheck}
            title={t("notifications.markAllRead")}
            busyTitle={t("common.saving")}
            isBusy={markAllRead.isPending}
            onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
};
