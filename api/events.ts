import {
  type UseInfiniteQueryResult,
  type UseQueryResult,
  type UseMutationResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages, invalidateResources } from "./queryClient";
import type { Event, EventGroup, EventSummary } from "./schema";

export const useEvent = (eventId: string): UseQueryResult<Event> =>
  useQuery({
    queryKey: ["events", eventId],
    queryFn: () =>
      sendRequest((client) => client.GET("/events/{eventId}", { params: { path: { eventId } } })),
  });

export const useMyEvents = (group: EventGroup): UseInfiniteQueryResult<EventSummary[]> =>
  useInfiniteQuery({
    queryKey: ["events", "mine", group],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) =>
        client.GET("/me/events", { params: { query: { group, cursor, limit: 30 } } }),
      ),
    ...cursorPagination,
    select: flattenPages,
  });

export const useCancelEvent = (eventId: string): UseMutationResult<Event, Error, string> =>
  useMutation({
    mutationFn: (reason) =>
      sendRequest((client) =>
        client.POST("/events/{eventId}/cancel", {
          params: { path: { eventId } },
          body: { reason },
        }),
      ),
    onSuccess: () => invalidateResources("events", "registrations"),
  });

export const useDeleteEvent = (eventId: string): UseMutationResult<unknown, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.DELETE("/events/{eventId}", { params: { path: { eventId } } }),
      ),
    // The caller leaves the screen before the refetch of the deleted event answers 404.
    onSuccess: () => void invalidateResources("events", "registrations"),
  });
