import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Platform } from "react-native";

const KEEP_AWAKE_TAG = "brightScreen";

/** The value to restore; null while the brightness is not raised. */
let previousBrightness: number | null = null;
let lastChange = Promise.resolve();

const raiseBrightness = async (): Promise<void> => {
  previousBrightness ??= await Brightness.getBrightnessAsync();
  await Promise.all([Brightness.setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
};

const restoreBrightness = async (): Promise<void> => {
  if (previousBrightness === null) {
    return;
  }
  // On Android, setting the previous value would leave automatic brightness off inside the app.
  await Promise.all([
    Platform.OS === "android"
      ? Brightness.restoreSystemBrightnessAsync()
      : Brightness.setBrightnessAsync(previousBrightness),
    deactivateKeepAwake(KEEP_AWAKE_TAG),
  ]);
  previousBrightness = null;
};

/** Runs changes in order, so that a raise never reads the value that a restore is replacing. */
const enqueueChange = (change: () => Promise<void>): void => {
  lastChange = lastChange.then(change).catch(console.warn);
};

export const keepScreenBright = (): (() => void) => {
  enqueueChange(raiseBrightness);
  // iOS keeps the value outside the app.
  const subscription = AppState.addEventListener("change", (state) =>
    enqueueChange(state === "active" ? raiseBrightness : restoreBrightness),
  );
  return () => {
    subscription.remove();
    enqueueChange(restoreBrightness);
  };
};
