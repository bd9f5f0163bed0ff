import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import { invalidateResources } from "./queryClient";
import type { EventStaffMember } from "./schema";

export const useEventStaff = (eventId: string): UseQueryResult<EventStaffMember[]> =>
  useQuery({
    queryKey: ["events", eventId, "staff"],
    queryFn: () =>
      sendRequest((client) =>
        client.GET("/events/{eventId}/staff", { params: { path: { eventId } } }),
      ),
    select: ({ items }) => items,
  });

export const useAddStaffMember = (
  eventId: string,
): UseMutationResult<EventStaffMember, Error, string> =>
  useMutation({
    mutationFn: (email) =>
      sendRequest((client) =>
        client.POST("/events/{eventId}/staff", { params: { path: { eventId } }, body: { email } }),
      ),
    onSuccess: () => invalidateResources("events"),
  });

export const useRemoveStaffMember = (eventId: string): UseMutationResult<unknown, Error, string> =>
  useMutation({
    mutationFn: (staffMemberId) =>
      sendRequest((client) =>
        client.DELETE("/events/{eventId}/staff/{staffMemberId}", {
          params: { path: { eventId, staffMemberId } },
        }),
      ),
    onSuccess: () => invalidateResources("events"),
  });
