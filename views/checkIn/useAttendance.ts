import { useMemo } from "react";
import { useAttendeeListDownload } from "@/api/attendeeLists";
import type { QueryState } from "@/components";
import { type AttendeeIndex, buildAttendeeIndex } from "@/models/attendeeIndex";
import { type LocalCheckIn, mergeCheckIns } from "@/models/checkIn";
import { findFlaggedReading } from "@/models/chrono";
import {
  type DownloadedEvent,
  attendeeListStore,
  checkInStore,
  downloadedEventStore,
} from "@/stores/attendeeLists";
import { scanStore, useScanQueue } from "@/stores/scanQueue";
import { useSessionStore } from "@/stores/session";

/** Covers a signal that is too weak to keep the WebSocket open. */
const POLL_INTERVAL_MS = 30_000;

/** The attendees of one event with their synced and pending check-ins. */
export interface Attendance {
  event: DownloadedEvent;
  index: AttendeeIndex;
  checkInsByCode: ReadonlyMap<string, LocalCheckIn>;
  attendeeCount: number;
  checkedInCount: number;
  flaggedCount: number;
}

/** Returns the attendance of `eventId` from the phone's storage, and keeps that storage current. */
export const useAttendance = (eventId: string): QueryState<Attendance> => {
  const { error, refetch } = useAttendeeListDownload(eventId, POLL_INTERVAL_MS);
  const events = downloadedEventStore.useStore();
  const lists = attendeeListStore.useStore();
  const checkIns = checkInStore.useStore();
  const scans = scanStore.useStore();
  const { pendingScans } = useScanQueue();
  const userName = useSessionStore((state) => state.user?.displayName);

  const isLoaded = [events, lists, checkIns, scans].every((state) => state.isLoaded);
  const event = events.records.get(eventId);
  const attendees = lists.records.get(eventId)?.attendees;
  const index = useMemo(() => attendees && buildAttendeeIndex(attendees), [attendees]);

  const data = useMemo(() => {
    if (!isLoaded || !event || !index) {
      return undefined;
    }
    const checkInsByCode = mergeCheckIns({
      attendeesById: index.byId,
      weaponRules: event.weaponRules,
      syncedCheckIns: checkIns.records.values(),
      pendingScans: pendingScans.filter((scan) => scan.eventId === event.id),
      userName,
    });
    const listedCheckIns = [...checkInsByCode].filter(([code]) => index.byCode.has(code));
    return {
      event,
      index,
      checkInsByCode,
      attendeeCount: index.entries.length,
      checkedInCount: listedCheckIns.length,
      flaggedCount: listedCheckIns.filter(([, { readings }]) => findFlaggedReading(readings))
        .length,
    };
  }, [isLoaded, event, index, checkIns.records, pendingScans, userName]);

  return { data, dataUpdatedAt: event?.downloadedAt ?? 0, error: isLoaded ? error : null, refetch };
};
