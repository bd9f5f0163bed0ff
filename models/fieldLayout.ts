import type { Field, HotspotInput } from "@/api/schema";
import { type MapRegion, fitRegion } from "./mapRegion";
import { type Vertices, convertToVertices } from "./polygon";
import type { Position } from "./position";

/** About 110 and 550 metres. */
const MIN_DRAWN_DELTA = 0.001;
const UNDRAWN_DELTA = 0.005;

export interface PartLayout {
  /** Undefined until the part is saved. */
  partId?: string;
  name: string;
  vertices: Vertices;
}

/** What a map shows of a saved or unsaved field. An outline that is not drawn has no vertices. */
export interface FieldLayout {
  position?: Position;
  boundary: Vertices;
  parts: PartLayout[];
  hotspots: HotspotInput[];
}

/** Reports whether the only part of `field` is the one that it got for being saved without parts. */
export const isUndivided = ({ name, boundary, parts }: Field): boolean =>
  parts.length === 1 &&
  parts[0]?.name === name &&
  String(parts[0].polygon?.coordinates) === String(boundary?.coordinates);

/** The layout of an undivided field has no parts. */
export const buildFieldLayout = (field: Field): FieldLayout => ({
  position: { lat: field.lat, lng: field.lng },
  boundary: convertToVertices(field.boundary),
  parts: (isUndivided(field) ? [] : field.parts).map(({ id, name, polygon }) => ({
    partId: id,
    name,
    vertices: convertToVertices(polygon),
  })),
  hotspots: field.hotspots.map(({ name, type, lat, lng }) => ({ name, type, lat, lng })),
});

export const listOutlineVertices = ({ boundary, parts }: FieldLayout): Vertices => [
  ...boundary,
  ...parts.flatMap(({ vertices }) => vertices),
];

export const fitFieldRegion = (layout: FieldLayout): MapRegion => {
  const vertices = listOutlineVertices(layout);
  return fitRegion(
    [...vertices, ...layout.hotspots, ...(layout.position ? [layout.position] : [])],
    vertices.length > 0 ? MIN_DRAWN_DELTA : UNDRAWN_DELTA,
  );
};
