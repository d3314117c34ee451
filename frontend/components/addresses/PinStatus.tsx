import { zoneAt } from "@gas-delivery/domain/coverage";
import { distanceKm, nearestFirst, type Pin } from "@gas-delivery/domain/geo";
import type { CoveredArea, Zone } from "@gas-delivery/domain/schemas/zone";
import type { TFunction } from "i18next";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { compassPoint, formatDistance, offsetFrom } from "@/lib/map/geometry";
import { mapHasStreets } from "@/lib/map/streets";

interface PinStatusProps {
  /** Null while the pin on the map is only a suggestion. */
  pin: Pin | null;
  /** The place that the customer chose; absent when the phone's location was used. */
  landmark: CoveredArea | undefined;
  /** Undefined until they have loaded. */
  zones: readonly Zone[] | undefined;
  missing: boolean;
  onContact?: () => void;
}

type Words = TFunction<"addresses">;
type Status = ComponentProps<typeof Notice>;

const SAME_SPOT_KM = 0.01;

/** Says what the pin still needs or, once it is placed, whether it is covered and where it stands. */
export function PinStatus(props: PinStatusProps) {
  const { t } = useTranslation("addresses");
  const status = props.pin ? placedStatus(t, props.pin, props) : pendingStatus(t, props);
  useAnnouncement(status.tone === "danger" ? undefined : `${status.title}. ${status.message}`);
  return <Notice {...status} />;
}

function pendingStatus(t: Words, { landmark, missing }: PinStatusProps): Status {
  const look = { tone: missing ? "danger" : "info", icon: "map-marker-outline" } as const;
  if (!landmark) return { ...look, title: t("pin.notPlaced"), message: t("pin.rough") };
  return {
    ...look,
    title: t("pin.markIn", { place: landmark.name }),
    message: t(mapHasStreets() ? "pin.howToPlace" : "pin.howToPlaceRoughly"),
  };
}

function placedStatus(t: Words, pin: Pin, { zones, landmark, onContact }: PinStatusProps): Status {
  if (!zones) return { icon: "map-marker", title: t("pin.unchecked"), message: t("pin.uncheckedDetail") };
  const zone = zoneAt(pin, zones);
  if (zone)
    return { tone: "good", title: t("pin.inside", { zone: zone.name }), message: whereabouts(t, pin, zone) };

  const [nearest] = nearestFirst(landmark ? [landmark, ...zones] : zones, pin, ({ center }) => center);
  return {
    tone: "warning",
    icon: "map-marker-off-outline",
    title: t("uncovered"),
    message: [nearest && whereabouts(t, pin, nearest), t("pin.outsideDetail")].filter(Boolean).join(" "),
    action: onContact && { label: t("pin.channels"), icon: "phone-outline", onPress: onContact },
  };
}

/** The pin's place in words, for a map with no streets and for people who can't see it. */
function whereabouts(t: Words, pin: Pin, { name: place, center }: CoveredArea): string {
  const km = distanceKm(center, pin);
  if (km < SAME_SPOT_KM) return t("pin.atCenter", { place });
  const direction = t(`pin.direction.${compassPoint(offsetFrom(center, pin))}`);
  return t("pin.offset", { distance: formatDistance(km), direction, place });
}
