import type { UseQueryResult } from "@tanstack/react-query";
import { useFieldBookings } from "@/api/bookings";
import type { Event, Field, FieldPart, FieldPartBooking, Schedule } from "@/api/schema";
import { findBookingConflicts } from "@/models/bookingConflicts";
import { type TimeRange, isScheduleInPast } from "@/models/schedule";
import { parseScheduleForm } from "@/models/scheduleForm";
import { useNow } from "@/utils/useNow";
import {
  type PersistedEventForm,
  type PersistedEventFormOptions,
  usePersistedEventForm,
} from "./usePersistedEventForm";

export type OwnedFields = readonly [Field, ...Field[]];

export interface WizardOptions extends PersistedEventFormOptions {
  fields: OwnedFields;
}

/** The form of the Event Wizard with everything that its steps derive from it. */
export interface WizardState extends PersistedEventForm {
  now: number;
  fields: OwnedFields;
  field: Field;
  selectedParts: FieldPart[];
  /** The edited event, when it is published. */
  publishedEvent?: Event;
  /** null while a time is unreadable or the end is not after the arrival. */
  timeRange: TimeRange | null;
  /** null while the schedule or the selection of parts has an error. */
  validSchedule: Schedule | null;
  isInPast: boolean;
  bookingsQuery: UseQueryResult<FieldPartBooking[]>;
  conflicts: FieldPartBooking[];
}

export const useEventWizard = ({ fields, ...options }: WizardOptions): WizardState => {
  const now = useNow();
  const { values, ...persistedForm } = usePersistedEventForm(options);

  // A restored or duplicated form may name a field or a part that has since been deleted.
  const field = fields.find(({ id }) => id === values.fieldId) ?? fields[0];
  const selectedParts = field.parts.filter(({ id }) => values.fieldPartIds.includes(id));
  const fieldPartIds = selectedParts.map(({ id }) => id);
  const bookingsQuery = useFieldBookings(field.id, values.schedule.date, persistedForm.eventId);

  const { schedule, errors } = parseScheduleForm(values.schedule);
  const timeRange = schedule && schedule.arrivalAt < schedule.endAt ? schedule : null;
  const publishedEvent =
    options.editedEvent?.status === "published" ? options.editedEvent : undefined;

  return {
    ...persistedForm,
    values: { ...values, fieldId: field.id, fieldPartIds },
    now,
    fields,
    field,
    selectedParts,
    publishedEvent,
    timeRange,
    validSchedule: errors.length === 0 && fieldPartIds.length > 0 ? schedule : null,
    isInPast: schedule !== null && isScheduleInPast(schedule, now, publishedEvent),
    bookingsQuery,
    conflicts: timeRange
      ? findBookingConflicts(bookingsQuery.data ?? [], fieldPartIds, timeRange)
      : [],
  };
};
