import type { PlayerRegistration } from "@/api/schema";
import { createPersistedStore } from "./persistedStore";

interface TicketState {
  /** The registrations for recent and upcoming events, soonest first; null before the first sync. */
  registrations: PlayerRegistration[] | null;
  syncedAt: number;
}

/** Only a successful sync or a sign-out changes it; a 401, a failed refetch or age never does. */
export const useTicketStore = createPersistedStore<TicketState>({
  name: "tickets",
  version: 1,
  scope: "account",
  initialState: { registrations: null, syncedAt: 0 },
});
