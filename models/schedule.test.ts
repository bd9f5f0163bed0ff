import vectors from "@/server/api/test-vectors/schedule.json";
import { buildEvent } from "@/test/builders";
import { isScheduleInPast, validateScheduleOrder } from "./schedule";

test.each(vectors)("validateScheduleOrder: $name", ({ schedule, expectedViolations }) => {
  expect(validateScheduleOrder(schedule)).toEqual(expectedViolations);
});

test("a schedule is in the past from its startAt", () => {
  const schedule = buildEvent();

  expect(isScheduleInPast(schedule, Date.parse(schedule.startAt) - 1)).toBe(false);
  expect(isScheduleInPast(schedule, Date.parse(schedule.startAt))).toBe(true);
});

test("the schedule of a game in progress is in the past from its endAt", () => {
  const schedule = buildEvent();

  expect(isScheduleInPast(schedule, Date.parse(schedule.endAt) - 1, schedule)).toBe(false);
  expect(isScheduleInPast(schedule, Date.parse(schedule.endAt), schedule)).toBe(true);
});
