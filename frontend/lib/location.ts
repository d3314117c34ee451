import type { Pin } from "@gas-delivery/domain/geo";
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

export type Fix = { status: "found"; pin: Pin; accuracyM: number | null };
export type LocationAnswer = Fix | { status: "denied" | "unavailable" };

const PATIENCE_MS = 20_000;
// Unless told an age, the web's module accepts a position remembered from anywhere, however old.
const FRESH_AND_EXACT = { accuracy: Accuracy.High, maximumAge: 0 };

/** Asks for permission and reads the position once. It never rejects, and gives up on a silent GPS. */
export async function readLocation(): Promise<LocationAnswer> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== "granted") return { status: "denied" };
    const { coords } = await Promise.race([
      getCurrentPositionAsync(FRESH_AND_EXACT),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, PATIENCE_MS))),
    ]);
    return {
      status: "found",
      pin: { lat: coords.latitude, lng: coords.longitude },
      accuracyM: coords.accuracy,
    };
  } catch {
    return { status: "unavailable" };
  } finally {
    clearTimeout(timer);
  }
}
