import { getDemoAccount } from "../support/api";
import { openApp, pressButton } from "../support/fixtures";
import { test } from "./fixtures";

test("profile", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("player"), "/profile");
  await page.getByText("Eleni Markou").waitFor();
  await captureScreen("profile");

  await pressButton(page, t("profile.edit"));
  await captureScreen("profile-edit");

  await page.reload();
  await pressButton(page, t("profile.signOut"));
  await captureScreen("profile-sign-out");
});

test("account deletion", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("captain"), "/delete-account");
  await page.getByText(t("profile.deletion.blockersTitle")).waitFor();
  await captureScreen("profile-deletion-blocked");

  await openApp(page, await getDemoAccount("player"), "/delete-account");
  await pressButton(page, t("profile.deletion.start"));
  await captureScreen("profile-deletion");
});
