import { router } from "expo-router";
import { useCallback } from "react";
import { useMarkNotificationRead } from "@/api/notifications";
import type { Notification, NotificationPayload, NotificationType } from "@/api/schema";
import type { NotificationTarget } from "@/device/notifications";

const TICKET_TYPES: NotificationType[] = [
  "registration_approved",
  "registration_promoted",
  "booking_code_reissued",
];

const getPath = ({ type, eventId, registrationId, teamId }: NotificationPayload): string => {
  if (registrationId && TICKET_TYPES.includes(type)) {
    return `/tickets/${registrationId}`;
  }
  if (eventId) {
    return `/events/${eventId}`;
  }
  if (teamId) {
    return type === "join_requested" ? `/teams/${teamId}/members` : `/teams/${teamId}`;
  }
  return "/notifications";
};

export const getNotificationTarget = ({ id, payload }: Notification): NotificationTarget => ({
  path: getPath(payload),
  notificationId: id,
});

/** Offline, the returned function still opens the screen, and the notification stays unread. */
export const useOpenTarget = (): ((target: NotificationTarget) => void) => {
  const { mutate: markRead } = useMarkNotificationRead();

  return useCallback(
    ({ path, notificationId }) => {
      router.navigate(path);
      if (notificationId) {
        markRead(notificationId);
      }
    },
    [markRead],
  );
};
