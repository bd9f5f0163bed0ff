import { addDays, formatTime } from "@/utils/athensTime";
import {
  buildSchedule,
  createAccount,
  createField,
  getFutureDate,
  publishEvent,
  registerPlayer,
  sendRequest,
} from "./support/api";
import { API_URL } from "./support/environment";
import { expect, openApp, pressButton, pressSheetButton, test } from "./support/fixtures";
import { fillSchedule, listOwnEvents } from "./support/wizard";

const openNewEvent = async (page, title) => {
  const organizer = await createAccount();
  await createField(organizer);
  await openApp(page, organizer, "/organize");
  await page.getByLabel("New event").click();
  await page.getByLabel("Title").fill(title);
  return organizer;
};

test("a past game is repeated a week later in 4 taps from the Organize tab", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer, buildSchedule(getFutureDate(1)));
  // The server publishes nothing in the past; cancelling is the other way into the Past list.
  await sendRequest(organizer, `POST /events/${event.id}/cancel`, { reason: "Rain" });
  await openApp(page, organizer, "/organize");
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => window.tapCount++, true);
  });

  await page.getByRole("radio", { name: "Past" }).click();
  await pressButton(page, /Sunday Skirmish/);
  await pressButton(page, "Duplicate to another date");
  await pressButton(page, "Publish");

  await page.getByRole("button", { name: "Check-in scanner" }).waitFor();
  expect(await page.evaluate(() => window.tapCount)).toBe(4);
  const [copy] = await listOwnEvents(organizer, "upcoming");
  expect([copy.title, copy.date, formatTime(copy.arrivalAt)]).toEqual([
    "Sunday Skirmish",
    addDays(event.date, 7),
    "09:00",
  ]);
});

test("a player sees the night game as the organizer typed it", async ({ page }) => {
  const organizer = await openNewEvent(page, "Night Raid");
  await fillSchedule(page, ["22", "22.20", "2235", "23", "5,30", "6"]);
  await pressButton(page, "It's on the next day");
  await page.getByLabel("Fee (€)").fill("8,5 €");
  await pressButton(page, "Next");
  await page.getByRole("radio", { name: "CQB" }).click();
  await pressButton(page, "LMG: Not allowed");
  await page.getByLabel("Max joules").fill("1,3");
  await page.getByLabel("Magazine (BBs)").fill("1.500");
  await pressSheetButton(page, "Allow LMG");
  await pressButton(page, "Note on Gas grenades");
  await page.getByLabel("Note for players").fill("Outdoors only");
  await pressSheetButton(page, "Done");

  await pressButton(page, "Publish");

  await expect(page.getByRole("button", { name: /22:00–06:00 \+1 day/ })).toBeVisible();
  const events = await listOwnEvents(organizer, "upcoming");
  expect(events).toMatchObject([{ title: "Night Raid", feeCents: 850 }]);
  await openApp(page, await createAccount(), `/events/${events[0].id}`);
  await expect(
    page.getByLabel("LMG: FPS 350, Joules 1.30, Min. dist. 5 m, Mag 1500"),
  ).toBeVisible();
  await expect(page.getByLabel("Sniper: Not allowed")).toBeVisible();
  await expect(page.getByText("Gas: Outdoors only")).toBeVisible();
});

test("unsaved input survives a restart until it is discarded", async ({ page }) => {
  await openNewEvent(page, "Night Raid");

  await page.goto("/organize");
  await page.getByLabel("New event").click();

  await expect(page.getByLabel("Title")).toHaveValue("Night Raid");

  await pressButton(page, "Close");
  await pressSheetButton(page, "Discard changes");
  await page.getByLabel("New event").click();

  await expect(page.getByLabel("Title")).toHaveValue("");
});

test("a retry after a lost response and a restart leaves no second draft", async ({ page }) => {
  const organizer = await openNewEvent(page, "Night Raid");
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${API_URL}/events`, dropResponse, { times: 1 });
  await pressButton(page, "Next");
  await pressButton(page, "Publish");
  await page.getByText("Can't reach Enedra").waitFor();

  await page.reload();
  await page.getByLabel("Title").fill("Night Raid II");
  await pressButton(page, "Next");
  await pressButton(page, "Publish");

  await page.getByText("Manage event").waitFor();
  expect(await listOwnEvents(organizer, "upcoming")).toMatchObject([{ title: "Night Raid II" }]);
  expect(await listOwnEvents(organizer, "draft")).toEqual([]);
});

test("a published event moves by one hour and keeps its player", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer, { approvalMode: "auto" });
  await registerPlayer(await createAccount(), event);
  await openApp(page, organizer, `/events/${event.id}/manage`);

  await pressButton(page, "Edit");
  await pressButton(page, "Shift all times");
  await pressSheetButton(page, "+1 h");
  await pressSheetButton(page, "Done");
  await pressButton(page, "Save changes");

  await expect(page.getByRole("button", { name: /10:00–16:00/ })).toBeVisible();
  await expect(page.getByText("1 of 40 approved")).toBeVisible();
});
