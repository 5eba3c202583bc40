import { buildGridScene } from "@flankline/core/grid-scene";
import { useMemo } from "react";
import { useInstanceState } from "../../runtime/index.js";
import { useMapTone, useMapView, Z_INDEX } from "../map/index.js";
import { ScenePrimitives } from "../scene/index.js";
import { getGridStore } from "./grid-store.js";
import { useGridSystem } from "./use-active-grid.js";

/** The grid's lines and labels on the home map, while the overlay is on. */
export function GridLayer() {
  const isOverlayOn = useInstanceState(
    getGridStore,
    (state) => state.isOverlayOn,
  );
  return isOverlayOn ? <GridLines /> : null;
}

function GridLines() {
  const view = useMapView();
  const tone = useMapTone();
  const gridSystem = useGridSystem();
  const scene = useMemo(
    () => buildGridScene({ view, gridSystem, tone }),
    [view, gridSystem, tone],
  );

  return <ScenePrimitives scene={scene} zIndex={Z_INDEX.grid} />;
}
