import vectors from "@/server/api/test-vectors/schedule.json";
import { validateScheduleOrder } from "./schedule";

test.each(vectors)("validateScheduleOrder: $name", ({ schedule, expectedViolations }) => {
  expect(validateScheduleOrder(schedule)).toEqual(expectedViolations);
});
