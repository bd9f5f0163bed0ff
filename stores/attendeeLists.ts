import type { Attendee, AttendeeListEvent, CheckIn } from "@/api/schema";
import { createRecordStore, getUserId } from "./recordStore";

/** How long a list stays after its event has ended and after its last download. */
const LIST_RETENTION_MS = 7 * 24 * 3_600_000;

export interface DownloadedEvent extends AttendeeListEvent {
  downloadedAt: number;
  /** The `afterRevision` of the next download of check-ins. */
  checkInRevision: number;
}

interface StoredAttendeeList {
  /** The id of the event. */
  id: string;
  digest: string;
  attendees: Attendee[];
}

// These are three stores, so that a scan or a download without changes rewrites no attendee list.
export const downloadedEventStore = createRecordStore<DownloadedEvent>({
  name: "downloadedEvents",
  version: 1,
  survivesSignOut: false,
});

export const attendeeListStore = createRecordStore<StoredAttendeeList>({
  name: "attendeeLists",
  version: 1,
  survivesSignOut: false,
});

export const checkInStore = createRecordStore<CheckIn>({
  name: "checkIns",
  version: 1,
  survivesSignOut: false,
});

/** Stores those of `checkIns` that are newer than their stored copy. */
export const storeCheckIns = async (
  userId: string | undefined,
  checkIns: readonly CheckIn[],
): Promise<void> => {
  const records = await checkInStore.readRecords();
  await checkInStore.saveRecords(
    userId,
    checkIns.filter(({ id, revision }) => revision > (records.get(id)?.revision ?? 0)),
  );
};

/** Removes the list, rules and check-ins of `eventId`. Its queued scans stay. */
export const deleteAttendeeList = async (
  userId: string | undefined,
  eventId: string,
): Promise<void> => {
  const checkIns = [...(await checkInStore.readRecords()).values()];
  await downloadedEventStore.deleteRecords(userId, [eventId]);
  await attendeeListStore.deleteRecords(userId, [eventId]);
  await checkInStore.deleteRecords(
    userId,
    checkIns.filter((checkIn) => checkIn.eventId === eventId).map(({ id }) => id),
  );
};

export const deleteExpiredAttendeeLists = async (): Promise<void> => {
  const userId = getUserId();
  for (const { id, endAt, downloadedAt } of (await downloadedEventStore.readRecords()).values()) {
    if (Date.now() > Math.max(Date.parse(endAt), downloadedAt) + LIST_RETENTION_MS) {
      await deleteAttendeeList(userId, id);
    }
  }
};
