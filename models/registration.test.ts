import { buildEvent } from "@/test/builders";
import { buildPlayerRegistration } from "@/test/registrationBuilders";
import { findOverlappingEvents, getTicketValidity } from "./registration";

test.each([
  ["the same hours", "pending", {}, true],
  ["one shared minute", "approved", { arrivalAt: "2027-01-17T12:59:00Z" }, true],
  ["an arrival at the end", "approved", { arrivalAt: "2027-01-17T13:00:00Z" }, false],
  ["an end at the arrival", "approved", { endAt: "2027-01-17T06:30:00Z" }, false],
  ["a cancelled registration", "cancelled", {}, false],
  ["a rejected registration", "rejected", {}, false],
  ["a cancelled event", "approved", { status: "cancelled" }, false],
])("overlap with %s", (_, status, eventOverrides, expected) => {
  const other = buildPlayerRegistration({ status, eventId: "event-2" }, eventOverrides);

  expect(findOverlappingEvents(buildEvent(), [other])).toEqual(expected ? [other.event] : []);
});

test("an event does not overlap itself", () => {
  expect(findOverlappingEvents(buildEvent(), [buildPlayerRegistration()])).toEqual([]);
});

test.each([
  ["approved", "published", "12:59", "valid"],
  ["checked_in", "published", "12:59", "valid"],
  ["approved", "published", "13:00", "event_finished"],
  ["approved", "cancelled", "06:00", "event_cancelled"],
  ["pending", "published", "06:00", "pending"],
  ["rejected", "published", "06:00", "rejected"],
  ["cancelled", "cancelled", "06:00", "cancelled"],
])("a %s ticket for a %s event at %s UTC is %s", (status, eventStatus, time, expected) => {
  const registration = buildPlayerRegistration({ status }, { status: eventStatus });

  expect(getTicketValidity(registration, Date.parse(`2027-01-17T${time}:00Z`))).toBe(expected);
});
