import type { Team, TeamRosterMember } from "@/api/schema";

/** An active member whose id is `displayName`. */
export const buildMember = (
  displayName: string,
  overrides: Partial<TeamRosterMember> = {},
): TeamRosterMember => ({
  id: displayName,
  teamId: "team-1",
  displayName,
  status: "active",
  role: "member",
  addedAt: "2026-03-01T10:00:00Z",
  isRegisteredSeparately: false,
  ...overrides,
});

export const buildTeam = (overrides: Partial<Team> = {}): Team => ({
  id: "team-1",
  name: "Attica Wolves",
  description: "",
  links: [],
  captainId: "user-1",
  captainName: "Nikos Pappas",
  viewerRole: "captain",
  memberCount: 1,
  members: [buildMember("Nikos Pappas", { role: "captain" })],
  joinRequestCount: 0,
  joinRequests: [],
  createdAt: "2026-03-01T10:00:00Z",
  ...overrides,
});
