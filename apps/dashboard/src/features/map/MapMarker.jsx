import { use, useEffect, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import { MapContext } from "./map-context.js";
import { MapLibreMarker } from "./maplibre.js";

function createMarker(anchor) {
  const element = document.createElement("div");
  // The sidebar lists the same things, with more detail, for assistive technology.
  element.ariaHidden = "true";
  return new MapLibreMarker({ element, anchor });
}

/** Pins HTML to a position. Use a SceneLayer for more than a few dozen. */
export function MapMarker({
  position: { lat, lon },
  anchor = "center",
  onClick,
  children,
}) {
  const { map } = use(MapContext);
  const [marker] = useState(() => createMarker(anchor));

  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]);
  }, [marker, lat, lon]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [marker, map]);

  // A React handler would run only after the map had taken the click as its own.
  useEffect(() => {
    function handleClick(event) {
      event.stopPropagation();
      onClick?.();
    }
    marker.getElement().addEventListener("click", handleClick);
    return () => marker.getElement().removeEventListener("click", handleClick);
  }, [marker, onClick]);

  return createPortal(children, marker.getElement());
}
