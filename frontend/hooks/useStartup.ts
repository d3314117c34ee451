import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { fontAssets } from "@/constants/fontAssets";
import { watchConnection } from "@/lib/connection";
import { reportError } from "@/lib/crashReports";
import { loadLanguage } from "@/lib/i18n";
import { loadSession, useSessionStore } from "@/lib/stores/session";

export const restoreSession = () => loadSession().catch(reportError);

/** Reads what the device has saved and starts watching the connection. `locked` means that the keychain did not answer. */
export function useStartup(): "starting" | "locked" | "ready" {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [tried, setTried] = useState(false);
  const sessionKnown = useSessionStore((state) => state.storage !== null);

  useEffect(() => {
    void Promise.allSettled([restoreSession(), loadLanguage()]).then(() => setTried(true));
    return watchConnection();
  }, []);

  // Browsers swap the font in when it arrives; phones would keep the wrong one.
  if (!tried || !(fontsLoaded || fontError !== null || Platform.OS === "web")) return "starting";
  return sessionKnown ? "ready" : "locked";
}
