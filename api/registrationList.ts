import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
} from "@tanstack/react-query";
import { useDeviceServices } from "@/device/services";
import { sendRequest } from "./client";
import { cursorPagination, flattenPages } from "./queryClient";
import type {
  Event,
  OrganizerRegistration,
  RegistrationList,
  RegistrationReference,
  RegistrationStatus,
  RegistrationStatusCounts,
} from "./schema";

const PAGE_SIZE = 50;

export interface RegistrationFilter {
  status?: RegistrationStatus;
  search?: string;
}

interface LoadedRegistrations {
  items: OrganizerRegistration[];
  statusCounts: RegistrationStatusCounts | undefined;
}

const mergePages = (data: InfiniteData<RegistrationList>): LoadedRegistrations => ({
  items: flattenPages(data),
  statusCounts: data.pages.at(-1)?.statusCounts,
});

export const useRegistrationList = (
  eventId: string,
  filter: RegistrationFilter,
): UseInfiniteQueryResult<LoadedRegistrations> =>
  useInfiniteQuery({
    queryKey: ["registrations", "list", eventId, filter],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((client) =>
        client.GET("/events/{eventId}/registrations", {
          params: { path: { eventId }, query: { ...filter, cursor, limit: PAGE_SIZE } },
        }),
      ),
    ...cursorPagination,
    select: mergePages,
    placeholderData: keepPreviousData,
    // Search results would push other screens out of the persisted cache.
    gcTime: filter.search ? 0 : Infinity,
  });

/** Fetches every registration that matches a filter and that a decision can change. */
export const useFetchRegistrationReferences = (
  eventId: string,
): UseMutationResult<RegistrationReference[], Error, RegistrationFilter> =>
  useMutation({
    mutationFn: async (query) => {
      const { items } = await sendRequest((client) =>
        client.GET("/events/{eventId}/registration-references", {
          params: { path: { eventId }, query },
        }),
      );
      return items;
    },
  });

/** Downloads the CSV file of `event` and opens the share sheet with it. */
export const useShareRegistrationExport = (event: Event): UseMutationResult<void, Error, void> => {
  const { shareFile } = useDeviceServices();
  return useMutation({
    mutationFn: async () => {
      // Decoding the response as text would remove its byte order mark.
      const content = await sendRequest((client) =>
        client.GET("/events/{eventId}/registration-export", {
          params: { path: { eventId: event.id } },
          parseAs: "arrayBuffer",
        }),
      );
      await shareFile({
        name: `registrations-${event.date}.csv`,
        mimeType: "text/csv",
        content: new Uint8Array(content),
      });
    },
  });
};
