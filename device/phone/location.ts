import * as Location from "expo-location";
import type { LocationService } from "@/device/services";

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getPosition: async (accuracy) => {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: accuracy === "precise" ? Location.Accuracy.Highest : Location.Accuracy.Balanced,
      // With location services off, Android would otherwise show a dialog at every start.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
