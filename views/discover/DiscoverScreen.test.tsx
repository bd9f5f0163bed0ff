import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { createMapService } from "@/device/phone/map";
import { setDiscoverFilters, setPhonePosition } from "@/stores/discoverFilters";
import { buildEvent, buildField, buildRegistration, buildUser } from "@/test/builders";
import { FakeApi } from "@/test/fakeApi";
import { createFakeServices } from "@/test/fakeServices";
import { renderApp } from "@/test/renderApp";

const woods = { ...buildField(), eventCount: 3 };
const depot = { ...buildField({ id: "field-2", name: "Depot", lng: 23.54 }), eventCount: 2 };
const ridge = { ...buildField({ id: "field-3", name: "Ridge", lat: 40.59 }), eventCount: 1 };
const userWithHome = buildUser({ homeLat: 40.64, homeLng: 22.94 });

const createApi = (fields = [woods, depot, ridge]) =>
  new FakeApi()
    .setResponse("GET /events", { items: [buildEvent()] })
    .setResponse("GET /discover/fields", { items: fields });

const createLocatedServices = () => {
  const services = createFakeServices();
  services.location.getPermission.mockResolvedValue("granted");
  services.location.requestPermission.mockResolvedValue("granted");
  services.location.getPosition.mockResolvedValue({ lat: 37.97551, lng: 23.73482 });
  return services;
};

const renderDiscover = async (options = {}) => {
  const result = await renderApp("/", { api: createApi(), ...options });
  await screen.findByText("Operation Pine Ridge");
  return result;
};

const expectLastQuery = (api, expectedQuery) =>
  waitFor(() =>
    expect(api.listRequests("GET /events").at(-1).query).toEqual({ limit: "20", ...expectedQuery }),
  );

const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
const pressText = async (text) => fireEvent.press(await screen.findByText(text));

