import {
  formatStatus,
  getItemStatus,
  getSymbol,
} from "@flankline/core/symbols";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useState } from "react";
import { Icon, Section, SegmentedControl } from "../../../ui/index.js";
import {
  GridTile,
  SymbolPicker,
  SymbolTile,
  TileGrid,
} from "../../scene/index.js";
import { useStrings } from "../strings.js";

/** What crews most often walk or drive: the fire's edge and a control line. */
const SUGGESTED_CODES_BY_SET = {
  AAHS: ["aahs-fire-edge", "aahs-fire-control-line"],
  NWCG: ["nwcg-fire-edge-field-collection", "nwcg-completed-hand-line"],
  agency: ["agency-active-fire-edge", "agency-control-line"],
};

/** Chooses a line's symbol and status. `value` and `onChange` take `{ symbolCode, status }`. */
export function LineSymbolField({ symbolSet, colour, value, onChange }) {
  const t = useStrings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const symbol = getSymbol(value.symbolCode);
  const [firstCode, secondCode] = SUGGESTED_CODES_BY_SET[symbolSet];
  const tileCodes = [
    null,
    firstCode,
    symbol && symbol.code !== firstCode ? symbol.code : secondCode,
  ];
  const selectCode = (symbolCode) => onChange({ symbolCode, status: null });

  return (
    <Section title={t("save.symbol")}>
      <TileGrid label={t("save.symbol")}>
        {tileCodes.map((symbolCode) => (
          <SymbolTile
            key={symbolCode}
            item={{ type: "line", symbolCode, colour, status: value.status }}
            label={getSymbol(symbolCode)?.name ?? t("save.plain")}
            selected={symbolCode === value.symbolCode}
            onPress={() => selectCode(symbolCode)}
          />
        ))}
        <GridTile
          label={t("save.allSymbols")}
          onPress={() => setIsPickerOpen(true)}
        >
          <Icon icon={LayoutGrid} size={30} strokeWidth={1.75} />
        </GridTile>
      </TileGrid>
      {symbol?.statuses.length > 0 && (
        <SegmentedControl
          label={t("save.status")}
          options={symbol.statuses.map((status) => ({
            value: status,
            label: formatStatus(status),
          }))}
          value={getItemStatus({ type: "line", ...value })}
          onChange={(status) => onChange({ ...value, status })}
        />
      )}
      {isPickerOpen && (
        <SymbolPicker
          itemType="line"
          initialSet={symbol?.set ?? symbolSet}
          selectedCode={value.symbolCode}
          onSelect={({ code }) => selectCode(code)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
