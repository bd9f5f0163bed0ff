import type { ReactElement, WheelEvent } from "react";
import { useColorScheme } from "react-native";
import { Path, Rect } from "react-native-svg";
import type { MapService, MapViewProps } from "@/device/map";
import { type GridColors, SvgMapGrid, gridColors } from "@/device/svgMap/SvgMapGrid";
import { SvgMapCanvas } from "@/device/svgMap/SvgMapView";
import { useViewportController } from "@/device/svgMap/useViewportController";
import { type MapViewport, projectPosition, zoomViewport } from "@/models/mapViewport";
import type { Position } from "@/models/position";
import outline from "./greeceOutline.json";

/** In points per degree. Above it the simplified coast would put a field in the sea. */
const MAX_OUTLINE_SCALE = 4000;
const WHEEL_DELTA_PER_DOUBLING = 240;

interface Palette extends GridColors {
  sea: string;
  neighbor: string;
  coast: string;
}

const palettes: Record<"light" | "dark" | "satellite", Palette> = {
  light: { ...gridColors.light, sea: "#c9e0ee", neighbor: "#efefec", coast: "#a9ba92" },
  dark: { ...gridColors.dark, sea: "#101c26", neighbor: "#202023", coast: "#47543f" },
  satellite: {
    land: "#2f4227",
    line: "#394e30",
    sea: "#0f2a3d",
    neighbor: "#363a31",
    coast: "#6b8457",
  },
};

const parseRing = (ring: string): Position[] =>
  ring.split(" ").map((pair) => {
    const [lng = 0, lat = 0] = pair.split(",").map(Number);
    return { lat, lng };
  });

const greeceRings = outline.greece.map(parseRing);
const neighborRings = outline.neighbors.map(parseRing);

const buildPath = (viewport: MapViewport, rings: Position[][]): string =>
  rings
    .map((ring) => ring.map((position) => projectPosition(viewport, position)))
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}Z`)
    .join("");

const renderOutline = (viewport: MapViewport, palette: Palette): ReactElement => {
  const { land, sea, neighbor, coast } = palette;

  if (viewport.scale > MAX_OUTLINE_SCALE) {
    return <SvgMapGrid viewport={viewport} colors={palette} />;
  }
  return (
    <>
      <Rect width={viewport.width} height={viewport.height} fill={sea} />
      <Path d={buildPath(viewport, neighborRings)} fill={neighbor} />
      <Path
        d={buildPath(viewport, greeceRings)}
        fill={land}
        stroke={coast}
        strokeLinejoin="round"
      />
    </>
  );
};

/** Pans by dragging and zooms by pinching or with the mouse wheel. */
const FakeMapView = (props: MapViewProps): ReactElement => {
  const controller = useViewportController(props);
  const themePalette = useColorScheme() === "dark" ? palettes.dark : palettes.light;
  const palette = props.showsSatellite ? palettes.satellite : themePalette;

  const handleWheel = ({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void => {
    const { left, top } = currentTarget.getBoundingClientRect();
    const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
    controller.updateViewport((viewport) =>
      zoomViewport(viewport, factor, { x: clientX - left, y: clientY - top }),
    );
  };

  return (
    <div
      onWheel={props.isInteractive === false ? undefined : handleWheel}
      style={{ position: "absolute", inset: 0 }}
    >
      <SvgMapCanvas
        {...props}
        controller={controller}
        renderBackground={(viewport) => renderOutline(viewport, palette)}
      />
    </div>
  );
};

export const fakeMap: MapService = { hasTiles: true, MapView: FakeMapView };
