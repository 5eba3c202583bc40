import { findSelfCrossing } from "@flankline/core/scene";
import { isSketchFull, placeVertex } from "./sketch-model.js";

/** Beyond this, measuring the whole sketch on every camera frame would stutter. */
const MAX_LIVE_VERTEX_COUNT = 500;

// The layer, the readout and the warning all ask about the same vertices.
const crossingsByVertices = new WeakMap();

/** Tests whether the crosshair is previewed as the sketch's next vertex. */
export function isPreviewingCrosshair(sketch) {
  const { isAiming, selectedIndex, insertAt, vertices } = sketch;
  const hasLiveVertexCount =
    vertices.length > 0 && vertices.length <= MAX_LIVE_VERTEX_COUNT;
  return (
    isAiming &&
    hasLiveVertexCount &&
    selectedIndex === null &&
    insertAt !== "nearestEdge" &&
    !isSketchFull(sketch)
  );
}

/** Returns the sketch as it would be with a vertex at the crosshair, if that is previewed. */
export function includeCrosshair(sketch, { lat, lon }) {
  return isPreviewingCrosshair(sketch)
    ? placeVertex(sketch, [lon, lat])
    : sketch;
}

/** Returns a `[lon, lat]` at which an area's outline crosses itself, or null. */
export function findSketchCrossing({ type, vertices }) {
  if (type !== "polygon" || vertices.length < 4) return null;

  if (!crossingsByVertices.has(vertices))
    crossingsByVertices.set(
      vertices,
      findSelfCrossing([...vertices, vertices[0]]),
    );
  return crossingsByVertices.get(vertices);
}
