import type { ComponentType, ReactElement, Ref } from "react";
import type { MapRegion } from "@/models/mapRegion";
import type { Position } from "@/models/position";

export interface MapPolygon {
  id: string;
  /** The first vertex is not repeated at the end. Two vertices draw a line, and fewer nothing. */
  vertices: readonly Position[];
  strokeColor: string;
  /** #rrggbbaa */
  fillColor: string;
  /** Google Maps draws a solid line regardless: its native polygon takes no dash pattern. */
  isDashed?: boolean;
}

export interface MapMarker {
  /** Must change whenever `content` does, because Google Maps rasterizes `content` once. */
  id: string;
  position: Position;
  /** Read by screen readers. */
  label: string;
  /** Centred on `position`, at most 200 points wide and high. Android clips an outer shadow. */
  content: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. Google Maps starts a drag after a long press. */
  onDragEnd?: (position: Position) => void;
}

export interface MapCamera {
  moveToRegion: (region: MapRegion) => void;
}

export interface MapViewProps {
  ref?: Ref<MapCamera>;
  initialRegion: MapRegion;
  /** In drawing order, as are `markers`. */
  polygons?: readonly MapPolygon[];
  markers?: readonly MapMarker[];
  /** When false, the map is a picture: touches go to its parent, and screen readers skip it. */
  isInteractive?: boolean;
  showsSatellite?: boolean;
  /** Not called for a press on a marker. */
  onPress?: (position: Position) => void;
  /** Receives the visible region each time the camera stops. */
  onRegionChange?: (region: MapRegion) => void;
}

export interface MapService {
  /** When false, MapView draws polygons and markers on a plain grid. */
  hasTiles: boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
