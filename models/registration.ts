import type {
  EventSummary,
  PlayerRegistration,
  Registration,
  RegistrationDecision,
  RegistrationStatus,
} from "@/api/schema";
import { getOverlap } from "./bookingConflicts";
import { getEventStatus } from "./event";

/** The status that the organizer sets. "pending" undoes a rejection. */
export type DecisionStatus = RegistrationDecision["status"];

const allowedDecisions: Record<RegistrationStatus, DecisionStatus[]> = {
  pending: ["approved", "rejected"],
  approved: ["rejected"],
  rejected: ["approved", "pending"],
  cancelled: [],
  checked_in: [],
};

export const allowsDecision = (status: RegistrationStatus, decision: DecisionStatus): boolean =>
  allowedDecisions[status].includes(decision);

export const isDecidable = (status: RegistrationStatus): boolean =>
  allowedDecisions[status].length > 0;

export type DisplayStatus = RegistrationStatus | "waitlisted";

export const getDisplayStatus = ({ status, waitlistPosition }: Registration): DisplayStatus =>
  waitlistPosition ? "waitlisted" : status;

export const isActiveStatus = (status: RegistrationStatus): boolean =>
  status !== "rejected" && status !== "cancelled";

/** Returns whether players can register for `event`, and cancel, at `now`. */
export const isRegistrationOpen = (event: EventSummary, now: number): boolean =>
  event.status === "published" && now < Date.parse(event.startAt);

/** Returns the events of active `registrations` that share time with `event`. */
export const findOverlappingEvents = (
  event: EventSummary,
  registrations: readonly PlayerRegistration[],
): EventSummary[] =>
  registrations
    .filter(({ status, eventId }) => isActiveStatus(status) && eventId !== event.id)
    .map((registration) => registration.event)
    .filter((other) => other.status === "published" && getOverlap(event, other) !== null);

/** "valid", or the reason why a registration has no QR code. */
export type TicketValidity =
  "valid" | "pending" | "rejected" | "cancelled" | "event_cancelled" | "event_finished";

export const getTicketValidity = (
  { status, event }: PlayerRegistration,
  now: number,
): TicketValidity => {
  if (status === "rejected" || status === "cancelled") {
    return status;
  }
  const eventStatus = getEventStatus(event, now);
  if (eventStatus === "cancelled" || eventStatus === "finished") {
    return `event_${eventStatus}`;
  }
  return status === "pending" ? "pending" : "valid";
};

/** Returns the first valid ticket of `registrations`, which are stored soonest first. */
export const findNextTicket = (
  registrations: readonly PlayerRegistration[] | undefined,
  now: number,
): PlayerRegistration | undefined =>
  registrations?.find((registration) => getTicketValidity(registration, now) === "valid");

/** Returns what the organizer wrote when rejecting `registration` or cancelling its event. */
export const getInvalidationReason = ({
  status,
  rejectionReason,
  event,
}: PlayerRegistration): string | undefined =>
  isActiveStatus(status) ? event.cancellationReason : rejectionReason;
