import {
  createEventWithTickets,
  openScanner,
  scanTicket,
  submitReading,
  waitForRescanDelay,
} from "../support/checkIn";
import { expect, test } from "../support/fixtures";

test("the second scan of a ticket shows already checked in", async ({ page }) => {
  const { organizer, event, tickets } = await createEventWithTickets();
  await openScanner(page, organizer, event);
  await scanTicket(page, tickets[0]);
  await submitReading(page, "350");
  await waitForRescanDelay(page);

  await scanTicket(page, tickets[0]);

  await expect(page.getByRole("dialog")).toContainText(/Already checked in.*by Dimitris Alexiou/);
});
