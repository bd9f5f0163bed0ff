import { fireEvent, screen } from "expo-router/testing-library";
import { buildEvent, buildField } from "@/test/builders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";

const WEATHER_ROUTE = "GET /fields/{fieldId}/weather";
const unavailableResponse = buildErrorResponse(503, "weather_unavailable", "");

const buildDay = (date, maxTemperatureC, band?) => ({
  date,
  condition: "clear",
  minTemperatureC: 5,
  maxTemperatureC,
  rainProbabilityPercent: 10,
  fireDanger: band && { score: 50, band },
});

const buildHour = (time, temperatureC) => ({ time, temperatureC, condition: "rain" });

const buildWeather = (overrides = {}) => ({
  fetchedAt: "2027-01-09T09:30:00Z",
  current: buildHour("2027-01-09T09:30:00Z", 12),
  hours: [buildHour("2027-01-09T09:00:00Z", 11), buildHour("2027-01-09T10:00:00Z", 13)],
  days: [buildDay("2027-01-09", 16, "low"), buildDay("2027-01-17", 21.6, "moderate")],
  ...overrides,
});

describe("Event Detail", () => {
  const renderEvent = async (weather, eventOverrides = {}) => {
    const api = new FakeApi()
      .setResponse("GET /events/{eventId}", buildEvent(eventOverrides))
      .setResponse(WEATHER_ROUTE, weather);
    await renderApp("/events/event-1", { api });
    await screen.findByText("Schedule");
    return api;
  };

  test("the card shows the event's own day", async () => {
    await renderEvent(buildWeather());

    expect(await screen.findByText("22°")).toBeOnTheScreen();
    expect(screen.getByText("Moderate fire danger")).toBeOnTheScreen();
  });

  test("an event beyond the forecast names its first day and makes no request", async () => {
    const api = await renderEvent(buildWeather(), { date: "2027-01-19" });

    expect(screen.getByText("Forecast from 10 Jan")).toBeOnTheScreen();
    expect(api.listRequests(WEATHER_ROUTE)).toEqual([]);
  });

  test("a request that hangs does not delay the rest of the screen", async () => {
    await renderEvent(() => new Promise(() => undefined));

    expect(screen.getByText("Weapon limits")).toBeOnTheScreen();
  });

  test("an expired forecast states its age", async () => {
    await renderEvent(buildWeather({ fetchedAt: "2027-01-09T07:00:00Z" }));

    expect(await screen.findByText("Updated 3 hours ago")).toBeOnTheScreen();
  });

  test("a missing fire danger reads unavailable", async () => {
    await renderEvent(buildWeather({ days: [buildDay("2027-01-17", 20)] }));

    expect(await screen.findByText("Fire danger unavailable")).toBeOnTheScreen();
  });

  test.each([
    { allowed: true, band: "high", endAt: "2027-01-18T04:00:00Z", expectedCount: 1 },
    { allowed: true, band: "high", endAt: "2027-01-17T22:00:00Z", expectedCount: 0 },
    { allowed: true, band: "moderate", endAt: "2027-01-18T04:00:00Z", expectedCount: 0 },
    { allowed: false, band: "very_high", endAt: "2027-01-18T04:00:00Z", expectedCount: 0 },
  ])(
    "pyrotechnics allowed $allowed, $band danger on 18 January, end $endAt: $expectedCount warnings",
    async ({ allowed, band, endAt, expectedCount }) => {
      const days = [buildDay("2027-01-17", 20, "low"), buildDay("2027-01-18", 30, band)];
      const grenadeRules = [{ kind: "grenade", type: "pyro", allowed }];

      await renderEvent(buildWeather({ days }), { endAt, grenadeRules });

      await screen.findByText("20°");
      expect(screen.queryAllByText("Pyrotechnics in high fire danger")).toHaveLength(expectedCount);
    },
  );
});

describe("Field Detail", () => {
  const renderField = (weather) => {
    const api = new FakeApi()
      .setResponse("GET /fields/{fieldId}", buildField())
      .setResponse("GET /events", { items: [] })
      .setResponse(WEATHER_ROUTE, weather);
    return renderApp("/fields/field-1", { api });
  };

  test("an hour that has passed is omitted", async () => {
    await renderField(buildWeather());

    expect(await screen.findByRole("listitem", { name: /Now/ })).toHaveTextContent(/13°/);
  });

  test("Retry loads a forecast that was unavailable", async () => {
    const { api } = await renderField(unavailableResponse);
    await screen.findByText("Weather unavailable");
    api.setResponse(WEATHER_ROUTE, buildWeather({ fireDanger: { score: 34, band: "moderate" } }));

    fireEvent.press(screen.getByText("Retry"));

    expect(await screen.findByText("Moderate · 34")).toBeOnTheScreen();
  });
});
