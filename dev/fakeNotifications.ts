import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from "@/device/notifications";
import { createWebSocketGateway } from "@/device/webSocketGateway";
import { apiUrl } from "./apiUrl";
import { createFakePermission } from "./fakePermission";
import { type ScriptedMessage, createFakePushGateway } from "./fakePushGateway";

/** A JSON array of ScriptedMessage under this localStorage key replaces the dev server's socket. */
const PUSH_SCRIPT_KEY = "preview.pushScript";
const SCHEDULE_KEY = "preview.scheduledNotifications";
const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `
  position: fixed; z-index: 1; top: max(env(safe-area-inset-top), 50vh - 410px, 12px);
  left: 50%; translate: -50%; width: min(366px, 100vw - 24px); max-height: 140px; overflow: hidden;
  padding: 12px 16px; border: 0; border-radius: 20px; box-shadow: 0 8px 32px #0005;
  background: light-dark(#fff, #36363c); font: 14px/20px Inter_400Regular; text-align: left;
  white-space: pre-line; cursor: pointer`;

const bannersById = new Map<string, HTMLElement>();
const tapListeners = new Set<(target: NotificationTarget) => void>();
const pushScript = localStorage.getItem(PUSH_SCRIPT_KEY);

const removeBanner = (id: string): Promise<void> => {
  bannersById.get(id)?.remove();
  bannersById.delete(id);
  return Promise.resolve();
};

const showBanner = ({ id, title, body, target }: LocalNotification): Promise<void> => {
  const banner = document.createElement("button");
  banner.dataset.testid = "system-notification";
  banner.style.cssText = BANNER_STYLE;
  banner.append(Object.assign(document.createElement("b"), { textContent: title }), `\n${body}`);
  banner.addEventListener("click", () => {
    void removeBanner(id);
    tapListeners.forEach((listener) => listener(target));
  });
  bannersById.set(id, banner);
  document.body.append(banner);
  setTimeout(() => void removeBanner(id), BANNER_DURATION_MS);
  return Promise.resolve();
};

/** Draws a notification as a banner over the page, and writes the schedule to localStorage. */
export const fakeNotifications: NotificationService = {
  ...createFakePermission("notifications"),
  pushGateway: pushScript
    ? createFakePushGateway(JSON.parse(pushScript) as ScriptedMessage[])
    : createWebSocketGateway(apiUrl),
  configureChannels: () => Promise.resolve(),
  displayNotification: showBanner,
  dismissNotification: removeBanner,
  clearAllNotifications: async () => {
    localStorage.removeItem(SCHEDULE_KEY);
    await Promise.all([...bannersById.keys()].map(removeBanner));
  },
  replaceSchedule: (notifications) => {
    localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));
    return Promise.resolve();
  },
  subscribeToTaps: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
