import { createAccount, getDemoAccount } from "../support/api";
import { openApp, pressButton } from "../support/fixtures";
import { test } from "./fixtures";

test("organize without a field", async ({ page, t, captureScreen }) => {
  await openApp(page, await createAccount(), "/organize");
  await page.getByText(t("organize.introTitle")).waitFor();
  await captureScreen("organize-empty");
});

test("manage a published event", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("organizer"), "/organize");
  await page.getByText("Operation Pine Ridge").waitFor();
  await captureScreen("organize");

  await pressButton(page, /Operation Pine Ridge/);
  await page.getByText(t("organize.cancelEvent")).waitFor();
  await captureScreen("manage-event");

  await pressButton(page, t("organize.cancelEvent"));
  await captureScreen("manage-event-cancel");
});

test("manage a draft", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("organizer"), "/organize");
  await page.getByRole("radio", { name: t("organize.groups.draft") }).click();
  await pressButton(page, /Spring Offensive/);
  await pressButton(page, t("organize.deleteEvent"));
  await captureScreen("manage-event-delete");
});
