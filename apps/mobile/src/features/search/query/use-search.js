import { parseCoordinateQuery } from "@flankline/core/coordinates";
import { useMemo, useState } from "react";
import { useInstance } from "../../../runtime/index.js";
import { useActiveGrid, useOpenSheetGrid } from "../../grid/index.js";
import { useMapCamera } from "../../map/index.js";
import { getPositionTracker } from "../../position/index.js";
import { findNameMatches, indexNames } from "./name-matches.js";
import { listSearchOrigins } from "./search-origins.js";

/**
 * Resolves `text` to positions and name matches. The view, origins and open sheet are those at
 * the start of the search: the camera follows the text, and must not change what the text means.
 */
export function useSearch(text, nameEntries) {
  const camera = useMapCamera();
  const positionTracker = useInstance(getPositionTracker);
  const [initialView] = useState(camera.getView);
  const [origins] = useState(() =>
    listSearchOrigins({
      fix: positionTracker.getCurrentFix(),
      view: initialView,
    }),
  );
  const [sheet] = useState(useOpenSheetGrid());
  const [origin, setOrigin] = useState(origins[0]);

  const activeGrid = useActiveGrid(sheet);
  const { gridSystem } = activeGrid;
  const queryOptions = useMemo(
    () => ({ reference: origin, gridSystem, sheetZone: sheet?.zone }),
    [origin, gridSystem, sheet],
  );
  const result = useMemo(
    () => parseCoordinateQuery(text, queryOptions),
    [text, queryOptions],
  );

  const nameIndex = useMemo(() => indexNames(nameEntries), [nameEntries]);
  const nameMatches = useMemo(
    () => findNameMatches(nameIndex, text),
    [nameIndex, text],
  );

  return {
    result,
    nameMatches,
    queryOptions,
    activeGrid,
    initialView,
    origin,
    origins,
    chooseOrigin: (source) =>
      setOrigin(origins.find((option) => option.source === source)),
  };
}
