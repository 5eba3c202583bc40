import { useMemo } from "react";
import { useMapItems } from "../map-data/index.js";
import { matchItemNames } from "./item-search.js";

const MAX_MATCH_COUNT = 5;

/** Returns the first few items of the current map whose name matches `query`. */
export function useItemMatches(query) {
  const items = useMapItems();
  return useMemo(
    () => matchItemNames(items, query, MAX_MATCH_COUNT),
    [items, query],
  );
}
