import { type Vertices, listEdges } from "./polygon";
import { type Position, convertToRadians } from "./position";

const METERS_PER_DEGREE = 111_195;
const SCANLINE_COUNT = 48;
/** Neighbouring parts that are drawn by hand overlap slightly along their common side. */
const MAX_IGNORED_OVERLAP_RATIO = 0.02;

interface LongitudeInterval {
  west: number;
  east: number;
}

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

const getLatitudeRange = (vertices: Vertices): { south: number; north: number } => {
  const latitudes = vertices.map(({ lat }) => lat);
  return { south: Math.min(...latitudes), north: Math.max(...latitudes) };
};

const calculateSquareDegrees = (vertices: Vertices): number => {
  const trapezoidAreas = listEdges(vertices).map(
    ([start, end]) => ((start.lng + end.lng) / 2) * (end.lat - start.lat),
  );
  return Math.abs(sumValues(trapezoidAreas));
};

export const calculateAreaM2 = (vertices: Vertices): number =>
  calculateSquareDegrees(vertices) *
  METERS_PER_DEGREE ** 2 *
  Math.cos(convertToRadians(vertices[0]?.lat ?? 0));

/** Returns the intervals of the parallel at `lat` that are inside the polygon. */
const listInteriorIntervals = (vertices: Vertices, lat: number): LongitudeInterval[] => {
  const isNorth = (vertex: Position): boolean => vertex.lat > lat;
  const crossings = listEdges(vertices)
    .filter(([start, end]) => isNorth(start) !== isNorth(end))
    .map(
      ([start, end]) =>
        start.lng + ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng),
    )
    .sort((first, second) => first - second);
  // The parallel enters the polygon at each even crossing and leaves it at the next.
  return listEdges(crossings)
    .filter((_, index) => index % 2 === 0)
    .map(([west, east]) => ({ west, east }));
};

/** Returns a position inside the polygon, which the centroid of a concave one may not be. */
export const findInteriorPosition = (vertices: Vertices): Position | undefined => {
  const lat = sumValues(vertices.map((vertex) => vertex.lat)) / vertices.length;
  const [widestInterval] = listInteriorIntervals(vertices, lat).sort(
    (first, second) => second.east - second.west - (first.east - first.west),
  );
  return widestInterval && { lat, lng: (widestInterval.west + widestInterval.east) / 2 };
};

const calculateSharedWidth = (first: Vertices, second: Vertices, lat: number): number => {
  const secondIntervals = listInteriorIntervals(second, lat);
  const widths = listInteriorIntervals(first, lat).flatMap(({ west, east }) =>
    secondIntervals.map((other) => Math.min(east, other.east) - Math.max(west, other.west)),
  );
  return sumValues(widths.filter((width) => width > 0));
};

/** Estimates the shared area from SCANLINE_COUNT parallels and compares it with the smaller area. */
const areOverlapping = (first: Vertices, second: Vertices): boolean => {
  const [firstRange, secondRange] = [getLatitudeRange(first), getLatitudeRange(second)];
  const south = Math.max(firstRange.south, secondRange.south);
  const stripHeight = (Math.min(firstRange.north, secondRange.north) - south) / SCANLINE_COUNT;
  if (stripHeight <= 0) {
    return false;
  }
  const widths = Array.from({ length: SCANLINE_COUNT }, (_, index) =>
    calculateSharedWidth(first, second, south + (index + 0.5) * stripHeight),
  );
  const smallerArea = Math.min(calculateSquareDegrees(first), calculateSquareDegrees(second));
  return sumValues(widths) * stripHeight > smallerArea * MAX_IGNORED_OVERLAP_RATIO;
};

export const findOverlappingPairs = <Shape extends { vertices: Vertices }>(
  shapes: Shape[],
): [Shape, Shape][] =>
  shapes.flatMap((first, index) =>
    shapes
      .slice(index + 1)
      .filter((second) => areOverlapping(first.vertices, second.vertices))
      .map((second): [Shape, Shape] => [first, second]),
  );
