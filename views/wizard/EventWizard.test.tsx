import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { createEventForm } from "@/models/eventForm";
import { setLanguage } from "@/stores/preferences";
import { setWizardDraft } from "@/stores/wizardDraft";
import { buildEvent, buildField } from "@/test/builders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";
import { DOUBLE_TAP_INTERVAL_MS } from "@/utils/useDoubleTapGuard";

const buildOwnEvent = (overrides = {}) => buildEvent({ viewerRole: "organizer", ...overrides });

/** A booking of North Forest on the default date of a new event, from 08:00 to 10:00. */
const buildBooking = (overrides = {}) => ({
  eventId: "event-2",
  title: "Dawn Patrol",
  fieldPartId: "part-1",
  fieldPartName: "North Forest",
  arrivalAt: "2027-01-10T06:00:00Z",
  endAt: "2027-01-10T08:00:00Z",
  ...overrides,
});

const createApi = ({ event = buildOwnEvent(), bookings = [], fields = [buildField()] } = {}) =>
  new FakeApi()
    .setResponse("GET /me/fields", { items: fields })
    .setResponse("GET /me/events", { items: [] })
    .setResponse("GET /fields/{fieldId}/bookings", { items: bookings })
    .setResponse("GET /events/{eventId}", event)
    .setResponse("POST /events", event)
    .setResponse("PUT /events/{eventId}", event)
    .setResponse("POST /events/{eventId}/publish", event);

const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(50));

const pressTextImmediately = async (text) => {
  fireEvent.press(await screen.findByText(text));
  await flushRequests();
};

const pressText = async (text) => {
  await screen.findByText(text);
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
  await pressTextImmediately(text);
};

const typeText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushRequests();
};

const openRulesStep = async (api = createApi()) => {
  await renderApp("/events/new", { api });
  await typeText("Title", "Night Raid");
  await pressText("Next");
  return api;
};

