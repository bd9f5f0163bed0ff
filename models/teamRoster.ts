import type { TeamRosterMember } from "@/api/schema";
import { isActiveStatus } from "./registration";

/** Returns false for a member whom the server is known to skip. */
export const canRegisterMember = ({
  registration,
  isRegisteredSeparately,
}: TeamRosterMember): boolean =>
  !isRegisteredSeparately && (!registration || registration.status === "cancelled");

export const isMemberRegistered = ({
  registration,
  isRegisteredSeparately,
}: TeamRosterMember): boolean =>
  registration ? isActiveStatus(registration.status) : isRegisteredSeparately;
