import { randomUUID } from "node:crypto";
import { findDemoEvent, getDemoAccount } from "../support/api";
import { API_URL } from "../support/environment";
import { openApp } from "../support/fixtures";
import { test } from "./fixtures";

const eventPath = `/events/${randomUUID()}`;

test("loading", async ({ page, captureScreen }) => {
  await page.route(API_URL + eventPath, () => undefined);
  await openApp(page, await getDemoAccount("player"), eventPath);
  await page.getByRole("progressbar").waitFor();
  await captureScreen("state-loading");
});

test("not found", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("player"), eventPath);
  await page.getByText(t("common.errors.notFound")).waitFor();
  await captureScreen("state-not-found");
});

test("server unreachable", async ({ page, t, captureScreen }) => {
  await page.route(API_URL + eventPath, (route) => route.abort());
  await openApp(page, await getDemoAccount("player"), eventPath);
  await page.getByRole("button", { name: t("common.retry") }).waitFor();
  await captureScreen("state-unreachable");
});

test("session ended", async ({ page, t, captureScreen }) => {
  await openApp(page, { ...(await getDemoAccount("player")), token: "revoked" }, eventPath);
  await page.getByRole("button", { name: t("common.errors.signIn") }).waitFor();
  await captureScreen("state-session-ended");
});

test("cached data", async ({ page, captureScreen }) => {
  const event = await findDemoEvent("Night Raid");
  await openApp(page, await getDemoAccount("player"), `/events/${event.id}`);
  await page.waitForFunction(() => localStorage.tickets?.includes("Night Raid"));
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole("heading", { name: event.title }).waitFor();
  await captureScreen("state-cached");
});
