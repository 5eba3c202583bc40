import {
  measureBearingDeg,
  measureGeometry,
} from "@flankline/core/measurement";
import {
  findNearestItemPosition,
  isItemSelfCrossing,
} from "@flankline/core/scene";
import { getItemSymbol } from "@flankline/core/symbols";
import { formatBearing } from "@flankline/core/units";
import { useMemo } from "react";
import { Banner, StatGroup } from "../../ui/index.js";
import { useNorthReference } from "../heading/index.js";
import { usePosition } from "../position/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";

/** An item's measurements and, while there is a GPS fix, the way to its nearest part. */
export function ItemStats({ item }) {
  const t = useStrings();
  const { fix } = usePosition();
  const { describeBearing } = useNorthReference();
  const { formatArea, formatDistance, formatOffset } = useFormatters();
  const { lengthM, radiusM, areaM2, perimeterM } = useMemo(
    () => measureGeometry(item),
    [item],
  );
  const isCrossed = useMemo(() => isItemSelfCrossing(item), [item]);

  const nearest = useMemo(
    () => fix && findNearestItemPosition(item, fix),
    [item, fix],
  );
  const isPoint = item.type === "point" || item.type === "label";
  const hasDirection =
    getItemSymbol(item)?.isRotatable && item.rotationDeg !== null;
  const stats = [
    lengthM && { label: t("stats.lengthM"), value: formatDistance(lengthM) },
    radiusM && { label: t("stats.radiusM"), value: formatDistance(radiusM) },
    areaM2 &&
      !isCrossed && { label: t("stats.areaM2"), value: formatArea(areaM2) },
    perimeterM && {
      label: t("stats.perimeterM"),
      value: formatDistance(perimeterM),
    },
    hasDirection && {
      label: t("stats.direction"),
      value: t("bearing", { bearing: formatBearing(item.rotationDeg) }),
    },
    fix && {
      label: t(isPoint ? "stats.fromYou" : "stats.nearest"),
      value: formatOffset(fix, nearest),
    },
    fix &&
      isPoint && {
        label: t("stats.bearing"),
        value: describeBearing(measureBearingDeg(fix, nearest), fix),
      },
  ].filter(Boolean);

  return (
    <>
      {stats.length > 0 && <StatGroup stats={stats} />}
      {isCrossed && (
        <Banner title={t("crossing.title")} message={t("crossing.message")} />
      )}
    </>
  );
}
