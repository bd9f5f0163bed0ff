import { createTimeAxis, getAxisFraction } from "./timeAxis";

const buildRange = (arrival, end) => ({
  arrivalAt: `2027-01-${arrival}:00+02:00`,
  endAt: `2027-01-${end}:00+02:00`,
});
const dayGame = buildRange("17T09:00", "17T15:00");

test.each([
  ["a day game", dayGame, [], [6, 10, 14, 18, 22]],
  ["a night game", buildRange("17T22:00", "18T06:00"), [], [6, 12, 18, 24, 30]],
  [
    "a booking from the night before",
    dayGame,
    [buildRange("16T22:00", "17T04:00")],
    [0, 6, 12, 18, 24],
  ],
  ["a booking on another date", dayGame, [buildRange("19T01:00", "19T23:00")], [6, 10, 14, 18, 22]],
])("the ticks with %s", (_, eventRange, bookings, expectedHours) => {
  expect(createTimeAxis("2027-01-17", eventRange, bookings).tickHours).toEqual(expectedHours);
});

test("14:00 is at its tick on the day of a clock change", () => {
  const axis = createTimeAxis("2027-03-28", null, []);

  expect(getAxisFraction(axis, "2027-03-28T14:00:00+03:00")).toBe(0.5);
});
