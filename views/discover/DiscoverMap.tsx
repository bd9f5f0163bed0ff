import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDiscoverFields } from "@/api/discover";
import { Column, IconButton, radii, spacing, useTheme } from "@/components";
import type { MapCamera } from "@/device/map";
import { useDeviceServices } from "@/device/services";
import {
  type FieldCluster,
  MAX_CLUSTER_ZOOM,
  buildFieldIndex,
  getClusterZoom,
  listFieldClusters,
} from "@/models/fieldClusters";
import { fitRegion } from "@/models/mapRegion";
import { buildCircleVertices } from "@/models/searchArea";
import { MapStatus } from "./MapStatus";
import { SelectedFieldCard } from "./SelectedFieldCard";
import { buildClusterMarker, buildUserMarker } from "./mapMarkers";
import type { DiscoverSearch } from "./useDiscoverSearch";

const MIN_SEARCH_DELTA_DEGREES = 0.2;
/** Narrow enough to reach MAX_CLUSTER_ZOOM. */
const MIN_CLUSTER_DELTA_DEGREES = 0.005;

export const DiscoverMap = ({ search }: { search: DiscoverSearch }): ReactElement => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { MapView } = useDeviceServices().map;
  const { field: filterField, position, params } = search;
  const fieldsQuery = useDiscoverFields(params);
  const fieldIndex = useMemo(() => buildFieldIndex(fieldsQuery.data ?? []), [fieldsQuery.data]);
  const cameraRef = useRef<MapCamera>(null);

  const circle = position && params.radiusKm ? buildCircleVertices(position, params.radiusKm) : [];
  const searchRegion = fitRegion(filterField ? [filterField] : circle, MIN_SEARCH_DELTA_DEGREES);
  const [region, setRegion] = useState(searchRegion);
  const [selectedFieldId, setSelectedFieldId] = useState<string>();
  const selectedField = fieldsQuery.data?.find((field) => field.id === selectedFieldId);

  const showSearchRegion = (): void => cameraRef.current?.moveToRegion(searchRegion);
  const handleSearchAreaChange = useEffectEvent(showSearchRegion);
  useEffect(() => handleSearchAreaChange(), [params.radiusKm, params.fieldId, position]);

  const clearSelection = (): void => setSelectedFieldId(undefined);

  const findSelectedIndex = ({ fields }: FieldCluster): number =>
    fields.findIndex((field) => field.id === selectedFieldId);

  /** Zooms into `cluster`. When no zoom separates its fields, each press selects the next one. */
  const handleClusterPress = (cluster: FieldCluster): void => {
    const { fields } = cluster;
    if (fields.length > 1 && getClusterZoom(region) < MAX_CLUSTER_ZOOM) {
      clearSelection();
      cameraRef.current?.moveToRegion(fitRegion(fields, MIN_CLUSTER_DELTA_DEGREES));
      return;
    }
    setSelectedFieldId(fields[(findSelectedIndex(cluster) + 1) % fields.length]?.id);
    // On a small phone the card covers most of the lower half.
    if (cluster.position.lat < region.lat) {
      cameraRef.current?.moveToRegion({ ...region, ...cluster.position });
    }
  };

  const clusterMarkers = listFieldClusters(fieldIndex, region).map((cluster) => ({
    ...buildClusterMarker(cluster, findSelectedIndex(cluster) >= 0),
    onPress: () => handleClusterPress(cluster),
  }));

  return (
    <Column flex style={styles.container}>
      <MapView
        // Markers are rasterized once, in the colours of the theme.
        key={String(isDark)}
        ref={cameraRef}
        initialRegion={region}
        polygons={[
          {
            id: "radius",
            vertices: circle,
            strokeColor: colors.accent,
            fillColor: `${colors.accent}0d`,
            isDashed: true,
          },
        ]}
        markers={position ? [buildUserMarker(position), ...clusterMarkers] : clusterMarkers}
        onPress={clearSelection}
        onRegionChange={setRegion}
      />
      <Column gap="sm" style={styles.topOverlay}>
        <MapStatus search={search} query={fieldsQuery} />
        <View style={styles.recenterButton}>
          <IconButton
            variant="raised"
            icon={LocateFixed}
            label={t("discover.recenter")}
            onPress={showSearchRegion}
          />
        </View>
      </Column>
      {selectedField && (
        <View style={styles.card}>
          <SelectedFieldCard field={selectedField} search={search} onClose={clearSelection} />
        </View>
      )}
    </Column>
  );
};

const overlay = { position: "absolute", left: spacing.md, right: spacing.md } as const;
const boxShadow = "0 2px 12px #00000038";

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs },
  topOverlay: { ...overlay, top: spacing.md, pointerEvents: "box-none" },
  recenterButton: { alignSelf: "flex-end", borderRadius: radii.pill, boxShadow },
  // The Google logo in the bottom corner must stay visible.
  card: { ...overlay, bottom: 32, borderRadius: radii.group, boxShadow },
});
