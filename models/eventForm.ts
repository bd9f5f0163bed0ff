import type { ApprovalMode, Event, EventInput, Field, Schedule } from "@/api/schema";
import { addDays, getAthensDate, getAthensWallClock } from "@/utils/athensTime";
import { type NumberFormat, parseNumber } from "@/utils/parseNumber";
import { type EventRules, RULE_PRESETS } from "./rulePresets";
import { mapPhases } from "./schedule";
import { type ScheduleForm, createScheduleForm, getNextWeeklyDate } from "./scheduleForm";

/** The state of the Event Wizard. It is persisted: a change needs a migration in stores/wizardDraft.ts. */
export interface EventForm {
  title: string;
  description: string;
  fieldId: string;
  fieldPartIds: string[];
  schedule: ScheduleForm;
  capacity: string;
  /** Euros as typed; empty is free. */
  fee: string;
  approvalMode: ApprovalMode;
  rules: EventRules;
}

export const CAPACITY_FORMAT: NumberFormat = { min: 1, max: 5000, maxDecimalCount: 0 };
export const FEE_FORMAT: NumberFormat = { min: 0, max: 500, maxDecimalCount: 2 };

const DEFAULT_TIMES = {
  arrivalAt: "09:00",
  briefingAt: "09:20",
  chronoAt: "09:35",
  startAt: "10:00",
  debriefAt: "14:30",
  endAt: "15:00",
};

/** Returns a game on the first part of `field` on the first Sunday after today. */
export const createDefaultEventForm = (field: Field, now: number): EventForm => ({
  title: "",
  description: "",
  fieldId: field.id,
  fieldPartIds: getDefaultPartIds(field),
  schedule: {
    date: addDays(getAthensDate(now), 7 - getAthensWallClock(now).day()),
    phases: mapPhases((phase) => ({ time: DEFAULT_TIMES[phase], dayOffset: 0 })),
  },
  capacity: "40",
  fee: "",
  approvalMode: "manual",
  rules: RULE_PRESETS.outdoor,
});

export const getDefaultPartIds = (field: Field): string[] =>
  field.parts.slice(0, 1).map((part) => part.id);

export const createEventForm = (event: Event): EventForm => ({
  title: event.title,
  description: event.description,
  fieldId: event.fieldId,
  fieldPartIds: event.fieldPartIds,
  schedule: createScheduleForm(event),
  capacity: String(event.capacity),
  fee: event.feeCents === 0 ? "" : (event.feeCents / 100).toFixed(2),
  approvalMode: event.approvalMode,
  rules: { weaponRules: event.weaponRules, grenadeRules: event.grenadeRules },
});

/** Returns a copy of `event` on the next date with its weekday, at the same local times. */
export const createDuplicateForm = (event: Event, now: number): EventForm => {
  const form = createEventForm(event);
  return { ...form, schedule: { ...form.schedule, date: getNextWeeklyDate(event.date, now) } };
};

/** Converts a validated `form`, whose parsed schedule is `schedule`. */
export const buildEventInput = (form: EventForm, schedule: Schedule): EventInput => ({
  ...schedule,
  ...form.rules,
  title: form.title.trim().normalize("NFC"),
  description: form.description,
  fieldId: form.fieldId,
  fieldPartIds: form.fieldPartIds,
  capacity: parseCapacity(form.capacity),
  feeCents: parseFeeCents(form.fee),
  approvalMode: form.approvalMode,
});

export const parseCapacity = (text: string): number =>
  parseNumber(text, CAPACITY_FORMAT).value ?? 0;

export const parseFeeCents = (text: string): number =>
  Math.round((parseNumber(text, FEE_FORMAT).value ?? 0) * 100);
