import { getItemCentre } from "@flankline/core/scene";
import { useMemo, useState } from "react";
import { useCrewPositions } from "../crews/index.js";
import { useCurrentMap, useMapItem } from "../map-data/index.js";
import { useStrings } from "./strings.js";

const parseDegrees = (text) => (/\d/.test(text) ? Number(text) : NaN);

/** A link can open this route, so its parameters may be anything. */
function readPosition({ lat, lon }) {
  const position = { lat: parseDegrees(lat), lon: parseDegrees(lon) };
  return Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180
    ? position
    : null;
}

/** Returns `position`, or the last one that `targetId` had if it now has none. */
function useLastKnownPosition(targetId, position) {
  const [last, setLast] = useState(null);
  if (!position) return last && last.targetId === targetId ? last : null;

  const { lat, lon } = position;
  if (last?.targetId !== targetId || last.lat !== lat || last.lon !== lon)
    setLast({ targetId, lat, lon });
  return position;
}

/**
 * Returns the target in route `params`, or null. An `itemId` or a crew's `userId` is followed as it moves.
 * If it leaves the map, `isMissing` is set and the target stays where it was last seen.
 *
 * @returns {{ lat: number, lon: number, name: string, item?: object, crew?: object, isMissing: boolean } | null}
 */
export function useTarget(params) {
  const t = useStrings();
  const item = useMapItem(params.itemId);
  const itemCentre = useMemo(() => item && getItemCentre(item), [item]);
  const crew = useCrewPositions(useCurrentMap().id).find(
    ({ userId }) => userId === params.userId,
  );
  const livePosition = crew ?? itemCentre;
  const lastPosition = useLastKnownPosition(
    `${params.userId}/${params.itemId}`,
    livePosition,
  );

  const position = lastPosition ?? readPosition(params);
  return (
    position && {
      lat: position.lat,
      lon: position.lon,
      name: params.name || t("pin"),
      item,
      crew,
      isMissing: Boolean(params.userId || params.itemId) && !livePosition,
    }
  );
}

/** Tests whether a target is the centre of a line or area, whose edge can be much nearer. */
export function isShapeCentre({ item }) {
  return ["line", "polygon", "circle"].includes(item?.type);
}
