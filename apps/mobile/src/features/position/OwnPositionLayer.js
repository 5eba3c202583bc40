import { useServices } from "../../runtime/index.js";
import { useTheme } from "../../ui/index.js";
import { convertPositionToLatLng, useMapTone, Z_INDEX } from "../map/index.js";
import { ImageMarker } from "../scene/index.js";
import { MARKER_IMAGES } from "./generated/marker-images.js";
import { usePosition } from "./use-position.js";

/** The user's position on the map, with its accuracy and, if known, `headingDeg` from true north. */
export function OwnPositionLayer({ headingDeg = null }) {
  const { Circle } = useServices().mapComponents;
  const theme = useTheme();
  const tone = useMapTone();
  const { status, fix, lastFix } = usePosition();
  if (!lastFix || status === "denied") return null;

  const currentImageName = headingDeg === null ? tone : `${tone}-heading`;

  return (
    <>
      {fix && (
        <Circle
          center={convertPositionToLatLng(fix)}
          radius={fix.acc}
          fillColor={`${theme.colorLocation}1F`}
          strokeColor={`${theme.colorLocation}66`}
          strokeWidth={1}
          zIndex={Z_INDEX.ownPosition}
        />
      )}
      <ImageMarker
        image={MARKER_IMAGES[fix ? currentImageName : "stale"]}
        lat={lastFix.lat}
        lon={lastFix.lon}
        rotationDeg={headingDeg ?? 0}
        zIndex={Z_INDEX.ownPosition}
      />
    </>
  );
}
