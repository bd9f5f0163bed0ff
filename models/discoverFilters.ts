import type { DiscoverField, operations } from "@/api/schema";
import { addDays } from "@/utils/athensTime";
import { type Position, calculateDistanceKm } from "./position";

export const DATE_PRESETS = ["thisWeekend", "nextWeekend"] as const;

/** A preset is relative to today, so it never expires. `date` is YYYY-MM-DD. */
export type DateFilter = { preset: (typeof DATE_PRESETS)[number] } | { date: string };

export interface DiscoverFilters {
  /** null is all of Greece. */
  radiusKm: number | null;
  dateFilter: DateFilter | null;
  field: Pick<DiscoverField, "id" | "name" | "lat" | "lng"> | null;
}

export type DiscoverParams = Omit<
  NonNullable<operations["listEvents"]["parameters"]["query"]>,
  "cursor" | "limit"
>;

/** Returns null in place of a date before `today`, which no open event could match. */
export const dropExpiredDate = (dateFilter: DateFilter | null, today: string): DateFilter | null =>
  dateFilter && "date" in dateFilter && dateFilter.date < today ? null : dateFilter;

/** Returns inclusive dates. On a Sunday, this weekend is the one that ends `today`. */
export const getDateRange = (
  dateFilter: DateFilter,
  today: string,
): { startDate: string; endDate: string } => {
  if ("date" in dateFilter) {
    return { startDate: dateFilter.date, endDate: dateFilter.date };
  }
  const daysUntilSunday = (7 - new Date(today).getUTCDay()) % 7;
  const sunday = addDays(today, daysUntilSunday + (dateFilter.preset === "nextWeekend" ? 7 : 0));
  return { startDate: addDays(sunday, -1), endDate: sunday };
};

/** Rounds to 2 decimals, about 1 km, so that the exact position never leaves the phone. */
export const roundPosition = ({ lat, lng }: Position): Position => ({
  lat: Number(lat.toFixed(2)),
  lng: Number(lng.toFixed(2)),
});

/** A selected field replaces the radius, so that it is found at any distance. */
export const buildDiscoverParams = (
  { radiusKm, dateFilter, field }: DiscoverFilters,
  position: Position | null,
  today: string,
): DiscoverParams => {
  const dateRange = dateFilter && getDateRange(dateFilter, today);
  if (field) {
    return { ...dateRange, fieldId: field.id };
  }
  if (position && radiusKm) {
    return { ...dateRange, lat: position.lat, lng: position.lng, radiusKm };
  }
  return { ...dateRange };
};

/** Reports whether `field` is the selected field of `params`, or is within its radius. */
export const isInSearchArea = (
  field: DiscoverField,
  { fieldId, lat, lng, radiusKm }: DiscoverParams,
): boolean => {
  if (fieldId) {
    return field.id === fieldId;
  }
  if (lat === undefined || lng === undefined || radiusKm === undefined) {
    return true;
  }
  return calculateDistanceKm({ lat, lng }, field) <= radiusKm;
};
