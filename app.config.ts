import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withGradleProperties } from "expo/config-plugins";
import { version } from "./package.json";

const APPLICATION_ID = "gr.enedra.app";
const { GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY } = process.env;

const englishPermissionTexts = {
  NSCameraUsageDescription: "Enedra uses the camera to scan players' tickets at the gate.",
  NSLocationWhenInUseUsageDescription:
    "Enedra uses your location to show games near you and to place your field on the map.",
  NSPhotoLibraryUsageDescription:
    "Enedra uses the photo that you choose as your team's logo or your picture.",
  NSCalendarsUsageDescription: "Enedra adds the games that you choose to your calendar.",
};

const greekPermissionTexts: typeof englishPermissionTexts = {
  NSCameraUsageDescription:
    "Το Enedra χρησιμοποιεί την κάμερα για να σαρώνει τα εισιτήρια των παικτών στην είσοδο.",
  NSLocationWhenInUseUsageDescription:
    "Το Enedra χρησιμοποιεί την τοποθεσία σου για να δείχνει παιχνίδια κοντά σου και να βάζει το πεδίο σου στον χάρτη.",
  NSPhotoLibraryUsageDescription:
    "Το Enedra χρησιμοποιεί τη φωτογραφία που διαλέγεις ως λογότυπο της ομάδας ή εικόνα προφίλ.",
  NSCalendarsUsageDescription: "Το Enedra προσθέτει στο ημερολόγιό σου τα παιχνίδια που διαλέγεις.",
};

const config: ExpoConfig = {
  name: "Enedra",
  slug: "enedra",
  scheme: "enedra",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: englishPermissionTexts }, el: { ios: greekPermissionTexts } },
  ios: { bundleIdentifier: APPLICATION_ID, infoPlist: { ...englishPermissionTexts } },
  android: {
    package: APPLICATION_ID,
    // A backup would copy attendee lists and booking codes off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#1f3310",
    },
    // Libraries request these by default for features that Enedra does not use.
    blockedPermissions: [
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_SETTINGS",
    ],
  },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
    },
  },
  plugins: [
    "expo-router",
    "expo-background-task",
    [
      "expo-calendar",
      { writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
    ],
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: ["en", "el"] }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#3f6212" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 200,
        backgroundColor: "#fafafa",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#18181b" },
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
};

/** Raises Android's 6 MB limit on AsyncStorage, so that cached data never makes a scan fail to save. */
const withLargerAsyncStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "64",
    });
    return gradleConfig;
  });

export default withLargerAsyncStorage(config);
