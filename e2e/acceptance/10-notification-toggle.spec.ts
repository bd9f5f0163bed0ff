import { createAccount, publishEvent, registerPlayer, sendRequest } from "../support/api";
import { expect, test } from "../support/fixtures";
import {
  createFieldAtHome,
  getSystemNotifications,
  openAppWithPermission,
} from "../support/notifications";
import { decideRegistrations } from "../support/registrations";

const ORESTIADA = { lat: 41.5, lng: 26.53 };

test("with new events off, a nearby event sends no push and an approval still does", async ({
  page,
}) => {
  const [organizer, player] = await Promise.all([createAccount(), createAccount()]);
  const field = await createFieldAtHome(organizer, player, ORESTIADA);
  const notifications = getSystemNotifications(page);
  await openAppWithPermission(page, player, "/settings");
  await publishEvent(organizer, { field, title: "Toggle On" });
  await expect(notifications).toHaveText([/New event.*Toggle On/s]);
  await page.reload();

  await page.getByRole("switch", { name: "New events" }).click();
  await expect.poll(() => sendRequest(player, "GET /me")).toMatchObject({ notifyEvents: false });
  const event = await publishEvent(organizer, {
    field,
    fieldPartIds: [field.parts[1].id],
    title: "Toggle Off",
  });
  await decideRegistrations(organizer, [await registerPlayer(player, event)], "approved");

  await expect(notifications).toHaveText([/Registration approved.*Toggle Off/s]);
  await page.goto("/notifications");
  await expect(page.getByRole("button", { name: /Toggle Off/ })).toHaveText([
    /Registration approved/,
  ]);
});
