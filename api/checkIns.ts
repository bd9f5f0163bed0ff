import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useInfiniteQuery,
  useMutation,
} from "@tanstack/react-query";
import { storeCheckIns } from "@/stores/attendeeLists";
import { getUserId } from "@/stores/recordStore";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages, invalidateResources } from "./queryClient";
import type { CheckInHistoryEntry, CheckInTotals } from "./schema";

export const useCheckInHistory = (): UseInfiniteQueryResult<{
  entries: CheckInHistoryEntry[];
  totals?: CheckInTotals;
}> =>
  useInfiniteQuery({
    queryKey: ["checkIns", "mine"],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) =>
        client.GET("/me/check-ins", { params: { query: { cursor, limit: 30 } } }),
      ),
    ...cursorPagination,
    select: (data) => ({ entries: flattenPages(data), totals: data.pages[0]?.totals }),
  });

export const useUndoCheckIn = (eventId: string): UseMutationResult<void, Error, string> =>
  useMutation({
    mutationFn: async (checkInId) => {
      const userId = getUserId();
      const checkIn = await sendRequest((client) =>
        client.POST("/events/{eventId}/check-ins/{checkInId}/undo", {
          params: { path: { eventId, checkInId } },
        }),
      );
      await storeCheckIns(userId, [checkIn]);
    },
    onSuccess: () => void invalidateResources("checkIns", "registrations"),
  });