describe("position", () => {
  test("without a position, all of Greece is listed", async () => {
    const { api } = await renderDiscover();

    await expectLastQuery(api, {});
  });

  test("opening Discover requests no permission", async () => {
    const { services } = await renderDiscover();

    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  test("the phone's location is rounded and preferred to the home position", async () => {
    const { api } = await renderDiscover({ services: createLocatedServices(), user: userWithHome });

    await expectLastQuery(api, { lat: "37.98", lng: "23.73", radiusKm: "100" });
  });

  test("an event shows its distance from the phone", async () => {
    await renderDiscover({ services: createLocatedServices() });

    expect(await screen.findByText("Parnitha Woods · 19 km")).toBeOnTheScreen();
  });

  test("a revoked permission falls back to the home position", async () => {
    setPhonePosition({ lat: 37.98, lng: 23.73 });

    const { api } = await renderDiscover({ user: userWithHome });

    await expectLastQuery(api, { lat: "40.64", lng: "22.94", radiusKm: "100" });
  });

  test("a denied request offers the system settings", async () => {
    const { services } = await renderDiscover();

    await pressText("Use my location");
    await pressText("Open Settings");

    expect(services.openSettings).toHaveBeenCalled();
  });

  test("a failed location fix is explained", async () => {
    const services = createLocatedServices();
    services.location.getPosition.mockRejectedValue(new Error("location services are off"));
    await renderDiscover({ services });

    await pressText("Use my location");

    expect(await screen.findByText(/We couldn't find you/)).toBeOnTheScreen();
  });

  test("the home position is rounded before it is sent", async () => {
    const services = createLocatedServices();
    services.location.getPermission.mockResolvedValue("undetermined");
    const api = createApi().setResponse("PATCH /me", userWithHome);
    await renderDiscover({ api, services });

    await pressText("Set home");
    await pressText("Use where I am now");

    await screen.findByText("Home position saved");
    expect(api.listRequests("PATCH /me")[0].body).toEqual({ homeLat: 37.98, homeLng: 23.73 });
  });
});

describe("list", () => {
  test("a stored date that has passed is ignored", async () => {
    setDiscoverFilters({ dateFilter: { date: "2027-01-08" } });

    const { api } = await renderDiscover();

    await expectLastQuery(api, {});
  });

  test("an event that has started since the response is hidden", async () => {
    const started = buildEvent({
      id: "event-2",
      title: "Started",
      startAt: "2027-01-09T09:00:00Z",
    });
    const api = createApi().setResponse("GET /events", { items: [started, buildEvent()] });

    await renderDiscover({ api });

    expect(screen.queryByText("Started")).toBeNull();
  });

  test("the end of the list loads the next page", async () => {
    const api = createApi().setResponse("GET /events", ({ query }) =>
      query.cursor === "page-2"
        ? { items: [buildEvent({ id: "event-2", title: "Night Raid" })] }
        : { items: [buildEvent()], nextCursor: "page-2" },
    );
    await renderDiscover({ api });

    fireEvent(screen.UNSAFE_getByType(FlashList), "endReached");

    expect(await screen.findByText("Night Raid")).toBeOnTheScreen();
  });

  test("pull-to-refresh shows the new events", async () => {
    const { api } = await renderDiscover();
    api.setResponse("GET /events", { items: [buildEvent({ title: "Night Raid" })] });

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText("Night Raid")).toBeOnTheScreen();
  });

  test("the next game opens the soonest valid ticket", async () => {
    const buildTicket = (id, status, eventOverrides = {}) => ({
      ...buildRegistration({ id, status, bookingCode: "K7MXP4TR9H" }),
      event: buildEvent({ title: id, ...eventOverrides }),
    });
    const latestFirst = [
      buildTicket("later", "approved", { startAt: "2027-01-17T12:00:00Z" }),
      buildTicket("valid", "approved"),
      buildTicket("pending", "pending"),
      buildTicket("cancelled", "approved", { status: "cancelled" }),
      buildTicket("ended", "checked_in", { endAt: "2027-01-09T09:00:00Z" }),
    ];
    await renderDiscover({
      api: createApi().setResponse("GET /me/registrations", { items: latestFirst }),
    });

    await pressText("Your next game · in 8 days");

    await waitFor(() => expect(screen).toHavePathname("/tickets/valid"));
  });
});

describe("map", () => {
  test("a wider radius shows more pins without another request", async () => {
    setDiscoverFilters({ radiusKm: 50 });
    const { api } = await renderDiscover({ api: createApi([ridge]), user: userWithHome });
    await pressLabel("Map");
    await screen.findByText("No open events near you");

    await act(async () => setDiscoverFilters({ radiusKm: 100 }));

    expect(screen.getByLabelText("Ridge, 1 game")).toBeOnTheScreen();
    expect(api.listRequests("GET /discover/fields")).toHaveLength(1);
  });

  test("a press on a cluster zooms to its fields", async () => {
    const { services } = await renderDiscover();
    await pressLabel("Map");

    await pressLabel("2 fields, 5 games");
    fireEvent(
      screen.getByTestId("map"),
      "regionChange",
      services.map.moveToRegion.mock.lastCall[0],
    );

    expect(screen.getByLabelText("Depot, 2 games")).toBeOnTheScreen();
  });

  test("fields at one position are selected in turn", async () => {
    await renderDiscover({ api: createApi([woods, { ...depot, lng: woods.lng }]) });
    await pressLabel("Map");
    const closeRegion = { lat: woods.lat, lng: woods.lng, latDelta: 0.005, lngDelta: 0.005 };
    fireEvent(screen.getByTestId("map"), "regionChange", closeRegion);

    await pressLabel("2 fields, 5 games");
    expect(await screen.findByText("Attica · 3 games")).toBeOnTheScreen();

    await pressLabel("2 fields, 5 games");
    expect(await screen.findByText("Attica · 2 games")).toBeOnTheScreen();
  });

  test("a pin on the Google map opens the card of its field", async () => {
    await renderDiscover({ services: { ...createFakeServices(), map: createMapService(true) } });
    await pressLabel("Map");
    fireEvent(screen.getByTestId("google-map"), "mapReady");
    await screen.findByLabelText("2 fields, 5 games");

    fireEvent.press(screen.getByLabelText("Ridge, 1 game"), { stopPropagation: jest.fn() });

    expect(await screen.findByText("Attica · 1 game")).toBeOnTheScreen();
  });
});
