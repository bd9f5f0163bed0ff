import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { queryClient } from "@/api/queryClient";
import { FakeApi } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";

const pastEvent = { id: "event-1", title: "Night Raid", arrivalAt: "2027-01-03T07:00:00Z" };
const incident = {
  id: "incident-1",
  teamId: "team-1",
  eventId: pastEvent.id,
  eventTitle: pastEvent.title,
  occurredAt: "2027-01-03T09:15:00Z",
  severity: "high",
  text: "Blind fire",
};

const renderForm = async (pathSegment) => {
  const api = new FakeApi()
    .setResponse("GET /teams/{teamId}/events", { items: [pastEvent] })
    .setResponse("GET /teams/{teamId}/incidents", { items: [] })
    .setResponse("GET /incidents/{incidentId}", incident)
    .setResponse("POST /teams/{teamId}/incidents", incident)
    .setResponse("PUT /incidents/{incidentId}", incident)
    .setResponse("DELETE /incidents/{incidentId}", {});
  await renderApp(`/teams/team-1/incidents/${pathSegment}`, { api });
  await screen.findByText("Severity");
  return api;
};

const selectEvent = async (name) => {
  fireEvent.press(screen.getByText("Game"));
  fireEvent.press(await screen.findByRole("radio", { name }));
};

test("linking a past game sets the date to that of the game", async () => {
  await renderForm("new");

  await selectEvent(/Night Raid/);

  expect(screen.getByRole("button", { name: /^Date/ })).toHaveTextContent(/Sunday 3 January/);
});

test("unlinking sends no eventId and keeps the other values", async () => {
  const api = await renderForm(incident.id);

  await selectEvent("Not linked to a game");
  fireEvent.press(screen.getByText("Save"));

  await screen.findByText("No incidents");
  expect(api.listRequests("PUT /incidents/{incidentId}")[0].body).toEqual({
    occurredAt: "2027-01-03T09:15:00Z",
    severity: "high",
    text: "Blind fire",
  });
});

test("a double tap on Save creates one incident", async () => {
  const api = await renderForm("new");
  fireEvent.changeText(screen.getByLabelText("Description"), "Lost radio");
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText("No incidents");
  expect(api.listRequests("POST /teams/{teamId}/incidents")).toHaveLength(1);
});

test("a failed save keeps the description", async () => {
  const api = await renderForm("new");
  api.setResponse("POST /teams/{teamId}/incidents", () => Promise.reject(new Error("timeout")));
  fireEvent.changeText(screen.getByLabelText("Description"), "Lost radio");

  fireEvent.press(screen.getByText("Save"));

  await screen.findByText("Can't reach Enedra");
  expect(screen.getByLabelText("Description")).toHaveDisplayValue("Lost radio");
});

test("a confirmed deletion returns to the list", async () => {
  const api = await renderForm(incident.id);

  fireEvent.press(screen.getByLabelText("Delete incident"));
  fireEvent.press(await screen.findByText("Delete incident"));

  await screen.findByText("No incidents");
  expect(api.listRequests("DELETE /incidents/{incidentId}")).toHaveLength(1);
});

test("the form starts from the server's incident and not from a cached one", async () => {
  const cachedIncident = { ...incident, text: "Outdated" };
  queryClient.setQueryData(["incidents", incident.id], cachedIncident, { updatedAt: 1 });

  await renderForm(incident.id);

  expect(screen.getByLabelText("Description")).toHaveDisplayValue("Blind fire");
});

test("a save that ends after the user has moved on does not navigate", async () => {
  const api = await renderForm(incident.id);
  const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, 5000, incident));
  api.setResponse("PUT /incidents/{incidentId}", respondSlowly);
  fireEvent.press(screen.getByText("Save"));
  await act(async () => router.navigate("/teams/new"));

  await act(() => jest.advanceTimersByTimeAsync(6000));

  expect(screen).toHavePathname("/teams/new");
});
