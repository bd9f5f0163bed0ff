import { sendRequest } from "@/api/client";
import type { NotificationService } from "@/device/notifications";
import type { DeviceServices, TokenStorage } from "@/device/services";
import { i18n } from "@/i18n";
import { hydrateStores } from "@/stores";
import { useSessionStore, useTokenStore } from "@/stores/session";
import { buildReminders } from "./reminders";
import { syncUnreadNotifications } from "./unreadSync";

const restoreSession = async (tokenStorage: TokenStorage): Promise<void> => {
  // The stores of a running app can be newer than their stored copies.
  if (!useTokenStore.getState().token) {
    await hydrateStores();
    useTokenStore.setState({ token: await tokenStorage.readToken() });
  }
};

const syncReminders = async (service: NotificationService, signal: AbortSignal): Promise<void> => {
  const query = { endsAfter: new Date().toISOString() };
  const { items } = await sendRequest((client) =>
    client.GET("/me/registrations", { params: { query } }),
  );
  if (!signal.aborted) {
    await service.replaceSchedule(buildReminders(i18n.t, items, Date.now()));
  }
};

/** Displays new notifications and updates the reminders. It needs no mounted component. */
export const runBackgroundSync = async ({
  tokenStorage,
  notifications,
}: DeviceServices): Promise<void> => {
  if ((await notifications.getPermission()) !== "granted") {
    return;
  }
  await restoreSession(tokenStorage);
  const { user } = useSessionStore.getState();
  if (!user) {
    return;
  }
  const signOutController = new AbortController();
  const unsubscribe = useTokenStore.subscribe(() => signOutController.abort());
  try {
    await syncUnreadNotifications(notifications, signOutController.signal);
    if (user.notifyApprovals) {
      await syncReminders(notifications, signOutController.signal);
    }
  } finally {
    unsubscribe();
  }
};
