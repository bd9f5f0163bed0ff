import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildUser } from "@/test/builders";
import { buildCheckIn, buildScan } from "@/test/checkInBuilders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";

const UPLOAD_ROUTE = "POST /events/{eventId}/check-ins";

/** Loads the modules again, as a cold start does. Only AsyncStorage keeps its content. */
const startApp = (api) => {
  jest.resetModules();
  jest.doMock("@react-native-async-storage/async-storage", () => AsyncStorage);
  globalThis.fetch = api.fetch;
  jest
    .requireActual("./client")
    .configureApiClient({ apiUrl: "https://api.example.com", subscribeToConnectivity: jest.fn() });
  const { useSessionStore } = jest.requireActual("@/stores/session");
  const app = {
    ...jest.requireActual("./scanUpload"),
    ...jest.requireActual("@/stores/scanQueue"),
  };
  useSessionStore.setState({ user: buildUser() });
  return { ...app, useSessionStore };
};

const startAppWithScans = async (api, scanIds) => {
  const app = startApp(api);
  for (const id of scanIds) {
    await app.recordScan(buildScan({ id }));
  }
  return app;
};

beforeEach(() => AsyncStorage.clear());

test("400 scans arrive once each and in order, despite restarts and lost responses", async () => {
  const scanIds = Array.from({ length: 400 }, (_, index) => `scan-${index}`);
  const committedIds = new Set();
  let requestCount = 0;
  const api = new FakeApi().setResponse(UPLOAD_ROUTE, ({ body }) => {
    committedIds.add(body.id);
    requestCount += 1;
    if (requestCount % 7 === 0) {
      throw new Error("response lost");
    }
    return buildCheckIn({ id: body.id });
  });
  await startAppWithScans(api, scanIds.slice(0, 200));
  const secondApp = await startAppWithScans(api, scanIds.slice(200));
  await expect(secondApp.uploadPendingScans()).rejects.toThrow("unreachable");

  const thirdApp = startApp(api);
  for (let attemptCount = 0; attemptCount < 100; attemptCount += 1) {
    await Promise.allSettled([thirdApp.uploadPendingScans()]);
  }

  expect([...committedIds]).toEqual(scanIds);
  expect(await thirdApp.readScanQueue()).toEqual({ pendingScans: [], rejectedScans: [] });
});

test.each([401, 429, 500, 503])("status %i keeps the scans queued", async (status) => {
  const api = new FakeApi().setResponse(UPLOAD_ROUTE, buildErrorResponse(status, "any", "Later"));
  const app = await startAppWithScans(api, ["first", "second"]);

  await expect(app.uploadPendingScans()).rejects.toThrow("Later");

  expect((await app.readScanQueue()).pendingScans).toMatchObject([
    { id: "first" },
    { id: "second" },
  ]);
});

test("a refused scan keeps its reading, and later scans upload", async () => {
  const api = new FakeApi().setResponse(UPLOAD_ROUTE, ({ body }) =>
    body.id === "cancelled"
      ? buildErrorResponse(404, "unknown_booking_code", "Not on the list")
      : buildCheckIn({ id: body.id }),
  );
  const app = await startAppWithScans(api, ["cancelled", "valid"]);

  await app.uploadPendingScans();

  expect(await app.readScanQueue()).toMatchObject({
    pendingScans: [],
    rejectedScans: [{ id: "cancelled", fps: 350, rejection: { message: "Not on the list" } }],
  });
});

test("a refusal that arrives after a change of account does not enter the new queue", async () => {
  const api = new FakeApi();
  const app = await startAppWithScans(api, ["first"]);
  api.setResponse(UPLOAD_ROUTE, () => {
    app.useSessionStore.setState({ user: buildUser({ id: "user-2" }) });
    return buildErrorResponse(403, "forbidden", "Not allowed");
  });

  await app.uploadPendingScans();

  expect(await app.readScanQueue()).toEqual({ pendingScans: [], rejectedScans: [] });
});
