import { spacing } from "@flankline/core/design";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { Divider } from "../../ui/index.js";
import { ItemRow } from "./ItemRow.js";

/** A scrolling list of any number of items, which fills its parent. */
export function ItemList({ items, origin, onSelect, ...listProps }) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <ItemRow item={item} origin={origin} onPress={() => onSelect(item)} />
      )}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
