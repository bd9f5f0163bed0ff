import type { Attendee, CheckIn, ScanInput, WeaponRule } from "@/api/schema";
import { evaluateMeasurement } from "./chrono";

export type ScanKind = "checkIn" | "retest";

/** A scan that the server has not accepted. It keeps its names, because it outlives the list. */
export interface QueuedScan extends ScanInput {
  kind: ScanKind;
  eventId: string;
  eventTitle: string;
  playerName: string;
  /** The upload order, which a change of the phone's clock does not affect. */
  sequenceNumber: number;
  /** The server's refusal. A scan without one is pending. */
  rejection?: { code: string; message: string; existingCheckIn?: CheckIn };
}

/** A check-in as this phone knows it, with the readings that it has not uploaded. */
export interface LocalCheckIn extends Pick<
  CheckIn,
  "id" | "scannedAt" | "scannedByName" | "readings"
> {
  hasPendingScans: boolean;
}

interface CheckInSources {
  attendeesById: ReadonlyMap<string, Attendee>;
  weaponRules: readonly WeaponRule[];
  /** Those that belong to no attendee are ignored. */
  syncedCheckIns: Iterable<CheckIn>;
  /** The scans of this event, in upload order. */
  pendingScans: readonly QueuedScan[];
  /** The display name of the account that made `pendingScans`. */
  userName?: string;
}

/** Returns the active check-ins of one event, keyed by booking code. */
export const mergeCheckIns = (sources: CheckInSources): Map<string, LocalCheckIn> => {
  const checkIns = new Map<string, LocalCheckIn>();

  for (const checkIn of sources.syncedCheckIns) {
    const attendee = sources.attendeesById.get(checkIn.registrationId);
    if (attendee && !checkIn.undoneAt) {
      checkIns.set(attendee.bookingCode, { ...checkIn, hasPendingScans: false });
    }
  }
  for (const scan of sources.pendingScans) {
    const { id, kind, bookingCode, scannedAt } = scan;
    if (kind === "checkIn" && !checkIns.has(bookingCode)) {
      const scannedByName = sources.userName;
      checkIns.set(bookingCode, {
        id,
        scannedAt,
        scannedByName,
        readings: [],
        hasPendingScans: true,
      });
    }
    const checkIn = checkIns.get(bookingCode);
    // After a lost response, a scan is both pending and among the synced readings.
    if (checkIn?.readings.every((reading) => reading.id !== id)) {
      const reading = {
        id,
        measuredAt: scannedAt,
        ...evaluateMeasurement(scan, sources.weaponRules),
      };
      checkIn.readings = [...checkIn.readings, reading];
      checkIn.hasPendingScans = true;
    }
  }
  return checkIns;
};
