import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { invalidateResources } from "@/api/queryClient";
import { buildEvent, buildRegistration } from "@/test/builders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";

const DECISION_ROUTE = "POST /events/{eventId}/registration-decisions";

const renderList = async (overrides = {}, nextCursor?) => {
  const items = [{ ...buildRegistration(), earlierCheckInCount: 0, ...overrides }];
  const statusCounts = { pending: 1, approved: 0, checked_in: 0, rejected: 0, cancelled: 0 };
  const api = new FakeApi()
    .setResponse("GET /events/{eventId}", buildEvent({ viewerRole: "organizer" }))
    .setResponse("GET /events/{eventId}/registrations", ({ query }) =>
      // The second page stays unloaded.
      query.cursor ? new Promise(jest.fn()) : { items, statusCounts, nextCursor },
    );
  await renderApp("/events/event-1/registrations", { api });
  await screen.findByText("Select all");
  return api;
};

test("Select all approves unloaded rows in batches, oldest first, until the event is full", async () => {
  const api = await renderList({}, "page-2");
  const references = Array.from({ length: 1600 }, (_, index) => ({
    id: `registration-${index}`,
    status: "pending",
    createdAt: new Date(index * 1000).toISOString(),
  }));
  const responses = [
    { updatedRegistrations: references.slice(0, 500), failedDecisions: [] },
    {
      updatedRegistrations: references.slice(500, 999),
      failedDecisions: [{ registrationId: "registration-999", code: "invalid_transition" }],
    },
    buildErrorResponse(409, "event_full", "This event is full."),
  ];
  api
    .setResponse("GET /events/{eventId}/registration-references", {
      items: references.toReversed(),
    })
    .setResponse(DECISION_ROUTE, () => responses.shift());

  fireEvent.press(screen.getByText("Select all"));
  fireEvent.press(await screen.findByText("Approve 1600"));

  expect(await screen.findByLabelText("999 players approved")).toHaveTextContent(
    /600 players didn't fit.*1 registration skipped/,
  );
  expect(api.listRequests(DECISION_ROUTE).map(({ body }) => body.registrationIds[0])).toEqual([
    "registration-0",
    "registration-500",
    "registration-1000",
  ]);
});

test("a rejection made offline keeps the reason and the selection", async () => {
  await renderList();
  fireEvent.press(screen.getByRole("checkbox", { name: "Nikos Pappas" }));
  fireEvent.press(screen.getByText("Reject"));
  fireEvent.changeText(await screen.findByLabelText("Reason (optional)"), "Teams only");
  act(() => onlineManager.setOnline(false));

  fireEvent.press(within(screen.getByLabelText("Reject this player?")).getByText("Reject"));

  await screen.findByText("You are offline");
  expect(screen.getByDisplayValue("Teams only")).toBeOnTheScreen();
  expect(screen.getByText("1 selected")).toBeOnTheScreen();
});

test.each([
  ["is kept for the same player", "Nikos Pappas", "Teams only"],
  ["is cleared for another player", "Eleni Markou", ""],
])("the reason of a dismissed rejection %s", async (_description, name, expectedReason) => {
  const api = await renderList();
  const items = [
    buildRegistration(),
    buildRegistration({ id: "other", displayName: "Eleni Markou" }),
  ];
  api.setResponse("GET /events/{eventId}/registrations", { items, statusCounts: { pending: 2 } });
  await act(() => invalidateResources("registrations"));
  const togglePlayer = async (playerName) =>
    fireEvent.press(await screen.findByRole("checkbox", { name: playerName }));
  await togglePlayer("Nikos Pappas");
  fireEvent.press(screen.getByText("Reject"));
  fireEvent.changeText(await screen.findByLabelText("Reason (optional)"), "Teams only");
  fireEvent(screen.getByLabelText("Reject this player?"), "accessibilityEscape");
  await togglePlayer("Nikos Pappas");

  await togglePlayer(name);
  fireEvent.press(screen.getAllByText("Reject")[0]);

  const reasonInputs = await screen.findAllByLabelText("Reason (optional)");
  expect(reasonInputs.at(-1)).toHaveDisplayValue(expectedReason);
});

test.each([
  [{ earlierCheckInCount: 12 }, "12 games here"],
  [{ userId: undefined, displayName: undefined }, "No account yet"],
  [{ userId: undefined, displayName: undefined, email: undefined }, "Deleted account"],
])("a row with %p reads %p", async (overrides, expected) => {
  await renderList(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
