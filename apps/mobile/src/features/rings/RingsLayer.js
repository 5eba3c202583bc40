import { buildRingScene, getItemCentre } from "@flankline/core/scene";
import { memo } from "react";
import { useItemObstacles } from "../items/index.js";
import { useMapTone, useMapView, Z_INDEX } from "../map/index.js";
import { usePosition } from "../position/index.js";
import { ScenePrimitives } from "../scene/index.js";
import { useRings } from "./rings-store.js";

/** Under the items. */
const RINGS_Z_INDEX = Z_INDEX.item - 100;

/** The distance rings, while they are on and their centre is known. */
export function RingsLayer() {
  const { isOn, centreKind, position, item } = useRings();
  if (!isOn) return null;
  if (centreKind === "ownPosition") return <OwnPositionRings />;

  const centre = centreKind === "item" ? item && getItemCentre(item) : position;
  return centre && <Rings {...centre} />;
}

/** Rings around an old fix would give wrong distances, so they wait for a current one. */
function OwnPositionRings() {
  const { fix } = usePosition();
  return fix && <Rings lat={fix.lat} lon={fix.lon} />;
}

const Rings = memo(function Rings({ lat, lon }) {
  const { intervals, intervalIndex } = useRings();
  const view = useMapView();
  const obstacles = useItemObstacles();
  const tone = useMapTone();
  const scene = buildRingScene({
    centre: { lat, lon },
    interval: intervals[intervalIndex],
    view,
    tone,
    obstacles,
  });

  return <ScenePrimitives scene={scene} zIndex={RINGS_Z_INDEX} />;
});
