import type { Pin } from "@gas-delivery/domain/geo";
import { Platform } from "react-native";

/** Driving directions in the device's own map app. Both addresses fall back to a web page without the app. */
export const directionsLink = ({ lat, lng }: Pin): string =>
  Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving`;
