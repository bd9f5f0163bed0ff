import type { FieldPart, FieldPartBooking } from "@/api/schema";
import { type TimeRange, getMinuteOffset, isScheduleInPast } from "./schedule";
import { type ScheduleForm, getValidSchedule, shiftSchedule } from "./scheduleForm";

/** A suggestion never moves an arrival back to before 06:00. */
const EARLIEST_ARRIVAL_MINUTE = 6 * 60;

/** Returns the time that both ranges cover, or null when they only touch or are apart. */
export const getOverlap = (first: TimeRange, second: TimeRange): TimeRange | null => {
  const { arrivalAt } = Date.parse(first.arrivalAt) > Date.parse(second.arrivalAt) ? first : second;
  const { endAt } = Date.parse(first.endAt) < Date.parse(second.endAt) ? first : second;
  return Date.parse(arrivalAt) < Date.parse(endAt) ? { arrivalAt, endAt } : null;
};

export const listOverlaps = (bookings: readonly TimeRange[], range: TimeRange): TimeRange[] =>
  bookings.flatMap((booking) => getOverlap(booking, range) ?? []);

/** Returns the `bookings` that block `range` on `partIds`. Leave out those of the event itself. */
export const findBookingConflicts = (
  bookings: readonly FieldPartBooking[],
  partIds: readonly string[],
  range: TimeRange,
): FieldPartBooking[] =>
  bookings.filter((booking) => partIds.includes(booking.fieldPartId) && getOverlap(booking, range));

/**
 * Returns the selection `partIds` with each booked part replaced by a free one of `fieldParts`, or
 * dropped when none is left. The result is empty when every part is booked during `range`.
 */
export const suggestFreeParts = (
  bookings: readonly FieldPartBooking[],
  partIds: readonly string[],
  range: TimeRange,
  fieldParts: readonly FieldPart[],
): FieldPart[] => {
  const freeParts = fieldParts.filter(
    (part) => findBookingConflicts(bookings, [part.id], range).length === 0,
  );
  const keptParts = freeParts.filter((part) => partIds.includes(part.id));
  const otherParts = freeParts.filter((part) => !partIds.includes(part.id));
  return [...keptParts, ...otherParts].slice(0, partIds.length);
};

export interface TimeSuggestion {
  /** Negative for an earlier time. */
  shiftMinutes: number;
  scheduleForm: ScheduleForm;
  range: TimeRange;
}

/**
 * Returns the smallest shift of `form` that frees `partIds`, keeps its date and starts after `now`,
 * or null. Of two equal shifts it returns the later one.
 */
export const suggestFreeTime = (
  bookings: readonly FieldPartBooking[],
  partIds: readonly string[],
  form: ScheduleForm,
  now: number,
): TimeSuggestion | null => {
  const schedule = getValidSchedule(form);
  if (!schedule) {
    return null;
  }
  const arrivalMinute = getMinuteOffset(form.date, schedule.arrivalAt);
  const endMinute = getMinuteOffset(form.date, schedule.endAt);
  // The nearest free range starts where a booking ends, or ends where one starts.
  const candidateShifts = bookings
    .filter((booking) => partIds.includes(booking.fieldPartId))
    .flatMap((booking) => [
      Math.ceil(getMinuteOffset(form.date, booking.endAt)) - arrivalMinute,
      Math.floor(getMinuteOffset(form.date, booking.arrivalAt)) - endMinute,
    ])
    .filter((shift) => shift > 0 || arrivalMinute + shift >= EARLIEST_ARRIVAL_MINUTE)
    .sort((first, second) => Math.abs(first) - Math.abs(second) || second - first);

  for (const shiftMinutes of candidateShifts) {
    const scheduleForm = shiftSchedule(form, shiftMinutes);
    const range = scheduleForm.date === form.date ? getValidSchedule(scheduleForm) : null;
    if (
      range &&
      !isScheduleInPast(range, now) &&
      findBookingConflicts(bookings, partIds, range).length === 0
    ) {
      return { shiftMinutes, scheduleForm, range };
    }
  }
  return null;
};
