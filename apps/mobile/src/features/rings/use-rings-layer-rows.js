import { getItemTitle } from "@flankline/core/symbols";
import Radar from "lucide-react-native/icons/radar";
import { Button } from "../../ui/index.js";
import { usePanels } from "../map/index.js";
import { useRings } from "./rings-store.js";
import { useStrings } from "./strings.js";

/** Returns the rings' row for the Layers sheet, as a list of one LayerRow. */
export function useRingsLayerRows() {
  const t = useStrings();
  const { openPanel } = usePanels();
  const { isOn, centreKind, item, intervals, intervalIndex, changeRings } =
    useRings();
  const summaryKey =
    centreKind === "item" && !item ? "missingItem" : centreKind;

  return [
    {
      id: "rings",
      icon: Radar,
      title: t("title"),
      subtitle: t(`summaries.${summaryKey}`, {
        interval: intervals[intervalIndex].label,
        name: item && getItemTitle(item),
      }),
      isOn,
      onToggle: (nextIsOn) => changeRings({ isOn: nextIsOn }),
      controls: (
        <Button
          small
          variant="secondary"
          label={t("change")}
          onPress={() => openPanel("rings")}
        />
      ),
    },
  ];
}
