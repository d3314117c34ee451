import type { Pin } from "@gas-delivery/domain/geo";
import { type ReactNode, useEffect, useState } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Path } from "react-native-svg";

import { layout } from "@/components/ui/layout";
import { offsetFrom, ringsOf, shifted, SPAN_KM } from "@/lib/map/geometry";

import { type MarkBox, markBoxes, PinMark, PlaceName, StationMark, zoneLook } from "./MapMarks";
import { type MapProps, namedPlaces } from "./mapProps";
import { ZoomButtons } from "./ZoomButtons";

interface Point {
  x: number;
  y: number;
}

const fingerOf = ({ nativeEvent }: GestureResponderEvent): Point => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** The zones drawn by the app itself, for Android builds that have no Google key. It zooms around the pin. */
export function OutlineMap(props: MapProps) {
  const { label, zones, camera, pin, tentative, stations, onPlace, onDrag, onZoom } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [view, setView] = useState({ camera, center: camera.center, spanKm: camera.spanKm ?? SPAN_KM.town });
  if (view.camera !== camera)
    setView({ camera, center: camera.center, spanKm: camera.spanKm ?? view.spanKm });
  useEffect(() => void onZoom?.(view.spanKm), [onZoom, view.spanKm]);
  const [drag, setDrag] = useState<{ from: Point; pin: Pin } | null>(null);

  const pointsPerKm = Math.max(1, Math.min(size.width, size.height)) / view.spanKm;
  const moved = (start: Pin, from: Point, to: Point) =>
    shifted(start, { eastKm: (to.x - from.x) / pointsPerKm, northKm: (from.y - to.y) / pointsPerKm });
  const middle = { x: size.width / 2, y: size.height / 2 };
  function pointOf(place: Pin): Point {
    const { eastKm, northKm } = offsetFrom(view.center, place);
    return { x: middle.x + eastKm * pointsPerKm, y: middle.y - northKm * pointsPerKm };
  }
  const pathOf = (ring: Pin[]) =>
    `M${ring
      .map(pointOf)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join("L")}Z`;

  function zoom(levels: number) {
    const spanKm = Math.min(SPAN_KM.country, Math.max(SPAN_KM.block, view.spanKm / 2 ** levels));
    setView({ camera, center: pin ?? view.center, spanKm });
  }

  function endDrag() {
    // A pin that was only touched is still where the app put it.
    if (drag && drag.pin !== pin) onPlace?.(drag.pin);
    setDrag(null);
  }

  const dragging: ViewProps | undefined = pin &&
    onPlace && {
      pointerEvents: "box-only",
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant(event) {
        setDrag({ from: fingerOf(event), pin });
        // Keeps the page from scrolling under the finger.
        return true;
      },
      onResponderMove(event) {
        if (!drag) return;
        const at = moved(pin, drag.from, fingerOf(event));
        setDrag({ from: drag.from, pin: at });
        onDrag?.(at);
      },
      onResponderRelease: endDrag,
      onResponderTerminate: endDrag,
    };

  return (
    <View style={layout.fill}>
      <View accessible role="img" aria-label={label} style={layout.fill}>
        <Pressable
          testID="outline-map"
          accessible={false}
          pointerEvents="box-only"
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          onPress={({ nativeEvent: { locationX: x, locationY: y } }) =>
            onPlace?.(moved(view.center, middle, { x, y }))
          }
          style={layout.fill}
        >
          <Svg width={size.width} height={size.height}>
            {zones.map((zone) => (
              <Path
                key={zone.id}
                d={ringsOf(zone).flat().map(pathOf).join("")}
                fillRule="evenodd"
                fill={zoneLook.fill}
                stroke={zoneLook.stroke}
                strokeWidth={zoneLook.width}
              />
            ))}
          </Svg>
        </Pressable>
        {namedPlaces(props).map(({ id, name, center }) => (
          <Mark key={id} at={pointOf(center)} box={markBoxes.name}>
            <PlaceName name={name} />
          </Mark>
        ))}
        {stations?.map((station) => (
          <Mark key={station.id} at={pointOf(station)} box={markBoxes.station}>
            <StationMark />
          </Mark>
        ))}
        {pin && (
          <Mark testID="map-pin" at={pointOf(drag?.pin ?? pin)} box={markBoxes.pin} {...dragging}>
            <PinMark tentative={tentative} />
          </Mark>
        )}
      </View>
      <ZoomButtons onZoom={zoom} />
    </View>
  );
}

function Mark({ at, box, ...rest }: ViewProps & { at: Point; box: MarkBox; children: ReactNode }) {
  const place = { left: at.x - box.x, top: at.y - box.y, width: box.width, height: box.height };
  return <View pointerEvents="none" {...rest} style={[styles.mark, place]} />;
}

const styles = StyleSheet.create({
  mark: { position: "absolute" },
});
