import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useInfiniteQuery,
  useMutation,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages, invalidateResources } from "./queryClient";
import type { Notification, NotificationList } from "./schema";

const PAGE_SIZE = 20;

export const useNotifications = (): UseInfiniteQueryResult<Notification[]> =>
  useInfiniteQuery({
    queryKey: ["notifications", "list"],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) =>
        client.GET("/me/notifications", { params: { query: { cursor, limit: PAGE_SIZE } } }),
      ),
    ...cursorPagination,
    select: flattenPages,
  });

export const fetchUnreadNotifications = (): Promise<NotificationList> =>
  sendRequest((client) =>
    client.GET("/me/notifications", { params: { query: { unreadOnly: true, limit: PAGE_SIZE } } }),
  );

export const useMarkNotificationRead = (): UseMutationResult<unknown, Error, string> =>
  useMutation({
    mutationFn: (notificationId) =>
      sendRequest((client) =>
        client.POST("/notifications/{notificationId}/read", {
          params: { path: { notificationId } },
        }),
      ),
    onSuccess: () => invalidateResources("notifications"),
  });

export const useMarkAllNotificationsRead = (): UseMutationResult<unknown, Error, void> =>
  useMutation({
    mutationFn: () => sendRequest((client) => client.POST("/me/notifications/read")),
    onSuccess: () => invalidateResources("notifications"),
  });
