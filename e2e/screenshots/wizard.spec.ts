import {
  buildSchedule,
  createAccount,
  createDraft,
  createField,
  findDemoEvent,
  getDemoAccount,
  getFutureDate,
  publishEvent,
} from "../support/api";
import { openApp, pressButton, pressSheetButton } from "../support/fixtures";
import { getDefaultEventDate } from "../support/wizard";
import { test } from "./fixtures";

const AFTERNOON_TIMES = ["14:00", "14:15", "14:30", "15:00", "19:30", "20:00"];

const scrollToHeading = (page, name) =>
  page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.parentElement.scrollIntoView());

const getTimeInput = (page, t, phase) =>
  page.getByLabel(t("wizard.schedule.timeOf", { phase: t(`event.phases.${phase}`) }), {
    exact: true,
  });

test("step 1 and the schedule", async ({ page, t, captureScreen }) => {
  const organizer = await createAccount();
  const field = await createField(organizer);
  await publishEvent(organizer, {
    field,
    fieldPartIds: [field.parts[1].id],
    ...buildSchedule(getDefaultEventDate(), AFTERNOON_TIMES),
  });
  await openApp(page, organizer, "/events/new");
  await page.getByLabel(t("wizard.details.title")).fill("Operation Pine Ridge");
  await captureScreen("wizard-details");

  await getTimeInput(page, t, "briefingAt").fill("08:00");
  await scrollToHeading(page, t("wizard.details.parts"));
  await captureScreen("wizard-order-error");

  await getTimeInput(page, t, "briefingAt").fill("09:20");
  await pressButton(page, t("wizard.schedule.shift"));
  await captureScreen("wizard-shift");

  await pressSheetButton(page, t("common.done"));
  await pressButton(page, new RegExp(`^${t("event.phases.debriefAt")},`));
  await page.getByRole("radio", { name: t("common.dayOffset", { count: 1 }) }).click();
  await captureScreen("wizard-time");

  await pressSheetButton(page, t("common.done"));
  await scrollToHeading(page, t("wizard.details.parts"));
  await captureScreen("wizard-two-days");

  await page.getByLabel(t("wizard.details.fee")).fill("1.000");
  await pressButton(page, t("common.next"));
  await scrollToHeading(page, t("wizard.details.players"));
  await captureScreen("wizard-players");

  await page.reload();
  await pressButton(page, t("common.close"));
  await captureScreen("wizard-leave");
});

test("field, date and step 2", async ({ page, t, captureScreen }) => {
  await openApp(page, await getDemoAccount("organizer"), "/events/new");
  await page.getByLabel(t("wizard.details.title")).fill("Depot Assault");
  await pressButton(page, /Parnitha Woods/);
  await captureScreen("wizard-field");

  await page.getByRole("radio", { name: /Elefsina Depot/ }).click();
  await pressButton(page, new RegExp(`${t("wizard.details.date")}$`));
  await page.getByTestId("btn-next").click();
  await captureScreen("wizard-date");

  await page.getByRole("dialog").getByText("20", { exact: true }).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await pressButton(page, t("common.next"));
  await page.getByText(t("wizard.rules.sources.lastEvent")).waitFor();
  await captureScreen("wizard-rules");

  await pressButton(page, /^DMR/);
  await captureScreen("wizard-weapon");

  await pressSheetButton(page, t("wizard.rules.forbid", { category: "DMR" }));
  await pressButton(
    page,
    t("wizard.rules.editNote", { rule: t("wizard.rules.grenades.grenade.gas") }),
  );
  await captureScreen("wizard-grenade-note");

  await page.getByLabel(t("wizard.rules.note")).fill(t("wizard.rules.noteExample"));
  await pressSheetButton(page, t("common.done"));
  await scrollToHeading(page, t("event.grenadesAndLaunchers"));
  await captureScreen("wizard-grenades");
});

test("a conflict on publish", async ({ page, t, captureScreen }) => {
  const organizer = await createAccount();
  const field = await createField(organizer);
  await publishEvent(organizer, { field });
  const draft = await createDraft(organizer, {
    field,
    title: "Dusk Patrol",
    ...buildSchedule(getFutureDate(7), AFTERNOON_TIMES),
  });
  await openApp(page, organizer, `/events/${draft.id}/edit`);
  await page.getByText(t("wizard.bookings.resolve")).scrollIntoViewIfNeeded();
  await captureScreen("wizard-overlap");

  await pressButton(page, t("common.next"));
  await pressButton(page, t("wizard.publish"));
  await page.getByRole("dialog").waitFor();
  await captureScreen("wizard-conflict");
});

test("a conflict with long names and nothing free", async ({ page, t, captureScreen }) => {
  const organizer = await createAccount();
  const longName = "Πανελλήνια συνάντηση ομάδων στο παλιό λατομείο της βορειοανατολικής Πεντέλης";
  const field = await createField(organizer, { name: longName, parts: [{ name: longName }] });
  const nextDayEnd = buildSchedule(getFutureDate(8)).endAt;
  await publishEvent(organizer, { field, title: longName, endAt: nextDayEnd });
  await openApp(
    page,
    organizer,
    `/events/${(await createDraft(organizer, { field, title: longName })).id}/edit`,
  );
  await page.getByText(t("wizard.bookings.resolve")).scrollIntoViewIfNeeded();
  await captureScreen("wizard-long-names");

  await pressButton(page, t("wizard.bookings.resolve"));
  await captureScreen("wizard-conflict-full-day");
});

test("duplicate and edit a published event", async ({ page, t, captureScreen }) => {
  const event = await findDemoEvent("Warehouse CQB");
  await openApp(page, await getDemoAccount("organizer"), `/events/${event.id}/duplicate`);
  await page.getByText(t("wizard.bookings.available")).waitFor();
  await captureScreen("wizard-duplicate");

  await page.goto(`/events/${event.id}/edit`);
  await page.getByText(t("wizard.bookings.available")).waitFor();
  await captureScreen("wizard-edit-published");
});

test("a cancelled event cannot be edited", async ({ page, t, captureScreen }) => {
  const event = await findDemoEvent("Convoy Escort", "past");
  await openApp(page, await getDemoAccount("organizer"), `/events/${event.id}/edit`);
  await page.getByText(t("wizard.closedTitle")).waitFor();
  await captureScreen("wizard-closed");
});

test("no field", async ({ page, t, captureScreen }) => {
  await openApp(page, await createAccount(), "/events/new");
  await page.getByText(t("wizard.noFieldTitle")).waitFor();
  await captureScreen("wizard-no-field");
});
