import type { ReactElement } from "react";
import { useDeviceServices } from "@/device/services";
import { fitRegion } from "@/models/mapRegion";
import type { Position } from "@/models/position";
import { buildUserMarker } from "./mapMarkers";

const REGION_DELTA_DEGREES = 0.8;

interface HomePositionMapProps {
  /** null starts on all of Greece. */
  center: Position | null;
  position: Position | null;
  /** Without it, the map is a picture. */
  onChange?: (position: Position) => void;
}

export const HomePositionMap = ({
  center,
  position,
  onChange,
}: HomePositionMapProps): ReactElement => {
  const { MapView } = useDeviceServices().map;
  const marker = position && buildUserMarker({ ...position, source: "home" });

  return (
    <MapView
      initialRegion={fitRegion(center ? [center] : [], REGION_DELTA_DEGREES)}
      markers={marker ? [{ ...marker, onDragEnd: onChange }] : []}
      isInteractive={onChange !== undefined}
      onPress={onChange}
    />
  );
};
