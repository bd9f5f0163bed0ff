import { findDemoEvent, getDemoAccount } from "../support/api";
import { API_URL } from "../support/environment";
import { openApp } from "../support/fixtures";
import { test } from "./fixtures";

const WEATHER_URL = `${API_URL}/fields/*/weather`;

const editResponse = (page, url, editBody) =>
  page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });

const openAtText = async (page, path, text) => {
  await openApp(page, await getDemoAccount("player"), path);
  await scrollToText(page, text);
};

const scrollToText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: "center" }));

test("field weather", async ({ page, t, captureScreen }) => {
  const path = `/fields/${(await findDemoEvent("Operation Pine Ridge")).fieldId}`;
  await openAtText(page, path, t("weather.fireDanger"));
  await captureScreen("weather");

  await scrollToText(page, t("weather.credit"));
  await captureScreen("weather-days");

  const fetchedAt = new Date(Date.now() - 3 * 3_600_000).toISOString();
  await editResponse(page, WEATHER_URL, (body) => ({ ...body, fetchedAt, fireDanger: undefined }));
  await openAtText(page, path, t("weather.now"));
  await captureScreen("weather-expired");

  await page.route(WEATHER_URL, (route) => route.abort());
  await openAtText(page, path, t("weather.unavailable"));
  await captureScreen("weather-unavailable");
});

test("event weather", async ({ page, t, captureScreen }) => {
  const path = `/events/${(await findDemoEvent("Operation Pine Ridge")).id}`;
  await openAtText(page, path, t("weather.shortCredit"));
  await captureScreen("event-weather");

  await openAtText(
    page,
    `/events/${(await findDemoEvent("Night Raid")).id}`,
    t("weather.tooEarly"),
  );
  await captureScreen("event-weather-too-early");

  const grenadeRules = [{ kind: "grenade", type: "pyro", allowed: true }];
  const fireDanger = { score: 82, band: "very_high" };
  await page.route(`${API_URL}/me/registrations*`, (route) => route.abort());
  await editResponse(page, API_URL + path, (body) => ({ ...body, grenadeRules }));
  await editResponse(page, WEATHER_URL, (body) => ({
    ...body,
    days: body.days.map((day) => ({ ...day, maxTemperatureC: 36, fireDanger })),
  }));
  await openAtText(page, path, t("weather.pyrotechnicsTitle"));
  await captureScreen("event-weather-pyrotechnics");

  await page.route(WEATHER_URL, (route) => route.abort());
  await openAtText(page, path, t("weather.unavailable"));
  await captureScreen("event-weather-unavailable");
});
