import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "gr.enedra.app";

const config: ExpoConfig = {
  name: "Enedra",
  slug: "enedra",
  scheme: "enedra",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
    },
  },
  plugins: ["expo-router"],
};

export default config;
