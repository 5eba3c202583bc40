import { MapChildren } from "../scene/index.js";
import { PinMarker } from "../search/index.js";
import { useSavedTarget } from "./use-saved-target.js";
import { useTarget } from "./use-target.js";

/** A pin on the compass's target, unless that is an item or a crew, which the map already shows. */
export function TargetLayer() {
  const target = useTarget(useSavedTarget().savedParams);
  if (!target || target.item || target.crew || target.isMissing) return null;

  return (
    <MapChildren>
      <PinMarker
        identifier="compass-target"
        position={target}
        label={target.name}
        isSelected
      />
    </MapChildren>
  );
}
