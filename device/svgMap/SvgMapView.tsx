import type { ReactElement } from "react";
import { StyleSheet, View, useColorScheme } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Polygon } from "react-native-svg";
import type { MapViewProps } from "@/device/map";
import {
  type MapViewport,
  panViewport,
  projectPosition,
  unprojectPoint,
  zoomViewport,
} from "@/models/mapViewport";
import { SvgMapGrid, gridColors } from "./SvgMapGrid";
import { SvgMapMarker } from "./SvgMapMarker";
import { type ViewportController, useViewportController } from "./useViewportController";

interface SvgMapCanvasProps extends MapViewProps {
  controller: ViewportController;
  /** Returns the SVG elements under the polygons. */
  renderBackground: (viewport: MapViewport) => ReactElement;
}

/** Draws polygons and markers over a background, and passes gestures to `controller`. */
export const SvgMapCanvas = ({
  controller: { viewport, setSize, updateViewport },
  renderBackground,
  polygons = [],
  markers = [],
  isInteractive = true,
  onPress,
}: SvgMapCanvasProps): ReactElement => {
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) =>
      updateViewport((currentViewport) => panViewport(currentViewport, { x, y })),
    );
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      updateViewport((currentViewport) => zoomViewport(currentViewport, scaleChange, { x, y })),
    );
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => viewport && onPress?.(unprojectPoint(viewport, point)));
  const gesture = Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture);

  return (
    <View
      testID="svg-map"
      aria-hidden={!isInteractive}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.map, !isInteractive && styles.inert]}
    >
      {viewport && (
        <>
          <GestureDetector gesture={gesture}>
            <View aria-hidden>
              <Svg width={viewport.width} height={viewport.height}>
                {renderBackground(viewport)}
                {polygons
                  .filter(({ vertices }) => vertices.length > 1)
                  .map(({ id, vertices, strokeColor, fillColor, isDashed }) => (
                    <Polygon
                      key={id}
                      points={vertices
                        .map((vertex) => projectPosition(viewport, vertex))
                        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
                        .join(" ")}
                      fill={fillColor}
                      stroke={strokeColor}
                      strokeWidth={2}
                      strokeLinejoin="round"
                      strokeDasharray={isDashed ? [7, 5] : undefined}
                    />
                  ))}
              </Svg>
            </View>
          </GestureDetector>
          {markers.map((marker) => (
            <SvgMapMarker key={marker.id} marker={marker} viewport={viewport} />
          ))}
        </>
      )}
    </View>
  );
};

/** A MapView without tiles, which needs neither an API key nor a network. */
export const SvgMapView = (props: MapViewProps): ReactElement => {
  const controller = useViewportController(props);
  const colors = useColorScheme() === "dark" ? gridColors.dark : gridColors.light;

  return (
    <SvgMapCanvas
      {...props}
      controller={controller}
      renderBackground={(viewport) => <SvgMapGrid viewport={viewport} colors={colors} />}
    />
  );
};

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
  inert: { pointerEvents: "none" },
});
