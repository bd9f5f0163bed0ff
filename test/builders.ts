import type { Event, Field, Registration, User } from "@/api/schema";

export const buildUser = (overrides: Partial<User> = {}): User => ({
  id: "user-1",
  email: "nikos@example.com",
  displayName: "Nikos Pappas",
  locale: "en",
  hasPassword: false,
  notifyApprovals: true,
  notifyTeam: true,
  notifyEvents: true,
  createdAt: "2027-01-01T10:00:00Z",
  ...overrides,
});

export const buildField = (overrides: Partial<Field> = {}): Field => ({
  id: "field-1",
  name: "Parnitha Woods",
  region: "Attica",
  lat: 38.15,
  lng: 23.72,
  parts: [
    { id: "part-1", name: "North Forest" },
    { id: "part-2", name: "Village" },
  ],
  hotspots: [],
  ...overrides,
});

/** Sunday 17 January 2027, 08:30 to 15:00 in Athens. */
export const buildEvent = (overrides: Partial<Event> = {}): Event => ({
  id: "event-1",
  title: "Operation Pine Ridge",
  description: "",
  date: "2027-01-17",
  status: "published",
  arrivalAt: "2027-01-17T06:30:00Z",
  briefingAt: "2027-01-17T07:00:00Z",
  chronoAt: "2027-01-17T07:20:00Z",
  startAt: "2027-01-17T08:00:00Z",
  debriefAt: "2027-01-17T12:30:00Z",
  endAt: "2027-01-17T13:00:00Z",
  fieldId: "field-1",
  field: buildField(),
  fieldPartIds: ["part-1"],
  fieldParts: [{ id: "part-1", name: "North Forest" }],
  capacity: 80,
  occupiedCount: 62,
  pendingCount: 0,
  remainingCapacity: 18,
  feeCents: 1500,
  approvalMode: "manual",
  viewerRole: "player",
  weaponRules: [{ category: "ar", maxFps: 400, maxJoules: 1.49, minEngagementM: 10 }],
  grenadeRules: [],
  announcements: [],
  createdAt: "2027-01-02T10:00:00Z",
  ...overrides,
});

export const buildRegistration = (overrides: Partial<Registration> = {}): Registration => ({
  id: "registration-1",
  eventId: "event-1",
  userId: "user-1",
  email: "nikos@example.com",
  displayName: "Nikos Pappas",
  status: "pending",
  statusChanges: [{ status: "pending", changedAt: "2027-01-08T16:42:00Z" }],
  createdAt: "2027-01-08T16:42:00Z",
  ...overrides,
});
