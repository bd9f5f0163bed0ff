import type { Polygon } from "@/api/schema";
import type { Point } from "./mapViewport";
import type { Position } from "./position";

export const MAX_VERTEX_COUNT = 500;

/** Rounds to about 1 cm. With integers the orientation tests are exact, as on the server. */
const UNITS_PER_DEGREE = 1e7;

/** The vertices of a polygon, without the first one repeated at the end. */
export type Vertices = Position[];

type Segment = [Point, Point];

export const convertToVertices = (polygon: Polygon | undefined): Vertices =>
  (polygon?.coordinates[0] ?? []).slice(0, -1).map(([lng = 0, lat = 0]) => ({ lat, lng }));

/** Returns undefined for no `vertices`. */
export const convertToPolygon = (vertices: Vertices): Polygon | undefined => {
  const ring = [...vertices, ...vertices.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);
  return ring.length > 0 ? { type: "Polygon", coordinates: [ring] } : undefined;
};

/** Pairs each of `vertices` with the next one, and the last with the first. */
export const listEdges = <Vertex>(vertices: Vertex[]): [Vertex, Vertex][] =>
  vertices.map((start, index) => [start, vertices[(index + 1) % vertices.length] ?? start]);

/** Returns 1 when `point` is left of the line through the segment, -1 when right, 0 when on it. */
const getOrientation = ([start, end]: Segment, point: Point): number =>
  Math.sign((end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x));

const straddlesLine = ([start, end]: Segment, line: Segment): boolean =>
  getOrientation(line, start) * getOrientation(line, end) <= 0;

const overlapOnAxis = (first: Segment, second: Segment, axis: keyof Point): boolean =>
  Math.min(first[0][axis], first[1][axis]) <= Math.max(second[0][axis], second[1][axis]) &&
  Math.min(second[0][axis], second[1][axis]) <= Math.max(first[0][axis], first[1][axis]);

const areIntersecting = (first: Segment, second: Segment): boolean =>
  overlapOnAxis(first, second, "x") &&
  overlapOnAxis(first, second, "y") &&
  straddlesLine(first, second) &&
  straddlesLine(second, first);

/** Returns why `vertices` are not a simple polygon. Consecutive equal vertices count as one. */
export const findPolygonViolation = (
  vertices: Vertices,
): "degenerate" | "self_intersecting" | null => {
  const points = vertices.map(({ lat, lng }) => ({
    x: Math.round(lng * UNITS_PER_DEGREE),
    y: Math.round(lat * UNITS_PER_DEGREE),
  }));
  const edges = listEdges(points).filter(([start, end]) => start.x !== end.x || start.y !== end.y);
  const [firstEdge] = edges;
  if (!firstEdge || points.every((point) => getOrientation(firstEdge, point) === 0)) {
    return "degenerate";
  }
  const hasIntersection = edges.some((edge, index) => {
    const nonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return nonAdjacentEdges.some((otherEdge) => areIntersecting(edge, otherEdge));
  });
  return hasIntersection ? "self_intersecting" : null;
};
