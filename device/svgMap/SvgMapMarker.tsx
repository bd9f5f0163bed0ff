import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { MapMarker } from "@/device/map";
import { type MapViewport, projectPosition, unprojectPoint } from "@/models/mapViewport";

const FRAME_SIZE = 200;
const NO_OFFSET = { x: 0, y: 0 };

interface SvgMapMarkerProps {
  marker: MapMarker;
  viewport: MapViewport;
}

export const SvgMapMarker = ({
  marker: { position, label, content, onPress, onDragEnd },
  viewport,
}: SvgMapMarkerProps): ReactElement | null => {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const { x, y } = projectPosition(viewport, position);

  if (x < 0 || x > viewport.width || y < 0 || y > viewport.height) {
    return null;
  }

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onDragEnd))
    .runOnJS(true)
    .minDistance(4)
    .onUpdate((event) => setDragOffset({ x: event.translationX, y: event.translationY }))
    .onEnd(({ translationX, translationY }) =>
      onDragEnd?.(unprojectPoint(viewport, { x: x + translationX, y: y + translationY })),
    )
    .onFinalize(() => setDragOffset(NO_OFFSET));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onPress?.());

  return (
    <View style={[styles.frame, { left: x + dragOffset.x, top: y + dragOffset.y }]}>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          accessible
          role={onPress ? "button" : "img"}
          aria-label={label}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={onPress}
          style={!onPress && !onDragEnd && styles.inert}
        >
          {content}
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    margin: -FRAME_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  inert: { pointerEvents: "none" },
});
