import { createAccount, publishEvent } from "./support/api";
import { API_URL } from "./support/environment";
import { expect, openApp, test } from "./support/fixtures";
import { publishEventWithTeams } from "./support/largeEvent";

test("after a restart, a list shows its cached rows before any response", async ({ page }) => {
  const organizer = await createAccount();
  await publishEvent(organizer, { title: "Operation Cache" });
  await openApp(page, organizer, "/organize");
  await page.waitForFunction(() =>
    ["Operation Cache", "hotspots"].every((text) => localStorage.queryCache?.includes(text)),
  );

  await page.route(`${API_URL}/**`, () => undefined);
  await page.reload();

  await expect(page.getByText("Operation Cache")).toBeVisible();
});

test("a list of 100 registrations mounts only the rows near the screen", async ({ page }) => {
  const organizer = await createAccount();
  const event = await publishEventWithTeams(organizer, 1, 100);

  await openApp(page, organizer, `/events/${event.id}/registrations`);

  await page.getByText("No account yet").nth(3).waitFor();
  expect(await page.getByText("No account yet").count()).toBeLessThan(30);
});
