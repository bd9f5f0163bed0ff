import { useIsFocused } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Pointer from "lucide-react-native/icons/pointer";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ConfirmSheet,
  Icon,
  IconButton,
  Row,
  Screen,
  ScreenFooter,
  Text,
  spacing,
} from "@/components";
import type { MapCamera, MapMarker, MapPolygon } from "@/device/map";
import type { FieldLayout } from "@/models/fieldLayout";
import { type MapRegion, fitRegion } from "@/models/mapRegion";
import type { Position } from "@/models/position";
import { useBackButton } from "@/utils/useBackButton";
import { LocationFailureNotice } from "@/views/discover/LocationFailureNotice";
import { useRequestLocation } from "@/views/discover/usePhoneLocation";
import { InteractiveMap } from "@/views/field/map/InteractiveMap";
import { buildFieldMarkers, buildFieldPolygons } from "@/views/field/map/fieldLayers";

/** About 330 metres around the phone's position. */
const LOCATED_REGION_DELTA = 0.003;

interface MapEditorFrameProps {
  title: string;
  subtitle?: string;
  hint: string;
  /** Shown in place of `hint`. */
  error?: string;
  /** The rest of the field, drawn under `polygons` and `markers`. */
  backgroundLayout: FieldLayout;
  initialRegion: MapRegion;
  polygons?: MapPolygon[];
  markers: MapMarker[];
  /** Receives a pressed position or the phone's own. */
  onPosition: (position: Position) => void;
  onRegionChange?: (region: MapRegion) => void;
  /** Shown above the map. */
  inputs?: ReactNode;
  footerButtons?: ReactNode;
  hasChanges: boolean;
  canFinish: boolean;
  onFinish: () => void;
  onClose: () => void;
}

/** A map that covers the field form while one of its values is edited. */
export const MapEditorFrame = ({
  backgroundLayout,
  polygons = [],
  markers,
  error,
  onPosition,
  onClose,
  ...props
}: MapEditorFrameProps): ReactElement => {
  const { t } = useTranslation();
  const locationRequest = useRequestLocation("precise");
  const cameraRef = useRef<MapCamera>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  // A marker takes the presses on it, so the wide part labels are left out and pins pass theirs on.
  const backgroundMarkers = buildFieldMarkers(t, { ...backgroundLayout, parts: [] }).map(
    (marker) => ({
      ...marker,
      onPress: () => onPosition(marker.position),
    }),
  );

  const requestClose = (): void => (props.hasChanges ? setIsConfirmingClose(true) : onClose());
  useBackButton(requestClose, useIsFocused());

  const applyPhonePosition = (position: Position | null): void => {
    if (position) {
      onPosition(position);
      cameraRef.current?.moveToRegion(fitRegion([position], LOCATED_REGION_DELTA));
    }
  };

  return (
    <View role="dialog" aria-modal aria-label={props.title} style={StyleSheet.absoluteFill}>
      <Screen kind="modal" title={props.title} subtitle={props.subtitle} onBack={requestClose}>
        {props.inputs}
        <InteractiveMap
          ref={cameraRef}
          startsWithSatellite
          initialRegion={props.initialRegion}
          polygons={[...buildFieldPolygons(backgroundLayout), ...polygons]}
          markers={[...backgroundMarkers, ...markers]}
          onPress={onPosition}
          onRegionChange={props.onRegionChange}
          controls={
            <IconButton
              variant="raised"
              icon={LocateFixed}
              label={t("discover.location.use")}
              disabled={locationRequest.isPending}
              onPress={() => locationRequest.mutate(undefined, { onSuccess: applyPhonePosition })}
            />
          }
        />
        <View style={styles.notice}>
          <LocationFailureNotice request={locationRequest} />
        </View>
        <Row gap="md" aria-live="polite" style={styles.hint}>
          <Icon icon={error ? CircleAlert : Pointer} color={error ? "error" : "accent"} size={18} />
          <Text variant="caption" color={error ? "error" : "text"}>
            {error ?? props.hint}
          </Text>
        </Row>
        <ScreenFooter>
          {props.footerButtons}
          <Button
            flex
            title={t("common.done")}
            disabled={!props.canFinish}
            onPress={props.onFinish}
          />
        </ScreenFooter>
      </Screen>
      {isConfirmingClose && (
        <ConfirmSheet
          icon={TriangleAlert}
          title={t("common.discard.title")}
          message={t("common.discard.message")}
          confirmTitle={t("common.discard.confirm")}
          onConfirm={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg },
  // Two lines fit, so the map keeps its height when the text changes.
  hint: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
