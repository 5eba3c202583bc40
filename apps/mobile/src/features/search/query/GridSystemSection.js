import { getGridSystem } from "@flankline/core/coordinates";
import { Section } from "../../../ui/index.js";
import { GridSystemControl, listOfferedGridSystems } from "../../grid/index.js";
import { useStrings } from "../strings.js";

/** The choice of grid system, where `origin` has more than one. It names an open sheet's grid. */
export function GridSystemSection({ activeGrid, origin }) {
  const t = useStrings();
  const { sheet } = activeGrid;
  if (listOfferedGridSystems(activeGrid, origin).length === 1) return null;

  const detail = sheet?.gridSystem
    ? t("sheetGridDetail", {
        gridName: getGridSystem(sheet.gridSystem).name,
        sheetName: sheet.name,
      })
    : t("gridSystemDetail");

  return (
    <Section title={t("gridSystem")} detail={detail}>
      <GridSystemControl activeGrid={activeGrid} position={origin} />
    </Section>
  );
}
