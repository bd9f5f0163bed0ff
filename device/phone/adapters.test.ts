import NetInfo from "@react-native-community/netinfo";
import * as Calendar from "expo-calendar/legacy";
import { File } from "expo-file-system";
import * as Location from "expo-location";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { addToCalendar } from "./calendar";
import { subscribeToConnectivity } from "./connectivity";
import { location } from "./location";
import { shareFile } from "./sharing";
import { tokenStorage } from "./tokenStorage";

jest.mock("expo-calendar/legacy");
jest.mock("expo-location");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

test("the token is stored so that a locked phone can read it", async () => {
  await tokenStorage.writeToken("token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "token", {
    keychainAccessible: "afterFirstUnlock",
  });
});

test("a link whose internet access is unconfirmed counts as online", () => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});

test("a calendar entry is created in the Athens time zone", async () => {
  const entry = { title: "Night Raid", startDate: new Date("2027-07-10T06:00:00Z") };

  await addToCalendar(entry);

  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    ...entry,
    timeZone: "Europe/Athens",
  });
});

test("a location fix becomes a Position", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 38, longitude: 23.7 } });

  expect(await location.getPosition("approximate")).toEqual({ lat: 38, lng: 23.7 });
});

test("a precise position asks for the highest accuracy", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 38, longitude: 23.7 } });

  await location.getPosition("precise");

  expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(
    Location.Accuracy.Highest,
  );
});

test("a shared file is written to the cache and passed to the share sheet", async () => {
  const content = new Uint8Array([0xef, 0xbb, 0xbf]);

  await shareFile({ name: "players.csv", mimeType: "text/csv", content });

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith(content);
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/players.csv", { mimeType: "text/csv" });
});
