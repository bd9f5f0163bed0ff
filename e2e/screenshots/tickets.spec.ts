import { createAccount, getDemoAccount, sendRequest } from "../support/api";
import { openApp, pressButton } from "../support/fixtures";
import { test } from "./fixtures";

test("wallet and ticket", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("player"), "/tickets");
  await page.getByText(t("tickets.groups.waiting"), { exact: true }).waitFor();
  await captureScreen("tickets");

  await pressButton(page, t("tickets.show"));
  await page.getByText(t("tickets.worksOffline")).waitFor();
  await captureScreen("ticket");

  await pressButton(page, t("common.close"));
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: t("tickets.history") }).click();
  await page.getByRole("radio", { name: t("tickets.upcoming") }).click();
  await captureScreen("tickets-offline");

  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 1000);
  await captureScreen("tickets-not-going");
});

test("ticket of a cancelled event", async ({ page, t, captureScreen }) => {
  const player = await getDemoAccount("player");
  const { items } = await sendRequest(player, "GET /me/registrations");
  const { id } = items.find(({ event }) => event.status === "cancelled");
  await openApp(page, player, `/tickets/${id}`);
  await page.getByText(t("tickets.invalid.event_cancelled")).waitFor();
  await captureScreen("ticket-invalid");
});

test("empty wallet", async ({ page, t, captureScreen }) => {
  await openApp(page, await createAccount(), "/tickets");
  await page.getByText(t("tickets.empty")).waitFor();
  await captureScreen("tickets-empty");
});
