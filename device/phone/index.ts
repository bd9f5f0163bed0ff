import { Linking } from "react-native";
import type { DeviceServices } from "@/device/services";
import { getApiUrl } from "./apiUrl";
import { keepScreenBright } from "./brightness";
import { addToCalendar } from "./calendar";
import { subscribeToConnectivity } from "./connectivity";
import { imagePicker } from "./imagePicker";
import { location } from "./location";
import { map } from "./map";
import { notifications } from "./notifications";
import { scanner } from "./scanner";
import { shareFile, shareText } from "./sharing";
import { tokenStorage } from "./tokenStorage";

export const phoneServices: DeviceServices = {
  apiUrl: getApiUrl(),
  tokenStorage,
  location,
  imagePicker,
  notifications,
  scanner,
  map,
  subscribeToConnectivity,
  keepScreenBright,
  addToCalendar,
  shareText,
  shareFile,
  openSettings: () => Linking.openSettings(),
};
