import fc from "fast-check";
import { buildScheduleForm } from "@/test/scheduleBuilders";
import { addDays } from "@/utils/athensTime";
import {
  createScheduleForm,
  getNextWeeklyDate,
  getValidSchedule,
  isLikelyNextDay,
  parseScheduleForm,
  setPhaseDayOffset,
  setPhaseTime,
  shiftSchedule,
} from "./scheduleForm";

fc.configureGlobal({ seed: 20270109, numRuns: 200 });

const dayGame = buildScheduleForm("2027-01-17");
const nightGame = buildScheduleForm("2027-01-16", [
  "22:00",
  "22:20",
  "22:35",
  "23:00",
  "05:30+1",
  "06:00+1",
]);
const nightGameWithoutOffsets = buildScheduleForm("2027-01-16", [
  "22:00",
  "22:20",
  "22:35",
  "23:00",
  "05:30",
  "06:00",
]);

test.each([
  ["2027-03-27", "2027-03-27T07:00:00.000Z"],
  ["2027-03-28", "2027-03-28T06:00:00.000Z"],
  ["2027-07-10", "2027-07-10T06:00:00.000Z"],
])("an arrival at 09:00 on %s is stored as %s", (date, expectedInstant) => {
  expect(getValidSchedule(buildScheduleForm(date)).arrivalAt).toBe(expectedInstant);
});

test("a stored night game shows the entered times on every date of a year", () => {
  const forms = Array.from({ length: 365 }, (_, dayIndex) => ({
    ...nightGame,
    date: addDays("2027-01-01", dayIndex),
  }));

  expect(forms.map((form) => createScheduleForm(getValidSchedule(form)))).toEqual(forms);
});

test("03:30 on the day of the spring clock change does not exist", () => {
  const form = setPhaseTime(buildScheduleForm("2027-03-28"), "arrivalAt", "03:30");

  expect(parseScheduleForm(form).errors).toEqual([{ phase: "arrivalAt", reason: "nonexistent" }]);
});

test("an end with a day offset is on the next date", () => {
  expect(getValidSchedule(nightGame).endAt).toBe("2027-01-17T04:00:00.000Z");
});

test("a time after midnight does not move to the next day by itself", () => {
  expect(parseScheduleForm(nightGameWithoutOffsets).errors).toEqual([
    { phase: "debriefAt", reason: "not_after", otherPhase: "startAt" },
  ]);
});

test.each([
  ["05:30 after 23:00", nightGameWithoutOffsets, true],
  ["08:00 after 09:00", setPhaseTime(dayGame, "briefingAt", "08:00"), false],
])("isLikelyNextDay for %s", (_, form, expected) => {
  const { schedule, errors } = parseScheduleForm(form);

  expect(isLikelyNextDay(schedule, errors[0])).toBe(expected);
});

test("later phases follow a phase to the next day", () => {
  expect(setPhaseDayOffset(nightGameWithoutOffsets, "debriefAt", 1)).toEqual(nightGame);
});

test("later phases follow a phase back to the first day", () => {
  expect(setPhaseDayOffset(nightGame, "debriefAt", 0)).toEqual(nightGameWithoutOffsets);
});

test("a phase on a later day keeps its day offset", () => {
  const milsim = setPhaseDayOffset(dayGame, "debriefAt", 3);

  expect(setPhaseDayOffset(milsim, "startAt", 1).phases.endAt.dayOffset).toBe(3);
});

test("a shift gives a day offset to the phases that pass midnight", () => {
  expect(shiftSchedule(dayGame, 9 * 60 + 15)).toEqual(
    buildScheduleForm("2027-01-17", ["18:15", "18:35", "18:50", "19:15", "23:45", "00:15+1"]),
  );
});

test("a shift of the arrival past midnight changes the date", () => {
  expect(shiftSchedule(nightGame, 120)).toEqual(
    buildScheduleForm("2027-01-17", ["00:00", "00:20", "00:35", "01:00", "07:30", "08:00"]),
  );
});

test("the opposite shift restores the schedule", () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (minuteCount) => {
      expect(shiftSchedule(shiftSchedule(nightGame, minuteCount), -minuteCount)).toEqual(nightGame);
    }),
  );
});

test.each([
  ["2027-01-03", "2027-01-10"],
  ["2026-06-07", "2027-01-10"],
  ["2027-01-02", "2027-01-16"],
  ["2027-01-09", "2027-01-16"],
  ["2027-02-07", "2027-02-14"],
])("on Saturday 2027-01-09, a game of %s repeats on %s", (date, expectedDate) => {
  expect(getNextWeeklyDate(date, Date.parse("2027-01-08T22:30:00Z"))).toBe(expectedDate);
});
