import { describeItemSymbol, getItemTitle } from "@flankline/core/symbols";
import FileText from "lucide-react-native/icons/file-text";
import { useMemo } from "react";
import { useMapItems } from "../map-data/index.js";
import { usePanels } from "../map/index.js";
import { useOpenSheet, usePdfMaps } from "../pdf-maps/index.js";
import { useStrings } from "./strings.js";

/** Returns what the search box can find by name: PDF sheets and the current map's items. */
export function useNameEntries() {
  const t = useStrings();
  const { openPanel } = usePanels();
  const openSheet = useOpenSheet();
  const items = useMapItems();

  const sheetEntries = usePdfMaps().map(({ id, name }) => ({
    id,
    name,
    description: t("pdfMap"),
    icon: FileText,
    onPress: () => openSheet(id),
  }));
  const itemEntries = useMemo(
    () =>
      items.map((item) => ({
        id: item.id,
        name: getItemTitle(item),
        description: describeItemSymbol(item),
        item,
        onPress: () => openPanel("item", { itemId: item.id }),
      })),
    [items, openPanel],
  );
  return [...sheetEntries, ...itemEntries];
}
