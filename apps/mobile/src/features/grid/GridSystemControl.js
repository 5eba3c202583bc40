import { getGridSystem, listGridSystemsAt } from "@flankline/core/coordinates";
import { SegmentedControl } from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Lists the ids to offer: the open sheet's first, then those used at `position`. */
export function listOfferedGridSystems({ gridSystem, sheet }, position) {
  const localIds = listGridSystemsAt(position).map(({ id }) => id);
  return [...new Set([sheet?.gridSystem, ...localIds, gridSystem])].filter(
    Boolean,
  );
}

/** Chooses the grid system of `activeGrid`, from `useActiveGrid`. Renders nothing where only one applies. */
export function GridSystemControl({ activeGrid, position }) {
  const t = useStrings();
  const ids = listOfferedGridSystems(activeGrid, position);
  if (ids.length === 1) return null;

  return (
    <SegmentedControl
      label={t("gridSystem")}
      options={ids.map((id) => ({ value: id, label: getGridSystem(id).name }))}
      value={activeGrid.gridSystem}
      onChange={activeGrid.chooseGridSystem}
    />
  );
}
