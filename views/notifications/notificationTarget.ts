import { useBottomSheetModal } from "@gorhom/bottom-sheet";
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
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  return useCallback(
    ({ path, notificationId }) => {
      // A sheet is drawn above every screen, so it would cover the target.
      dismissSheets();
      router.navigate(path);
      if (notificationId) {
        markRead(notificationId);
      }
    },
    [dismissSheets, markRead],
  );
};
