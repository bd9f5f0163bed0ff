import type { TFunction } from "i18next";
import type { MapMarker } from "@/device/map";
import { listEdges } from "@/models/polygon";
import type { PolygonEditAction, PolygonEditState } from "@/models/polygonEditing";
import { calculateDistanceKm } from "@/models/position";
import { HandleSymbol } from "@/views/field/map/MapSymbols";

interface HandleOptions {
  t: TFunction;
  state: PolygonEditState;
  color: string;
  applyEdit: (action: PolygonEditAction) => void;
}

export const buildVertexMarkers = ({ t, state, color, applyEdit }: HandleOptions): MapMarker[] =>
  state.vertices.map((vertex, index) => {
    const size = index === state.selectedIndex ? 30 : 20;
    return {
      id: `vertex:${index}:${size}`,
      position: vertex,
      label: t("field.drawing.vertex", { number: index + 1 }),
      content: <HandleSymbol color={color} size={size} />,
      onPress: () => applyEdit({ type: "toggleSelection", index }),
      onDragEnd: (position) => applyEdit({ type: "move", index, position }),
    };
  });

/** Returns a handle that inserts a vertex in each edge of at least `minEdgeLengthKm`. */
export const buildMidpointMarkers = (
  { t, state, color, applyEdit }: HandleOptions,
  minEdgeLengthKm: number,
): MapMarker[] =>
  listEdges(state.vertices).flatMap(([start, end], index) => {
    if (state.vertices.length < 3 || calculateDistanceKm(start, end) < minEdgeLengthKm) {
      return [];
    }
    const midpoint = { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 };
    return {
      id: `midpoint:${index}`,
      position: midpoint,
      label: t("field.drawing.insertVertex", { number: index + 1 }),
      content: <HandleSymbol color={color} size={11} />,
      onPress: () => applyEdit({ type: "insert", index: index + 1, position: midpoint }),
      onDragEnd: (position) => applyEdit({ type: "insert", index: index + 1, position }),
    };
  });
