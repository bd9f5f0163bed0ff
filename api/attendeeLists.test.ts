import AsyncStorage from "@react-native-async-storage/async-storage";
import { checkInStore, deleteExpiredAttendeeLists } from "@/stores/attendeeLists";
import { useSessionStore } from "@/stores/session";
import { buildUser } from "@/test/builders";
import {
  buildAttendeeList,
  buildCheckIn,
  buildLargestAttendeeList,
  createCheckInApi,
} from "@/test/checkInBuilders";
import { buildErrorResponse } from "@/test/fakeApi";
import { downloadAttendeeList } from "./attendeeLists";
import { configureApiClient } from "./client";

const ATTENDEES_ROUTE = "GET /events/{eventId}/attendees";
const CHECK_INS_ROUTE = "GET /events/{eventId}/check-ins";
const LIST_KEY = "attendeeLists/v1/user-1/event-1";

let api;

const signOut = async () => {
  useSessionStore.setState({ user: null });
  await checkInStore.readRecords();
};

const listRecordKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes("/v1/"));

beforeEach(async () => {
  jest.useRealTimers();
  api = createCheckInApi([buildCheckIn({ revision: 7 })]);
  globalThis.fetch = api.fetch;
  configureApiClient({ apiUrl: "https://api.example.com", subscribeToConnectivity: jest.fn() });
  await signOut();
  useSessionStore.setState({ user: buildUser() });
  await downloadAttendeeList("event-1");
});

test("a second download asks only for changes", async () => {
  await downloadAttendeeList("event-1");

  expect(api.listRequests(ATTENDEES_ROUTE).at(-1).query).toEqual({ knownDigest: "digest-1" });
  expect(api.listRequests(CHECK_INS_ROUTE).at(-1).query).toEqual({ afterRevision: "7" });
});

test("a download reads every page of check-ins", async () => {
  api.setResponse(CHECK_INS_ROUTE, ({ query }) => {
    const revision = Number(query.afterRevision) + 1;
    return { items: [buildCheckIn({ id: `scan-${revision}`, revision })], hasMore: revision < 9 };
  });

  await downloadAttendeeList("event-1");

  expect([...(await checkInStore.readRecords()).keys()]).toEqual(["scan-1", "scan-8", "scan-9"]);
});

test("the largest list fits in Android's 2 MB for one value", async () => {
  api.setResponse(ATTENDEES_ROUTE, buildAttendeeList(buildLargestAttendeeList()));

  await downloadAttendeeList("event-1");

  const storedValue = await AsyncStorage.getItem(LIST_KEY);
  expect(JSON.parse(storedValue).attendees).toHaveLength(5000);
  expect(Buffer.byteLength(storedValue)).toBeLessThan(2_000_000);
});

test("a 401 keeps the list", async () => {
  api.setResponse(ATTENDEES_ROUTE, buildErrorResponse(401, "unauthorized", "Sign in"));

  await expect(downloadAttendeeList("event-1")).rejects.toThrow("Sign in");

  expect(await listRecordKeys()).toContain(LIST_KEY);
});

test("a removed staff member loses the list", async () => {
  api.setResponse(ATTENDEES_ROUTE, buildErrorResponse(403, "forbidden", "Not allowed"));

  await expect(downloadAttendeeList("event-1")).rejects.toThrow("Not allowed");

  expect(await listRecordKeys()).toEqual([]);
});

test("signing out deletes the list", async () => {
  await signOut();

  expect(await listRecordKeys()).toEqual([]);
});

test.each([
  ["6 days after the event, the list is kept", "2027-01-23T13:00:00Z", 3],
  ["8 days after the event, the list is deleted", "2027-01-25T13:00:00Z", 0],
])("%s", async (_name, now, expectedKeyCount) => {
  jest.useFakeTimers({ now: Date.parse("2027-01-17T10:00:00Z"), advanceTimers: true });
  await downloadAttendeeList("event-1");
  jest.setSystemTime(Date.parse(now));

  await deleteExpiredAttendeeLists();

  expect(await listRecordKeys()).toHaveLength(expectedKeyCount);
});
