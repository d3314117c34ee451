import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { fontAssets } from "@/constants/fontAssets";
import { watchConnection } from "@/lib/connection";
import { loadLanguage } from "@/lib/i18n";
import { loadSession } from "@/lib/stores/session";

/** Reads what the device has saved and starts watching the connection. True once the first screen can be drawn. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadSession(), loadLanguage()]).then(() => setRestored(true));
    return watchConnection();
  }, []);

  // Browsers swap the font in when it arrives; phones would keep the wrong one.
  return restored && (fontsLoaded || fontError !== null || Platform.OS === "web");
}
