import type { EventSummary } from "@/api/schema";

const IMMINENT_WINDOW_MS = 7 * 24 * 3_600_000;
const MAX_IMMINENT_EVENT_COUNT = 5;

/** Returns the ids of the soonest published events that are running or begin within the window. */
export const selectImminentEventIds = (
  events: readonly Pick<EventSummary, "id" | "status" | "arrivalAt" | "endAt">[],
  now: number,
): string[] => {
  const eventIds = events
    .filter(({ status, endAt }) => status === "published" && Date.parse(endAt) > now)
    .filter(({ arrivalAt }) => Date.parse(arrivalAt) < now + IMMINENT_WINDOW_MS)
    .sort((first, second) => Date.parse(first.arrivalAt) - Date.parse(second.arrivalAt))
    .map(({ id }) => id);
  return [...new Set(eventIds)].slice(0, MAX_IMMINENT_EVENT_COUNT);
};
