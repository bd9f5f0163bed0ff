import {
  createAccount,
  createField,
  publishEvent,
  registerPlayer,
  sendRequest,
} from "../support/api";
import {
  createCheckIn,
  createEventWithTickets,
  openScanner,
  scanPayload,
  scanTicket,
  submitReading,
  typeVelocity,
} from "../support/checkIn";
import { API_URL } from "../support/environment";
import { openApp, pressButton, pressSheetButton } from "../support/fixtures";
import { test } from "./fixtures";

const LONG_NAME =
  "Κωνσταντίνος-Αλέξανδρος Παπαδημητρακόπουλος Χατζηγεωργίου του Παναγιώτη Νεότερος";
const DAY_MS = 24 * 3_600_000;

/** An event with six players, of whom Eleni is checked in and Petros is flagged. */
const createRunningEvent = async () => {
  const setup = await createEventWithTickets(
    ["Nikos Pappas", "Eleni Markou", "Petros Lazos", "Maria Dimou", "Γιώργος Βλάχος", LONG_NAME],
    {
      title: "Operation Pine Ridge",
      weaponRules: Object.entries({ pistol: 330, smg: 350, ar: 400, dmr: 450, lmg: 400 }).map(
        ([category, maxFps]) => ({ category, maxFps, minEngagementM: 0 }),
      ),
    },
  );
  await createCheckIn(setup.organizer, setup.tickets[1]);
  await createCheckIn(setup.organizer, setup.tickets[2], { role: "dmr", fps: 440, bbWeightG: 0.3 });
  return setup;
};

const closeSheet = async (page, t) => {
  await page.getByRole("button", { name: t("common.close") }).click({ position: { x: 20, y: 20 } });
  await page.getByRole("dialog").waitFor({ state: "detached" });
};

const hideFakeControls = (page) => page.addStyleTag({ content: "#fake-scanner { opacity: 0 }" });

test("scanner and scan queue", async ({ page, context, t, captureScreen }) => {
  const { organizer, event, players, tickets } = await createRunningEvent();
  await openScanner(page, organizer, event);
  await hideFakeControls(page);
  await captureScreen("scanner");

  await context.setOffline(true);
  await scanTicket(page, tickets[3]);
  await captureScreen("scanner-form");
  await submitReading(page, "345", t("checkIn.chrono.submit.checkIn"));
  await captureScreen("scanner-saved");

  await scanTicket(page, tickets[0]);
  await typeVelocity(page, "420");
  await captureScreen("scanner-over-limit");
  await pressSheetButton(page, t("checkIn.chrono.submitFlagged.checkIn"));
  await pressButton(page, t("checkIn.queue.offlinePendingCount", { pendingCount: 2 }));
  await captureScreen("scan-queue-pending");

  await createCheckIn(organizer, tickets[0]);
  await sendRequest(players[3], `POST /registrations/${tickets[3].id}/cancel`);
  await context.setOffline(false);
  await page.getByText(t("checkIn.queue.requeueAs.retest")).waitFor();
  await captureScreen("scan-queue-rejected");
});

test("scanner results", async ({ page, context, t, captureScreen }) => {
  const { organizer, event, tickets } = await createRunningEvent();
  await openScanner(page, organizer, event);
  await hideFakeControls(page);
  await page.getByText(t("checkIn.flaggedCount", { flaggedCount: 1 })).waitFor();

  await scanTicket(page, tickets[2]);
  await captureScreen("scanner-already-checked-in");
  await pressSheetButton(page, t("checkIn.addRetest"));
  await typeVelocity(page, "120");
  await pressSheetButton(page, t("checkIn.chrono.switchUnit", { unit: "FPS", otherUnit: "m/s" }));
  await page.getByRole("radio", { name: t("checkIn.chrono.otherWeight") }).click();
  await page.keyboard.type("0,32");
  await captureScreen("scanner-retest");
  await page.getByLabel(t("checkIn.chrono.customWeight")).fill("0,49");
  await pressSheetButton(page, t("checkIn.chrono.submit.retest"));
  await captureScreen("scanner-retest-error");
  await closeSheet(page, t);

  await scanPayload(page, "https://example.com/menu");
  await captureScreen("scanner-foreign-code");
  await closeSheet(page, t);

  await context.setOffline(true);
  await scanTicket(page, { id: event.id, bookingCode: "K7MXP4TR9H" });
  await captureScreen("scanner-not-listed");
});

test("scanner without a camera or a list", async ({ page, t, captureScreen }) => {
  const { organizer, event } = await createRunningEvent();
  const path = `/events/${event.id}/scanner`;
  await openApp(page, organizer, path, { "preview.permission.camera": "denied" });
  await page.getByText(t("checkIn.scanner.cameraProblems.denied")).waitFor();
  await captureScreen("scanner-camera-denied");
  await page.getByLabel(t("checkIn.search.placeholder")).fill("k7mxp 4tr9h");
  await captureScreen("scanner-no-match");

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openApp(page, organizer, path);
  await page.getByText(t("checkIn.scanner.noList")).waitFor();
  await captureScreen("scanner-no-list");
});

test("check-in list and booking codes", async ({ page, t, captureScreen }) => {
  const { organizer, event } = await createRunningEvent();
  await openApp(page, organizer, `/events/${event.id}/check-ins`);
  await page.getByText("Petros Lazos").waitFor();
  await captureScreen("check-ins");
  await pressButton(page, /Petros Lazos/);
  await pressSheetButton(page, t("checkIn.undo.action"));
  await captureScreen("check-ins-undo");

  await page.goto(`/events/${event.id}/booking-codes`);
  await page.getByText("Petros Lazos").waitFor();
  await captureScreen("booking-codes");
  await pressButton(page, /Nikos Pappas/);
  await captureScreen("booking-code");
});

test("marshals", async ({ page, t, captureScreen }) => {
  const { organizer, event } = await createEventWithTickets([]);
  await openApp(page, organizer, `/events/${event.id}/staff`);
  await page.getByText(t("checkIn.staff.empty")).waitFor();
  await captureScreen("marshals-empty");

  for (const email of ["maria@example.com", "konstantinos.papadimitrakopoulos@example.com"]) {
    await sendRequest(organizer, `POST /events/${event.id}/staff`, { email });
  }
  await page.reload();
  await page.getByText("maria@example.com").waitFor();
  await captureScreen("marshals");
});

test("history", async ({ page, t, captureScreen }) => {
  const [organizer, player] = [await createAccount(), await createAccount()];
  const openHistory = async () => {
    await openApp(page, player, "/tickets");
    await page.getByRole("radio").last().click();
  };
  await openHistory();
  await page.getByText(t("checkIn.history.empty")).waitFor();
  await captureScreen("history-empty");

  for (const [title, name, ageDays, reading] of [
    ["Operation Pine Ridge", "Parnitha Woods", 2, { fps: 342, bbWeightG: 0.25 }],
    ["Night Raid", "Lavrio Quarry", 6, { fps: 418 }],
    ["Sunday Skirmish", "Marathon Hills", 41, { role: "pistol", fps: 295 }],
  ]) {
    const field = await createField(organizer, { name });
    const event = await publishEvent(organizer, { title, field, approvalMode: "auto" });
    const scannedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
    await createCheckIn(organizer, await registerPlayer(player, event), { ...reading, scannedAt });
  }
  await openHistory();
  await page.getByText(t("checkIn.history.usualRole")).waitFor();
  await captureScreen("history");
  await pressButton(page, /Night Raid/);
  await captureScreen("history-readings");
});
