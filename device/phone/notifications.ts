import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
  ScheduledNotification,
} from "@/device/notifications";
import type { PermissionState } from "@/device/services";
import { createWebSocketGateway } from "@/device/webSocketGateway";
import { getApiUrl } from "./apiUrl";
import "./messageEventPolyfill";

// Without a handler, nothing is displayed while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

// Android 13 and later report the status "denied" before the first request, so `status` is not used.
const convertPermission = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState => {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
};

const submitNotification = async (
  { id, title, body, ...data }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> => {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data },
    trigger,
  });
};

const writeSchedule = async (scheduledNotifications: ScheduledNotification[]): Promise<void> => {
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    // Android can fire an alarm late, and cancelling one that is due would lose it.
    if ((content.data?.displayAt as number) > Date.now()) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const notification of scheduledNotifications) {
    await submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.displayAt,
      channelId: notification.channel,
    });
  }
};

let lastScheduleWrite = Promise.resolve();

/** Interleaved writes could keep a notification of the older schedule. */
const enqueueScheduleWrite = (write: () => Promise<void>): Promise<void> => {
  lastScheduleWrite = lastScheduleWrite.then(write, write);
  return lastScheduleWrite;
};

export const notifications: NotificationService = {
  pushGateway: createWebSocketGateway(getApiUrl()),
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
  configureChannels: async (names) => {
    if (Platform.OS !== "android") {
      return;
    }
    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    for (const [channel, name] of Object.entries(names)) {
      const importance = channel === "new_event" ? DEFAULT : HIGH;
      await Notifications.setNotificationChannelAsync(channel, { name, importance });
    }
  },
  displayNotification: (notification) =>
    submitNotification(notification, { channelId: notification.channel }),
  dismissNotification: Notifications.dismissNotificationAsync,
  clearAllNotifications: async () => {
    await enqueueScheduleWrite(Notifications.cancelAllScheduledNotificationsAsync);
    await Notifications.dismissAllNotificationsAsync();
  },
  replaceSchedule: (schedule) => enqueueScheduleWrite(() => writeSchedule(schedule)),
  subscribeToTaps: (listener) => {
    const reportTap = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data?.target as NotificationTarget);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      reportTap(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
