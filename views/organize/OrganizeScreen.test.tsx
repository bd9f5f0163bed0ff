import { act, fireEvent, screen } from "expo-router/testing-library";
import { invalidateResources } from "@/api/queryClient";
import { buildEvent, buildField } from "@/test/builders";
import { createCheckInApi } from "@/test/checkInBuilders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";

const createApi = (fields, eventsByGroup) =>
  new FakeApi()
    .setResponse("GET /me/fields", { items: fields })
    .setResponse("GET /me/events", ({ query }) => ({ items: eventsByGroup[query.group] ?? [] }));

test("a user without a field is offered to add one", async () => {
  await renderApp("/organize", { api: createApi([], {}) });

  expect(await screen.findByRole("button", { name: "Add a field" })).toBeOnTheScreen();
});

test("an upcoming event shows its pending count", async () => {
  const api = createApi([buildField()], { upcoming: [buildEvent({ pendingCount: 5 })] });

  await renderApp("/organize", { api });

  expect(await screen.findByText("5 pending")).toBeOnTheScreen();
});

test("a marshal without a field sees their event first", async () => {
  await renderApp("/organize", { api: createApi([], { staff: [buildEvent()] }) });

  expect(await screen.findByText("Operation Pine Ridge")).toBeOnTheScreen();
});

test("cancelling an event needs a reason", async () => {
  const api = new FakeApi().setResponse(
    "GET /events/{eventId}",
    buildEvent({ viewerRole: "organizer" }),
  );
  await renderApp("/events/event-1/manage", { api });
  fireEvent.press(await screen.findByText("Cancel event"));
  await screen.findByText("Cancel this event?");

  fireEvent.press(screen.getAllByText("Cancel event").at(-1));

  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
});

test("an organizer who is removed as a marshal returns to Upcoming", async () => {
  const eventsByGroup = { staff: [buildEvent()] };
  await renderApp("/organize", { api: createApi([buildField()], eventsByGroup) });
  fireEvent.press(await screen.findByText("As marshal"));

  eventsByGroup.staff = [];
  await act(() => invalidateResources("events"));

  expect(await screen.findByText("No upcoming events")).toBeOnTheScreen();
});

test("an event that fails to load offers the scanner when its list is downloaded", async () => {
  const api = createCheckInApi().setResponse("GET /me/events", { items: [buildEvent()] });

  await renderApp("/events/event-1/manage", { api, now: "2027-01-17T06:00:00Z" });

  await screen.findByText("Can't reach Enedra");
  expect(await screen.findByText("Check-in scanner")).toBeOnTheScreen();
});

test("a player cannot manage an event", async () => {
  const api = new FakeApi().setResponse("GET /events/{eventId}", buildEvent());

  await renderApp("/events/event-1/manage", { api });

  expect(await screen.findByText("We couldn't find this")).toBeOnTheScreen();
});

test("an event that was deleted on another phone cannot be managed", async () => {
  const api = new FakeApi().setResponse(
    "GET /events/{eventId}",
    buildEvent({ viewerRole: "organizer" }),
  );
  await renderApp("/events/event-1/manage", { api });
  await screen.findByText("Cancel event");

  api.setResponse("GET /events/{eventId}", buildErrorResponse(404, "not_found", "Not found"));
  await act(() => invalidateResources("events"));

  expect(await screen.findByText("We couldn't find this")).toBeOnTheScreen();
});
