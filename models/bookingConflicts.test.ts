import fc from "fast-check";
import { buildScheduleForm } from "@/test/scheduleBuilders";
import { formatMinuteOfDay } from "@/utils/parseTime";
import { findBookingConflicts, suggestFreeParts, suggestFreeTime } from "./bookingConflicts";

fc.configureGlobal({ seed: 20270109, numRuns: 500 });

// A slot is { partId, start, end }, in hours after 00:00 on DATE in Athens.
const DATE = "2027-01-17";
const MIDNIGHT_MS = Date.parse("2027-01-17T00:00:00+02:00");
const PART_IDS = ["A", "B", "C"];

const convertToInstant = (hour) => new Date(MIDNIGHT_MS + hour * 3_600_000).toISOString();
const buildRange = ({ start, end }) => ({
  arrivalAt: convertToInstant(start),
  endAt: convertToInstant(end),
});
const buildBooking = (slot) => ({ fieldPartId: slot.partId, ...buildRange(slot) });

const getSuggestedPartIds = (slots, partIds, hours) => {
  const parts = PART_IDS.map((id) => ({ id, name: id }));
  return suggestFreeParts(slots.map(buildBooking), partIds, buildRange(hours), parts).map(
    ({ id }) => id,
  );
};

const getSuggestedStart = (slots, partIds, hours, nowHour = -24) => {
  const [start, end] = [hours.start, hours.end].map(
    (hour) => `${formatMinuteOfDay((hour % 24) * 60)}+${Math.floor(hour / 24)}`,
  );
  const form = buildScheduleForm(DATE, [start, start, start, start, end, end]);
  const now = Date.parse(convertToInstant(nowHour));
  const suggestion = suggestFreeTime(slots.map(buildBooking), partIds, form, now);
  return suggestion ? hours.start + suggestion.shiftMinutes / 60 : undefined;
};

describe("with part A booked from 09:00 to 15:00", () => {
  const slots = [{ partId: "A", start: 9, end: 15 }];

  test("15:00 to 18:00 does not conflict", () => {
    expect(
      findBookingConflicts(slots.map(buildBooking), ["A"], buildRange({ start: 15, end: 18 })),
    ).toEqual([]);
  });

  test("14:00 to 18:00 is offered part B", () => {
    expect(getSuggestedPartIds(slots, ["A"], { start: 14, end: 18 })).toEqual(["B"]);
  });

  test("an event on every part is offered the free ones", () => {
    expect(getSuggestedPartIds(slots, PART_IDS, { start: 14, end: 18 })).toEqual(["B", "C"]);
  });

  test("14:00 to 18:00 is offered 15:00", () => {
    expect(getSuggestedStart(slots, ["A"], { start: 14, end: 18 })).toBe(15);
  });

  test("08:00 to 10:00 is offered 07:00", () => {
    expect(getSuggestedStart(slots, ["A"], { start: 8, end: 10 })).toBe(7);
  });

  test("at 07:30, 08:00 to 10:00 is not offered a time that has passed", () => {
    expect(getSuggestedStart(slots, ["A"], { start: 8, end: 10 }, 7.5)).toBe(15);
  });

  test("08:00 to 14:00 is not offered an arrival at 03:00", () => {
    expect(getSuggestedStart(slots, ["A"], { start: 8, end: 14 })).toBe(15);
  });
});

describe("against the formula a.start < b.end and b.start < a.end", () => {
  const listBlockingSlots = (slots, partIds, a) =>
    slots.filter((b) => partIds.includes(b.partId) && a.start < b.end && b.start < a.end);

  /** Generates half-hour ranges, so that touching ranges are frequent. */
  const generateHours = (minStart, maxStart) =>
    fc
      .tuple(fc.integer({ min: minStart * 2, max: maxStart * 2 }), fc.integer({ min: 1, max: 20 }))
      .map(([start, length]) => ({ start: start / 2, end: (start + length) / 2 }));

  const scenarios = fc.record({
    slots: fc.array(
      fc
        .tuple(fc.constantFrom(...PART_IDS), generateHours(-6, 30))
        .map(([partId, hours]) => ({ partId, ...hours })),
      { maxLength: 8 },
    ),
    partIds: fc.subarray(PART_IDS, { minLength: 1 }),
    hours: generateHours(0, 23.5),
  });
  const conflictScenarios = scenarios.filter(
    ({ slots, partIds, hours }) => listBlockingSlots(slots, partIds, hours).length > 0,
  );

  test("the conflicts are the overlapping bookings of the selected parts", () => {
    fc.assert(
      fc.property(scenarios, ({ slots, partIds, hours }) => {
        const conflicts = findBookingConflicts(slots.map(buildBooking), partIds, buildRange(hours));

        expect(conflicts).toEqual(listBlockingSlots(slots, partIds, hours).map(buildBooking));
      }),
    );
  });

  test("the suggested parts are free", () => {
    fc.assert(
      fc.property(conflictScenarios, ({ slots, partIds, hours }) => {
        expect(listBlockingSlots(slots, getSuggestedPartIds(slots, partIds, hours), hours)).toEqual(
          [],
        );
      }),
    );
  });

  test("as many parts are suggested as were selected, or all the free ones", () => {
    fc.assert(
      fc.property(conflictScenarios, ({ slots, partIds, hours }) => {
        const freePartIds = PART_IDS.filter(
          (id) => listBlockingSlots(slots, [id], hours).length === 0,
        );

        expect(getSuggestedPartIds(slots, partIds, hours)).toHaveLength(
          Math.min(partIds.length, freePartIds.length),
        );
      }),
    );
  });

  test("the suggested time is the nearest that a search of the whole day finds", () => {
    fc.assert(
      fc.property(conflictScenarios, ({ slots, partIds, hours }) => {
        const duration = hours.end - hours.start;
        const [expectedStart] = Array.from({ length: 48 }, (_, index) => 23.5 - index / 2)
          .filter((start) => start >= 6 || start > hours.start)
          .filter(
            (start) =>
              listBlockingSlots(slots, partIds, { start, end: start + duration }).length === 0,
          )
          .sort((first, second) => Math.abs(first - hours.start) - Math.abs(second - hours.start));

        expect(getSuggestedStart(slots, partIds, hours)).toBe(expectedStart);
      }),
    );
  });
});
