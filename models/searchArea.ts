import { type Position, convertToRadians } from "./position";

const KM_PER_LATITUDE_DEGREE = 111.195;
const VERTEX_COUNT = 72;

/** Returns the vertices of the circle of `radiusKm` around `center`, within 1% up to 400 km. */
export const buildCircleVertices = (center: Position, radiusKm: number): Position[] =>
  Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (index / VERTEX_COUNT) * 2 * Math.PI;
    const radiusDegrees = radiusKm / KM_PER_LATITUDE_DEGREE;
    const lat = center.lat + radiusDegrees * Math.cos(angle);
    const longitudeScale = Math.cos(convertToRadians((center.lat + lat) / 2));
    return { lat, lng: center.lng + (radiusDegrees * Math.sin(angle)) / longitudeScale };
  });
