import {
  createAccount,
  createField,
  getDemoAccount,
  publishEvent,
  sendRequest,
} from "../support/api";
import { API_URL } from "../support/environment";
import { openApp, pressButton } from "../support/fixtures";
import { test } from "./fixtures";

const openDiscover = async (page, permission = "granted") => {
  await openApp(page, await getDemoAccount("player"), "/", {
    "preview.permission.location": permission,
  });
  await page.getByText(/^€/).first().waitFor();
};

const openDiscoverFromHome = async (page, homeLat, homeLng) => {
  const account = await createAccount();
  const user = await sendRequest(account, "PATCH /me", { homeLat, homeLng });
  await openApp(page, { ...account, user });
};

const selectOption = (page, name) => page.getByRole("radio", { name }).click();

test("list and filters", async ({ page, t, captureScreen }) => {
  await openDiscover(page);
  await captureScreen("discover");

  await pressButton(page, t("common.kilometers", { value: 100 }));
  await captureScreen("discover-radius");
  await selectOption(page, t("common.kilometers", { value: 50 }));

  await pressButton(page, t("discover.anyField"));
  await captureScreen("discover-field");
  await selectOption(page, "Chortiatis Ridge");

  await pressButton(page, t("discover.anyDate"));
  await captureScreen("discover-date");
  await selectOption(page, t("discover.datePresets.thisWeekend"));
  await captureScreen("discover-no-match");
});

test("map", async ({ page, t, captureScreen }) => {
  await openDiscover(page);
  await selectOption(page, t("discover.map"));
  await captureScreen("discover-map");

  await pressButton(page, t("common.kilometers", { value: 100 }));
  await selectOption(page, t("common.kilometers", { value: 25 }));
  await pressButton(page, /^Elefsina Depot, /);
  await captureScreen("discover-map-field");

  await page.route(`${API_URL}/discover/**`, (route) => route.abort());
  await pressButton(page, t("discover.anyDate"));
  await selectOption(page, t("discover.datePresets.nextWeekend"));
  await page.getByRole("button", { name: t("common.retry") }).waitFor();
  await captureScreen("discover-map-unreachable");
});

test("location denied", async ({ page, t, captureScreen }) => {
  await openDiscover(page, "denied");
  await captureScreen("discover-location-prompt");

  await pressButton(page, t("discover.location.use"));
  await captureScreen("discover-location-denied");

  await selectOption(page, t("discover.map"));
  await captureScreen("discover-map-greece");

  await pressButton(page, t("discover.anyDistance"));
  await captureScreen("discover-radius-without-position");
});

test("empty radius and home position", async ({ page, t, captureScreen }) => {
  await openDiscoverFromHome(page, 39.62, 19.92);
  await page.getByText(t("discover.emptyTitle")).waitFor();
  await captureScreen("discover-empty");

  await selectOption(page, t("discover.map"));
  await captureScreen("discover-map-empty");

  await pressButton(page, t("common.kilometers", { value: 100 }));
  await page.getByRole("dialog").getByText(t("discover.home.title")).click();
  await captureScreen("home-position");

  await pressButton(page, t("discover.home.chooseOnMap"));
  await captureScreen("home-position-map");
});

test("long names", async ({ page, t, captureScreen }) => {
  const organizer = await createAccount();
  const name = "Πεδίο Τακτικών Ασκήσεων και Μεγάλων Σεναρίων Νοτιοανατολικού Αιγαίου και Ρόδου";
  const field = await createField(organizer, { name, region: "Δωδεκάνησα", lat: 36.3, lng: 28.1 });
  const event = await publishEvent(organizer, { field, title: name });
  await openDiscoverFromHome(page, 36.1, 27.9);
  await captureScreen("discover-long-names");

  await selectOption(page, t("discover.map"));
  await pressButton(page, new RegExp(`^${name}, `));
  await captureScreen("discover-map-long-names");
  await sendRequest(organizer, `DELETE /events/${event.id}`);
});
