import { useQuery } from "@tanstack/react-query";
import type { QueryState } from "@/components";
import { hasErrorCode } from "@/models/errors";
import { replaceStoredRegistrations, useTicketStore } from "@/stores/tickets";
import { sendRequest } from "./client";
import { useEvent } from "./events";
import type { Event, PlayerRegistration } from "./schema";

const ENDED_TICKET_RETENTION_MS = 2 * 24 * 3_600_000;

const fetchRegistrations = async (
  endsAfter: string,
  cursor?: string,
): Promise<PlayerRegistration[]> => {
  const { items, nextCursor } = await sendRequest((client) =>
    client.GET("/me/registrations", { params: { query: { endsAfter, cursor } } }),
  );
  return nextCursor ? [...items, ...(await fetchRegistrations(endsAfter, nextCursor))] : items;
};

/** Replaces the stored registrations, unless a sign-out or a newer sync has aborted `signal`. */
export const syncTickets = async (signal: AbortSignal): Promise<PlayerRegistration[]> => {
  const endsAfter = new Date(Date.now() - ENDED_TICKET_RETENTION_MS).toISOString();
  const registrations = await fetchRegistrations(endsAfter);
  if (!signal.aborted) {
    replaceStoredRegistrations(registrations);
  }
  return registrations;
};

/** Returns the stored registrations of the account and syncs them with the server. */
export const useMyRegistrations = (): QueryState<PlayerRegistration[]> & { isSyncing: boolean } => {
  const { registrations, syncedAt } = useTicketStore();
  const { error, refetch, isFetching, isPending } = useQuery({
    queryKey: ["registrations", "mine"],
    queryFn: ({ signal }) => syncTickets(signal).then(() => null),
  });
  const isSyncing = isPending || isFetching;
  return { data: registrations ?? undefined, dataUpdatedAt: syncedAt, error, refetch, isSyncing };
};

/** Returns the event from its query or, while that loads or fails, a newer one from the wallet. */
export const useEventWithOfflineCopy = (eventId: string): QueryState<Event> => {
  const { data, dataUpdatedAt, error, refetch, isFetchedAfterMount } = useEvent(eventId);
  const { registrations, syncedAt } = useTicketStore();
  const storedEvent = registrations?.find(
    (registration) => registration.eventId === eventId,
  )?.event;

  if (hasErrorCode(error, "not_found")) {
    return { data: undefined, dataUpdatedAt, error, refetch };
  }
  // The stored copy may be compacted, so it never replaces a current response.
  const isQueryCurrent = isFetchedAfterMount && !error;
  return storedEvent && !isQueryCurrent && syncedAt > dataUpdatedAt
    ? { data: storedEvent, dataUpdatedAt: syncedAt, error, refetch }
    : { data, dataUpdatedAt, error, refetch };
};
