import { Z_INDEX } from "../map/index.js";
import { ImageMarker } from "../scene/index.js";
import { MARKER_IMAGES } from "./generated/marker-images.js";
import { PIN_ANCHOR } from "./marker-svgs.js";

/** A temporary pin at a `{ lat, lon }`. */
export function PinMarker({ identifier, position, label, isSelected }) {
  return (
    <ImageMarker
      identifier={identifier}
      testID={identifier}
      accessibilityLabel={label}
      image={MARKER_IMAGES[isSelected ? "selected" : "unselected"]}
      lat={position.lat}
      lon={position.lon}
      anchor={PIN_ANCHOR}
      zIndex={Z_INDEX.tool + (isSelected ? 11 : 10)}
    />
  );
}
