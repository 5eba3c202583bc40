import {
  formatGridDistance,
  preventFigureWrapping,
} from "@flankline/core/coordinates";
import { measureBearingDeg } from "@flankline/core/measurement";
import { useMemo } from "react";
import { Subtitle } from "../../../ui/index.js";
import { useNorthReference } from "../../heading/index.js";
import { MapSheet } from "../../map/index.js";
import { usePosition } from "../../position/index.js";
import { useFormatters } from "../../preferences/index.js";
import { usePins } from "../pins.js";
import { useStrings } from "../strings.js";
import { FormatList } from "./FormatList.js";
import { PinActions, ShareButton } from "./PositionActions.js";

/**
 * A temporary pin and its sheet: distance, bearing, every format and what can be done with it.
 *
 * @param {object} props
 * @param {{ lat: number, lon: number, text: string, name?: string, precisionM?: number }} props.position Memoised.
 * @param {import("../query/search-origins.js").Origin} [props.origin] Measured from when there is no fix.
 */
export function PinSheet({ position, gridSystem, origin, children }) {
  const t = useStrings();
  const { precisionM } = position;
  const squareHeading =
    precisionM > 1 &&
    t("result.centreOfSquare", { size: formatGridDistance(precisionM) });

  usePins(
    useMemo(() => [position], [position]),
    position,
  );

  return (
    <MapSheet
      title={position.name ?? preventFigureWrapping(position.text)}
      subtitle={<PinOffset position={position} origin={origin} />}
      maxHeightFraction={0.68}
      footer={<PinActions position={position} />}
    >
      {children}
      <FormatList position={position} gridSystem={gridSystem} />
      <ShareButton
        small
        variant="outline"
        position={position}
        heading={position.name ?? squareHeading}
      />
    </MapSheet>
  );
}

function PinOffset({ position, origin }) {
  const t = useStrings();
  const { fix } = usePosition();
  const { formatOffset } = useFormatters();
  const { describeBearing } = useNorthReference();
  const from = fix ?? (origin?.source === "centre" ? origin : null);
  if (!from) return null;

  const offset = t(fix ? "offset.user" : "offset.centre", {
    offset: formatOffset(from, position),
  });
  return (
    <Subtitle>
      {t("bearing", {
        offset,
        bearing: describeBearing(measureBearingDeg(from, position), from),
      })}
    </Subtitle>
  );
}
