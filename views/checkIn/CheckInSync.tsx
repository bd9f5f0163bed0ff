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

const AttendeeListSync = ({ eventId }: { eventId: string }): null => {
  useAttendeeListDownload(eventId);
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

  return selectImminentEventIds(events, now).map((eventId) => (
    <AttendeeListSync key={eventId} eventId={eventId} />
  ));
};
