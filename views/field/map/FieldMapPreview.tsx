import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeviceServices } from "@/device/services";
import { type FieldLayout, fitFieldRegion } from "@/models/fieldLayout";
import { buildFieldMarkers, buildFieldPolygons } from "./fieldLayers";

interface FieldMapPreviewProps {
  layout: FieldLayout;
  height: number;
  /** Additional height above the field, for a map that extends under the status bar. */
  topInset?: number;
}

/** A non-interactive map that shows all of `layout`. */
export const FieldMapPreview = ({
  layout,
  height,
  topInset = 0,
}: FieldMapPreviewProps): ReactElement => {
  const { t } = useTranslation();
  const { MapView } = useDeviceServices().map;
  const { lat, lng, latDelta, lngDelta } = fitFieldRegion(layout);
  const insetDelta = (latDelta * topInset) / height;
  const region = { lat: lat + insetDelta / 2, lng, latDelta: latDelta + insetDelta, lngDelta };

  return (
    <View style={{ height: height + topInset }}>
      <MapView
        key={JSON.stringify(region)}
        isInteractive={false}
        initialRegion={region}
        polygons={buildFieldPolygons(layout)}
        markers={buildFieldMarkers(t, layout)}
      />
    </View>
  );
};
