import { Z_INDEX } from "../map/index.js";
import { MARKER_IMAGES } from "./generated/marker-images.js";
import { ImageMarker } from "./ImageMarker.js";
import { LabelMarker } from "./LabelMarker.js";
import { MapChildren } from "./MapChildren.js";
import { ScenePolygon, ScenePolyline } from "./SceneShapes.js";

// Text sits under the symbols, so that a tap on both goes to the symbol.
const TEXT_Z_INDEX = 1;
const PILL_Z_INDEX = 3;

/** Draws scene primitives as children of the map, one native child each. `reservedCount` goes to `MapChildren`. */
export function ScenePrimitives({
  scene,
  zIndex = Z_INDEX.item,
  reservedCount,
}) {
  const { polygons = [], polylines = [], markers = [], labels = [] } = scene;

  return (
    <MapChildren reservedCount={reservedCount}>
      {polygons.map((polygon) => (
        <ScenePolygon key={polygon.key} polygon={polygon} zIndex={zIndex} />
      ))}
      {polylines.map((polyline) => (
        <ScenePolyline key={polyline.key} polyline={polyline} zIndex={zIndex} />
      ))}
      {markers.map((marker) => (
        <ImageMarker
          key={marker.key}
          identifier={marker.key}
          accessibilityLabel={marker.description}
          image={MARKER_IMAGES[marker.markerId]}
          lat={marker.coordinate[1]}
          lon={marker.coordinate[0]}
          rotationDeg={marker.rotationDeg}
          tappable={!marker.isStamp}
          zIndex={zIndex + (marker.zIndex ?? 0)}
        />
      ))}
      {labels.map((label) => (
        <LabelMarker
          key={label.key}
          label={label}
          zIndex={
            zIndex + (label.backgroundColour ? PILL_Z_INDEX : TEXT_Z_INDEX)
          }
        />
      ))}
    </MapChildren>
  );
}
