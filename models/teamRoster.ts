import type { EventSummary, TeamRosterMember } from "@/api/schema";

export const isRegistrationOpen = (event: EventSummary, now: number): boolean =>
  event.status === "published" && now < Date.parse(event.startAt);

/** Returns false for a member whom the server is known to skip. */
export const canRegisterMember = ({
  registration,
  isRegisteredSeparately,
}: TeamRosterMember): boolean =>
  !isRegisteredSeparately && (!registration || registration.status === "cancelled");
