import {
  createEventWithTickets,
  listCheckIns,
  openScanner,
  scanTicket,
  submitReading,
} from "../support/checkIn";
import { expect, test } from "../support/fixtures";

test("an offline scan over the limit is saved, flagged and synced", async ({ page, context }) => {
  const { organizer, event, tickets } = await createEventWithTickets();
  await openScanner(page, organizer, event);
  await context.setOffline(true);

  await scanTicket(page, tickets[0]);
  await submitReading(page, "420", "Check in and flag");

  await expect(page.getByText("Checked in and flagged: Nikos Pappas")).toBeVisible();
  await expect(page.getByText("Offline · 1 waiting to sync")).toBeVisible();
  expect(await listCheckIns(organizer, event)).toEqual([]);

  await context.setOffline(false);

  await expect(page.getByText("waiting to sync")).toBeHidden();
  expect(await listCheckIns(organizer, event)).toMatchObject([
    { fps: 420, isOverLimit: true, syncedAt: expect.any(String) },
  ]);
});
