import { convertAthensTimeToInstant, formatTime, getDayOffset } from "./athensTime";

test("formatTime equals Intl around every possible clock change from 2026 to 2035", () => {
  const intlFormat = new Intl.DateTimeFormat("en-GB", {
    timeZone: "Europe/Athens",
    timeStyle: "short",
  });
  const instants = Array.from({ length: 3652 }, (_, dayIndex) =>
    Date.UTC(2026, 0, 1 + dayIndex, 1),
  ).flatMap((instant) => [instant - 1, instant]);

  expect(instants.map(formatTime)).toEqual(instants.map(intlFormat.format));
});

test.each([
  ["2027-01-17", "09:00", "2027-01-17T07:00:00.000Z"],
  ["2027-03-28", "09:00", "2027-03-28T06:00:00.000Z"],
  ["2027-07-10", "09:00", "2027-07-10T06:00:00.000Z"],
])("%s %s in Athens is %s", (date, time, expectedInstant) => {
  expect(convertAthensTimeToInstant(date, time)).toBe(expectedInstant);
});

test("a time that the spring clock change skips has no instant", () => {
  expect(convertAthensTimeToInstant("2027-03-28", "03:30")).toBeNull();
});

test("a time that occurs twice is its first occurrence", () => {
  expect(convertAthensTimeToInstant("2027-10-31", "03:30")).toBe("2027-10-31T00:30:00.000Z");
});

test("getDayOffset counts Athens dates", () => {
  expect(getDayOffset("2027-01-17T21:00:00Z", "2027-01-17T22:30:00Z")).toBe(1);
});
