import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildUser } from "@/test/builders";
import { buildScan } from "@/test/checkInBuilders";
import { readScanQueue, recordScan } from "./scanQueue";
import { useSessionStore } from "./session";

const signIn = (id) => useSessionStore.setState({ user: buildUser({ id }) });
const signOut = () => useSessionStore.setState({ user: null });
const listPendingIds = async () => (await readScanQueue()).pendingScans.map(({ id }) => id);

beforeEach(async () => {
  signOut();
  await AsyncStorage.clear();
  signIn("user-1");
});

test("a scan is stored under a key with the format version and the account", async () => {
  await recordScan(buildScan());

  expect(JSON.parse(await AsyncStorage.getItem("scanQueue/v1/user-1/scan-1"))).toEqual(buildScan());
});

test("a failed write rejects and leaves the queue unchanged", async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk is full"));

  await expect(recordScan(buildScan())).rejects.toThrow("disk is full");

  expect(await listPendingIds()).toEqual([]);
});

test("the queue survives a sign-out", async () => {
  await recordScan(buildScan());

  signOut();
  signIn("user-1");

  expect(await listPendingIds()).toEqual(["scan-1"]);
});

test("another account does not see the queue", async () => {
  await recordScan(buildScan());

  signIn("user-2");

  expect(await listPendingIds()).toEqual([]);
});

test("an unreadable record does not hide the others", async () => {
  await AsyncStorage.setItem("scanQueue/v1/user-1/scan-0", "{");
  await recordScan(buildScan());

  signOut();
  signIn("user-1");

  expect(await listPendingIds()).toEqual(["scan-1"]);
});

test("the order does not depend on the phone's clock", async () => {
  await recordScan(buildScan({ id: "first", scannedAt: "2027-01-17T09:00:00Z" }));
  await recordScan(buildScan({ id: "second", scannedAt: "2027-01-17T08:00:00Z" }));

  expect(await listPendingIds()).toEqual(["first", "second"]);
});
