import AsyncStorage from "@react-native-async-storage/async-storage";
import type {
  CalendarEntry,
  DeviceServices,
  LocationService,
  TokenStorage,
} from "@/device/services";
import { apiUrl } from "./apiUrl";
import { fakeImagePicker } from "./fakeImagePicker";
import { fakeMap } from "./fakeMap";
import { fakeNotifications } from "./fakeNotifications";
import { createFakePermission, resetFakePermissions } from "./fakePermission";
import { fakeScanner } from "./fakeScanner";

const TOKEN_KEY = "preview.token";
const ATHENS = { lat: 37.9755, lng: 23.7348 };

const tokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};

const location: LocationService = {
  ...createFakePermission("location"),
  getPosition: () => Promise.resolve(ATHENS),
};

const downloadFile = (name: string, content: BlobPart): Promise<void> => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = name;
  link.click();
  return Promise.resolve();
};

const subscribeToConnectivity = (listener: (isOnline: boolean) => void): (() => void) => {
  const abortController = new AbortController();
  const notifyListener = (): void => listener(navigator.onLine);
  window.addEventListener("online", notifyListener, { signal: abortController.signal });
  window.addEventListener("offline", notifyListener, { signal: abortController.signal });
  notifyListener();
  return () => abortController.abort();
};

export const previewServices: DeviceServices = {
  apiUrl,
  tokenStorage,
  location,
  imagePicker: fakeImagePicker,
  notifications: fakeNotifications,
  scanner: fakeScanner,
  map: fakeMap,
  subscribeToConnectivity,
  // A browser cannot change the brightness.
  keepScreenBright: () => () => undefined,
  addToCalendar: (entry: CalendarEntry) =>
    downloadFile("calendar-entry.json", JSON.stringify(entry)),
  shareText: (text) => downloadFile("shared-text.txt", text),
  shareFile: ({ name, content }) => downloadFile(name, content),
  openSettings: resetFakePermissions,
};
