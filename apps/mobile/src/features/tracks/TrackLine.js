import { darkColors, lightColors } from "@flankline/core/design";
import { memo } from "react";
import { useServices } from "../../runtime/index.js";
import { Z_INDEX } from "../map/index.js";
import { MapChildren } from "../scene/index.js";

const LINE_WIDTH_PT = 4;
const CASING_WIDTH_PT = 7;
const COLORS_BY_TONE = {
  light: { line: lightColors.colorLocation, casing: lightColors.colorSurface },
  dark: {
    line: darkColors.colorLocationOnReadout,
    casing: darkColors.colorBackground,
  },
};

/** A track's line parts as map children, on ground that is `"light"` or `"dark"`. */
export function TrackLine({ parts, tone }) {
  return (
    <MapChildren reservedCount={2 * parts.length}>
      {parts.map(
        (part, index) =>
          part.points.length > 1 && (
            <LinePart key={index} part={part} tone={tone} />
          ),
      )}
    </MapChildren>
  );
}

const LinePart = memo(function LinePart({ part, tone }) {
  const { Polyline } = useServices().mapComponents;
  const colors = COLORS_BY_TONE[tone];
  const coordinates = part.points.map((point) => ({
    latitude: point.smoothedLat,
    longitude: point.smoothedLon,
  }));

  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={colors.casing}
        strokeWidth={CASING_WIDTH_PT}
        zIndex={Z_INDEX.track}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={colors.line}
        strokeWidth={LINE_WIDTH_PT}
        zIndex={Z_INDEX.track + 1}
      />
    </>
  );
});
