import Supercluster from "supercluster";
import type { DiscoverField } from "@/api/schema";
import type { MapRegion } from "./mapRegion";
import type { Position } from "./position";

/** Fields that still overlap at this zoom level stay one cluster at every closer one. */
export const MAX_CLUSTER_ZOOM = 15;
/** In 512ths of a tile. The map is about one tile wide, so this is about a sixth of its width. */
const CLUSTER_RADIUS = 90;

export type FieldIndex = Supercluster<DiscoverField, Record<string, never>>;

/** One marker of the map: a single field, or several that would overlap. */
export interface FieldCluster {
  position: Position;
  fields: DiscoverField[];
  eventCount: number;
}

export const buildFieldIndex = (fields: readonly DiscoverField[]): FieldIndex => {
  const index: FieldIndex = new Supercluster({ radius: CLUSTER_RADIUS, maxZoom: MAX_CLUSTER_ZOOM });
  return index.load(
    fields.map((field) => ({
      type: "Feature",
      properties: field,
      geometry: { type: "Point", coordinates: [field.lng, field.lat] },
    })),
  );
};

/** Returns the zoom level whose tiles are closest in width to `region`. */
export const getClusterZoom = (region: MapRegion): number =>
  Math.min(Math.round(Math.log2(360 / Math.abs(region.lngDelta))), MAX_CLUSTER_ZOOM);

/** Returns the clusters in twice the width and height of `region`, so a short pan finds them drawn. */
export const listFieldClusters = (index: FieldIndex, region: MapRegion): FieldCluster[] => {
  const { lat, lng, latDelta, lngDelta } = region;
  return index
    .getClusters(
      [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta],
      getClusterZoom(region),
    )
    .map(({ geometry, properties }) => {
      const [clusterLng, clusterLat] = geometry.coordinates as [number, number];
      const fields =
        "cluster_id" in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
          : [properties];
      return {
        position: { lat: clusterLat, lng: clusterLng },
        fields,
        eventCount: fields.reduce((sum, field) => sum + field.eventCount, 0),
      };
    });
};
