import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Text } from "react-native";
import NativeMapView, { Marker, Polygon, Polyline } from "react-native-maps";
import { Polygon as SvgPolygon } from "react-native-svg";
import { createMapService, map } from "./map";

const region = { lat: 38, lng: 23, latDelta: 1, lngDelta: 2 };
const nativeRegion = { latitude: 38, longitude: 23, latitudeDelta: 1, longitudeDelta: 2 };
const pin = {
  id: "pin",
  position: { lat: 38.1, lng: 23.2 },
  label: "Parnitha Woods",
  content: <Text>1</Text>,
};
const triangle = {
  id: "triangle",
  vertices: [
    { lat: 38, lng: 23 },
    { lat: 38, lng: 23.5 },
    { lat: 38.2, lng: 23 },
  ],
  strokeColor: "#3f6212",
  fillColor: "#3f621240",
};

const getView = (testId) => screen.getByTestId(testId, { includeHiddenElements: true });

const layOutSvgMap = () =>
  act(() =>
    getView("svg-map").props.onLayout({ nativeEvent: { layout: { width: 400, height: 400 } } }),
  );

const renderGoogleMap = (props) => {
  const { MapView } = createMapService(true);
  render(<MapView initialRegion={region} {...props} />);
  act(() => getView("google-map").props.onMapReady());
};

beforeEach(() => jest.useFakeTimers());

describe("with an API key", () => {
  it("opens Google Maps at the initial region", () => {
    renderGoogleMap();

    expect(screen.UNSAFE_getByType(NativeMapView).props).toMatchObject({
      provider: "google",
      initialRegion: nativeRegion,
    });
  });

  it("draws a pin and a cluster with their own content", () => {
    const cluster = { ...pin, id: "cluster", label: "3 fields", content: <Text>12</Text> };

    renderGoogleMap({ markers: [pin, cluster] });

    expect(screen.getByLabelText("Parnitha Woods")).toHaveProp("coordinate", {
      latitude: 38.1,
      longitude: 23.2,
    });
    expect(screen.getByLabelText("3 fields")).toHaveTextContent("12");
  });

  it("keeps a marker's press from the map", () => {
    const [onPress, stopPropagation] = [jest.fn(), jest.fn()];
    renderGoogleMap({ markers: [{ ...pin, onPress }] });

    fireEvent.press(screen.getByLabelText("Parnitha Woods"), { stopPropagation });

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(stopPropagation).toHaveBeenCalled();
  });

  it("makes only markers with onDragEnd draggable", () => {
    renderGoogleMap({ markers: [pin, { ...pin, id: "vertex", onDragEnd: jest.fn() }] });

    const markers = screen.UNSAFE_getAllByType(Marker);
    expect(markers.map(({ props }) => props.draggable)).toEqual([false, true]);
  });

  it("reports where a vertex was dragged to", () => {
    const onDragEnd = jest.fn();
    renderGoogleMap({ markers: [{ ...pin, label: "Corner 1", onDragEnd }] });

    fireEvent(screen.getByLabelText("Corner 1"), "dragEnd", {
      nativeEvent: { coordinate: { latitude: 38.3, longitude: 23.4 } },
    });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 38.3, lng: 23.4 });
  });

  it("draws a polygon", () => {
    renderGoogleMap({ polygons: [triangle] });

    expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
      fillColor: "#3f621240",
      coordinates: [
        { latitude: 38, longitude: 23 },
        { latitude: 38, longitude: 23.5 },
        { latitude: 38.2, longitude: 23 },
      ],
    });
  });

  it("draws two vertices as a line", () => {
    renderGoogleMap({ polygons: [{ ...triangle, vertices: triangle.vertices.slice(1) }] });

    expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(2);
    expect(screen.UNSAFE_queryByType(Polygon)).toBeNull();
  });

  it.each(["press", "poiClick"])("reports the position of a %s", (eventName) => {
    const onPress = jest.fn();
    renderGoogleMap({ onPress });

    fireEvent(getView("google-map"), eventName, {
      nativeEvent: { coordinate: { latitude: 38.3, longitude: 23.4 } },
    });

    expect(onPress).toHaveBeenCalledWith({ lat: 38.3, lng: 23.4 });
  });

  it("reports the region when the camera stops", () => {
    const onRegionChange = jest.fn();
    renderGoogleMap({ onRegionChange });

    fireEvent(getView("google-map"), "regionChangeComplete", {
      nativeEvent: { region: nativeRegion },
    });

    expect(onRegionChange).toHaveBeenCalledWith(region);
  });

  it("moves the camera", () => {
    const animateToRegion = jest
      .spyOn(NativeMapView.prototype, "animateToRegion")
      .mockImplementation();
    const ref = createRef();
    renderGoogleMap({ ref });

    ref.current.moveToRegion(region);

    expect(animateToRegion).toHaveBeenCalledWith(nativeRegion);
  });

  it("covers a non-interactive map with the outline until the tiles load", () => {
    renderGoogleMap({ isInteractive: false, polygons: [triangle] });
    layOutSvgMap();
    expect(screen.UNSAFE_queryByType(SvgPolygon)).not.toBeNull();

    act(() => getView("google-map").props.onMapLoaded());

    expect(screen.UNSAFE_queryByType(SvgPolygon)).toBeNull();
  });
});

describe("without an API key", () => {
  beforeEach(() => {
    render(<map.MapView initialRegion={region} polygons={[triangle]} markers={[pin]} />);
    layOutSvgMap();
  });

  it("never mounts the native map", () => {
    expect(map.hasTiles).toBe(false);
    expect(screen.UNSAFE_queryByType(NativeMapView)).toBeNull();
  });

  it("still draws polygons and markers", () => {
    expect(screen.UNSAFE_getByType(SvgPolygon).props.points).toBe(
      "200.0,200.0 300.0,200.0 200.0,149.2",
    );
    expect(screen.getByLabelText("Parnitha Woods")).toBeOnTheScreen();
  });
});
