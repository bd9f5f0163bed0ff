import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { hasErrorCode } from "@/models/errors";
import {
  type DownloadedEvent,
  attendeeListStore,
  deleteAttendeeList,
  downloadedEventStore,
  storeCheckIns,
} from "@/stores/attendeeLists";
import { getUserId } from "@/stores/recordStore";
import { coalesceCalls } from "@/utils/coalesceCalls";
import { sendRequest } from "./client";
import { invalidateResources } from "./queryClient";
import type { Attendee } from "./schema";

/** Longer than the default, for a large list on a weak signal. */
const LIST_TIMEOUT_MS = 45_000;

const downloadAttendees = async (
  userId: string | undefined,
  eventId: string,
): Promise<DownloadedEvent> => {
  const knownDigest = (await attendeeListStore.readRecords()).get(eventId)?.digest;
  const { checkInRevision = 0 } = (await downloadedEventStore.readRecords()).get(eventId) ?? {};
  const downloadedAt = Date.now();
  const { event, digest, items } = await sendRequest(
    (client) =>
      client.GET("/events/{eventId}/attendees", {
        params: { path: { eventId }, query: { knownDigest } },
      }),
    LIST_TIMEOUT_MS,
  );
  if (items) {
    await attendeeListStore.saveRecords(userId, [{ id: eventId, digest, attendees: items }]);
  }
  const downloadedEvent = { ...event, downloadedAt, checkInRevision };
  await downloadedEventStore.saveRecords(userId, [downloadedEvent]);
  return downloadedEvent;
};

const downloadCheckIns = async (
  userId: string | undefined,
  event: DownloadedEvent,
): Promise<void> => {
  const { items, hasMore } = await sendRequest((client) =>
    client.GET("/events/{eventId}/check-ins", {
      params: { path: { eventId: event.id }, query: { afterRevision: event.checkInRevision } },
    }),
  );
  const lastCheckIn = items.at(-1);
  if (!lastCheckIn) {
    return;
  }
  const updatedEvent = { ...event, checkInRevision: lastCheckIn.revision };
  await storeCheckIns(userId, items);
  await downloadedEventStore.saveRecords(userId, [updatedEvent]);
  if (hasMore) {
    await downloadCheckIns(userId, updatedEvent);
  }
};

/** Brings the stored list, rules and check-ins of `eventId` up to date. */
export const downloadAttendeeList = async (eventId: string): Promise<void> => {
  const userId = getUserId();
  try {
    await downloadCheckIns(userId, await downloadAttendees(userId, eventId));
  } catch (error) {
    if (hasErrorCode(error, "forbidden") || hasErrorCode(error, "not_found")) {
      await deleteAttendeeList(userId, eventId);
    }
    throw error;
  }
};

const downloadsByEventId = new Map<string, () => Promise<void>>();

/** Every scan at the event invalidates the query, so its downloads must not pile up. */
const scheduleDownload = (eventId: string): Promise<void> => {
  const download =
    downloadsByEventId.get(eventId) ?? coalesceCalls(() => downloadAttendeeList(eventId));
  downloadsByEventId.set(eventId, download);
  return download();
};

/** Keeps the stores of stores/attendeeLists.ts current for `eventId`. The query holds no data. */
export const useAttendeeListDownload = (
  eventId: string,
  refetchInterval?: number,
): UseQueryResult<null> =>
  useQuery({
    queryKey: ["checkIns", "download", eventId],
    queryFn: () => scheduleDownload(eventId).then(() => null),
    refetchInterval,
  });

export const useReissueBookingCode = (
  eventId: string,
  registrationId: string,
): UseMutationResult<Attendee, Error, void> =>
  useMutation({
    mutationFn: () =>
      sendRequest((client) =>
        client.POST("/events/{eventId}/attendees/{registrationId}/booking-code", {
          params: { path: { eventId, registrationId } },
        }),
      ),
    onSuccess: () => invalidateResources("checkIns", "registrations"),
  });
