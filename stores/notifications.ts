import { create } from "zustand";
import type { PermissionState } from "@/device/services";
import { createPersistedStore } from "./persistedStore";

interface NotificationState {
  /** The newest unread notifications at the last sync; null before the first sync. */
  unreadIds: string[] | null;
  /** The creation time of the oldest of `unreadIds` when older unread ones exist, else 0. */
  unreadCutoffMs: number;
  isPermissionCardDismissed: boolean;
}

export const useNotificationStore = createPersistedStore<NotificationState>({
  name: "notifications",
  version: 1,
  scope: "account",
  initialState: { unreadIds: null, unreadCutoffMs: 0, isPermissionCardDismissed: false },
});

export const useHasUnreadNotifications = (): boolean =>
  useNotificationStore(({ unreadIds }) => Boolean(unreadIds?.length));

/** The in-memory copy of the system's notification permission; null until it is read. */
export const useNotificationPermissionStore = create<{ permission: PermissionState | null }>(
  () => ({ permission: null }),
);
