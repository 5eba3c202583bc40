import { AAHS_FIRE } from "./catalogue/aahs-fire.js";
import { AAHS_ASSETS, AAHS_INCIDENTS } from "./catalogue/aahs-incidents.js";
import { AAHS_OPERATIONS } from "./catalogue/aahs-operations.js";
import { AAHS_SES } from "./catalogue/aahs-ses.js";
import { AGENCY_FIRE } from "./catalogue/agency-fire.js";
import { AGENCY_SUPPORT } from "./catalogue/agency-support.js";
import { NWCG_AREAS } from "./catalogue/nwcg-areas.js";
import { NWCG_LINES } from "./catalogue/nwcg-lines.js";
import { NWCG_OPERATIONS_POINTS } from "./catalogue/nwcg-operations-points.js";
import { NWCG_SUPPORT_POINTS } from "./catalogue/nwcg-support-points.js";

export const SYMBOL_SET_NAMES = {
  AAHS: "AAHS",
  NWCG: "NWCG",
  agency: "Agency",
};
export const SYMBOL_SETS = Object.keys(SYMBOL_SET_NAMES);

/** @type {import("./catalogue/define-symbol.js").MapSymbol[]} */
export const SYMBOLS = [
  ...AAHS_FIRE,
  ...AAHS_OPERATIONS,
  ...AAHS_ASSETS,
  ...AAHS_INCIDENTS,
  ...AAHS_SES,
  ...NWCG_OPERATIONS_POINTS,
  ...NWCG_SUPPORT_POINTS,
  ...NWCG_LINES,
  ...NWCG_AREAS,
  ...AGENCY_FIRE,
  ...AGENCY_SUPPORT,
];

const SYMBOLS_BY_CODE = new Map(SYMBOLS.map((symbol) => [symbol.code, symbol]));

// The agency legend has no escape routes, medical points, vehicles or road closures.
const AAHS_CODES_IN_AGENCY_SET = [
  "aahs-escape-route",
  "aahs-escape-route-point",
  "aahs-medical",
  "aahs-fire-appliance",
  "aahs-ambulance",
  "aahs-police-vehicle",
  "aahs-ses-vehicle",
  "aahs-traffic-control-point",
  "aahs-road-closed",
];

const FORMER_NAMES_BY_CODE = {
  "nwcg-contained-fire-edge": ["Contained Line", "Contained"],
  "nwcg-uncontained-fire-edge": [
    "Uncontained",
    "Fire Edge",
    "Uncontrolled Fire Edge",
  ],
  "nwcg-cloud-cover": ["Cloud Cover / No Data"],
};

/** Returns the symbol with `code`, or undefined. */
export function getSymbol(code) {
  return SYMBOLS_BY_CODE.get(code);
}

function normalizeName(name) {
  return name.toLowerCase().replace(/[\s/()-]/g, "");
}

/** Finds a symbol by its present or former name. NWCG reuses names, so `geometry` must match too. */
export function findSymbolByName({ set, name, geometry }) {
  const normalizedName = normalizeName(name);

  return SYMBOLS.find((symbol) => {
    if (symbol.set !== set || symbol.geometry !== geometry) return false;
    const names = [symbol.name, ...(FORMER_NAMES_BY_CODE[symbol.code] ?? [])];
    return names.map(normalizeName).includes(normalizedName);
  });
}

/** Lists the symbols offered in `set` for `geometry` whose name or category has every word of `query`. */
export function searchSymbols({ set, geometry, query = "" }) {
  const words = query.split(/\s+/).map(normalizeName);
  const inheritedSymbols =
    set === "agency" ? AAHS_CODES_IN_AGENCY_SET.map(getSymbol) : [];
  const offeredSymbols = [
    ...SYMBOLS.filter((symbol) => symbol.set === set),
    ...inheritedSymbols,
  ];

  return offeredSymbols.filter((symbol) => {
    const text = normalizeName(`${symbol.name},${symbol.category}`);
    return (
      symbol.geometry === geometry && words.every((word) => text.includes(word))
    );
  });
}

/**
 * Lists the statuses that a symbol can take. NWCG has a code for each, so choosing one of its
 * statuses changes `symbolCode` and leaves `status` null.
 *
 * @returns {{ name: string, symbolCode: string, status: string | null }[]}
 */
export function listStatusOptions(symbolCode) {
  const pairSuffix = /^nwcg-(?:planned|completed)-(.+)$/.exec(symbolCode)?.[1];
  if (pairSuffix) {
    return ["planned", "completed"].map((name) => ({
      name,
      symbolCode: `nwcg-${name}-${pairSuffix}`,
      status: null,
    }));
  }

  const statuses = getSymbol(symbolCode)?.statuses ?? [];
  return statuses.map((status) => ({ name: status, symbolCode, status }));
}
