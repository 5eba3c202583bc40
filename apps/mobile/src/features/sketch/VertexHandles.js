import { useMemo } from "react";
import { useServices } from "../../runtime/index.js";
import { convertLatLngToPosition, useMapView, Z_INDEX } from "../map/index.js";
import { ImageMarker, MapChildren } from "../scene/index.js";
import { MARKER_IMAGES } from "./generated/marker-images.js";
import { moveVertex } from "./sketch-model.js";
import { getLeadingVertex, listHandleIndexes } from "./sketch-scene.js";
import { useStrings } from "./strings.js";

const IDENTIFIER_PREFIX = "vertex:";
const HANDLE_Z_INDEX = Z_INDEX.tool + 10;

/** Returns the index of the vertex whose handle was tapped, or null. */
export function getPressedVertexIndex({ markerId }) {
  return markerId?.startsWith(IDENTIFIER_PREFIX)
    ? Number(markerId.slice(IDENTIFIER_PREFIX.length))
    : null;
}

function getHandleImage(sketch, index) {
  if (index === sketch.selectedIndex) return MARKER_IMAGES["selected-vertex"];

  const isLeading =
    sketch.insertAt !== "nearestEdge" &&
    sketch.vertices[index] === getLeadingVertex(sketch);
  return MARKER_IMAGES[isLeading ? "leading-vertex" : "vertex"];
}

/** A draggable handle on each vertex in view. */
export function VertexHandles({ sketch, onChange }) {
  const t = useStrings();
  const { haptics } = useServices();
  const view = useMapView();
  const indexes = useMemo(
    () => listHandleIndexes(sketch, view),
    [sketch, view],
  );
  const topIndex = sketch.selectedIndex ?? sketch.vertices.length - 1;

  function handleDragEnd(index, { nativeEvent }) {
    const { lat, lon } = convertLatLngToPosition(nativeEvent.coordinate);
    haptics.playHaptic("impact");
    onChange((current) => moveVertex(current, index, [lon, lat]));
  }

  const handles = indexes.map((index) => (
    <ImageMarker
      key={index}
      identifier={IDENTIFIER_PREFIX + index}
      accessibilityLabel={t("vertex.label", { number: index + 1 })}
      image={getHandleImage(sketch, index)}
      lat={sketch.vertices[index][1]}
      lon={sketch.vertices[index][0]}
      zIndex={index === topIndex ? HANDLE_Z_INDEX + 1 : HANDLE_Z_INDEX}
      draggable
      onDragEnd={(dragEvent) => handleDragEnd(index, dragEvent)}
    />
  ));
  return <MapChildren>{handles}</MapChildren>;
}
