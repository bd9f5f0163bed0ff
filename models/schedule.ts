import type { Schedule } from "@/api/schema";
import { getAthensWallClock } from "@/utils/athensTime";

export type SchedulePhase = keyof Schedule;

export const SCHEDULE_PHASES: readonly SchedulePhase[] = [
  "arrivalAt",
  "briefingAt",
  "chronoAt",
  "startAt",
  "debriefAt",
  "endAt",
];

export const MAX_SCHEDULE_DAYS = 7;

/** The half-open range for which an event books its field parts. */
export type TimeRange = Pick<Schedule, "arrivalAt" | "endAt">;

export const mapPhases = <Value>(
  getValue: (phase: SchedulePhase) => Value,
): Record<SchedulePhase, Value> => ({
  arrivalAt: getValue("arrivalAt"),
  briefingAt: getValue("briefingAt"),
  chronoAt: getValue("chronoAt"),
  startAt: getValue("startAt"),
  debriefAt: getValue("debriefAt"),
  endAt: getValue("endAt"),
});

/** Returns the minutes that a clock in Athens advances from 00:00 on `date` to `instant`. */
export const getMinuteOffset = (date: string, instant: string): number =>
  getAthensWallClock(instant).diff(Date.parse(date), "minute", true);

/** A phase whose time is invalid relative to `otherPhase`. */
export interface ScheduleViolation {
  phase: SchedulePhase;
  reason: "before" | "not_after" | "too_long";
  otherPhase: SchedulePhase;
}

/** Checks arrival ≤ briefing ≤ chrono ≤ start < debrief ≤ end and MAX_SCHEDULE_DAYS. */
export const validateScheduleOrder = (schedule: Schedule): ScheduleViolation[] => {
  const latestEnd = getAthensWallClock(schedule.arrivalAt).add(MAX_SCHEDULE_DAYS, "day");

  return SCHEDULE_PHASES.flatMap((phase, index): ScheduleViolation[] => {
    const otherPhase = SCHEDULE_PHASES[index - 1];
    if (!otherPhase) {
      return [];
    }
    const intervalMs = Date.parse(schedule[phase]) - Date.parse(schedule[otherPhase]);
    if (phase === "debriefAt" && intervalMs <= 0) {
      return [{ phase, reason: "not_after", otherPhase }];
    }
    if (intervalMs < 0) {
      return [{ phase, reason: "before", otherPhase }];
    }
    if (phase === "endAt" && getAthensWallClock(schedule.endAt).isAfter(latestEnd)) {
      return [{ phase, reason: "too_long", otherPhase: "arrivalAt" }];
    }
    return [];
  });
};

/**
 * Reports whether the server would refuse to publish `schedule` at `now`. A `publishedSchedule`
 * that has started can be changed as long as the new end is in the future.
 */
export const isScheduleInPast = (
  schedule: Schedule,
  now: number,
  publishedSchedule?: Schedule,
): boolean => {
  const isInProgress = publishedSchedule && Date.parse(publishedSchedule.startAt) <= now;
  return Date.parse(isInProgress ? schedule.endAt : schedule.startAt) <= now;
};
