import type { PlayerRegistration } from "@/api/schema";
import { MAX_STORED_BYTES, countBytes } from "@/utils/storageSize";
import { createPersistedStore } from "./persistedStore";

/** Past this size, a registration is stored in the form of `compactRegistration`. */
const MAX_COMPLETE_BYTES = 500_000;

interface TicketState {
  /** The registrations for recent and upcoming events, soonest first; null before the first sync. */
  registrations: PlayerRegistration[] | null;
  syncedAt: number;
}

/** Only a server response or a sign-out changes it; a 401, a failed refetch or age never does. */
export const useTicketStore = createPersistedStore<TicketState>({
  name: "tickets",
  version: 1,
  scope: "account",
  initialState: { registrations: null, syncedAt: 0 },
});

/** Removes the values that can take a megabyte: polygons and all but the latest announcement. */
const compactRegistration = ({ event, ...rest }: PlayerRegistration): PlayerRegistration => ({
  ...rest,
  event: {
    ...event,
    field: { ...event.field, boundary: undefined },
    fieldParts: event.fieldParts.map((part) => ({ ...part, polygon: undefined })),
    announcements: event.announcements.slice(0, 1),
  },
});

const prepareForStorage = (registrations: PlayerRegistration[]): PlayerRegistration[] => {
  let totalBytes = 0;
  return [...registrations]
    .sort((first, second) => Date.parse(first.event.startAt) - Date.parse(second.event.startAt))
    .flatMap((registration) => {
      const fitsComplete = totalBytes + countBytes(registration) <= MAX_COMPLETE_BYTES;
      const storedRegistration = fitsComplete ? registration : compactRegistration(registration);
      totalBytes += countBytes(storedRegistration);
      return totalBytes <= MAX_STORED_BYTES ? [storedRegistration] : [];
    });
};

export const replaceStoredRegistrations = (registrations: PlayerRegistration[]): void =>
  useTicketStore.setState({
    registrations: prepareForStorage(registrations),
    syncedAt: Date.now(),
  });

/** Adds or replaces `registration`. Before the first sync there is no list to change. */
export const storeRegistration = (registration: PlayerRegistration): void => {
  const others = useTicketStore
    .getState()
    .registrations?.filter(({ id }) => id !== registration.id);
  if (others) {
    useTicketStore.setState({ registrations: prepareForStorage([...others, registration]) });
  }
};
