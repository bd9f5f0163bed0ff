import { type UseInfiniteQueryResult, useInfiniteQuery } from "@tanstack/react-query";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages } from "./queryClient";
import type { EventSummary } from "./schema";

export const useDiscoverEvents = (): UseInfiniteQueryResult<EventSummary[]> =>
  useInfiniteQuery({
    queryKey: ["events", "discover"],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) => client.GET("/events", { params: { query: { cursor, limit: 20 } } })),
    ...cursorPagination,
    select: flattenPages,
  });
