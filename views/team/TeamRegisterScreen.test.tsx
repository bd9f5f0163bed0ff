import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { buildEvent, buildRegistration } from "@/test/builders";
import { FakeApi } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";
import { buildMember, buildTeam } from "@/test/teamBuilders";

const ROSTERS_ROUTE = "GET /events/{eventId}/team-registrations";
const REGISTER_ROUTE = "POST /events/{eventId}/team-registrations";

const buildRosters = (members = [buildMember("Nikos"), buildMember("Eleni")]) => ({
  items: [{ team: buildTeam(), members }],
});

const buildApi = (event = buildEvent(), rosters = buildRosters()) =>
  new FakeApi()
    .setResponse("GET /events/{eventId}", event)
    .setResponse(ROSTERS_ROUTE, rosters)
    .setResponse(REGISTER_ROUTE, {
      createdRegistrations: [
        { id: "registration-1", memberId: "Nikos", status: "approved" },
        { id: "registration-2", memberId: "Eleni", status: "pending", waitlistPosition: 1 },
      ],
      skippedMembers: [],
    });

const renderTeamRegister = async (api = buildApi()) => {
  await renderApp("/teams/team-1/register/event-1", { api });
  await screen.findByText("Eleni");
  return api;
};

test("an unticked member is not sent", async () => {
  const api = await renderTeamRegister();

  fireEvent.press(screen.getByRole("checkbox", { name: "Eleni" }));
  fireEvent.press(screen.getByText("Register 1 member"));

  await screen.findByText("Done");
  expect(api.listRequests(REGISTER_ROUTE)[0].body).toEqual({
    teamId: "team-1",
    memberIds: ["Nikos"],
  });
});

test("a member who cancelled starts unticked", async () => {
  const member = buildMember("Eleni", { registration: { status: "cancelled" } });

  await renderTeamRegister(buildApi(buildEvent(), buildRosters([member])));

  expect(screen.getByRole("checkbox", { name: /Eleni/ })).not.toBeChecked();
});

test("a selection over the remaining capacity warns before it is sent", async () => {
  await renderTeamRegister(buildApi(buildEvent({ remainingCapacity: 1, approvalMode: "auto" })));

  expect(screen.getByText("Not enough places: 1 member will join the waitlist.")).toBeOnTheScreen();
});

test("the summary names who is pending", async () => {
  await renderTeamRegister();

  fireEvent.press(screen.getByText("Register 2 members"));

  expect(await screen.findByRole("group", { name: /Eleni/ })).toHaveTextContent(/Waitlist #1/);
});

test("a captain who taps Register before the rosters arrive still gets the sheet", async () => {
  let resolveRosters;
  const rosters = new Promise((resolve) => (resolveRosters = resolve));
  await renderApp("/events/event-1", { api: buildApi(buildEvent(), () => rosters) });

  fireEvent.press(await screen.findByText("Register"));
  await act(async () => resolveRosters(buildRosters()));

  expect(await screen.findByText("With Attica Wolves")).toBeOnTheScreen();
});

test("a captain who is already registered can still register the team", async () => {
  const event = buildEvent({ myStatus: "pending", myRegistration: buildRegistration() });
  const members = [buildMember("Nikos", { isRegisteredSeparately: true }), buildMember("Eleni")];
  await renderApp("/events/event-1", { api: buildApi(event, buildRosters(members)) });

  fireEvent.press(await screen.findByText("Register Attica Wolves"));

  expect(await screen.findByText("Register 1 member")).toBeOnTheScreen();
});

test("a rejected member does not count as already registered", async () => {
  const members = [
    buildMember("Nikos"),
    buildMember("Eleni", { registration: { status: "approved" } }),
    buildMember("Petros", { registration: { status: "rejected" } }),
  ];
  await renderApp("/events/event-1", { api: buildApi(buildEvent(), buildRosters(members)) });

  fireEvent.press(await screen.findByText("Register"));

  expect(await screen.findByText("3 members · 1 already registered")).toBeOnTheScreen();
});

test("the event picker omits an event that has started", async () => {
  const event = buildEvent();
  const api = new FakeApi().setResponse("GET /events", { items: [event] });

  await renderApp("/teams/team-1/register", { api, now: event.startAt });

  expect(await screen.findByText("No open games")).toBeOnTheScreen();
});

test("a registration that began in the event picker ends on Team Detail", async () => {
  const api = buildApi().setResponse("GET /events", { items: [buildEvent()] });
  await renderApp("/teams/team-1/register", { api });
  fireEvent.press(await screen.findByText("Operation Pine Ridge"));
  fireEvent.press(await screen.findByText("Register 2 members"));

  fireEvent.press(await screen.findByText("Done"));

  await waitFor(() => expect(screen).toHavePathname("/teams/team-1"));
});
