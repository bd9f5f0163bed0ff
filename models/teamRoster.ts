import type { TeamRosterMember } from "@/api/schema";

/** Returns false for a member whom the server is known to skip. */
export const canRegisterMember = ({
  registration,
  isRegisteredSeparately,
}: TeamRosterMember): boolean =>
  !isRegisteredSeparately && (!registration || registration.status === "cancelled");
