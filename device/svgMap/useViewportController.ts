import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from "react";
import type { MapViewProps } from "@/device/map";
import { type MapViewport, type Size, fitViewport, getVisibleRegion } from "@/models/mapViewport";

/** The camera counts as stopped after this long without a change. */
const IDLE_DELAY_MS = 120;

export interface ViewportController {
  /** Null until the view has a size. */
  viewport: MapViewport | null;
  setSize: (size: Size) => void;
  updateViewport: (update: (viewport: MapViewport) => MapViewport) => void;
}

/** Holds the camera of an SvgMapCanvas, and implements `ref` and `onRegionChange`. */
export const useViewportController = ({
  ref,
  initialRegion,
  onRegionChange,
}: MapViewProps): ViewportController => {
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const viewport = useMemo(
    () => (size.width > 0 && size.height > 0 ? fitViewport(region, size) : null),
    [region, size],
  );
  const reportRegion = useEffectEvent(() => {
    if (viewport) {
      onRegionChange?.(getVisibleRegion(viewport));
    }
  });

  useImperativeHandle(ref, () => ({ moveToRegion: setRegion }), []);
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [viewport]);

  return {
    viewport,
    setSize,
    updateViewport: (update) =>
      setRegion((currentRegion) => getVisibleRegion(update(fitViewport(currentRegion, size)))),
  };
};
