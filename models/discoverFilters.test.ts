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

test.each([
  ["99 km away", { lat: 38.89 }, { lat: 38, lng: 23.7, radiusKm: 100 }, true],
  ["101 km away", { lat: 38.91 }, { lat: 38, lng: 23.7, radiusKm: 100 }, false],
  ["anywhere without a radius", { lat: 41 }, {}, true],
  ["that is selected", { id: "field-1" }, { fieldId: "field-1" }, true],
  ["beside the selected one", { id: "field-2" }, { fieldId: "field-1" }, false],
])("the search area decides on a field %s", (_description, field, params, expected) => {
  expect(isInSearchArea({ lng: 23.7, ...field }, params)).toBe(expected);
});
