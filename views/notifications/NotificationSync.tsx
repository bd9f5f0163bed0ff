import { focusManager, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useRealtimeUpdates } from "@/api/realtime";
import type { NotificationService } from "@/device/notifications";
import { useDeviceServices } from "@/device/services";
import { useNotificationPermissionStore } from "@/stores/notifications";
import { useSessionStore } from "@/stores/session";
import { useTicketStore } from "@/stores/tickets";
import { useOpenTarget } from "./notificationTarget";
import { buildReminders } from "./reminders";
import { syncUnreadNotifications } from "./unreadSync";

/** Reads the permission again on return from the system settings. */
const usePermissionSync = (service: NotificationService): void => {
  useEffect(() => {
    const readPermission = async (): Promise<void> =>
      useNotificationPermissionStore.setState({ permission: await service.getPermission() });
    void readPermission();
    return focusManager.subscribe(() => void readPermission());
  }, [service]);
};

const useReminderSync = (service: NotificationService): void => {
  const { t } = useTranslation();
  const registrations = useTicketStore((state) => state.registrations);
  const isEnabled = useSessionStore((state) => state.user?.notifyApprovals);
  const permission = useNotificationPermissionStore((state) => state.permission);

  useEffect(() => {
    if (registrations && permission) {
      const hasReminders = isEnabled && permission === "granted";
      void service.replaceSchedule(
        hasReminders ? buildReminders(t, registrations, Date.now()) : [],
      );
    }
  }, [service, t, registrations, isEnabled, permission]);
};

/** An unmount is no sign-out: Android also unmounts the app when it destroys the activity. */
const useSignOutCleanup = (service: NotificationService): void => {
  useEffect(
    () =>
      useSessionStore.subscribe(({ user }) => {
        if (!user) {
          void service.clearAllNotifications();
        }
      }),
    [service],
  );
};

/** Connects the signed-in account to the server's messages and to the phone's notifications. */
export const NotificationSync = (): null => {
  const { t } = useTranslation();
  const { notifications: service } = useDeviceServices();
  const openTarget = useOpenTarget();

  useEffect(() => {
    void service.configureChannels(t("notifications.channels", { returnObjects: true }));
  }, [service, t]);
  useEffect(() => service.subscribeToTaps(openTarget), [service, openTarget]);
  useRealtimeUpdates(service.pushGateway);
  usePermissionSync(service);
  useReminderSync(service);
  useSignOutCleanup(service);
  useQuery({
    queryKey: ["notifications", "unread"],
    queryFn: ({ signal }) => syncUnreadNotifications(service, signal).then(() => null),
  });

  return null;
};
