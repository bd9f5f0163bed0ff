import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's back button call `onBack` in place of leaving the screen, while `isEnabled`. */
export const useBackButton = (onBack: () => void, isEnabled = true): void => {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android" || !isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
};
