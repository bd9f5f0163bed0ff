import type { Schedule } from "@/api/schema";
import {
  addDays,
  convertAthensTimeToInstant,
  formatTime,
  getAthensDate,
  getDayOffset,
} from "@/utils/athensTime";
import { type TimeError, formatMinuteOfDay, parseTime } from "@/utils/parseTime";
import {
  SCHEDULE_PHASES,
  type SchedulePhase,
  type ScheduleViolation,
  mapPhases,
  validateScheduleOrder,
} from "./schedule";

const MINUTES_PER_DAY = 24 * 60;
const HOUR_MS = 3_600_000;

interface PhaseInput {
  /** The Athens time as typed. */
  time: string;
  /** Days after `ScheduleForm.date`; always 0 for `arrivalAt`. */
  dayOffset: number;
}

/** A schedule in Athens local time, so that a change of `date` keeps the time of every phase. */
export interface ScheduleForm {
  /** The date of `arrivalAt` as YYYY-MM-DD. */
  date: string;
  phases: Record<SchedulePhase, PhaseInput>;
}

interface TimeInputError {
  phase: SchedulePhase;
  /** "nonexistent" is a time that the spring clock change skips. */
  reason: TimeError | "nonexistent";
}

export type PhaseError = TimeInputError | ScheduleViolation;

interface ParsedSchedule {
  /** null when a time cannot be read. It may be out of order: check `errors`. */
  schedule: Schedule | null;
  /** At most one per phase. */
  errors: PhaseError[];
}

export const parseScheduleForm = ({ date, phases }: ScheduleForm): ParsedSchedule => {
  const errors: TimeInputError[] = [];
  const schedule = mapPhases(() => "");
  for (const phase of SCHEDULE_PHASES) {
    const { time, dayOffset } = phases[phase];
    const { minuteOfDay, error } = parseTime(time);
    const instant = error
      ? null
      : convertAthensTimeToInstant(addDays(date, dayOffset), formatMinuteOfDay(minuteOfDay));
    if (instant) {
      schedule[phase] = instant;
    } else {
      errors.push({ phase, reason: error ?? "nonexistent" });
    }
  }
  return errors.length > 0
    ? { schedule: null, errors }
    : { schedule, errors: validateScheduleOrder(schedule) };
};

/** Returns the schedule of `form`, or null when it has an error. */
export const getValidSchedule = (form: ScheduleForm): Schedule | null => {
  const { schedule, errors } = parseScheduleForm(form);
  return errors.length === 0 ? schedule : null;
};

export const createScheduleForm = (schedule: Schedule): ScheduleForm => ({
  date: getAthensDate(schedule.arrivalAt),
  phases: mapPhases((phase) => ({
    time: formatTime(schedule[phase]),
    dayOffset: getDayOffset(schedule.arrivalAt, schedule[phase]),
  })),
});

export const setPhaseTime = (
  form: ScheduleForm,
  phase: SchedulePhase,
  time: string,
): ScheduleForm => ({
  ...form,
  phases: { ...form.phases, [phase]: { ...form.phases[phase], time } },
});

/** Sets the day of `changedPhase`, and of each later phase that was on its day or is now before it. */
export const setPhaseDayOffset = (
  form: ScheduleForm,
  changedPhase: SchedulePhase,
  dayOffset: number,
): ScheduleForm => {
  const affectedPhases = SCHEDULE_PHASES.slice(SCHEDULE_PHASES.indexOf(changedPhase));
  const lastMovedOffset = Math.max(dayOffset, form.phases[changedPhase].dayOffset);
  return {
    ...form,
    phases: mapPhases((phase) => {
      const input = form.phases[phase];
      const isMoved = affectedPhases.includes(phase) && input.dayOffset <= lastMovedOffset;
      return isMoved ? { ...input, dayOffset } : input;
    }),
  };
};

/** Reports whether the phase of `violation` would follow the other within 12 hours on the next day. */
export const isLikelyNextDay = (schedule: Schedule, violation: ScheduleViolation): boolean => {
  const leadMs = Date.parse(schedule[violation.otherPhase]) - Date.parse(schedule[violation.phase]);
  return leadMs >= 12 * HOUR_MS && leadMs < 24 * HOUR_MS;
};

const shiftPhase = (input: PhaseInput, minuteCount: number): PhaseInput => {
  const { minuteOfDay, error } = parseTime(input.time);
  if (error) {
    return input;
  }
  const dayCount = Math.floor((minuteOfDay + minuteCount) / MINUTES_PER_DAY);
  return {
    time: formatMinuteOfDay(minuteOfDay + minuteCount - dayCount * MINUTES_PER_DAY),
    dayOffset: input.dayOffset + dayCount,
  };
};

/** Adds `minuteCount` to every local time. The date follows an arrival that crosses midnight. */
export const shiftSchedule = (form: ScheduleForm, minuteCount: number): ScheduleForm => {
  const arrivalDayOffset = shiftPhase(form.phases.arrivalAt, minuteCount).dayOffset;
  return {
    date: addDays(form.date, arrivalDayOffset),
    phases: mapPhases((phase) =>
      shiftPhase(form.phases[phase], minuteCount - arrivalDayOffset * MINUTES_PER_DAY),
    ),
  };
};

/** Returns the first date with the weekday of `date` that is after both `date` and today. */
export const getNextWeeklyDate = (date: string, now: number): string => {
  const elapsedWeekCount = Math.max(0, Math.floor(getDayOffset(date, now) / 7));
  return addDays(date, 7 * (elapsedWeekCount + 1));
};
