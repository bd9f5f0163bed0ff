import type { MapRegion } from "./mapRegion";
import { type Position, convertToRadians } from "./position";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The part of the Web Mercator plane that a view of `width` by `height` points shows. */
export interface MapViewport extends Size {
  /** In Mercator units, which equal degrees of longitude. */
  center: Point;
  /** Points per Mercator unit. */
  scale: number;
}

/** About 80 degrees and 40 metres across a phone. */
const MIN_SCALE = 5;
const MAX_SCALE = 800_000;

const clampScale = (scale: number): number => Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);

const convertToMercator = ({ lat, lng }: Position): Point => ({
  x: lng,
  y: (-Math.asinh(Math.tan(convertToRadians(lat))) * 180) / Math.PI,
});

const convertFromMercator = ({ x, y }: Point): Position => ({
  lat: (Math.atan(Math.sinh(convertToRadians(-y))) * 180) / Math.PI,
  lng: x,
});

/** Returns the viewport of `size` with the largest scale that shows all of `region`. */
export const fitViewport = (region: MapRegion, { width, height }: Size): MapViewport => {
  const regionHeight = region.latDelta / Math.cos(convertToRadians(region.lat));
  const scale = clampScale(Math.min(width / region.lngDelta, height / regionHeight));
  return { width, height, center: convertToMercator(region), scale };
};

export const getVisibleRegion = ({ width, height, center, scale }: MapViewport): MapRegion => {
  const position = convertFromMercator(center);
  return {
    ...position,
    latDelta: (height / scale) * Math.cos(convertToRadians(position.lat)),
    lngDelta: width / scale,
  };
};

/** Returns the offset of `position` from the top left corner of `viewport`. */
export const projectPosition = (viewport: MapViewport, position: Position): Point => {
  const { x, y } = convertToMercator(position);
  return {
    x: (x - viewport.center.x) * viewport.scale + viewport.width / 2,
    y: (y - viewport.center.y) * viewport.scale + viewport.height / 2,
  };
};

/** The inverse of projectPosition. */
export const unprojectPoint = (viewport: MapViewport, { x, y }: Point): Position =>
  convertFromMercator({
    x: viewport.center.x + (x - viewport.width / 2) / viewport.scale,
    y: viewport.center.y + (y - viewport.height / 2) / viewport.scale,
  });

/** Moves the content of `viewport` by `offset` points. */
export const panViewport = (viewport: MapViewport, offset: Point): MapViewport => ({
  ...viewport,
  center: {
    x: viewport.center.x - offset.x / viewport.scale,
    y: viewport.center.y - offset.y / viewport.scale,
  },
});

/** Multiplies the scale by `factor` and keeps the position under `focalPoint` there. */
export const zoomViewport = (
  viewport: MapViewport,
  factor: number,
  focalPoint: Point,
): MapViewport => {
  const zoomedViewport = { ...viewport, scale: clampScale(viewport.scale * factor) };
  const { x, y } = projectPosition(zoomedViewport, unprojectPoint(viewport, focalPoint));
  return panViewport(zoomedViewport, { x: focalPoint.x - x, y: focalPoint.y - y });
};
