import { buildEvent } from "@/test/builders";
import { selectImminentEventIds } from "./imminentEvents";

test.each([
  ["8 days before it", "2027-01-09T06:30:00Z", []],
  ["6 days before it", "2027-01-11T06:30:00Z", ["event-1"]],
  ["while it runs", "2027-01-17T12:00:00Z", ["event-1"]],
  ["at its end", "2027-01-17T13:00:00Z", []],
])("the selection of an event %s", (_name, now, expectedIds) => {
  expect(selectImminentEventIds([buildEvent()], Date.parse(now))).toEqual(expectedIds);
});

test("the five soonest events are selected once each", () => {
  const events = [16, 15, 14, 13, 12, 11, 11].map((day) =>
    buildEvent({ id: String(day), arrivalAt: `2027-01-${day}T06:30:00Z` }),
  );

  const eventIds = selectImminentEventIds(events, Date.parse("2027-01-10T10:00:00Z"));

  expect(eventIds).toEqual(["11", "12", "13", "14", "15"]);
});
