import type { IncidentScope } from "@/api/incidents";

/** Returns the route of the incident list of `scope`. */
export const getIncidentListPath = (scope: IncidentScope): string =>
  "teamId" in scope ? `/teams/${scope.teamId}/incidents` : `/events/${scope.eventId}/incidents`;
