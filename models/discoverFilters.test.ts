import vectors from "@/server/api/test-vectors/radius.json";
import {
  buildDiscoverParams,
  dropExpiredDate,
  getDateRange,
  isInSearchArea,
} from "./discoverFilters";

test.each([
  ["thisWeekend", "2027-01-04", "2027-01-09", "2027-01-10"],
  ["thisWeekend", "2027-01-09", "2027-01-09", "2027-01-10"],
  ["thisWeekend", "2027-01-10", "2027-01-09", "2027-01-10"],
  ["nextWeekend", "2027-01-10", "2027-01-16", "2027-01-17"],
  ["nextWeekend", "2027-12-24", "2028-01-01", "2028-01-02"],
])("%s on %s is %s to %s", (preset, today, startDate, endDate) => {
  expect(getDateRange({ preset }, today)).toEqual({ startDate, endDate });
});

test("a date expires on the day after it", () => {
  expect(dropExpiredDate({ date: "2027-01-09" }, "2027-01-09")).toEqual({ date: "2027-01-09" });
  expect(dropExpiredDate({ date: "2027-01-09" }, "2027-01-10")).toBeNull();
});

test("a selected field replaces the radius", () => {
  const filters = { radiusKm: 25, dateFilter: null, field: { id: "field-1" } };

  const params = buildDiscoverParams(filters, { lat: 38, lng: 23.7 }, "2027-01-09");

  expect(params).toEqual({ fieldId: "field-1" });
});

test.each(vectors)("the radius treats a field $name as the server does", (vector) => {
  const params = { ...vector.center, radiusKm: vector.radiusKm };

  expect(isInSearchArea(vector.field, params)).toBe(vector.expectedIsInside);
});

test("without a radius, every field is in the search area", () => {
  expect(isInSearchArea({ lat: 41, lng: 26 }, {})).toBe(true);
});

test("a selected field is the whole search area", () => {
  expect(isInSearchArea({ id: "field-1" }, { fieldId: "field-1" })).toBe(true);
  expect(isInSearchArea({ id: "field-2" }, { fieldId: "field-1" })).toBe(false);
});
