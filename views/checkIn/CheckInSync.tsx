import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAttendeeListDownload } from "@/api/attendeeLists";
import { useMyEvents } from "@/api/events";
import { useScanUpload } from "@/api/scanUpload";
import { showErrorToast } from "@/components";
import { selectImminentEventIds } from "@/models/imminentEvents";
import { deleteExpiredAttendeeLists, downloadedEventStore } from "@/stores/attendeeLists";
import { subscribeToRejections } from "@/stores/scanQueue";
import { useNow } from "@/utils/useNow";

interface AttendeeListSyncProps {
  eventId: string;
  /** A change of it repeats the download, because an edited event may have new rules. */
  eventsUpdatedAt: number;
}

const AttendeeListSync = ({ eventId, eventsUpdatedAt }: AttendeeListSyncProps): null => {
  const { refetch } = useAttendeeListDownload(eventId);

  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, eventsUpdatedAt]);

  return null;
};

/** Uploads the scan queue and downloads the attendee lists of imminent events, on every screen. */
export const CheckInSync = (): ReactElement[] => {
  const { t } = useTranslation();
  const organizedQuery = useMyEvents("upcoming");
  const staffedQuery = useMyEvents("staff");
  // A cancelled event and one whose staff the user has left are in neither query.
  const downloadedEvents = downloadedEventStore.useStore().records.values();
  const now = useNow();

  useScanUpload();
  useEffect(() => void deleteExpiredAttendeeLists(), []);
  useEffect(
    () => subscribeToRejections(() => showErrorToast(t("checkIn.queue.rejectedToast"))),
    [t],
  );

  const events = [
    ...(organizedQuery.data ?? []),
    ...(staffedQuery.data ?? []),
    ...downloadedEvents,
  ];
  const eventsUpdatedAt = Math.max(organizedQuery.dataUpdatedAt, staffedQuery.dataUpdatedAt);

  return selectImminentEventIds(events, now).map((eventId) => (
    <AttendeeListSync key={eventId} eventId={eventId} eventsUpdatedAt={eventsUpdatedAt} />
  ));
};
