import Constants from "expo-constants";
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMapView, {
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
  Polygon,
  Polyline,
  type Region,
} from "react-native-maps";
import type { MapMarker, MapPolygon, MapService, MapViewProps } from "@/device/map";
import { SvgMapView } from "@/device/svgMap/SvgMapView";
import type { MapRegion } from "@/models/mapRegion";
import type { Position } from "@/models/position";

/** Google Maps rasterizes a tracked marker on every frame, so tracking ends after its layout. */
const MARKER_TRACKING_DURATION_MS = 600;

const convertToLatLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

const convertToPosition = ({ latitude, longitude }: LatLng): Position => ({
  lat: latitude,
  lng: longitude,
});

const convertToNativeRegion = (region: MapRegion): Region => ({
  ...convertToLatLng(region),
  latitudeDelta: region.latDelta,
  longitudeDelta: region.lngDelta,
});

const convertToMapRegion = (region: Region): MapRegion => ({
  ...convertToPosition(region),
  latDelta: region.latitudeDelta,
  lngDelta: region.longitudeDelta,
});

const GoogleMarker = ({ marker, zIndex }: { marker: MapMarker; zIndex: number }): ReactElement => {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(marker.position)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={zIndex}
      accessibilityLabel={marker.label}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      draggable={Boolean(marker.onDragEnd)}
      onPress={() => marker.onPress?.()}
      onDragEnd={({ nativeEvent }) => marker.onDragEnd?.(convertToPosition(nativeEvent.coordinate))}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
};

const renderPolygon = (polygon: MapPolygon, zIndex: number): ReactElement | null => {
  const { id, vertices, strokeColor, fillColor } = polygon;
  const line = { coordinates: vertices.map(convertToLatLng), strokeColor, strokeWidth: 2, zIndex };

  if (vertices.length < 3) {
    return vertices.length === 2 ? <Polyline key={id} {...line} /> : null;
  }
  return <Polygon key={id} {...line} fillColor={fillColor} tappable={false} />;
};

const GoogleMapView = ({ ref, ...props }: MapViewProps): ReactElement => {
  const { initialRegion, polygons = [], markers = [], isInteractive = true } = props;
  const nativeMapRef = useRef<NativeMapView>(null);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);

  useImperativeHandle(ref, () => ({
    moveToRegion: (region) => nativeMapRef.current?.animateToRegion(convertToNativeRegion(region)),
  }));

  const handlePress = ({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void =>
    props.onPress?.(convertToPosition(nativeEvent.coordinate));

  return (
    <View
      aria-hidden={!isInteractive}
      style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? "auto" : "none" }]}
    >
      <NativeMapView
        ref={nativeMapRef}
        testID="google-map"
        provider={PROVIDER_GOOGLE}
        mapType={props.showsSatellite ? "hybrid" : "standard"}
        initialRegion={convertToNativeRegion(initialRegion)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handlePress}
        // Google Maps reports a press on one of its own labels through this event alone.
        onPoiClick={handlePress}
        onRegionChangeComplete={(region) => props.onRegionChange?.(convertToMapRegion(region))}
        onMapLoaded={() => setHasLoadedTiles(true)}
        style={StyleSheet.absoluteFill}
      >
        {polygons.map(renderPolygon)}
        {markers.map((marker, index) => (
          <GoogleMarker key={marker.id} marker={marker} zIndex={index} />
        ))}
      </NativeMapView>
      {/* Shows the outline while the tiles load, and when they never do. */}
      {!isInteractive && !hasLoadedTiles && <SvgMapView {...props} />}
    </View>
  );
};

/** Without `hasApiKey` the native map never mounts, because Google's SDK then ends the process. */
export const createMapService = (hasApiKey: boolean): MapService => ({
  hasTiles: hasApiKey,
  MapView: hasApiKey ? GoogleMapView : SvgMapView,
});

const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey as
  Record<string, boolean> | undefined;

export const map = createMapService(hasGoogleMapsKey?.[Platform.OS] === true);
