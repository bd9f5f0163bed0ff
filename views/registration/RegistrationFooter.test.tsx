import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { invalidateResources } from "@/api/queryClient";
import { buildEvent, buildRegistration } from "@/test/builders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { APPROVED, buildPlayerRegistration } from "@/test/registrationBuilders";
import { renderApp } from "@/test/renderApp";
import { CancelRegistrationSheet } from "./CancelRegistrationSheet";

const renderEvent = async (event, { registrations = [], now = undefined } = {}) => {
  const api = new FakeApi()
    .setResponse("GET /events/{eventId}", event)
    .setResponse("GET /me/registrations", { items: registrations });
  await renderApp("/events/event-1", { api, now });
  await screen.findByText("Paid at the field");
  await act(() => jest.advanceTimersByTimeAsync(100));
  return api;
};

test("an instant approval gives a ticket even when the refetch fails", async () => {
  const api = await renderEvent(buildEvent({ approvalMode: "auto" }));
  const failure = buildErrorResponse(503, "unavailable", "");
  api
    .setResponse("POST /events/{eventId}/registrations", buildRegistration(APPROVED))
    .setResponse("GET /events/{eventId}", failure)
    .setResponse("GET /me/registrations", failure);

  fireEvent.press(screen.getByText("Register"));
  fireEvent.press(await screen.findByText("Show ticket"));

  expect(await screen.findByText("K7MXP 4TR9H")).toBeOnTheScreen();
});

test("a double tap on Register does not offer to cancel", async () => {
  const api = await renderEvent(buildEvent());
  const { event } = buildPlayerRegistration();
  api
    .setResponse("POST /events/{eventId}/registrations", event.myRegistration)
    .setResponse("GET /events/{eventId}", event);

  fireEvent.press(screen.getByText("Register"));
  fireEvent.press(await screen.findByText("Cancel registration"));

  expect(screen.UNSAFE_queryByType(CancelRegistrationSheet)).toBeNull();
});

test("registering offline says so and sends nothing, also after reconnecting", async () => {
  const api = await renderEvent(buildEvent());
  act(() => onlineManager.setOnline(false));

  fireEvent.press(screen.getByText("Register"));
  await screen.findByText("You are offline");
  await act(async () => onlineManager.setOnline(true));

  expect(api.listRequests("POST /events/{eventId}/registrations")).toEqual([]);
});

test("an overlapping registration is named before registering", async () => {
  const other = buildPlayerRegistration({ eventId: "event-2" }, { title: "Night Raid" });

  await renderEvent(buildEvent(), { registrations: [other] });

  expect(screen.getByText(/Night Raid \(17 Jan, 08:30–15:00\)/)).toBeOnTheScreen();
});

test("cancelling is not offered from the game start", async () => {
  const { event } = buildPlayerRegistration();

  await renderEvent(event, { now: event.startAt });

  expect(screen.getByText(/Registration closed/)).toBeOnTheScreen();
  expect(screen.queryByText("Cancel registration")).toBeNull();
});

test("the cancellation sheet closes when the event is cancelled", async () => {
  const { event } = buildPlayerRegistration(APPROVED);
  const api = await renderEvent(event);
  fireEvent.press(screen.getByText("Cancel registration"));
  await screen.findByText("Cancel your registration?");
  api.setResponse("GET /events/{eventId}", { ...event, status: "cancelled" });

  await act(() => invalidateResources("events"));
  await act(() => jest.advanceTimersByTimeAsync(10));

  expect(screen.UNSAFE_queryByType(CancelRegistrationSheet)).toBeNull();
});

test("a team registration names its team", async () => {
  const { event } = buildPlayerRegistration({ teamName: "Attica Wolves" });

  await renderEvent(event);

  expect(screen.getByText("With Attica Wolves")).toBeOnTheScreen();
});
