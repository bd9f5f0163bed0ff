import { createAccount, sendRequest } from "./support/api";
import {
  createEventWithTickets,
  listCheckIns,
  openScanner,
  scanTicket,
  submitReading,
  typeVelocity,
} from "./support/checkIn";
import { API_URL } from "./support/environment";
import { expect, openApp, pressButton, pressSheetButton, test } from "./support/fixtures";

test("a marshal added by email finds the scanner in the Organize tab", async ({ page }) => {
  const { organizer, event, tickets } = await createEventWithTickets();
  const staffMember = await createAccount("Maria Dimou");
  await openApp(page, organizer, `/events/${event.id}/staff`);
  await page.getByLabel("Marshal's email").fill(` ${staffMember.user.email.toUpperCase()} `);
  await pressButton(page, "Add marshal");
  await page.getByText("1 marshal").waitFor();

  await openApp(page, staffMember, "/organize");
  await pressButton(page, /Sunday Skirmish.*Check-in scanner/);
  await scanTicket(page, tickets[0]);
  await submitReading(page, "350");

  await expect
    .poll(() => listCheckIns(organizer, event))
    .toMatchObject([{ scannedByName: "Maria Dimou" }]);
});

test("a scanner that was never opened works after a restart without a server or a query cache", async ({
  page,
}) => {
  const { organizer, event, tickets } = await createEventWithTickets();
  await Promise.all([page.waitForResponse(/afterRevision/), openApp(page, organizer)]);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/metadata.json");
  await page.evaluate(() => localStorage.removeItem("queryCache"));

  await page.goto(`/events/${event.id}/scanner`);
  await scanTicket(page, tickets[0]);
  await submitReading(page, "350");

  await expect(page.getByText("1 waiting to sync")).toBeVisible();
});

test("two offline phones that scan one ticket end with one check-in and both readings", async ({
  page,
  browser,
}) => {
  const { organizer, event, tickets } = await createEventWithTickets();
  const staffMember = await createAccount("Maria Dimou");
  await sendRequest(organizer, `POST /events/${event.id}/staff`, { email: staffMember.user.email });
  const staffPage = await browser.newPage();
  for (const [devicePage, account, fps] of [
    [staffPage, staffMember, "340"],
    [page, organizer, "365"],
  ]) {
    await openScanner(devicePage, account, event);
    await devicePage.context().setOffline(true);
    await scanTicket(devicePage, tickets[0]);
    await submitReading(devicePage, fps);
  }

  await staffPage.context().setOffline(false);
  await staffPage.getByText("waiting to sync").waitFor({ state: "detached" });
  await staffPage.close();
  await page.context().setOffline(false);
  await pressButton(page, "1 scan needs a look");
  await expect(page.getByText(/Already checked in.*by Maria Dimou/)).toBeVisible();
  await pressButton(page, "Add as re-test");

  await page.getByText("Every scan has synced").waitFor();
  expect(await listCheckIns(organizer, event)).toMatchObject([
    { readings: [{ fps: 340 }, { fps: 365 }] },
  ]);
});

test("the scanner refuses a ticket whose code was reissued", async ({ page }) => {
  const { organizer, event, tickets } = await createEventWithTickets();
  await openApp(page, organizer, `/events/${event.id}/booking-codes`);
  await pressButton(page, /Nikos Pappas/);
  await pressSheetButton(page, "Reissue code");
  await page.getByRole("dialog", { name: "Nikos Pappas" }).waitFor({ state: "detached" });
  await pressSheetButton(page, "Reissue code");
  await page.getByText("New code issued").waitFor();

  await page.goto(`/events/${event.id}/scanner`);
  await scanTicket(page, tickets[0]);

  await expect(page.getByText("The list has a different code for Nikos Pappas")).toBeVisible();
});

test("a player is checked in from the player list that the scanner opens", async ({ page }) => {
  const { organizer, event } = await createEventWithTickets();
  await openScanner(page, organizer, event);

  await pressButton(page, /Player list/);
  await pressButton(page, /Nikos Pappas/);
  await submitReading(page, "350");

  await expect(page.getByRole("radio", { name: "Checked in 1" })).toBeVisible();
});

test("the chrono form's button fits above the number pad of a small phone", async ({ page }) => {
  const { organizer, event } = await createEventWithTickets();
  // 640 points, less the status bar and a number pad of 270.
  await page.setViewportSize({ width: 360, height: 346 });
  await openApp(page, organizer, `/events/${event.id}/check-ins`);

  await pressButton(page, /Nikos Pappas/);
  await typeVelocity(page, "420");

  await expect(page.getByRole("button", { name: "Check in and flag" })).toBeInViewport({
    ratio: 1,
  });
});
