import { createAccount, createField } from "../support/api";
import { expect, openApp, test } from "../support/fixtures";

test("a briefing before arrival shows an error and disables Next", async ({ page }) => {
  const organizer = await createAccount();
  await createField(organizer);
  await openApp(page, organizer, "/events/new");
  await page.getByLabel("Title").fill("Sunday Skirmish");
  await expect(page.getByRole("button", { name: "Next" })).toBeEnabled();

  await page.getByLabel("Briefing time", { exact: true }).fill("08:00");

  await expect(page.getByText("Briefing can't be before arrival (09:00)")).toBeVisible();
  await expect(page.getByRole("button", { name: "Next" })).toBeDisabled();
});
