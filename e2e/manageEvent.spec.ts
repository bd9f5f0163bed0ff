import { createAccount, createDraft, publishEvent } from "./support/api";
import { expect, openApp, pressButton, pressSheetButton, test } from "./support/fixtures";

test("a player sees the reason with which the organizer cancelled", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer);
  await openApp(page, organizer, `/events/${event.id}/manage`);

  await pressButton(page, "Cancel event");
  await page.getByLabel("Reason").fill("Fire ban");
  await pressSheetButton(page, "Cancel event");

  await page.getByText("This event was cancelled").waitFor();
  await openApp(page, await createAccount(), `/events/${event.id}`);
  await expect(page.getByText("Fire ban")).toBeVisible();
});

test("a dismissed sheet opens again with the typed reason", async ({ page }) => {
  const organizer = await createAccount();
  await openApp(page, organizer, `/events/${(await publishEvent(organizer)).id}/manage`);
  await pressButton(page, "Cancel event");
  await page.getByLabel("Reason").click();
  await page.getByLabel("Reason").fill("Fire ban");

  await page.getByRole("button", { name: "Close" }).click({ position: { x: 20, y: 20 } });
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await pressButton(page, "Cancel event");

  await expect(page.getByLabel("Reason")).toHaveValue("Fire ban");
});

test("a deleted draft leaves the Drafts list", async ({ page }) => {
  const organizer = await createAccount();
  await createDraft(organizer);
  await openApp(page, organizer, "/organize");
  await page.getByRole("radio", { name: "Drafts" }).click();
  await pressButton(page, /Sunday Skirmish/);

  await pressButton(page, "Delete event");
  await pressSheetButton(page, "Delete event");

  await page.getByRole("dialog").waitFor({ state: "detached" });
  await expect(page.getByText("No drafts")).toBeVisible();
});
