import type { Attendee, AttendeeList, CheckIn } from "@/api/schema";
import type { QueuedScan } from "@/models/checkIn";
import { evaluateMeasurement } from "@/models/chrono";
import { buildEvent } from "./builders";
import { FakeApi } from "./fakeApi";

export const buildAttendee = (overrides: Partial<Attendee> = {}): Attendee => ({
  id: "0198c0de-7a11-7000-8000-000000000001",
  bookingCode: "K7MXP4TR9H",
  displayName: "Γιώργος Βλάχος",
  teamName: "Attica Wolves",
  ...overrides,
});

/** Returns the largest list: 5,000 attendees whose Greek names and teams have the maximum length. */
export const buildLargestAttendeeList = (): Attendee[] =>
  Array.from({ length: 5000 }, (_, index) =>
    buildAttendee({
      bookingCode: `K7MXP4${String(index).padStart(4, "Z")}`,
      displayName: `Κώστας ${index} `.padEnd(80, "ώ"),
      teamName: "Λύκοι".padEnd(40, "ύ"),
    }),
  );

export const buildAttendeeList = (items?: Attendee[], eventOverrides = {}): AttendeeList => {
  const { id, title, status, arrivalAt, endAt, weaponRules } = buildEvent();
  return {
    event: {
      id,
      title,
      status,
      arrivalAt,
      endAt,
      weaponRules,
      isOrganizer: true,
      ...eventOverrides,
    },
    digest: "digest-1",
    items,
  };
};

export const buildScan = (overrides: Partial<QueuedScan> = {}): QueuedScan => ({
  id: "scan-1",
  kind: "checkIn",
  eventId: "event-1",
  eventTitle: "Operation Pine Ridge",
  playerName: "Γιώργος Βλάχος",
  bookingCode: "K7MXP4TR9H",
  role: "ar",
  fps: 350,
  bbWeightG: 0.2,
  scannedAt: "2027-01-17T08:30:00Z",
  sequenceNumber: 1,
  ...overrides,
});

/** Returns the check-in of buildAttendee that the server creates for buildScan. */
export const buildCheckIn = (overrides: Partial<CheckIn> = {}): CheckIn => {
  const { id, eventId, role, fps, bbWeightG, scannedAt } = buildScan(overrides);
  const result = evaluateMeasurement({ role, fps, bbWeightG }, buildEvent().weaponRules);
  return {
    id,
    eventId,
    registrationId: buildAttendee().id,
    role,
    fps,
    bbWeightG,
    isOverLimit: result.isOverLimit,
    readings: [{ id, measuredAt: scannedAt, ...result }],
    scannedByName: "Maria Dimou",
    scannedAt,
    syncedAt: scannedAt,
    revision: 1,
    ...overrides,
  };
};

/** Returns a FakeApi that serves buildAttendee and `checkIns`. Uploads are unreachable. */
export const createCheckInApi = (checkIns: CheckIn[] = [], eventOverrides = {}) =>
  new FakeApi()
    .setResponse(
      "GET /events/{eventId}/attendees",
      buildAttendeeList([buildAttendee()], eventOverrides),
    )
    .setResponse("GET /events/{eventId}/check-ins", { items: checkIns, hasMore: false });
