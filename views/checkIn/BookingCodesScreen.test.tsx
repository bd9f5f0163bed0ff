import * as Clipboard from "expo-clipboard";
import { fireEvent, screen } from "expo-router/testing-library";
import { createCheckInApi } from "@/test/checkInBuilders";
import { renderApp } from "@/test/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const openCodeSheet = async () => {
  const app = await renderApp("/events/event-1/booking-codes", { api: createCheckInApi() });
  fireEvent.press(await screen.findByText("K7MXP 4TR9H"));
  return app;
};

test("Copy puts the code on the clipboard", async () => {
  await openCodeSheet();

  fireEvent.press(await screen.findByText("Copy"));

  await screen.findByText("Copied");
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("K7MXP4TR9H");
});

test("Share names the event, the player and the code", async () => {
  const { services } = await openCodeSheet();

  fireEvent.press(await screen.findByText("Share"));

  expect(services.shareText).toHaveBeenCalledWith(
    "Operation Pine Ridge, 17 Jan, 08:30\nBooking code for Γιώργος Βλάχος: K7MXP 4TR9H",
  );
});
