import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import { invalidateResources } from "@/api/queryClient";
import { convertToPolygon } from "@/models/polygon";
import { buildEvent, buildField } from "@/test/builders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";

const openField = async (overrides = {}, events = []) => {
  const api = new FakeApi()
    .setResponse("GET /fields/{fieldId}", buildField(overrides))
    .setResponse("GET /events", ({ query }) => ({
      items: query.fieldId === "field-1" ? events : [],
    }));
  await renderApp("/fields/field-1", { api });
  await screen.findByText("Upcoming events");
  return api;
};

test("the legend names the parts and the hotspot types in use", async () => {
  await openField({
    hotspots: [{ id: "1", name: "Gate", type: "parking", lat: 38.15, lng: 23.72 }],
  });

  expect(screen.getByText("Village")).toBeOnTheScreen();
  expect(screen.getByText("Parking")).toBeOnTheScreen();
  expect(screen.queryByText("Toilet")).toBeNull();
});

test("events after the third are shown on request", async () => {
  const events = [1, 2, 3, 4].map((number) =>
    buildEvent({ id: `${number}`, title: `Game ${number}` }),
  );
  await openField({}, events);
  await screen.findByText("Game 3");
  expect(screen.queryByText("Game 4")).toBeNull();

  fireEvent.press(screen.getByText("Show more events"));

  expect(screen.getByText("Game 4")).toBeOnTheScreen();
});

test("only the owner is offered to edit", async () => {
  await openField({ ownerId: "user-2" });

  expect(screen.queryByLabelText("Edit field")).toBeNull();
});

test("the position opens in the phone's maps app", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openField();

  fireEvent.press(screen.getByText("Open in Maps"));

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "maps://?ll=38.15,23.72&q=Parnitha%20Woods",
      android: "geo:38.15,23.72?q=38.15,23.72",
    }),
  );
});

test("a cached field that was deleted is not found", async () => {
  const api = await openField();
  api.setResponse("GET /fields/{fieldId}", buildErrorResponse(404, "not_found", "Not found"));

  await act(() => invalidateResources("fields"));

  expect(await screen.findByText("We couldn't find this")).toBeOnTheScreen();
});

test("Event Detail draws the booked part when the field cannot be loaded", async () => {
  const vertices = [
    { lat: 38.15, lng: 23.72 },
    { lat: 38.15, lng: 23.73 },
    { lat: 38.16, lng: 23.73 },
  ];
  const fieldParts = [{ id: "part-1", name: "Village", polygon: convertToPolygon(vertices) }];
  const api = new FakeApi().setResponse("GET /events/{eventId}", buildEvent({ fieldParts }));

  await renderApp("/events/event-1", { api });

  const map = await screen.findByTestId("map");
  expect(map.props.polygons).toContainEqual(expect.objectContaining({ vertices }));
});

test("an event that has started since the response is not upcoming", async () => {
  const started = buildEvent({ id: "event-2", title: "Started", startAt: "2027-01-09T09:00:00Z" });

  await openField({}, [started, buildEvent()]);

  await screen.findByText("Operation Pine Ridge");
  expect(screen.queryByText("Started")).toBeNull();
});
