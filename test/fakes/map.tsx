import { useImperativeHandle } from "react";
import { Pressable, View } from "react-native";
import type { MapViewProps } from "@/device/map";

/**
 * A map whose view, with the test id "map", has the props `initialRegion` and `polygons` and takes
 * the events "press" and "regionChange". Each marker is a button with its label that also takes
 * "dragEnd": `fireEvent(screen.getByTestId("map"), "press", { lat: 38, lng: 23 })`.
 */
export const createFakeMap = () => {
  const moveToRegion = jest.fn();

  const MapView = ({ ref, markers = [], ...props }: MapViewProps) => {
    useImperativeHandle(ref, () => ({ moveToRegion }));

    return (
      <>
        <View testID="map" {...props} />
        {markers.map(({ id, label, content, onPress, onDragEnd }) => (
          <Pressable key={id} role="button" aria-label={label} {...{ onPress, onDragEnd }}>
            {content}
          </Pressable>
        ))}
      </>
    );
  };

  return { hasTiles: true, MapView, moveToRegion };
};
