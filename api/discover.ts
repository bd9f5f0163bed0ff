import {
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { type DiscoverParams, isInSearchArea } from "@/models/discoverFilters";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages, queryClient } from "./queryClient";
import type { DiscoverField, EventSummary } from "./schema";

const DISCOVER_KEY = ["events", "discover"] as const;

/** Query keys omit the position, so a player who travels without signal keeps the cached results. */
const omitPosition = (params: DiscoverParams): DiscoverParams => ({
  ...params,
  lat: undefined,
  lng: undefined,
});

/** Must follow each change of the position. It also restarts a first request that is still open. */
export const refetchDiscoverQueries = async (): Promise<void> => {
  await queryClient.cancelQueries({ queryKey: DISCOVER_KEY });
  await queryClient.invalidateQueries({ queryKey: DISCOVER_KEY });
};

export const useDiscoverEvents = (params: DiscoverParams): UseInfiniteQueryResult<EventSummary[]> =>
  useInfiniteQuery({
    queryKey: [...DISCOVER_KEY, omitPosition(params)],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) =>
        client.GET("/events", { params: { query: { ...params, cursor, limit: 20 } } }),
      ),
    ...cursorPagination,
    select: flattenPages,
  });

/** Requests the fields of all of Greece, so another radius or position needs no request. */
export const useDiscoverFields = (params: DiscoverParams): UseQueryResult<DiscoverField[]> => {
  const query = { startDate: params.startDate, endDate: params.endDate };
  return useQuery({
    queryKey: ["events", "discoverFields", query],
    queryFn: () => sendRequest((client) => client.GET("/discover/fields", { params: { query } })),
    select: (list) => list.items.filter((field) => isInSearchArea(field, params)),
  });
};
