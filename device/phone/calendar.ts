import { createEventInCalendarAsync } from "expo-calendar/legacy";
import type { CalendarEntry } from "@/device/services";

/** Opens the system's form. Unlike `addEventWithForm`, it needs no calendar permission. */
export const addToCalendar = async (entry: CalendarEntry): Promise<void> => {
  await createEventInCalendarAsync({ ...entry, timeZone: "Europe/Athens" });
};
