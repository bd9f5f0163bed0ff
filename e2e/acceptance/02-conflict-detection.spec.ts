import { addDays } from "@/utils/athensTime";
import { buildSchedule, createAccount, publishEvent } from "../support/api";
import { expect, openApp, pressButton, pressSheetButton, test } from "../support/fixtures";
import { fillSchedule, getDefaultEventDate, listOwnEvents } from "../support/wizard";

test("an overlap is blocked on the same part and publishes on another", async ({ page }) => {
  const date = getDefaultEventDate();
  // The wizard defaults to `date` even when Saturday ends during the test.
  await page.clock.setFixedTime(`${addDays(date, -1)}T10:00:00Z`);
  const organizer = await createAccount();
  await publishEvent(organizer, { title: "Morning Game", ...buildSchedule(date) });
  await openApp(page, organizer, "/events/new");
  await page.getByLabel("Title").fill("Afternoon Game");
  await fillSchedule(page, ["14:00", "14:15", "14:30", "15:00", "17:30", "18:00"]);
  await pressButton(page, "Next");

  await pressButton(page, "Publish");

  const conflictSheet = page.getByRole("dialog", { name: "North Forest is already booked" });
  await expect(conflictSheet).toContainText("Morning Game");
  await expect(conflictSheet).toContainText("Your event overlaps it by 1 h.");
  expect(await listOwnEvents(organizer, "upcoming")).toHaveLength(1);

  await pressSheetButton(page, /Use Village instead/);
  await pressButton(page, "Publish");

  await page.getByText("Manage event").waitFor();
  expect(await listOwnEvents(organizer, "upcoming")).toMatchObject([
    { title: "Morning Game", fieldParts: [{ name: "North Forest" }] },
    { title: "Afternoon Game", fieldParts: [{ name: "Village" }] },
  ]);
  expect(await listOwnEvents(organizer, "draft")).toEqual([]);
});
