import { SCHEDULE_PHASES } from "@/models/schedule";
import type { ScheduleForm } from "@/models/scheduleForm";

/** Builds a form from six `times`, where "06:00+1" is 06:00 with a `dayOffset` of 1. */
export const buildScheduleForm = (
  date: string,
  times = ["09:00", "09:20", "09:35", "10:00", "14:30", "15:00"],
): ScheduleForm => ({
  date,
  phases: Object.fromEntries(
    SCHEDULE_PHASES.map((phase, index) => {
      const [time, dayOffset = 0] = times[index].split("+");
      return [phase, { time, dayOffset: Number(dayOffset) }];
    }),
  ),
});
