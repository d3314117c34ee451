import type { Pin } from "@gas-delivery/domain/geo";
import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import MapView, { type LatLng, Marker, Polygon, PROVIDER_GOOGLE, type Region } from "react-native-maps";

import { layout } from "@/components/ui/layout";
import { colors } from "@/constants/colors";
import { type Camera, KM_PER_DEGREE, ringsOf, SPAN_KM } from "@/lib/map/geometry";
import { settings } from "@/lib/settings";

import { zoneLook } from "./MapMarks";
import type { MapProps } from "./mapProps";

const toLatLng = ({ lat, lng }: Pin): LatLng => ({ latitude: lat, longitude: lng });
const pinOf = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): Pin => ({
  lat: coordinate.latitude,
  lng: coordinate.longitude,
});

function regionOf({ center, spanKm = SPAN_KM.town }: Camera): Region {
  const degrees = spanKm / KM_PER_DEGREE;
  return { ...toLatLng(center), latitudeDelta: degrees, longitudeDelta: degrees };
}

/** The phone's own map: Google's where the build has a key, and otherwise Apple's. */
export function StreetMap({
  label,
  zones,
  camera,
  pin,
  tentative,
  stations,
  onPlace,
  onDrag,
  onZoom,
}: MapProps) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [initialRegion] = useState(() => regionOf(camera));

  useEffect(() => {
    if (!ready) return;
    if (camera.spanKm) map.current?.animateToRegion(regionOf(camera));
    else map.current?.animateCamera({ center: toLatLng(camera.center) });
  }, [camera, ready]);

  const outlines = useMemo(
    () =>
      zones.flatMap((zone) =>
        ringsOf(zone).map(([outer = [], ...holes], part) => (
          <Polygon
            key={`${zone.id}/${part}`}
            coordinates={outer.map(toLatLng)}
            holes={holes.map((hole) => hole.map(toLatLng))}
            strokeColor={zoneLook.stroke}
            strokeWidth={zoneLook.width}
            fillColor={zoneLook.fill}
          />
        )),
      ),
    [zones],
  );

  return (
    <View accessible role="img" aria-label={label} style={layout.fill}>
      <MapView
        ref={map}
        testID="street-map"
        provider={settings.hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined}
        initialRegion={initialRegion}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={({ latitudeDelta }) => onZoom?.(latitudeDelta * KM_PER_DEGREE)}
        onPress={(event) => event.nativeEvent.action !== "marker-press" && onPlace?.(pinOf(event))}
        // Google's map keeps a tap on a shop or a school for itself.
        onPoiClick={(event) => onPlace?.(pinOf(event))}
        style={layout.fill}
      >
        {outlines}
        {stations?.map((station) => (
          <Marker
            key={station.id}
            coordinate={toLatLng(station)}
            title={station.name}
            pinColor={colors.brand}
          />
        ))}
        {pin && (
          <Marker
            testID="map-pin"
            coordinate={toLatLng(pin)}
            opacity={tentative ? 0.5 : 1}
            draggable={Boolean(onPlace)}
            onDrag={(event) => onDrag?.(pinOf(event))}
            onDragEnd={(event) => onPlace?.(pinOf(event))}
          />
        )}
      </MapView>
    </View>
  );
}
