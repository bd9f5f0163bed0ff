import { useQuery } from "@tanstack/react-query";
import type { QueryState } from "@/components";
import { hasErrorCode } from "@/models/errors";
import { useTicketStore } from "@/stores/tickets";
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

/** Returns the stored registrations of the account and syncs them with the server. */
export const useMyRegistrations = (): QueryState<PlayerRegistration[]> => {
  const { registrations, syncedAt } = useTicketStore();
  const { error, refetch } = useQuery({
    queryKey: ["registrations", "mine"],
    queryFn: async ({ signal }) => {
      const latestFirst = await fetchRegistrations(
        new Date(Date.now() - ENDED_TICKET_RETENTION_MS).toISOString(),
      );
      // A sign-out or a newer sync aborts this one.
      if (!signal.aborted) {
        useTicketStore.setState({ registrations: latestFirst.reverse(), syncedAt: Date.now() });
      }
      return null;
    },
  });
  return { data: registrations ?? undefined, dataUpdatedAt: syncedAt, error, refetch };
};

/** Returns the event from its query or from the ticket store, whichever is newer. */
export const useEventWithOfflineCopy = (eventId: string): QueryState<Event> => {
  const { data, dataUpdatedAt, error, refetch } = useEvent(eventId);
  const { registrations, syncedAt } = useTicketStore();
  const storedEvent = registrations?.find(
    (registration) => registration.eventId === eventId,
  )?.event;

  if (hasErrorCode(error, "not_found")) {
    return { data: undefined, dataUpdatedAt, error, refetch };
  }
  return storedEvent && syncedAt > dataUpdatedAt
    ? { data: storedEvent, dataUpdatedAt: syncedAt, error, refetch }
    : { data, dataUpdatedAt, error, refetch };
};
