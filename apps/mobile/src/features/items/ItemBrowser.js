import { spacing } from "@flankline/core/design";
import ListFilter from "lucide-react-native/icons/list-filter";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { useInstance } from "../../runtime/index.js";
import {
  Banner,
  SegmentedControl,
  Subtitle,
  TextField,
} from "../../ui/index.js";
import { useMapCamera } from "../map/index.js";
import { getPositionTracker } from "../position/index.js";
import { filterItems, sortItems } from "./item-search.js";
import { ItemList } from "./ItemList.js";
import { useStrings } from "./strings.js";

const ORDERS = ["distance", "recent", "name"];
const FILTER_DELAY_MS = 150;

/** The origin is read once, so that rows do not reorder under the thumb as the user moves. */
function useOrigin() {
  const tracker = useInstance(getPositionTracker);
  const camera = useMapCamera();
  const [origin] = useState(() => {
    const fix = tracker.getCurrentFix();
    return {
      position: fix ?? camera.getView().centre,
      isOwnPosition: Boolean(fix),
    };
  });
  return origin;
}

/** A list of `items` with a filter and a choice of order. */
export function ItemBrowser({ items, onSelect }) {
  const t = useStrings();
  const origin = useOrigin();
  const [order, setOrder] = useState(ORDERS[0]);
  const [text, setText] = useState("");
  const [query] = useDebounce(text, FILTER_DELAY_MS);
  const sortedItems = useMemo(
    () => sortItems(items, order, origin.position),
    [items, order, origin],
  );
  const matches = useMemo(
    () => filterItems(sortedItems, query),
    [sortedItems, query],
  );

  const countText =
    matches.length === items.length
      ? t("list.count", { count: items.length })
      : t("list.filteredCount", {
          matchCount: matches.length,
          itemCount: items.length,
        });
  const originText = t(
    origin.isOwnPosition ? "list.fromYou" : "list.fromMapCentre",
  );

  return (
    <>
      <View style={styles.controls}>
        <TextField
          filled
          icon={ListFilter}
          placeholder={t("list.filter")}
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
        />
        <SegmentedControl
          label={t("list.sortBy")}
          options={ORDERS.map((value) => ({
            value,
            label: t(`list.orders.${value}`),
          }))}
          value={order}
          onChange={setOrder}
        />
        <Subtitle>{`${countText} · ${originText}`}</Subtitle>
      </View>
      <ItemList
        key={order}
        items={matches}
        origin={origin.position}
        onSelect={onSelect}
        ListEmptyComponent={
          <Banner
            tone="neutral"
            icon={SearchX}
            title={t("list.noMatch")}
            message={t("list.noMatchHint")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.md,
  },
});
