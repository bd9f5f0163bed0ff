import type { EventStatus, EventSummary } from "@/api/schema";

/** Returns "Field · Part, Part", without a part that has the name of its field. */
export const formatEventLocation = ({ field, fieldParts }: EventSummary): string => {
  const partNames = fieldParts.map((part) => part.name).filter((name) => name !== field.name);
  return partNames.length > 0 ? `${field.name} · ${partNames.join(", ")}` : field.name;
};

/** Returns the status at `now`, which a cached `event.status` may be behind. */
export const getEventStatus = (event: EventSummary, now: number): EventStatus =>
  event.status === "published" && now >= Date.parse(event.endAt) ? "finished" : event.status;
