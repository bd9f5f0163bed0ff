import * as Haptics from "expo-haptics";
import Eraser from "lucide-react-native/icons/eraser";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactElement, useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components";
import { type FieldLayout, listOutlineVertices } from "@/models/fieldLayout";
import type { MapRegion } from "@/models/mapRegion";
import { MAX_VERTEX_COUNT, type Vertices, findPolygonViolation } from "@/models/polygon";
import {
  type PolygonEditAction,
  applyPolygonEdit,
  createPolygonEditState,
  snapPosition,
} from "@/models/polygonEditing";
import { type Position, calculateDistanceKm } from "@/models/position";
import { formatOutlineSummary } from "@/views/field/fieldText";
import { INVALID_COLOR, getFillColor } from "@/views/field/map/mapStyles";
import { MapEditorFrame } from "./MapEditorFrame";
import { buildMidpointMarkers, buildVertexMarkers } from "./vertexMarkers";

// Fractions of the width of the map: about 14 and 70 points.
const SNAP_DISTANCE_RATIO = 0.035;
const MIN_MIDPOINT_EDGE_RATIO = 0.18;

interface PolygonEditorProps {
  title: string;
  color: string;
  initialVertices: Vertices;
  backgroundLayout: FieldLayout;
  initialRegion: MapRegion;
  /** Receives a simple polygon, or no vertices when the outline was cleared. */
  onFinish: (vertices: Vertices) => void;
  onClose: () => void;
}

export const PolygonEditor = ({
  color,
  initialVertices,
  onFinish,
  ...frameProps
}: PolygonEditorProps): ReactElement => {
  const { t } = useTranslation();
  const [state, dispatch] = useReducer(applyPolygonEdit, initialVertices, createPolygonEditState);
  const [region, setRegion] = useState(frameProps.initialRegion);

  const { vertices, undoStack, selectedIndex } = state;
  const mapWidthKm = calculateDistanceKm(region, { ...region, lng: region.lng + region.lngDelta });
  const violation = findPolygonViolation(vertices);
  const error =
    violation && vertices.length >= 3 ? t(`field.drawing.violations.${violation}`) : undefined;
  const strokeColor = error ? INVALID_COLOR : color;

  const applyEdit = (action: PolygonEditAction): void => {
    void Haptics.selectionAsync();
    dispatch(action);
  };

  const appendVertex = (position: Position): void => {
    const targets = listOutlineVertices(frameProps.backgroundLayout);
    const toleranceKm = mapWidthKm * SNAP_DISTANCE_RATIO;
    applyEdit({ type: "append", position: snapPosition(position, targets, toleranceKm) });
  };

  const getHint = (): string => {
    if (selectedIndex !== null) {
      return t("field.drawing.selectionHint", { number: selectedIndex + 1 });
    }
    if (vertices.length === MAX_VERTEX_COUNT) {
      return t("field.drawing.vertexLimit", { max: MAX_VERTEX_COUNT });
    }
    return t(vertices.length < 3 ? "field.drawing.startHint" : "field.drawing.adjustHint");
  };

  const markerOptions = { t, state, color, applyEdit };

  return (
    <MapEditorFrame
      {...frameProps}
      subtitle={violation ? undefined : formatOutlineSummary(t, vertices)}
      hint={getHint()}
      error={error}
      polygons={[{ id: "edited", vertices, strokeColor, fillColor: getFillColor(strokeColor) }]}
      markers={[
        ...buildMidpointMarkers(markerOptions, mapWidthKm * MIN_MIDPOINT_EDGE_RATIO),
        ...buildVertexMarkers(markerOptions),
      ]}
      onPosition={appendVertex}
      onRegionChange={setRegion}
      footerButtons={
        <>
          <IconButton
            icon={Undo}
            label={t("field.drawing.undo")}
            disabled={undoStack.length === 0}
            onPress={() => applyEdit({ type: "undo" })}
          />
          <IconButton
            icon={Eraser}
            label={t("field.drawing.removeVertex")}
            disabled={selectedIndex === null}
            onPress={() => applyEdit({ type: "removeSelected" })}
          />
          <IconButton
            variant="destructive"
            icon={Trash}
            label={t("field.drawing.clear")}
            disabled={vertices.length === 0}
            onPress={() => applyEdit({ type: "clear" })}
          />
        </>
      }
      hasChanges={undoStack.length > 0}
      canFinish={vertices.length === 0 || !violation}
      onFinish={() => onFinish(vertices)}
    />
  );
};
