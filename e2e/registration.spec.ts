import { readFile } from "node:fs/promises";
import { createAccount, publishEvent, registerPlayer } from "./support/api";
import { expect, openApp, pressButton, pressSheetButton, test } from "./support/fixtures";
import { registerNewPlayers } from "./support/registrations";

test("a player registers in one tap, cancels and registers again", async ({ page }) => {
  const event = await publishEvent(await createAccount());
  await openApp(page, await createAccount(), `/events/${event.id}`);

  await pressButton(page, "Register");
  await pressButton(page, "Cancel registration");
  await pressSheetButton(page, "Cancel registration");
  await pressButton(page, "Register again");
  await page.getByText("Waiting for the organizer").waitFor();
  await pressButton(page, "Status history");

  await expect(page.getByRole("dialog", { name: "Status history" })).toContainText(
    /Pending.*Cancelled.*Pending/,
  );
});

test("the organizer rejects search results in bulk and undoes it", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer);
  await registerNewPlayers(event, ["Γιώργος Παππάς", "Ελένη Μάρκου", "Γιώργος Λάζος"]);
  await openApp(page, organizer, `/events/${event.id}/registrations`);

  await page.getByLabel("Name, team or code").pressSequentially("γιωργος", { delay: 100 });
  await page.getByRole("radio", { name: "All 2" }).waitFor();
  await pressButton(page, "Select all");
  await pressButton(page, "Reject");
  await pressSheetButton(page, "Reject");
  await page.getByRole("dialog", { name: "2 players rejected" }).waitFor();
  await page.getByRole("radio", { name: "Rejected 2" }).waitFor();
  await pressSheetButton(page, "Undo rejection");

  await expect(page.getByRole("radio", { name: "Pending 2" })).toBeVisible();
});

test("the shared CSV file has one byte order mark and escaped names", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer);
  await registerNewPlayers(event, ["Νίκος", "=1+1"]);
  await openApp(page, organizer, `/events/${event.id}/registrations`);

  const download = page.waitForEvent("download");
  await pressButton(page, "Export as CSV");

  const lines = (await readFile(await (await download).path(), "utf8")).split("\r\n");
  expect(lines.map((line) => line.split(";")[0])).toEqual(["\ufeffName", "Νίκος", "'=1+1", ""]);
});

test("an announcement stays on Event Detail for a registrant", async ({ page }) => {
  const [organizer, player] = [await createAccount(), await createAccount()];
  const event = await publishEvent(organizer);
  await registerPlayer(player, event);
  await openApp(page, organizer, `/events/${event.id}/announcements`);

  await page.getByLabel("New announcement").fill("Bring two litres of water");
  await pressButton(page, "Send announcement");
  await pressSheetButton(page, "Send");
  await page.getByText("Announcement sent").waitFor();

  await openApp(page, player, `/events/${event.id}`);
  await expect(page.getByText("Bring two litres of water").first()).toBeVisible();
});
