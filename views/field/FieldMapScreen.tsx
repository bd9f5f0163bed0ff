import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Field } from "@/api/schema";
import { Chip, ChipRow, Column, Screen, ScreenFooter } from "@/components";
import type { MapCamera, MapMarker } from "@/device/map";
import { buildFieldLayout, fitFieldRegion } from "@/models/fieldLayout";
import { FieldLoader } from "./FieldLoader";
import { InteractiveMap } from "./map/InteractiveMap";
import { buildFieldMarkers, buildFieldPolygons } from "./map/fieldLayers";

const FOCUS_ZOOM_FACTOR = 2.5;

const FieldMap = ({ field }: { field: Field }): ReactElement => {
  const { t } = useTranslation();
  const cameraRef = useRef<MapCamera>(null);
  const [focusedMarker, setFocusedMarker] = useState<MapMarker | null>(null);
  const layout = buildFieldLayout(field);
  const fieldRegion = fitFieldRegion(layout);
  const markers = buildFieldMarkers(t, layout);

  const showWholeField = (): void => {
    setFocusedMarker(null);
    cameraRef.current?.moveToRegion(fieldRegion);
  };

  const zoomToMarker = (marker: MapMarker): void => {
    setFocusedMarker(marker);
    cameraRef.current?.moveToRegion({
      ...marker.position,
      latDelta: fieldRegion.latDelta / FOCUS_ZOOM_FACTOR,
      lngDelta: fieldRegion.lngDelta / FOCUS_ZOOM_FACTOR,
    });
  };

  return (
    <Screen title={field.name} subtitle={focusedMarker?.label ?? field.region}>
      <InteractiveMap
        ref={cameraRef}
        initialRegion={fieldRegion}
        polygons={buildFieldPolygons(layout)}
        markers={markers.map((marker) => ({ ...marker, onPress: () => setFocusedMarker(marker) }))}
      />
      <ScreenFooter>
        <Column flex>
          <ChipRow>
            <Chip
              title={t("field.wholeField")}
              isSelected={!focusedMarker}
              onPress={showWholeField}
            />
            {markers.map((marker) => (
              <Chip
                key={marker.id}
                title={marker.label}
                isSelected={marker.id === focusedMarker?.id}
                onPress={() => zoomToMarker(marker)}
              />
            ))}
          </ChipRow>
        </Column>
      </ScreenFooter>
    </Screen>
  );
};

export const FieldMapScreen = ({ fieldId }: { fieldId: string }): ReactElement => (
  <FieldLoader fieldId={fieldId}>{(field) => <FieldMap field={field} />}</FieldLoader>
);
