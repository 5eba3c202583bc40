import {
  getItemStatus,
  getItemSymbol,
  getSymbol,
  getSymbolGeometry,
  searchSymbols,
} from "@flankline/core/symbols";

const MAX_RECENT_COUNT = 60;
const SUGGESTION_COUNT = 6;
// What a tile holds when four share a phone's width.
const MAX_NARROW_NAME_LENGTH = 20;
const MAX_NARROW_WORD_LENGTH = 10;

/** What a crew most often marks, offered until their own recent symbols replace it. */
const COMMON_POINT_CODES = [
  "aahs-water-point",
  "aahs-spot-fire",
  "aahs-tree-down",
  "aahs-helipad",
  "aahs-staging-area",
  "aahs-general-asset",
  "nwcg-hazard",
  "nwcg-hot-spot-spot-fire",
  "nwcg-drop-point",
  "nwcg-helispot",
  "nwcg-safety-zone",
  "nwcg-draft-site",
  "agency-hazardous-tree",
  "agency-powerline-down",
  "agency-spot-fire",
  "agency-water-point",
  "agency-staging-area",
  "agency-gate",
];

/** @typedef {{ symbolCode: string | null, type: string, colour: string | null }} RecentSymbol */

/** Returns `recentSymbols` with a saved item's symbol and colour first. */
export function addRecentSymbol(recentSymbols, { symbolCode, type, colour }) {
  const others = recentSymbols.filter(
    (recent) => recent.symbolCode !== symbolCode || recent.type !== type,
  );
  return [{ symbolCode, type, colour }, ...others].slice(0, MAX_RECENT_COUNT);
}

function listOfferedCodes(set, type) {
  const symbols = searchSymbols({ set, geometry: getSymbolGeometry(type) });
  return symbols.map(({ code }) => code);
}

/** Lists the symbols on the save form: recent ones, then common ones, always with `selectedCode` if it is in `set`. */
export function suggestSymbols({ set, type, recentSymbols, selectedCode }) {
  const offeredCodes = listOfferedCodes(set, type);
  const rankedCodes = [
    ...recentSymbols.map(({ symbolCode }) => symbolCode),
    ...COMMON_POINT_CODES,
    ...offeredCodes,
  ];
  const codes = [...new Set(rankedCodes)]
    .filter((code) => offeredCodes.includes(code))
    .slice(0, SUGGESTION_COUNT);

  const isSelectionHidden =
    offeredCodes.includes(selectedCode) && !codes.includes(selectedCode);
  return (
    isSelectionHidden ? [selectedCode, ...codes.slice(0, -1)] : codes
  ).map(getSymbol);
}

/** Returns how many tiles of `symbols` fit in a row, with no name split inside a word. */
export function countSymbolColumns(symbols) {
  const hasLongName = symbols.some(
    ({ name }) =>
      name.length > MAX_NARROW_NAME_LENGTH ||
      name.split(" ").some((word) => word.length > MAX_NARROW_WORD_LENGTH),
  );
  return hasLongName ? 3 : 4;
}

/** Returns the fields that choosing `symbolCode`, or null for a plain item, sets. */
export function buildSymbolFields(type, symbolCode) {
  const symbol = getItemSymbol({ type, symbolCode });
  return {
    symbolSet: symbol?.set ?? null,
    symbolCode: symbol?.code ?? null,
    status: getItemStatus({ type, symbolCode }),
    rotationDeg: symbol?.isRotatable ? symbol.drawnBearingDeg : null,
  };
}

/** Returns the save form's first values: `fields` typed so far, and the last symbol and colour used for `type` in `set`. */
export function buildInitialFields({ type, set, recentSymbols, fields }) {
  const offeredCodes = listOfferedCodes(set, type);
  const recent = recentSymbols.find(
    ({ type: recentType, symbolCode }) =>
      recentType === type &&
      (symbolCode === null || offeredCodes.includes(symbolCode)),
  );
  const defaults = {
    name: "",
    notes: "",
    colour: recent?.colour ?? null,
    ...buildSymbolFields(type, recent?.symbolCode),
  };

  // The user may have gone back and changed the type since choosing a symbol.
  const keepsSymbol =
    !fields?.symbolCode ||
    getItemSymbol({ type, symbolCode: fields.symbolCode });
  return keepsSymbol
    ? { ...defaults, ...fields }
    : { ...defaults, name: fields.name, notes: fields.notes };
}
