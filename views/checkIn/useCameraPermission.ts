import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { type PermissionState, useDeviceServices } from "@/device/services";

/** Requests the permission on mount, and reads it again when the user returns from Settings. */
export const useCameraPermission = (): PermissionState => {
  const { scanner } = useDeviceServices();
  const [permission, setPermission] = useState<PermissionState>("undetermined");

  useEffect(() => {
    void scanner.requestPermission().then(setPermission);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        void scanner.getPermission().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [scanner]);

  return permission;
};
