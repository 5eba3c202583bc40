import {
  formatGridDistance,
  getCellCorners,
} from "@flankline/core/coordinates";
import { lightColors } from "@flankline/core/design";
import { buildPillLabel } from "@flankline/core/scene";
import { useInstanceState, useServices } from "../../runtime/index.js";
import {
  useActivePanel,
  useMapLongPress,
  useMapTone,
  usePanels,
  Z_INDEX,
} from "../map/index.js";
import { MapChildren, ScenePrimitives } from "../scene/index.js";
import { PinMarker } from "./PinMarker.js";
import { getPinIdentifier, getPinStore } from "./pins.js";
import { useStrings } from "./strings.js";

// Other panels can hold unsaved work, which a stray long press must not replace.
const REPLACEABLE_PANEL_NAMES = ["position", "pdfSheet"];
const LABEL_OFFSET_PT = 20;

const { colorAccent, colorOnDark, colorPrimary } = lightColors;

/** The temporary pins on the home map. It also opens the position of a long press. */
export function SearchLayer() {
  const { haptics } = useServices();
  const { openPanel } = usePanels();
  const activePanel = useActivePanel();
  const { candidates, selectedCandidate } = useInstanceState(getPinStore);

  useMapLongPress(({ position }) => {
    if (activePanel && !REPLACEABLE_PANEL_NAMES.includes(activePanel.name))
      return false;
    haptics.playHaptic("impact");
    openPanel("position", position);
    return true;
  });

  return (
    <>
      {selectedCandidate?.precisionM && (
        <PrecisionSquare candidate={selectedCandidate} />
      )}
      <MapChildren>
        {candidates.map((candidate, index) => (
          <PinMarker
            key={`${index}/${candidate === selectedCandidate}`}
            identifier={getPinIdentifier(index)}
            position={candidate}
            label={candidate.text}
            isSelected={candidate === selectedCandidate}
          />
        ))}
      </MapChildren>
    </>
  );
}

function PrecisionSquare({ candidate }) {
  const t = useStrings();
  const tone = useMapTone();
  const corners = getCellCorners(candidate);
  const ring = [...corners, corners[0]].map(({ lat, lon }) => [lon, lat]);
  const outlineColour = tone === "dark" ? colorAccent : colorPrimary;

  const scene = {
    polygons: [
      {
        key: "square",
        rings: [ring],
        fillColour: colorAccent,
        fillOpacity: 0.45,
      },
    ],
    polylines: [
      {
        key: "square",
        coordinates: ring,
        colour: outlineColour,
        opacity: 1,
        widthPt: 2,
        dashPt: [6, 4],
        zIndex: 1,
      },
    ],
    labels: [
      buildPillLabel({
        key: "square",
        text: t("square", { size: formatGridDistance(candidate.precisionM) }),
        coordinate: [candidate.lon, Math.min(...corners.map(({ lat }) => lat))],
        offsetYPt: LABEL_OFFSET_PT,
        colour: colorOnDark,
        backgroundColour: colorPrimary,
      }),
    ],
  };
  return <ScenePrimitives scene={scene} zIndex={Z_INDEX.tool} />;
}
