import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type InfiniteData, QueryClient } from "@tanstack/react-query";
import type {
  PersistQueryClientOptions,
  PersistedClient,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { MAX_STORED_BYTES, countBytes } from "@/utils/storageSize";

const MAX_PERSISTED_QUERY_COUNT = 40;

/** The first element of every query key. A change to a resource invalidates all of its queries. */
export type Resource =
  | "events"
  | "registrations"
  | "checkIns"
  | "fields"
  | "weather"
  | "teams"
  | "incidents"
  | "notifications"
  | "me";

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: readonly [Resource, ...unknown[]];
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // With networkMode "always", a request made offline fails at once in place of pausing.
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Refetches the mounted queries of `resources` and marks the others stale. */
export const invalidateResources = async (...resources: Resource[]): Promise<void> => {
  await Promise.all(
    resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
  );
};

/** Options of useInfiniteQuery for a list endpoint; pass `pageParam` as its `cursor`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }): string | undefined => page.nextCursor,
};

/** The `select` option that turns the pages of a list endpoint into one array. */
export const flattenPages = <Item>(data: InfiniteData<{ items: Item[] }>): Item[] =>
  data.pages.flatMap((page) => page.items);

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pageParams" in data;

const keepFirstPage = (data: unknown): unknown =>
  isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

const serializeLatestQueries = (client: PersistedClient): string => {
  let remainingBytes = MAX_STORED_BYTES;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .filter((query) => {
      const byteCount = countBytes(query);
      if (byteCount > remainingBytes) {
        return false;
      }
      remainingBytes -= byteCount;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
};

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "queryCache",
    serialize: serializeLatestQueries,
  }),
  maxAge: Infinity,
  // Another version of the app may expect other response shapes. Tickets and scans are not here.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // The default drops a query whose last refetch failed, which is every query while offline.
    shouldDehydrateQuery: (query) => query.state.data !== undefined,
    serializeData: keepFirstPage,
  },
};
