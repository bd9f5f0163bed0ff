import type { Event, PlayerRegistration, Registration } from "@/api/schema";
import { buildEvent, buildRegistration } from "./builders";

export const APPROVED = { status: "approved", bookingCode: "K7MXP4TR9H" } as const;

/** An item of GET /me/registrations. */
export const buildPlayerRegistration = (
  overrides: Partial<Registration> = {},
  eventOverrides: Partial<Event> = {},
): PlayerRegistration => {
  const registration = buildRegistration(overrides);
  const event = { id: registration.eventId, myRegistration: registration, ...eventOverrides };
  return { ...registration, event: buildEvent(event) };
};
