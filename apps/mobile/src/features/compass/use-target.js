import { getItemCentre } from "@flankline/core/scene";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useCrewPositions } from "../crews/index.js";
import { useCurrentMap, useMapItem } from "../map-data/index.js";
import { useStrings } from "./strings.js";

/** A link can open this route, so its parameters may be anything. */
function readPosition({ lat, lon }) {
  const position = { lat: Number(lat), lon: Number(lon) };
  const isValid =
    lat !== "" &&
    lon !== "" &&
    Math.abs(position.lat) <= 90 &&
    Math.abs(position.lon) <= 180;
  return isValid ? position : null;
}

/**
 * Returns the route's target, or null. An `itemId` or a crew's `userId` is followed as it moves,
 * and the route's `lat` and `lon` stand in if it is gone.
 *
 * @returns {{ lat: number, lon: number, name: string, item?: object, crew?: object } | null}
 */
export function useTarget() {
  const t = useStrings();
  const params = useLocalSearchParams();
  const item = useMapItem(params.itemId);
  const itemCentre = useMemo(() => item && getItemCentre(item), [item]);
  const crew = useCrewPositions(useCurrentMap().id).find(
    ({ userId }) => userId === params.userId,
  );

  const position = crew ?? itemCentre ?? readPosition(params);
  return (
    position && {
      lat: position.lat,
      lon: position.lon,
      name: params.name || t("pin"),
      item,
      crew,
    }
  );
}
