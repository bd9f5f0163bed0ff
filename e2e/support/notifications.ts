import type { Page } from "@playwright/test";
import type { Session } from "@/api/schema";
import { createField, sendRequest } from "./api";
import { openApp } from "./fixtures";

export const PERMISSION_KEY = "preview.permission.notifications";

/** Moves the home of `player` to `position`, where other tests must publish nothing. */
export const createFieldAtHome = async (organizer: Session, player: Session, position) => {
  await sendRequest(player, "PATCH /me", { homeLat: position.lat, homeLng: position.lng });
  return createField(organizer, position);
};

/** Waits for the first sync, after which every new notification is displayed. */
export const openAppWithPermission = async (page: Page, account: Session, path, storage = {}) => {
  await openApp(page, account, path, { [PERMISSION_KEY]: "granted", ...storage });
  await page.waitForFunction(() => JSON.parse(localStorage.notifications ?? "{}").state?.unreadIds);
};

export const getSystemNotifications = (page: Page) => page.getByTestId("system-notification");
