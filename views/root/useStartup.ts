import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { focusManager } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDeviceServices } from "@/device/services";
import { hydrateStores } from "@/stores";
import { useTokenStore } from "@/stores/session";

/** Loads the fonts, the stores and the token behind the splash screen. Returns true afterwards. */
export const useStartup = (): boolean => {
  const { tokenStorage } = useDeviceServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A failure of one source must not keep the cached tickets behind the splash screen.
    void Promise.allSettled([
      loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }),
      hydrateStores(),
      tokenStorage.readToken().then((token) => useTokenStore.setState({ token })),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [tokenStorage]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  return isReady;
};
