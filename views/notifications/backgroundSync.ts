import { syncTickets } from "@/api/tickets";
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

/** Caches new tickets, displays new notifications and updates the reminders, with no screen mounted. */
export const runBackgroundSync = async ({
  tokenStorage,
  notifications,
}: DeviceServices): Promise<void> => {
  await restoreSession(tokenStorage);
  const { user } = useSessionStore.getState();
  if (!user) {
    return;
  }
  const signOutController = new AbortController();
  const { signal } = signOutController;
  const unsubscribe = useTokenStore.subscribe(() => signOutController.abort());
  try {
    const registrations = await syncTickets(signal);
    if ((await notifications.getPermission()) !== "granted") {
      return;
    }
    await syncUnreadNotifications(notifications, signal);
    if (user.notifyApprovals && !signal.aborted) {
      await notifications.replaceSchedule(buildReminders(i18n.t, registrations, Date.now()));
    }
  } finally {
    unsubscribe();
  }
};
