import { findDemoEvent, getDemoAccount } from "../support/api";
import { openApp } from "../support/fixtures";
import { test } from "./fixtures";

const openEvent = async (page, event) => {
  await openApp(page, await getDemoAccount("player"), `/events/${event.id}`);
  await page.getByRole("heading", { name: event.title }).waitFor();
};

test("event detail", async ({ page, captureScreen }) => {
  await openEvent(page, await findDemoEvent("Quarry 24h Milsim"));
  await captureScreen("event-detail");

  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 640);
  await captureScreen("event-detail-about");

  await page.mouse.wheel(0, 5000);
  await captureScreen("event-detail-rules");
});

test("game day", async ({ page, captureScreen }) => {
  const event = await findDemoEvent("Operation Pine Ridge");
  await page.clock.install({ time: Date.parse(event.chronoAt) + 60_000 });
  await openEvent(page, event);
  await captureScreen("event-detail-game-day");
});

test("cancelled event", async ({ page, captureScreen }) => {
  await openEvent(page, await findDemoEvent("Convoy Escort", "past"));
  await captureScreen("event-detail-cancelled");
});
