import { Platform } from "react-native";

import { settings } from "@/lib/settings";

/** The web loads no tiles, and Android's map crashes without a Google key. iOS has Apple's map to fall back on. */
export const mapHasStreets = () =>
  Platform.OS === "ios" || (Platform.OS === "android" && settings.hasGoogleMapsKey);
