import {
  formatItemName,
  getGeometryKind,
  groupItemsByLayer,
} from "@flankline/core/format-catalog";
import { describeItemSymbol, searchSymbols } from "@flankline/core/symbols";

const GEOMETRY_KINDS = ["point", "line", "polygon"];

/**
 * @typedef {object} ImportLayer The items of one layer of a file that can share a symbol.
 * @property {string} key
 * @property {string} name
 * @property {"point" | "line" | "polygon"} kind
 * @property {object[]} items
 * @property {string[]} fieldNames
 *
 * @typedef {object} LayerChoices
 * @property {boolean} isIncluded
 * @property {string | null} nameField Null keeps the names that the importer found.
 * @property {{ symbolSet: string, symbolCode: string, status: string | null } | null} symbol Null keeps the file's.
 */

/** @type {LayerChoices} */
export const DEFAULT_CHOICES = {
  isIncluded: true,
  nameField: null,
  symbol: null,
};

/** @returns {ImportLayer[]} */
export function listImportLayers(allItems) {
  const layers = groupItemsByLayer(allItems).flatMap(
    ({ name, items: layerItems }) =>
      GEOMETRY_KINDS.map((kind) => {
        const items = layerItems.filter(
          (item) => getGeometryKind(item) === kind,
        );
        const fieldNames = [
          ...new Set(
            items.flatMap((item) => Object.keys(item.sourceAttributes)),
          ),
        ];
        return { key: `${kind}/${name}`, name, kind, items, fieldNames };
      }),
  );
  return layers.filter((layer) => layer.items.length > 0);
}

/** Lists a set's symbols for a kind of geometry, once for each status, as `{ label, value }`. */
export function listSymbolOptions(symbolSet, kind) {
  const options = searchSymbols({
    set: symbolSet,
    geometry: kind,
    query: "",
  }).flatMap(({ code, statuses }) =>
    (statuses.length > 0 ? statuses : [null]).map((status) => {
      const value = { symbolSet, symbolCode: code, status };
      return { value, label: describeItemSymbol({ type: kind, ...value }) };
    }),
  );
  return options.sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}

/**
 * Returns a layer's items with the chosen name and symbol, and an id for the preview.
 *
 * @param {ImportLayer} layer
 * @param {LayerChoices} choices
 */
export function applyLayerChoices(layer, { isIncluded, nameField, symbol }) {
  if (!isIncluded) return [];

  return layer.items.map((item, index) => ({
    ...item,
    ...symbol,
    id: `${layer.key}/${index}`,
    name:
      nameField === null
        ? item.name
        : formatItemName(item.sourceAttributes[nameField]),
  }));
}
