import type { ExpoConfig } from "expo/config";

const appId = process.env.APP_ID ?? "com.example.gasdelivery";
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const locationReason = {
  es: "Usamos tu ubicación para marcar tu domicilio en el mapa y encontrar la estación más cercana.",
  en: "We use your location to place your address on the map and to find the nearest station.",
};

const config: ExpoConfig = {
  name: "Gas a domicilio",
  slug: "gas-delivery",
  scheme: "gasdelivery",
  version: "1.1.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/images/icon.png",
  locales: {
    es: { ios: { NSLocationWhenInUseUsageDescription: locationReason.es } },
    en: { ios: { NSLocationWhenInUseUsageDescription: locationReason.en } },
  },
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "es" },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/images/adaptive-icon.png", backgroundColor: "#0a7ea4" },
    // Added by the template and the PDF plugins; the app keeps its files in its own folder.
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "DOWNLOAD_WITHOUT_NOTIFICATION",
      "SYSTEM_ALERT_WINDOW",
      "WAKE_LOCK",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", lang: "es-MX", favicon: "./assets/images/favicon.png" },
  experiments: { baseUrl: "/app" },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 160, backgroundColor: "#f6f7f9" },
    ],
    ["expo-localization", { supportedLocales: ["es", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: locationReason.es,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey, iosGoogleMapsApiKey: googleMapsKey }],
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    "@config-plugins/react-native-blob-util",
    "@config-plugins/react-native-pdf",
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey), sentryDsn: process.env.SENTRY_DSN },
};

export default config;
