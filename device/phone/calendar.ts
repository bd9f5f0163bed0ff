import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import type { CalendarEntry } from "@/device/services";

/** Opens the system's form, which needs a permission on iOS 16 only; `addEventWithForm` always does. */
export const addToCalendar = async (entry: CalendarEntry): Promise<void> => {
  if (Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({ ...entry, timeZone: "Europe/Athens" });
};
