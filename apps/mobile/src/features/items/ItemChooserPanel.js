import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { useMapItems } from "../map-data/index.js";
import { MapSheet, usePanels } from "../map/index.js";
import { ItemList } from "./ItemList.js";
import { useStrings } from "./strings.js";

const ROW_HEIGHT_PT = 65;
/** Half a row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 4.5;

/** Offers the items that overlap at a tap. */
export function ItemChooserPanel({ itemIds, pressPosition }) {
  const t = useStrings();
  const mapItems = useMapItems();
  const { openPanel } = usePanels();
  const { fontScale } = useWindowDimensions();

  const items = useMemo(() => {
    const itemsById = new Map(mapItems.map((item) => [item.id, item]));
    return itemIds.map((itemId) => itemsById.get(itemId)).filter(Boolean);
  }, [mapItems, itemIds]);
  const height =
    Math.min(items.length, MAX_VISIBLE_ROW_COUNT) *
    ROW_HEIGHT_PT *
    Math.max(1, fontScale);

  return (
    <MapSheet
      title={t("chooser.title", { count: items.length })}
      subtitle={t("chooser.subtitle")}
      scroll={false}
    >
      <View style={{ height, flexShrink: 1 }}>
        <ItemList
          items={items}
          onSelect={({ id }) =>
            openPanel("item", { itemId: id, pressPosition })
          }
        />
      </View>
    </MapSheet>
  );
}
