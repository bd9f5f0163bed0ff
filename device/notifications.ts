import type { NotificationKind, RealtimeMessage } from "@/api/schema";
import type { PermissionState } from "./services";

/** Receives the messages of the server. They carry ids only, so the app fetches the content. */
export interface PushGateway {
  /** Receives for the session of `token` until the returned function is called. */
  register: (token: string) => () => void;
  /** Returns the function that removes `listener`. */
  onMessage: (listener: (message: RealtimeMessage) => void) => () => void;
}

type NotificationChannel = NotificationKind | "reminder";

/** What a tap on a notification does. */
export interface NotificationTarget {
  path: string;
  /** The list entry to mark as read. A reminder has none. */
  notificationId?: string;
}

/** A notification that the operating system displays. */
export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the Unix epoch. */
  displayAt: number;
}

export interface NotificationService {
  pushGateway: PushGateway;
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Creates or renames the channels that Android lists in its settings. */
  configureChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  displayNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  /** Removes every displayed and scheduled notification. */
  clearAllNotifications: () => Promise<void>;
  /** Cancels the notifications that are scheduled for the future, then schedules `notifications`. */
  replaceSchedule: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that removes `listener`. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => () => void;
}
