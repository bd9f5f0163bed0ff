import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import type { MapViewport } from "@/models/mapViewport";

const MIN_CELL_SIZE = 48;

export interface GridColors {
  land: string;
  line: string;
}

export const gridColors: Record<"light" | "dark", GridColors> = {
  light: { land: "#e6ecdb", line: "#dae2cb" },
  dark: { land: "#232a20", line: "#2d3629" },
};

/** A cell is a power of two in Mercator units, so the lines move with the map. */
const buildGridPath = ({ width, height, center, scale }: MapViewport): string => {
  const cellSize = 2 ** Math.ceil(Math.log2(MIN_CELL_SIZE / scale)) * scale;
  const listOffsets = (centerCoordinate: number, length: number): number[] => {
    const firstOffset = (length / 2 - centerCoordinate * scale) % cellSize;
    const lineCount = Math.ceil(length / cellSize) + 1;
    return Array.from({ length: lineCount }, (_, index) => firstOffset + index * cellSize);
  };

  return [
    ...listOffsets(center.x, width).map((x) => `M${x.toFixed(1)} 0V${height}`),
    ...listOffsets(center.y, height).map((y) => `M0 ${y.toFixed(1)}H${width}`),
  ].join("");
};

interface SvgMapGridProps {
  viewport: MapViewport;
  colors: GridColors;
}

/** The background of a map without tiles. */
export const SvgMapGrid = ({ viewport, colors }: SvgMapGridProps): ReactElement => (
  <>
    <Rect width={viewport.width} height={viewport.height} fill={colors.land} />
    <Path d={buildGridPath(viewport)} stroke={colors.line} />
  </>
);
