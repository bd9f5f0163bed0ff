import { type Resource, invalidateResources, queryClient } from "./queryClient";

const MIN_REFETCH_INTERVAL_MS = 500;

const refetchResource = async (resource: Resource): Promise<void> => {
  const initialFetchCount = queryClient.isFetching({
    queryKey: [resource],
    predicate: (query) => query.state.data === undefined,
  });
  await invalidateResources(resource);
  // An invalidation does not restart a query's first fetch, whose response may predate the change.
  if (initialFetchCount > 0) {
    await invalidateResources(resource);
  }
};

/**
 * Returns a function that refetches `resource` at once. All calls during that refetch and the
 * MIN_REFETCH_INTERVAL_MS after it cause one more.
 */
export const createRefetchScheduler = (): ((resource: Resource) => Promise<void>) => {
  const requestedResources = new Set<Resource>();
  const activeResources = new Set<Resource>();
  const nextRefetchTimes = new Map<Resource, number>();

  return async (resource) => {
    requestedResources.add(resource);
    if (activeResources.has(resource)) {
      return;
    }
    activeResources.add(resource);
    while (requestedResources.has(resource)) {
      const delayMs = (nextRefetchTimes.get(resource) ?? 0) - performance.now();
      // Android suspends timers in the background, where a notification must still be displayed.
      if (delayMs > 0 && resource !== "notifications") {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
      requestedResources.delete(resource);
      await refetchResource(resource);
      nextRefetchTimes.set(resource, performance.now() + MIN_REFETCH_INTERVAL_MS);
    }
    activeResources.delete(resource);
  };
};
