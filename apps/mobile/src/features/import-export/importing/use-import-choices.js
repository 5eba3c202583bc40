import { groupItemsByLayer } from "@flankline/core/format-catalog";
import { useMemo, useState } from "react";
import { useCurrentMap, useMaps } from "../../map-data/index.js";
import { usePlan } from "../../session/index.js";

/** Holds which layers of a file go to which map, and whether that map has room for them. */
export function useImportChoices(allItems) {
  const { isPro, limits } = usePlan();
  const editableMaps = useMaps().filter(
    (map) => map.canEdit && map.isDownloaded,
  );
  const [chosenMapId, setMapId] = useState(useCurrentMap().id);
  const [excludedLayerNames, setExcludedLayerNames] = useState([]);

  const layers = useMemo(() => groupItemsByLayer(allItems), [allItems]);
  const items = useMemo(
    () =>
      allItems.filter((item) => !excludedLayerNames.includes(item.layerName)),
    [allItems, excludedLayerNames],
  );

  function toggleLayer(layerName) {
    const otherNames = excludedLayerNames.filter(
      (other) => other !== layerName,
    );
    setExcludedLayerNames(
      excludedLayerNames.includes(layerName)
        ? otherNames
        : [...otherNames, layerName],
    );
  }

  // Undefined stands for a new map, which also replaces one that is or becomes read-only.
  const map = editableMaps.find(({ id }) => id === chosenMapId);
  const limit = (map?.limits ?? limits).itemsPerMap;
  const roomCount = Math.max(0, limit - (map?.itemCount ?? 0));

  return {
    layers,
    excludedLayerNames,
    toggleLayer,
    items,
    editableMaps,
    map,
    setMapId,
    roomCount,
    isOverLimit: items.length > roomCount,
    // A map's limit follows its Owner's plan.
    canRaiseLimit: !isPro && (!map || map.role === "owner"),
  };
}
