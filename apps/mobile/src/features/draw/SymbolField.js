import { spacing } from "@flankline/core/design";
import {
  buildStatusChanges,
  formatStatus,
  getItemBand,
  getItemStatus,
  getItemSymbol,
  listItemBands,
  listStatusOptions,
} from "@flankline/core/symbols";
import { formatBearing } from "@flankline/core/units";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../runtime/index.js";
import { Icon, Section, Select, Slider } from "../../ui/index.js";
import { useCurrentMap, useMapData } from "../map-data/index.js";
import {
  GridTile,
  SymbolPicker,
  SymbolSetControl,
  SymbolTile,
  TileGrid,
} from "../scene/index.js";
import { useRecentSymbols } from "./drawing-instance.js";
import { useStrings } from "./strings.js";
import {
  buildSymbolFields,
  countSymbolColumns,
  suggestSymbols,
} from "./symbol-suggestions.js";

const BEARING_STEP_DEG = 5;

/** Chooses a symbol for `item`, and passes the changed fields to `onChange`. The map remembers the set. */
export function SymbolField({ item, isNewItem, onChange }) {
  const t = useStrings();
  const { errorReporter } = useServices();
  const map = useCurrentMap();
  const mapData = useMapData();
  const recentSymbols = useRecentSymbols();
  const selectedSymbol = getItemSymbol(item);
  const [set, setSet] = useState(
    (!isNewItem && selectedSymbol?.set) || map.settings.symbolSet,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { type, colour } = item;
  const selectedCode = selectedSymbol?.code;
  const symbols = suggestSymbols({ set, type, recentSymbols, selectedCode });
  const maxColumnCount = countSymbolColumns(symbols);

  function selectSymbol({ code }, chosenSet) {
    if (code !== selectedCode) onChange(buildSymbolFields(type, code));
    setSet(chosenSet);
    mapData
      .updateMapSettings(map.id, { symbolSet: chosenSet })
      .catch(errorReporter.reportError);
  }

  return (
    <Section title={t("form.symbol")} detail={selectedSymbol?.name}>
      <SymbolSetControl value={set} onChange={setSet} />
      <TileGrid label={t("form.symbol")}>
        {symbols.map((symbol) => (
          <SymbolTile
            key={symbol.code}
            maxColumnCount={maxColumnCount}
            item={
              symbol === selectedSymbol
                ? item
                : { type, symbolCode: symbol.code }
            }
            label={symbol.name}
            selected={symbol === selectedSymbol}
            onPress={() => selectSymbol(symbol, set)}
          />
        ))}
        <SymbolTile
          maxColumnCount={maxColumnCount}
          item={{ type, colour }}
          label={t("form.plain")}
          selected={!selectedSymbol}
          onPress={() => onChange(buildSymbolFields(type, null))}
        />
        <GridTile
          maxColumnCount={maxColumnCount}
          role="button"
          aria-checked={undefined}
          label={t("form.seeAll")}
          onPress={() => setIsPickerOpen(true)}
        >
          <View style={styles.tileIcon}>
            <Icon icon={LayoutGrid} size={22} />
          </View>
        </GridTile>
      </TileGrid>
      {isPickerOpen && (
        <SymbolPicker
          itemType={type}
          initialSet={set}
          selectedCode={selectedCode}
          onSelect={selectSymbol}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

/** Chooses among the statuses of `item`'s symbol, each shown as it is drawn. It renders nothing if there are none. */
export function StatusField({ item, onChange }) {
  const t = useStrings();
  const options = listStatusOptions(getItemSymbol(item)?.code);
  if (options.length === 0) return null;

  return (
    <Section title={t("form.status")}>
      <TileGrid label={t("form.status")}>
        {options.map(({ name, symbolCode, status }) => (
          <SymbolTile
            key={name}
            item={{ type: item.type, symbolCode, status }}
            label={formatStatus(name)}
            selected={
              symbolCode === item.symbolCode && status === getItemStatus(item)
            }
            onPress={() =>
              onChange(buildStatusChanges(item, { symbolCode, status }))
            }
          />
        ))}
      </TileGrid>
    </Section>
  );
}

/** Chooses the colour band of an NWCG line or point. It renders nothing for any other item. */
export function BandField({ item, onChange }) {
  const t = useStrings();
  const bands = listItemBands(item);
  if (bands.length === 0) return null;

  const title = t(`form.bands.${item.type}`);
  const options = bands.map(({ status }) => ({
    value: status,
    label: formatStatus(status),
  }));
  return (
    <Section title={title}>
      <Select
        label={title}
        options={[{ value: null, label: t("form.noBand") }, ...options]}
        value={getItemBand(item)?.status ?? null}
        onChange={(status) => onChange({ status })}
      />
    </Section>
  );
}

/** Sets the bearing of a rotatable symbol. It renders nothing for any other. */
export function DirectionField({ item, onChange }) {
  const t = useStrings();
  const symbol = getItemSymbol(item);
  if (!symbol?.isRotatable) return null;

  const bearingDeg = item.rotationDeg ?? symbol.drawnBearingDeg;
  const bearingText = t("form.bearing", { bearing: formatBearing(bearingDeg) });
  return (
    <Section title={t("form.direction")} detail={bearingText}>
      <Slider
        label={t("form.direction")}
        minimumValue={0}
        maximumValue={360 - BEARING_STEP_DEG}
        step={BEARING_STEP_DEG}
        value={bearingDeg}
        valueText={bearingText}
        onValueChange={(rotationDeg) => onChange({ rotationDeg })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tileIcon: { padding: spacing.xs },
});
