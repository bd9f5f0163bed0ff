import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ComponentProps, ComponentType } from "react";
import { configureApiClient } from "@/api/client";
import { type DeviceServices, DeviceServicesContext } from "@/device/services";

/** Returns the root component of an entry point, with `services` available to every screen. */
export const createApp = (
  services: DeviceServices,
  routeContext: ComponentProps<typeof ExpoRoot>["context"],
): ComponentType => {
  void SplashScreen.preventAutoHideAsync();
  configureApiClient(services);

  return function App() {
    return (
      <DeviceServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </DeviceServicesContext>
    );
  };
};
