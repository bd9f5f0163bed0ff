import * as Haptics from "expo-haptics";
import { useRef, useState } from "react";
import { type TicketPayload, parseTicketPayload } from "@/models/bookingCode";
import type { Attendance } from "./useAttendance";

/** A QR code counts as a new scan only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 1200;

/** A scanned, typed or selected ticket. A QR code that is not a ticket has no `bookingCode`. */
export interface TicketLookup extends Partial<TicketPayload> {
  startedAt: number;
}

interface TicketLookupControls {
  lookup: TicketLookup | null;
  openLookup: (ticket: Partial<TicketPayload>) => void;
  closeLookup: () => void;
  handleCameraScan: (payload: string) => void;
}

/** Holds the ticket whose result is on screen. A code that is not listed calls `refreshList`. */
export const useTicketLookup = (
  { event, index, checkInsByCode }: Attendance,
  refreshList: () => Promise<unknown>,
): TicketLookupControls => {
  const [lookup, setLookup] = useState<TicketLookup | null>(null);
  const lastDetection = useRef<{ payload: string; detectedAt: number }>(null);

  const openLookup = (ticket: Partial<TicketPayload>): void => {
    const { bookingCode = "" } = ticket;
    setLookup({ ...ticket, startedAt: Date.now() });
    if (checkInsByCode.has(bookingCode)) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
    } else if (index.byCode.has(bookingCode) && event.status !== "cancelled") {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    } else {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      void refreshList();
    }
  };

  const handleCameraScan = (payload: string): void => {
    const detectedAt = Date.now();
    const previous = lastDetection.current;
    const isSameCode = payload === previous?.payload;
    const isStillInView = isSameCode && detectedAt - previous.detectedAt < RESCAN_DELAY_MS;
    if (isSameCode || !lookup) {
      lastDetection.current = { payload, detectedAt };
    }
    if (!lookup && !isStillInView) {
      openLookup(parseTicketPayload(payload) ?? {});
    }
  };

  return { lookup, openLookup, closeLookup: () => setLookup(null), handleCameraScan };
};
