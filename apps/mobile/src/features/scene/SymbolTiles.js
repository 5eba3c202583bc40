import { spacing } from "@flankline/core/design";
import { SYMBOL_SET_NAMES, SYMBOL_SETS } from "@flankline/core/symbols";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { OptionTile, SegmentedControl } from "../../ui/index.js";
import { useStrings } from "./strings.js";
import { SymbolIcon } from "./SymbolIcon.js";

const SET_OPTIONS = SYMBOL_SETS.map((set) => ({
  value: set,
  label: SYMBOL_SET_NAMES[set],
}));
const MIN_TILE_WIDTH_PT = 88;
const ICON_SIZE_PT = 30;
const SAMPLE_WIDTH_PT = 60;

/** Chooses between the AAHS, NWCG and agency sets. */
export function SymbolSetControl({ value, onChange }) {
  const t = useStrings();
  return (
    <SegmentedControl
      label={t("symbolSet")}
      options={SET_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

/** Lays `GridTile`s and `SymbolTile`s out in rows. */
export function TileGrid({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

/** An `OptionTile` in a `TileGrid`. Large text gets fewer columns. */
export function GridTile({ maxColumnCount = 4, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.min(
      maxColumnCount,
      Math.floor(width / (MIN_TILE_WIDTH_PT * fontScale)),
    ),
  );

  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <OptionTile style={styles.tile} {...props} />
    </View>
  );
}

/** Shortens the one word that is wider than a tile, and allows a line break after a slash. */
function fitLabelToTile(label) {
  return label.replace("Communications", "Comms").replace("/", "/\u200B");
}

/** A `GridTile` that shows how `item` is drawn. */
export function SymbolTile({ item, label, ...props }) {
  return (
    <GridTile label={fitLabelToTile(label)} aria-label={label} {...props}>
      <SymbolIcon item={item} size={ICON_SIZE_PT} width={SAMPLE_WIDTH_PT} />
    </GridTile>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    justifyContent: "flex-start",
    gap: 2,
    paddingTop: 6,
    paddingHorizontal: 0,
  },
});
