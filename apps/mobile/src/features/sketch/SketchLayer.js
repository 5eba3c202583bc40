import { useInstanceState } from "../../runtime/index.js";
import { getMapCamera, useMapTone, useMapView, Z_INDEX } from "../map/index.js";
import { useFormatters } from "../preferences/index.js";
import { ImageMarker, ScenePrimitives } from "../scene/index.js";
import { MARKER_IMAGES } from "./generated/marker-images.js";
import { findSketchCrossing, isPreviewingCrosshair } from "./sketch-preview.js";
import {
  drawLegLabels,
  drawSketchShape,
  getLeadingVertex,
} from "./sketch-scene.js";
import { VertexHandles } from "./VertexHandles.js";

/** A sketch on the map. `onChange` takes a function from the current sketch to the next. */
export function SketchLayer({ sketch, onChange, labelsEveryLeg }) {
  const crossing = findSketchCrossing(sketch);

  return (
    <>
      <SketchShape sketch={sketch} />
      <LegLabels sketch={sketch} labelsEveryLeg={labelsEveryLeg} />
      <VertexHandles sketch={sketch} onChange={onChange} />
      {crossing && (
        <ImageMarker
          image={MARKER_IMAGES.crossing}
          lat={crossing[1]}
          lon={crossing[0]}
          zIndex={Z_INDEX.tool}
        />
      )}
    </>
  );
}

function SketchShape({ sketch }) {
  const tone = useMapTone();
  const centre = useInstanceState(getMapCamera, ({ liveCamera }) =>
    isPreviewingCrosshair(sketch) ? liveCamera.centre : null,
  );
  const crosshair = centre && [centre.lon, centre.lat];

  return (
    <ScenePrimitives
      scene={drawSketchShape(sketch, crosshair, tone)}
      zIndex={Z_INDEX.tool}
    />
  );
}

/** Labels are costly to redraw, so they follow the camera only when it rests. */
function LegLabels({ sketch, labelsEveryLeg }) {
  const view = useMapView();
  const { formatDistance } = useFormatters();
  const { type, vertices } = sketch;

  const legs =
    labelsEveryLeg || type === "circle"
      ? vertices.slice(1).map((vertex, index) => [vertices[index], vertex])
      : [];
  if (isPreviewingCrosshair(sketch)) {
    legs.push([getLeadingVertex(sketch), [view.centre.lon, view.centre.lat]]);
  } else if (type === "polygon" && legs.length > 1) {
    legs.push([vertices.at(-1), vertices[0]]);
  }

  return (
    <ScenePrimitives
      scene={{ labels: drawLegLabels(legs, view, formatDistance) }}
      zIndex={Z_INDEX.tool}
    />
  );
}
