import { fetchUnreadNotifications } from "@/api/notifications";
import type { Notification } from "@/api/schema";
import type { NotificationService } from "@/device/notifications";
import { useNotificationStore } from "@/stores/notifications";
import { getNotificationTarget } from "./notificationTarget";

const MAX_DISPLAYED_PER_SYNC = 5;

const displayNotifications = async (
  service: NotificationService,
  newestFirst: Notification[],
): Promise<void> => {
  if ((await service.getPermission()) !== "granted") {
    return;
  }
  for (const notification of newestFirst.slice(0, MAX_DISPLAYED_PER_SYNC).reverse()) {
    const { id, kind: channel, title, body } = notification;
    const target = getNotificationTarget(notification);
    await service.displayNotification({ id, channel, title, body, target });
  }
};

/**
 * Displays the unread notifications that are new since the last sync, and dismisses those that have
 * been read. The first sync after sign-in displays none.
 */
export const syncUnreadNotifications = async (
  service: NotificationService,
  signal: AbortSignal,
): Promise<void> => {
  const { items, nextCursor } = await fetchUnreadNotifications();
  if (signal.aborted) {
    return;
  }
  const previous = useNotificationStore.getState();
  const unreadIds = items.map(({ id }) => id);
  const previousIds = previous.unreadIds ?? unreadIds;
  const creationTimes = items.map(({ createdAt }) => Date.parse(createdAt));
  useNotificationStore.setState({
    unreadIds,
    unreadCutoffMs: nextCursor ? Math.min(...creationTimes) : 0,
  });

  const newItems = items.filter(
    ({ id, createdAt }) =>
      !previousIds.includes(id) && Date.parse(createdAt) > previous.unreadCutoffMs,
  );
  const removedIds = previousIds.filter((id) => !unreadIds.includes(id));
  await Promise.all([
    displayNotifications(service, newItems),
    ...removedIds.map((id) => service.dismissNotification(id)),
  ]);
};
