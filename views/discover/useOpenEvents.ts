import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useDiscoverEvents } from "@/api/discover";
import type { EventSummary } from "@/api/schema";
import type { QueryState } from "@/components";
import type { DiscoverParams } from "@/models/discoverFilters";
import { useNow } from "@/utils/useNow";

type OpenEventsQuery = QueryState<EventSummary[]> &
  Pick<UseInfiniteQueryResult, "hasNextPage" | "isFetchingNextPage" | "fetchNextPage">;

/** Returns the events of `params` by date, without the cached ones that have started since. */
export const useOpenEvents = (params: DiscoverParams): OpenEventsQuery => {
  const query = useDiscoverEvents(params);
  const now = useNow();
  // The server sorts by start, which for a night game can be on the day after its date.
  const events = query.data
    ?.filter((event) => Date.parse(event.startAt) > now)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  const hasOnlyStartedEvents = events?.length === 0 && query.data?.length !== 0;
  const isOutdated = hasOnlyStartedEvents && (query.isFetching || query.isError);

  return { ...query, data: isOutdated ? undefined : events };
};
