import { useMemo } from "react";
import type { Position } from "@/models/position";
import { useDiscoverStore } from "@/stores/discoverFilters";
import { useSessionStore } from "@/stores/session";

export interface UserPosition extends Position {
  source: "phone" | "home";
}

export const useHomePosition = (): Position | null => {
  const lat = useSessionStore((state) => state.user?.homeLat);
  const lng = useSessionStore((state) => state.user?.homeLng);

  return lat === undefined || lng === undefined ? null : { lat, lng };
};

/**
 * Returns the phone's last location, else the home position, else null. Both have 2 decimals. The
 * result keeps its identity while its values are equal.
 */
export const useUserPosition = (): UserPosition | null => {
  const phonePosition = useDiscoverStore((state) => state.phonePosition);
  const homePosition = useHomePosition();
  const { lat, lng } = phonePosition ?? homePosition ?? {};
  const source = phonePosition ? "phone" : "home";

  return useMemo(
    () => (lat === undefined || lng === undefined ? null : { lat, lng, source }),
    [lat, lng, source],
  );
};
