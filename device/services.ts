import { createContext, use } from "react";
import type { Position } from "@/models/position";
import type { ImagePickerService } from "./imagePicker";
import type { MapService } from "./map";
import type { NotificationService } from "./notifications";
import type { ScannerService } from "./scanner";

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export type PermissionState = "granted" | "denied" | "undetermined";

/** "approximate" is within about 100 m. "precise" uses GPS, which takes longer. */
export type LocationAccuracy = "approximate" | "precise";

export interface LocationService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Rejects when location services are off or the permission is not granted. */
  getPosition: (accuracy: LocationAccuracy) => Promise<Position>;
}

export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

/** Everything that differs between a phone, the browser preview and Jest. */
export interface DeviceServices {
  /** The address of the server, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  location: LocationService;
  imagePicker: ImagePickerService;
  notifications: NotificationService;
  scanner: ScannerService;
  map: MapService;
  /** Returns the function that removes `listener`. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Sets full brightness and keeps the screen on until the returned function is called. */
  keepScreenBright: () => () => void;
  addToCalendar: (entry: CalendarEntry) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the system settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export const useDeviceServices = (): DeviceServices => {
  const services = use(DeviceServicesContext);
  if (!services) {
    throw new Error("useDeviceServices was called outside DeviceServicesContext");
  }
  return services;
};
