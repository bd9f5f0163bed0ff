import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { queryClient } from "@/api/queryClient";
import { convertToPolygon } from "@/models/polygon";
import { buildField } from "@/test/builders";
import { FakeApi } from "@/test/fakeApi";
import { createFakeServices } from "@/test/fakeServices";
import { renderApp } from "@/test/renderApp";
import { DOUBLE_TAP_INTERVAL_MS } from "@/utils/useDoubleTapGuard";

const southWest = { lat: 38.15, lng: 23.72 };
const southEast = { lat: 38.15, lng: 23.73 };
const northEast = { lat: 38.16, lng: 23.73 };
const northWest = { lat: 38.16, lng: 23.72 };
const triangle = convertToPolygon([southWest, southEast, northEast]);

const advancePastDoubleTap = () => act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));

const openEditor = async (overrides = {}, services = createFakeServices()) => {
  const field = buildField({ ownerId: "user-1", ...overrides });
  const api = new FakeApi().setResponse("GET /fields/{fieldId}", field);
  await renderApp("/fields/field-1/edit", { api, services });
  await screen.findByText("Save field");
  return api;
};

const pressButton = async (name) => {
  fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
  await act(() => jest.advanceTimersByTimeAsync(0));
};

const tapMap = (...positions) =>
  positions.forEach((position) => fireEvent.press(screen.getByTestId("map"), position));

const submitForm = async (api) => {
  await advancePastDoubleTap();
  await pressButton("Save field");
  return api.listRequests("PUT /fields/{fieldId}")[0]?.body;
};

test("a failed save keeps the input", async () => {
  const api = await openEditor();
  fireEvent.changeText(screen.getByLabelText("Field name"), "Parnitha Ridge");

  await submitForm(api);

  expect(await screen.findByText("Can't reach Enedra")).toBeOnTheScreen();
  expect(screen.getByLabelText("Field name")).toHaveDisplayValue("Parnitha Ridge");
});

test("the form starts from the server's field and not from a cached one", async () => {
  queryClient.setQueryData(["fields", "field-1"], buildField({ ownerId: "user-1" }), {
    updatedAt: 1,
  });

  await openEditor({ name: "Parnitha Ridge" });

  expect(screen.getByLabelText("Field name")).toHaveDisplayValue("Parnitha Ridge");
});

test("a double tap on Done in the map editor does not save the field", async () => {
  const api = await openEditor();
  await pressButton("Draw the boundary");
  await advancePastDoubleTap();

  await pressButton("Done");
  await pressButton("Save field");

  expect(api.listRequests("PUT /fields/{fieldId}")).toEqual([]);
});

test("an unchanged form closes without a question", async () => {
  await openEditor();

  await pressButton("Close");

  expect(screen.queryByText("Save field")).toBeNull();
});

test("closing a form with a drawn outline asks first", async () => {
  await openEditor();
  await pressButton("Draw part 1");
  tapMap(southWest, southEast, northEast);
  await pressButton("Done");

  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a duplicate part name is refused under its input", async () => {
  const api = await openEditor();
  fireEvent.changeText(screen.getByLabelText("Name of part 2"), "north forest ");

  expect(await submitForm(api)).toBeUndefined();
  expect(screen.getByText("Another part has this name.")).toBeOnTheScreen();
});

test("a restored part keeps its id", async () => {
  const api = await openEditor();
  await pressButton("Remove part 1");

  await pressButton("Restore");

  expect((await submitForm(api)).parts).toEqual([
    { id: "part-2", name: "Village" },
    { id: "part-1", name: "North Forest" },
  ]);
});

test("dividing a field keeps the part that its events booked", async () => {
  const api = await openEditor({ parts: [{ id: "part-1", name: "Parnitha Woods" }] });

  await pressButton("Add part");
  fireEvent.changeText(screen.getByLabelText("Name of part 2"), "Village");

  expect((await submitForm(api)).parts).toEqual([
    { id: "part-1", name: "Parnitha Woods" },
    { name: "Village" },
  ]);
});

test("a self-intersecting outline is refused with the reason", async () => {
  await openEditor();
  await pressButton("Draw the boundary");

  tapMap(southWest, northEast, southEast, northWest);

  expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

test("a cleared outline is saved as none", async () => {
  const api = await openEditor({ parts: [{ id: "part-1", name: "Village", polygon: triangle }] });
  await pressButton("Draw part 1");

  await pressButton("Clear the outline");
  await pressButton("Done");

  expect((await submitForm(api)).parts).toEqual([{ id: "part-1", name: "Village" }]);
});

test("drawing over another part shows a warning", async () => {
  const [forest, village] = buildField().parts;
  await openEditor({ parts: [{ ...forest, polygon: triangle }, village] });
  await pressButton("Draw part 2");

  tapMap(southWest, southEast, northWest);
  await pressButton("Done");

  expect(screen.getByText("North Forest and Village overlap")).toBeOnTheScreen();
});

test("a removed hotspot is not saved", async () => {
  const api = await openEditor({
    hotspots: [{ id: "hotspot-1", name: "Gate", type: "parking", ...southWest }],
  });
  fireEvent.press(screen.getByText("Gate"));

  await pressButton("Remove");

  expect((await submitForm(api)).hotspots).toEqual([]);
});

test("the phone's location fills the coordinates without rounding", async () => {
  const services = createFakeServices();
  services.location.requestPermission.mockResolvedValue("granted");
  services.location.getPosition.mockResolvedValue({ lat: 37.98765, lng: 23.73456 });
  await openEditor({}, services);

  await pressButton("Use my location");

  expect(await screen.findByDisplayValue("37.98765, 23.73456")).toBeOnTheScreen();
});

test("the editor asks for a precise position", async () => {
  const services = createFakeServices();
  services.location.requestPermission.mockResolvedValue("granted");
  services.location.getPosition.mockResolvedValue(southWest);
  await openEditor({}, services);

  await pressButton("Use my location");

  expect(services.location.getPosition).toHaveBeenLastCalledWith("precise");
});

test("a map editor under another screen releases Android's back button", async () => {
  await openEditor();
  const remove = jest.fn();
  const addListener = jest.spyOn(BackHandler, "addEventListener").mockReturnValue({ remove });
  await pressButton("Draw the boundary");
  addListener.mockRestore();

  await act(async () => router.navigate("/notifications"));

  expect(remove).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
