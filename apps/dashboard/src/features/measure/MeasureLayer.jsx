import { lightColors } from "@flankline/core/design";
import { useMemo } from "react";
import { SceneLayer, Z_INDEX } from "../map/index.js";

const { colorAccent, colorPrimary, colorSurface } = lightColors;

const VERTEX_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="16" height="16" viewBox="0 0 16 16">
  <circle cx="8" cy="8" r="6" fill="${colorAccent}" stroke="${colorPrimary}" stroke-width="2.5"/>
</svg>`;

/** The shape being measured, with its vertices. */
export function MeasureLayer({ positions, outline, isFilled }) {
  const scene = useMemo(
    () => ({
      polygons: isFilled
        ? [{ rings: [outline], fillColour: colorAccent, fillOpacity: 0.35 }]
        : [],
      polylines: [
        { coordinates: outline, colour: colorSurface, widthPt: 6 },
        { coordinates: outline, colour: colorPrimary, widthPt: 3 },
      ],
      markers: positions.map(({ lat, lon }) => ({
        coordinate: [lon, lat],
        svg: VERTEX_SVG,
        sizePt: 16,
      })),
    }),
    [positions, outline, isFilled],
  );

  return <SceneLayer scene={scene} zIndex={Z_INDEX.tools} />;
}
