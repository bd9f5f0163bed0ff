import { buildEvent } from "@/test/builders";
import { buildAttendee, buildCheckIn, buildScan } from "@/test/checkInBuilders";
import { mergeCheckIns } from "./checkIn";

const attendee = buildAttendee();

const findMergedCheckIn = (syncedCheckIns, pendingScans) =>
  mergeCheckIns({
    attendeesById: new Map([[attendee.id, attendee]]),
    weaponRules: buildEvent().weaponRules,
    syncedCheckIns,
    pendingScans,
    userName: "Nikos Pappas",
  }).get(attendee.bookingCode);

test("a pending scan is a check-in by the user, flagged by the stored rules", () => {
  expect(findMergedCheckIn([], [buildScan({ fps: 420 })])).toMatchObject({
    scannedByName: "Nikos Pappas",
    hasPendingScans: true,
    readings: [{ fps: 420, isOverLimit: true }],
  });
});

test("a pending re-test follows the synced readings", () => {
  const retest = buildScan({ id: "scan-2", kind: "retest", fps: 390 });

  expect(findMergedCheckIn([buildCheckIn()], [retest]).readings).toMatchObject([
    { fps: 350 },
    { fps: 390 },
  ]);
});

test("a scan that is both pending and synced is one reading", () => {
  expect(findMergedCheckIn([buildCheckIn()], [buildScan()]).readings).toHaveLength(1);
});

test("an undone check-in is left out", () => {
  expect(
    findMergedCheckIn([buildCheckIn({ undoneAt: "2027-01-17T09:00:00Z" })], []),
  ).toBeUndefined();
});
