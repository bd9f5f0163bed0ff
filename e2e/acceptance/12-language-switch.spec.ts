import { buildSchedule, createAccount, publishEvent, sendRequest } from "../support/api";
import { expect, openApp, pressButton, test } from "../support/fixtures";

test("Greek changes labels, dates and server messages, and no event data", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer, buildSchedule("2038-05-09"));
  // Without live updates, the screen still offers to register after the cancellation below.
  await page.routeWebSocket(/\/ws$/, () => undefined);
  await openApp(page, await createAccount(), "/profile");

  await pressButton(page, /^Language/);
  await page.getByRole("radio", { name: "Ελληνικά" }).click();
  await pressButton(page, "Πίσω");

  await expect(page.getByRole("tab")).toHaveText([
    "Παιχνίδια",
    "Εισιτήρια",
    "Ομάδες",
    "Διοργάνωση",
    "Προφίλ",
  ]);
  await page.goto(`/events/${event.id}`);
  for (const text of ["Προσέλευση", "Κυριακή 9 Μαΐου 2038", "Sunday Skirmish", "09:00", "€15.00"]) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }
  await sendRequest(organizer, `POST /events/${event.id}/cancel`, { reason: "Fire ban" });
  await pressButton(page, "Δήλωση συμμετοχής");
  await expect(page.getByRole("alert")).toHaveText("Το παιχνίδι ακυρώθηκε.");
});
