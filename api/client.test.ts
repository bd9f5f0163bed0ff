import { onlineManager } from "@tanstack/react-query";
import { i18n } from "@/i18n";
import { useTokenStore } from "@/stores/session";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { createFakeServices } from "@/test/fakeServices";
import { configureApiClient, sendRequest } from "./client";

const getMe = () => sendRequest((client) => client.GET("/me"), 10);

const installApi = (response) => {
  const api = new FakeApi().setResponse("GET /me", response);
  globalThis.fetch = api.fetch;
  return api;
};

beforeEach(() => {
  configureApiClient(createFakeServices());
  onlineManager.setOnline(true);
});

test("a request carries the token and the language", async () => {
  const api = installApi({});
  useTokenStore.setState({ token: "token" });
  await i18n.changeLanguage("el");

  await getMe();

  expect(Object.fromEntries(api.listRequests("GET /me")[0].headers)).toEqual({
    authorization: "Bearer token",
    "accept-language": "el",
  });
});

test("a refusal rejects with the server's message", async () => {
  installApi(buildErrorResponse(409, "event_full", "This event is full."));

  await expect(getMe()).rejects.toMatchObject({ status: 409, message: "This event is full." });
});

test.each([200, 502])(
  "an HTML page with status %i means that the server is unreachable",
  async (status) => {
    installApi(new Response("<html></html>", { status }));

    await expect(getMe()).rejects.toMatchObject({ reason: "unreachable" });
  },
);

test("a request without an answer times out", async () => {
  globalThis.fetch = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener("abort", reject));

  await expect(getMe()).rejects.toMatchObject({ reason: "unreachable" });
});

test("offline, a request fails without being sent", async () => {
  const api = installApi({});
  onlineManager.setOnline(false);

  await expect(getMe()).rejects.toMatchObject({ reason: "offline" });
  expect(api.listRequests("GET /me")).toEqual([]);
});