describe("a new event", () => {
  test("needs a field", async () => {
    await renderApp("/events/new", { api: createApi({ fields: [] }) });

    expect(await screen.findByText("Add your field first")).toBeOnTheScreen();
  });

  test("needs a title before step 2", async () => {
    await renderApp("/events/new", { api: createApi() });

    await pressText("Next");

    expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
  });

  test.each([
    ["9.3", "Write the minutes with two digits, such as 09:30"],
    ["25:00", "Enter a time from 00:00 to 23:59"],
    ["3.30", "That time doesn't exist: clocks jump from 03:00 to 04:00 that night"],
  ])("on 2027-03-28 explains why %s is refused", async (text, expectedMessage) => {
    await renderApp("/events/new", { api: createApi(), now: "2027-03-24T10:00:00Z" });

    await typeText("Arrival time", text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("takes a time from the picker", async () => {
    await renderApp("/events/new", { api: createApi() });

    await pressText("End");
    await pressText("17");
    await pressText("45");

    expect(screen.getByLabelText("End time")).toHaveDisplayValue("17:45");
  });

  test("is not published by a double tap on Next", async () => {
    const api = await openRulesStep();

    await pressTextImmediately("Publish");

    expect(api.listRequests("POST /events")).toEqual([]);
  });

  test("is not published by Save draft", async () => {
    const api = await openRulesStep();

    await pressText("Save draft");

    expect(screen).toHavePathname("/events/event-1/manage");
    expect(api.listRequests("POST /events/{eventId}/publish")).toEqual([]);
  });

  test("starts empty after the previous one was saved", async () => {
    await openRulesStep();
    await pressText("Save draft");

    act(() => router.push("/events/new"));

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
  });

  test("takes the nearest free time before it is published", async () => {
    await renderApp("/events/new", { api: createApi({ bookings: [buildBooking()] }) });

    await pressText("Resolve");
    await pressText("Start 1 h later");

    expect(screen.getByLabelText("End time")).toHaveDisplayValue("16:00");
  });

  test("is not called free when the bookings fail to load", async () => {
    const api = createApi().setResponse(
      "GET /fields/{fieldId}/bookings",
      buildErrorResponse(500, "internal", "Server error"),
    );

    await renderApp("/events/new", { api });

    expect(await screen.findByText("Couldn't check bookings")).toBeOnTheScreen();
  });

  test("copies the rules of the last event", async () => {
    await openRulesStep(createApi().setResponse("GET /me/events", { items: [buildOwnEvent()] }));

    await pressText("Last event");

    expect(screen.getByLabelText(/^AR: FPS 400, Joules 1.49/)).toBeOnTheScreen();
  });

  test("gets its custom rules back after a preset was tried", async () => {
    await openRulesStep();
    await pressText("Sniper");
    await pressText("Don't allow Sniper");

    await pressText("Milsim");
    await pressText("Custom");

    expect(screen.getByLabelText("Sniper: Not allowed")).toBeOnTheScreen();
  });

  test("returns from step 2 to step 1 on the back button", async () => {
    await renderApp("/organize", { api: createApi() });
    await pressText("New event");
    await typeText("Title", "Night Raid");
    await pressText("Next");

    act(() => router.back());

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Night Raid");
  });
});

describe("a duplicate", () => {
  const openDuplicate = (api) =>
    renderApp("/events/event-1/duplicate", { api, now: "2027-01-20T10:00:00Z" });

  test("of last Sunday's game is published for next Sunday in one tap", async () => {
    const { api } = await openDuplicate(
      createApi({ event: buildOwnEvent({ status: "finished" }) }),
    );

    await pressText("Publish");

    expect(api.listRequests("POST /events")[0].body.arrivalAt).toBe("2027-01-24T06:30:00.000Z");
    expect(api.listRequests("POST /events/{eventId}/publish")).toHaveLength(1);
  });

  test("creates one draft when a failed publish is retried", async () => {
    const failure = buildErrorResponse(500, "internal", "Server error");
    const { api } = await openDuplicate(
      createApi().setResponse("POST /events/{eventId}/publish", failure),
    );

    await pressText("Publish");
    await pressText("Publish");

    expect(api.listRequests("POST /events/{eventId}/publish")).toHaveLength(2);
    expect(api.listRequests("POST /events")).toHaveLength(1);
  });

  test("is not published by a double tap on the button that opens it", async () => {
    const { api } = await openDuplicate(createApi());

    await pressTextImmediately("Publish");

    expect(api.listRequests("POST /events")).toEqual([]);
  });

  test("is not saved by a double tap on Edit details", async () => {
    const { api } = await openDuplicate(createApi());

    await pressText("Edit details");
    await pressTextImmediately("Save draft");

    expect(api.listRequests("POST /events")).toEqual([]);
  });

  test("with a restored invalid fee opens on step 1", async () => {
    const values = { ...createEventForm(buildOwnEvent()), fee: "1.500" };
    setWizardDraft("duplicate:event-1", { values });

    await openDuplicate(createApi());

    expect(await screen.findByLabelText("Fee (€)")).toHaveDisplayValue("1.500");
  });

  test("is not called a draft when the response to publishing is lost", async () => {
    await openDuplicate(
      createApi().setResponse("POST /events/{eventId}/publish", () =>
        Promise.reject(new Error("timeout")),
      ),
    );

    await pressText("Publish");

    await screen.findByText("Can't reach Enedra");
    expect(screen.queryByText(/Not published yet/)).toBeNull();
  });

  test("asks for a part when its own has been deleted", async () => {
    await openDuplicate(createApi({ event: buildOwnEvent({ fieldPartIds: ["deleted-part"] }) }));

    expect(await screen.findByText("Choose at least one part.")).toBeOnTheScreen();
  });
});

describe("an edited event", () => {
  const openEditor = (options) => renderApp("/events/event-1/edit", { api: createApi(options) });

  test("does not conflict with its own booking", async () => {
    const { id: eventId, arrivalAt, endAt } = buildOwnEvent();

    await openEditor({ bookings: [buildBooking({ eventId, arrivalAt, endAt })] });

    expect(await screen.findByText("Free at this time")).toBeOnTheScreen();
  });

  test("cannot go to step 2 as a draft whose start has passed", async () => {
    const api = createApi({ event: buildOwnEvent({ status: "draft" }) });

    await renderApp("/events/event-1/edit", { api, now: "2027-01-17T09:00:00Z" });

    expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
  });

  test("refuses a capacity below occupiedCount", async () => {
    await openEditor({ event: buildOwnEvent({ occupiedCount: 62 }) });

    await typeText("Capacity", "61");
    await pressText("Save changes");

    expect(screen.getByText("62 players are already approved.")).toBeOnTheScreen();
  });

  test("keeps a fee of 19.99 when it is saved again in Greek", async () => {
    const { api } = await openEditor({ event: buildOwnEvent({ feeCents: 1999 }) });
    await act(async () => setLanguage("el"));

    await pressText("Αποθήκευση");

    expect(api.listRequests("PUT /events/{eventId}")[0].body.feeCents).toBe(1999);
  });

  test.each([
    [{ status: "cancelled" }, "This event can't be edited"],
    [{ viewerRole: "player" }, "We couldn't find this"],
  ])("with %j has no form", async (overrides, expectedTitle) => {
    await openEditor({ event: buildOwnEvent(overrides) });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
