import maplibre from "maplibre-gl";
import { useContext, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { buildCoordinateEvent, MapContext } from "./map-context.js";

const DEFAULT_ANCHOR = { x: 0.5, y: 1 };

function createMarker() {
  const element = document.createElement("div");
  Object.assign(element.style, { width: 0, height: 0 });
  element.setAttribute("role", "presentation");
  element.setAttribute("aria-label", "");
  return new maplibre.Marker({ element, subpixelPositioning: true }).setLngLat([
    0, 0,
  ]);
}

/**
 * Stands in for Marker. As on a phone, it takes the tap from the map, Android has no `icon`, and
 * iOS centres the map on a tapped marker.
 */
export function Marker({
  coordinate,
  anchor = DEFAULT_ANCHOR,
  image,
  icon,
  rotation = 0,
  flat,
  opacity = 1,
  zIndex = 0,
  draggable = false,
  children,
  ...props
}) {
  const { map, platform, pressMarker } = useContext(MapContext);
  const [marker] = useState(createMarker);
  const { latitude, longitude } = coordinate;
  const source = image ?? (platform === "ios" ? icon : undefined);
  const isTappable = platform === "android" || props.tappable !== false;

  const reportDrag = useEffectEvent((handlerName) =>
    props[handlerName]?.(buildCoordinateEvent(marker.getLngLat())),
  );
  const reportPress = useEffectEvent((clickEvent) => {
    clickEvent.stopPropagation();
    const pressEvent = buildCoordinateEvent(marker.getLngLat(), {
      action: "marker-press",
      id: props.identifier,
    });
    if (platform === "ios") map.easeTo({ center: marker.getLngLat() });
    props.onPress?.(pressEvent);
    pressMarker(pressEvent, { bubbles: !props.stopPropagation });
  });

  useEffect(() => {
    marker
      .addTo(map)
      .getElement()
      .addEventListener("click", (clickEvent) => reportPress(clickEvent));
    marker.on("dragstart", () => reportDrag("onDragStart"));
    marker.on("drag", () => reportDrag("onDrag"));
    marker.on("dragend", () => reportDrag("onDragEnd"));
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([longitude, latitude]);
  }, [marker, latitude, longitude]);

  useEffect(() => {
    marker
      .setRotation(rotation)
      .setRotationAlignment(flat ? "map" : "viewport")
      .setDraggable(draggable);
    marker.getElement().style.setProperty("z-index", Math.round(zIndex));
  }, [marker, rotation, flat, draggable, zIndex]);

  const contentStyle = {
    display: "flex",
    width: "max-content",
    opacity,
    transform: `translate(${-anchor.x * 100}%, ${-anchor.y * 100}%)`,
    // MapLibre suppresses the click after a drag through the parent's pointer-events.
    pointerEvents: isTappable ? "inherit" : "none",
  };

  return createPortal(
    <div
      data-testid={props.testID}
      aria-label={props.accessibilityLabel}
      style={contentStyle}
    >
      {source ? (
        <img
          alt=""
          draggable={false}
          src={source.uri}
          width={source.width}
          height={source.height}
        />
      ) : (
        children
      )}
    </div>,
    marker.getElement(),
  );
}
