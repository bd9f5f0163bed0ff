import { createFakeImagePicker } from "./fakes/imagePicker";
import { createFakeMap } from "./fakes/map";
import { createFakeNotifications } from "./fakes/notifications";
import { createFakeScanner } from "./fakes/scanner";

export const createFakeServices = () => ({
  apiUrl: "https://api.example.com",
  tokenStorage: {
    readToken: jest.fn().mockResolvedValue("test-token"),
    writeToken: jest.fn().mockResolvedValue(undefined),
    deleteToken: jest.fn().mockResolvedValue(undefined),
  },
  location: {
    getPermission: jest.fn().mockResolvedValue("denied"),
    requestPermission: jest.fn().mockResolvedValue("denied"),
    getPosition: jest.fn().mockResolvedValue({ lat: 37.98, lng: 23.73 }),
  },
  map: createFakeMap(),
  scanner: createFakeScanner(),
  notifications: createFakeNotifications(),
  imagePicker: createFakeImagePicker(),
  subscribeToConnectivity: () => jest.fn(),
  keepScreenBright: jest.fn(() => jest.fn()),
  addToCalendar: jest.fn().mockResolvedValue(undefined),
  shareText: jest.fn().mockResolvedValue(undefined),
  shareFile: jest.fn().mockResolvedValue(undefined),
  openSettings: jest.fn().mockResolvedValue(undefined),
});
