import {
  buildSchedule,
  createAccount,
  getFutureDate,
  publishEvent,
  registerPlayer,
  sendRequest,
} from "../support/api";
import { openApp, pressButton } from "../support/fixtures";
import {
  PERMISSION_KEY,
  createFieldAtHome,
  getSystemNotifications,
  openAppWithPermission,
} from "../support/notifications";
import { decideRegistrations } from "../support/registrations";
import { test } from "./fixtures";

const LONG_TITLE =
  "Επιχείρηση Πολυχρονόπουλος: το μεγάλο χειμερινό πανελλήνιο milsim της Πάρνηθας Β";
// The projects run at the same time, so each publishes outside the radius of the other.
const POSITIONS_BY_LOCALE = {
  "en-GB": { lat: 36.15, lng: 29.59 },
  "el-GR": { lat: 39.85, lng: 19.4 },
};

test("notification list", async ({ page, locale, captureScreen }) => {
  const [organizer, player] = await Promise.all([createAccount(), createAccount()]);
  const field = await createFieldAtHome(organizer, player, POSITIONS_BY_LOCALE[locale]);
  const event = await publishEvent(organizer, { field, title: "Operation Pine Ridge" });
  const longEvent = await publishEvent(organizer, {
    field,
    title: LONG_TITLE,
    ...buildSchedule(getFutureDate(14)),
  });
  await decideRegistrations(
    organizer,
    [await registerPlayer(player, longEvent)],
    "rejected",
    "Milsim experience required",
  );
  await openAppWithPermission(page, player, "/notifications");
  await page.getByText("Milsim experience required").first().waitFor();
  await sendRequest(player, "POST /me/notifications/read");

  await decideRegistrations(organizer, [await registerPlayer(player, event)], "approved");
  await getSystemNotifications(page).getByText(event.title).waitFor();
  await captureScreen("notification-banner");

  const { arrivalAt } = buildSchedule(event.date, ["08:30"]);
  await sendRequest(organizer, `PUT /events/${event.id}`, { ...event, arrivalAt, feeCents: 1200 });
  await getSystemNotifications(page).getByText("€12.00").waitFor();
  await page.reload();
  await page.getByText("€15.00 → €12.00").waitFor();
  await captureScreen("notifications");
});

test("no notifications", async ({ page, t, captureScreen }) => {
  await page.route(/\/me\/notifications/, (route) => route.fulfill({ json: { items: [] } }));
  await openApp(page, await createAccount(), "/notifications");
  await page.getByText(t("notifications.emptyTitle")).waitFor();
  await captureScreen("notifications-empty");

  await pressButton(page, t("notifications.permission.allow"));
  await pressButton(page, t("notifications.settings.title"));
  await captureScreen("settings");
});

test("notification permission denied", async ({ page, t, captureScreen }) => {
  await openApp(page, await createAccount(), "/settings", { [PERMISSION_KEY]: "denied" });
  await page.getByText(t("notifications.permission.denied.title")).waitFor();
  await captureScreen("settings-permission-denied");
});
