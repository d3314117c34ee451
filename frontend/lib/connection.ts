import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { probeServer } from "./api/health";
import { serverUrl } from "./host";
import { isOnline, setOnline, useConnectionStore } from "./stores/connection";

const PROBE_INTERVAL_MS = 3_000;

// Left alone, NetInfo would ask a Google host.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: "GET",
  reachabilityTest: async (response) => response.ok,
  shouldFetchWiFiSSID: false,
});

onlineManager.setEventListener((report) => {
  report(isOnline());
  return useConnectionStore.subscribe(({ online }) => report(online));
});

/**
 * Keeps the connection's state true. NetInfo can be wrong, so it only raises the alarm:
 * a real answer from the server is what clears it. Returns a function that stops watching.
 */
export function watchConnection(): () => void {
  let probing = false;
  async function probe() {
    if (probing) return;
    probing = true;
    await probeServer();
    probing = false;
  }

  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setOnline(false);
    else if (isInternetReachable === false || !isOnline()) void probe();
  });
  const timer = setInterval(() => {
    if (!isOnline() && focusManager.isFocused()) void probe();
  }, PROBE_INTERVAL_MS);
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active" && !isOnline()) void probe();
  });

  return () => {
    stopNetInfo();
    clearInterval(timer);
    appState.remove();
  };
}
