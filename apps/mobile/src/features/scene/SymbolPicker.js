import { spacing } from "@flankline/core/design";
import {
  getSymbolGeometry,
  searchSymbols,
  SYMBOL_SET_NAMES,
} from "@flankline/core/symbols";
import ListFilter from "lucide-react-native/icons/list-filter";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  Banner,
  BottomSheet,
  Section,
  Subtitle,
  TextField,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";
import { SymbolSetControl, SymbolTile, TileGrid } from "./SymbolTiles.js";

/** A modal sheet of every symbol for `itemType`, by category. It calls `onSelect(symbol, set)` and closes. */
export function SymbolPicker({
  itemType,
  initialSet,
  selectedCode,
  onSelect,
  onClose,
}) {
  const t = useStrings();
  const [set, setSet] = useState(initialSet);
  const [query, setQuery] = useState("");
  const symbols = searchSymbols({
    set,
    geometry: getSymbolGeometry(itemType),
    query,
  });
  const categories = [...new Set(symbols.map(({ category }) => category))];

  function renderTile(symbol) {
    const { code, name, isUnconfirmed } = symbol;
    function selectSymbol() {
      onClose();
      onSelect(symbol, set);
    }
    return (
      <SymbolTile
        key={code}
        maxColumnCount={3}
        item={{ type: itemType, symbolCode: code }}
        label={isUnconfirmed ? t("unconfirmed", { name }) : name}
        selected={code === selectedCode}
        onPress={selectSymbol}
      />
    );
  }

  return (
    <BottomSheet
      title={t("pickerTitle")}
      fullHeight
      scroll={false}
      onClose={onClose}
    >
      <View style={styles.block}>
        <TextField
          filled
          icon={ListFilter}
          placeholder={t("filter")}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
        <SymbolSetControl value={set} onChange={setSet} />
      </View>
      <ScrollView
        key={set}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.block}
      >
        {categories.map((category) => (
          <Section key={category} title={category}>
            <TileGrid label={category}>
              {symbols
                .filter((symbol) => symbol.category === category)
                .map(renderTile)}
            </TileGrid>
          </Section>
        ))}
        {symbols.length === 0 && (
          <Banner
            tone="neutral"
            icon={SearchX}
            title={t("noMatch", { set: SYMBOL_SET_NAMES[set] })}
            message={t("noMatchHint")}
          />
        )}
        {symbols.some(({ isUnconfirmed }) => isUnconfirmed) && (
          <Subtitle>{t("unconfirmedNote")}</Subtitle>
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.md,
  },
});
