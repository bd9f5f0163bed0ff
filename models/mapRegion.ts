import type { Position } from "./position";

/** A rectangle of the map: its centre, and its height and width in degrees. */
export interface MapRegion extends Position {
  latDelta: number;
  lngDelta: number;
}

export const GREECE_REGION: MapRegion = { lat: 38.3, lng: 23.9, latDelta: 7.4, lngDelta: 9.4 };

const PADDING_FACTOR = 1.35;

/**
 * Returns a region that contains `positions` with a margin and spans at least `minDelta` degrees,
 * or GREECE_REGION when `positions` is empty.
 */
export const fitRegion = (positions: readonly Position[], minDelta: number): MapRegion => {
  if (positions.length === 0) {
    return GREECE_REGION;
  }
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.max((north - south) * PADDING_FACTOR, minDelta),
    lngDelta: Math.max((east - west) * PADDING_FACTOR, minDelta),
  };
};
