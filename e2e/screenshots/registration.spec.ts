import {
  createAccount,
  findDemoEvent,
  generateEmail,
  getDemoAccount,
  publishEvent,
  registerPlayer,
  sendRequest,
} from "../support/api";
import { openApp, pressButton, pressSheetButton } from "../support/fixtures";
import { decideRegistrations, registerNewPlayers } from "../support/registrations";
import { registerTeam } from "../support/teams";
import { test } from "./fixtures";

const LONG_NAME = "Κωνσταντίνος-Αλέξανδρος Παπαδημητρακόπουλος-Χατζηκωνσταντίνου του Θεμιστοκλέους";

const registerNewTeam = async (event) => {
  const captain = await createAccount("Nikos Pappas");
  const { id: teamId } = await sendRequest(captain, "POST /teams", { name: "Cretan Wolves" });
  for (const email of [(await createAccount("Eleni Markou")).user.email, generateEmail()]) {
    await sendRequest(captain, `POST /teams/${teamId}/members`, { email });
  }
  await registerTeam({ id: teamId, captain }, event);
};

test("registration statuses on Event Detail", async ({ page, t, captureScreen }) => {
  const player = await getDemoAccount("player");
  for (const [status, title] of [
    ["pending", "Quarry 24h Milsim"],
    ["waitlisted", "Night Raid"],
    ["rejected", "Sniper Duel"],
    ["cancelled", "Beginners' Morning"],
    ["approved", "Operation Pine Ridge"],
  ]) {
    await openApp(page, player, `/events/${(await findDemoEvent(title)).id}`);
    await page.getByText(t(`registration.headings.${status}`)).waitFor();
    await captureScreen(`registration-${status}`);
  }

  await pressButton(page, t("registration.cancel"));
  await captureScreen("registration-cancel");
  await pressSheetButton(page, t("common.back"));

  await pressButton(page, t("registration.history"));
  await captureScreen("registration-history");
});

test("a full event that overlaps another", async ({ page, t, captureScreen }) => {
  const [organizer, player] = [await createAccount(), await createAccount()];
  await registerPlayer(player, await publishEvent(organizer, { title: "Olive Grove Ambush" }));
  const event = await publishEvent(organizer, { capacity: 1, approvalMode: "auto" });
  await registerPlayer(organizer, event);
  await openApp(page, player, `/events/${event.id}`);
  await page.getByText(t("registration.overlap.title")).waitFor();
  await captureScreen("registration-overlap");
});

test("the organizer's list", async ({ page, t, captureScreen }) => {
  const organizer = await createAccount();
  const event = await publishEvent(organizer, { capacity: 3 });
  await openApp(page, organizer, `/events/${event.id}/registrations`);
  await page.getByText(t("registration.list.empty")).waitFor();
  await captureScreen("registrations-empty");

  const [approved] = await registerNewPlayers(event, ["Kostas Vlachos", "Maria Dimou", LONG_NAME]);
  await decideRegistrations(organizer, [approved], "approved");
  await registerNewTeam(event);
  await openApp(page, organizer, `/events/${event.id}/registrations`);
  await page.getByText(t("registration.list.selectGroup"), { exact: true }).first().click();
  await captureScreen("registrations");

  await pressButton(page, `${t("registration.decisions.approved.action")} 3`);
  await page.getByText(t("registration.summary.overCapacityHint")).waitFor();
  await captureScreen("registrations-summary");
  await pressSheetButton(page, t("common.done"));

  await page.getByRole("radio", { name: t("registration.list.filters.all") }).click();
  await page.getByText("Eleni Markou").waitFor();
  await page.mouse.wheel(0, 1000);
  await captureScreen("registrations-all");

  await pressButton(page, /Θεμιστοκλέους/);
  await captureScreen("registrations-player");

  await pressSheetButton(page, t("registration.decisions.approved.action"));
  await page.getByText(t("registration.summary.full")).waitFor();
  await captureScreen("registrations-full");
  await pressSheetButton(page, t("common.back"));

  await pressButton(page, /Maria Dimou/);
  await pressSheetButton(page, t("registration.decisions.rejected.action"));
  await captureScreen("registrations-reject");
});

test("announcements", async ({ page, t, captureScreen }) => {
  const [organizer, player] = [await createAccount(), await createAccount()];
  const event = await publishEvent(organizer, { approvalMode: "auto" });
  await registerPlayer(player, event);
  await openApp(page, organizer, `/events/${event.id}/announcements`);
  await page.getByText(t("registration.announcements.empty")).waitFor();
  await captureScreen("announcements-empty");

  await page
    .getByLabel(t("registration.announcements.label"))
    .fill("The north gate is closed. Use the entrance by the chapel.");
  await pressButton(page, t("registration.announcements.send"));
  await captureScreen("announcements-confirm");

  await pressSheetButton(page, t("registration.announcements.confirm"));
  await page.getByText(t("registration.announcements.sent")).waitFor();
  await captureScreen("announcements");

  await openApp(page, player, `/events/${event.id}`);
  await page.getByText(t("registration.headings.approved")).waitFor();
  await captureScreen("announcements-event-detail");
});
