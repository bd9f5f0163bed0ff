import { fireEvent, screen } from "expo-router/testing-library";
import { buildEvent, buildField } from "@/test/builders";
import { FakeApi } from "@/test/fakeApi";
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
