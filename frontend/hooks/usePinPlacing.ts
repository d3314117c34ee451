import type { Pin } from "@gas-delivery/domain/geo";
import type { PinSource } from "@gas-delivery/domain/schemas/address";
import type { CoveredArea, Zone } from "@gas-delivery/domain/schemas/zone";
import { useMemo, useRef, useState } from "react";

import type { PlacedPin } from "@/lib/addressForm";
import { type Camera, framingZones, type Offset, shifted, SPAN_KM } from "@/lib/map/geometry";
import { mapHasStreets } from "@/lib/map/streets";

import { useDeviceLocation } from "./useDeviceLocation";

/** Beyond this a fix names a neighborhood, not a house, as when the phone shares only an approximate location. */
const ROUGH_FIX_KM = 0.15;
/** From further out a map shows no street to go by. */
const STREETS_VISIBLE_KM = 2;
/** From further out a bare outline is too small to tell inside from outside. */
const OUTLINE_VISIBLE_KM = 150;
const CLOSER_BY = 8;

interface PinPlacingOptions {
  placed: PlacedPin | null;
  onChange: (pin: PlacedPin | null) => void;
  zones: readonly Zone[] | undefined;
}

/** The ways to get a pin on the map, and how far each can be trusted. */
export function usePinPlacing({ placed, onChange, zones }: PinPlacingOptions) {
  const { location, locate, forget } = useDeviceLocation();
  const closeSpanKm = mapHasStreets() ? SPAN_KM.block : SPAN_KM.town;
  // A spot that the app suggested. It becomes the address's pin only once the customer confirms or moves it.
  const [proposal, setProposal] = useState<Pin>();
  const [chosenArea, setChosenArea] = useState<CoveredArea>();
  const [aimed, aim] = useState<Camera | null>(placed && { center: placed, spanKm: closeSpanKm });
  const overview = useMemo(() => framingZones(zones ?? []), [zones]);
  const shownSpanKm = useRef(aimed?.spanKm ?? Infinity);
  const pin = placed ?? proposal;

  function settle({ lat, lng }: Pin, pinSource: PinSource) {
    forget();
    setProposal(undefined);
    onChange({ lat, lng, pinSource });
  }

  function placeByHand(at: Pin) {
    settle(at, mapHasStreets() && shownSpanKm.current <= STREETS_VISIBLE_KM ? "map" : "outline");
  }

  function propose(spot: Pin) {
    onChange(null);
    setProposal(spot);
  }

  function lookAt(camera: Required<Camera>, area?: CoveredArea) {
    shownSpanKm.current = camera.spanKm;
    aim(camera);
    setChosenArea(area);
  }

  return {
    pin,
    proposal,
    chosenArea,
    camera: aimed ?? overview,
    locationStatus: location.status,
    onZoom: (spanKm: number) => void (shownSpanKm.current = spanKm),

    /** Resolves to whether the phone was found. */
    async placeAtPhone() {
      const fix = await locate();
      if (!fix) return false;
      const doubtKm = (fix.accuracyM ?? 0) / 1000;
      lookAt({ center: fix.pin, spanKm: Math.max(closeSpanKm, 2 * doubtKm) });
      if (doubtKm > ROUGH_FIX_KM) propose(fix.pin);
      else settle(fix.pin, "gps");
      return true;
    },

    jumpTo(area: CoveredArea) {
      forget();
      const zone = zones?.find(({ id }) => id === area.id);
      lookAt(zone ? framingZones([zone]) : { center: area.center, spanKm: SPAN_KM.town }, { ...area });
      propose(area.center);
    },

    /** A tap or a drag. From far out it also moves in, so that the next one can be exact. */
    placeAt(at: Pin) {
      placeByHand(at);
      const spanKm = shownSpanKm.current;
      if (spanKm > OUTLINE_VISIBLE_KM) aim({ center: at, spanKm: 2 * SPAN_KM.town });
      else if (mapHasStreets() && spanKm > STREETS_VISIBLE_KM)
        aim({ center: at, spanKm: Math.max(SPAN_KM.block, spanKm / CLOSER_BY) });
    },

    nudge(offset: Offset) {
      if (!pin) return;
      const moved = shifted(pin, offset);
      placeByHand(moved);
      aim({ center: moved });
    },

    /** Vouches for the area, not for the house. */
    confirm: () => pin && settle(pin, "outline"),
  };
}
