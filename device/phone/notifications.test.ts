import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notifications } from "./notifications";

jest.mock("./apiUrl", () => ({ getApiUrl: () => "https://api.example.com" }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const buildReminder = (id) => ({
  id,
  channel: "reminder",
  title: "Tomorrow: Night Raid",
  body: "Arrive at 21:00",
  target: { path: "/tickets/registration-1" },
  displayAt: Date.parse("2027-01-16T18:00:00Z"),
});

const trackScheduledRequests = () => {
  jest.useFakeTimers({ now: new Date("2027-01-09T10:00:00Z") });
  const requestsById = new Map();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requestsById.set(request.identifier, request),
  );
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...requestsById.values(),
  ]);
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    requestsById.delete(id),
  );
  return requestsById;
};

test.each([
  ["granted", { status: "granted", granted: true, canAskAgain: true }],
  ["undetermined", { status: "undetermined", granted: false, canAskAgain: true }],
  ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
  ["denied", { status: "denied", granted: false, canAskAgain: false }],
])("the permission is %s for %j", async (expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test("channels are created on Android only", async () => {
  await notifications.configureChannels({ approval: "Εγκρίσεις" });

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === "android" ? [["approval", { name: "Εγκρίσεις", importance: 6 }]] : [],
  );
});

test("concurrent replacements leave only the last schedule", async () => {
  const requestsById = trackScheduledRequests();

  await Promise.all([
    notifications.replaceSchedule([buildReminder("old-1"), buildReminder("old-2")]),
    notifications.replaceSchedule([buildReminder("new")]),
  ]);

  expect([...requestsById.keys()]).toEqual(["new"]);
});

test("a replacement keeps a notification that is due and not yet displayed", async () => {
  const requestsById = trackScheduledRequests();
  const reminder = buildReminder("due");
  await notifications.replaceSchedule([reminder]);
  jest.setSystemTime(reminder.displayAt);

  await notifications.replaceSchedule([]);

  expect([...requestsById.keys()]).toEqual(["due"]);
});

test("the tap that launched the app reports the target of its notification once", async () => {
  await notifications.displayNotification(buildReminder("reminder-1"));
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[{ path: "/tickets/registration-1" }]]);
});
