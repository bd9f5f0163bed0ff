import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { type LocationAccuracy, type PermissionState, useDeviceServices } from "@/device/services";
import type { Position } from "@/models/position";
import { setPhonePosition } from "@/stores/discoverFilters";

/** Its data is null without the permission. It fails without a fix, and the last one then stays. */
export type LocationMutation = UseMutationResult<Position | null, Error, void>;

const useLocationMutation = (
  getPermission: () => Promise<PermissionState>,
  accuracy: LocationAccuracy = "approximate",
): LocationMutation => {
  const { location } = useDeviceServices();

  return useMutation({
    mutationFn: async () =>
      (await getPermission()) === "granted" ? location.getPosition(accuracy) : null,
    onSuccess: setPhonePosition,
  });
};

/** Stores the phone's location, after the system's prompt when the permission needs one. */
export const useRequestLocation = (accuracy?: LocationAccuracy): LocationMutation =>
  useLocationMutation(useDeviceServices().location.requestPermission, accuracy);

/** Stores the phone's location at start and on each return to the app. It never shows a prompt. */
export const usePhoneLocationSync = (): void => {
  const { mutate: syncLocation } = useLocationMutation(useDeviceServices().location.getPermission);

  useEffect(() => {
    syncLocation();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        syncLocation();
      }
    });
    return () => subscription.remove();
  }, [syncLocation]);
};
