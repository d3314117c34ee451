import type { Pin } from "@gas-delivery/domain/geo";
import { divIcon, type Map as LeafletMap, marker } from "leaflet";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

import type { MarkBox } from "./MapMarks";

interface LeafletMarkProps {
  map: LeafletMap;
  at: Pin;
  box: MarkBox;
  /** Marks with a higher number are drawn over the others. */
  layer?: number;
  /** Given when the mark is first drawn, it can be dragged. */
  onDrop?: (pin: Pin) => void;
  onDrag?: (pin: Pin) => void;
  children: ReactNode;
}

/** A Leaflet marker whose content React draws, so that a name is never read as HTML. */
export function LeafletMark({ map, at, box, layer = 0, onDrop, onDrag, children }: LeafletMarkProps) {
  const [{ mark, content }] = useState(() => {
    const html = document.createElement("div");
    html.style.display = "grid";
    const icon = divIcon({
      html,
      className: "",
      iconSize: [box.width, box.height],
      iconAnchor: [box.x, box.y],
    });
    const draggable = Boolean(onDrop);
    const options = { icon, draggable, interactive: draggable, autoPan: true, keyboard: false };
    return {
      content: html,
      mark: marker(at, { ...options, autoPanPadding: [16, 16], zIndexOffset: layer * 1000 }),
    };
  });

  const dragged = useEffectEvent(() => onDrag?.(mark.getLatLng().wrap()));
  const dropped = useEffectEvent(() => onDrop?.(mark.getLatLng().wrap()));
  useEffect(() => {
    const handlers = { drag: () => dragged(), dragend: () => dropped() };
    mark.on(handlers).addTo(map);
    return () => void mark.off(handlers).remove();
  }, [map, mark]);
  useEffect(() => void mark.setLatLng([at.lat, at.lng]), [mark, at.lat, at.lng]);

  return createPortal(children, content);
}
