import { measureDistanceM } from "@flankline/core/measurement";
import { getItemCentre } from "@flankline/core/scene";
import { describeItemSymbol } from "@flankline/core/symbols";

const nameCollator = new Intl.Collator("en", {
  numeric: true,
  sensitivity: "base",
});

// Normalising 10,000 names on each keystroke would take several frames.
const searchTextsByItem = new WeakMap();

/** Ignores case and accents, so that "otaki" finds "Ōtaki". */
function normalizeText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

function getSearchTexts(item) {
  if (!searchTextsByItem.has(item)) {
    const all = `${item.name}\n${describeItemSymbol(item)}\n${item.notes}`;
    searchTextsByItem.set(item, {
      name: normalizeText(item.name),
      all: normalizeText(all),
    });
  }
  return searchTextsByItem.get(item);
}

function filterByText(items, textName, query) {
  const words = normalizeText(query).split(/\s+/);
  return items.filter((item) =>
    words.every((word) => getSearchTexts(item)[textName].includes(word)),
  );
}

/** Returns the name to show for an item, which an imported one may lack. */
export function getItemTitle(item) {
  return item.name || describeItemSymbol(item);
}

/** Lists the items whose name, symbol or notes have every word of `query`. */
export function filterItems(items, query) {
  return query.trim() === "" ? items : filterByText(items, "all", query);
}

/** Lists up to `maxCount` items whose name has every word of `query`, those that start with it first. */
export function matchItemNames(items, query, maxCount) {
  const prefix = normalizeText(query).trim();
  if (prefix === "") return [];

  const matches = filterByText(items, "name", query);
  const startsWithQuery = (item) =>
    getSearchTexts(item).name.startsWith(prefix);
  return [
    ...matches.filter(startsWithQuery),
    ...matches.filter((item) => !startsWithQuery(item)),
  ].slice(0, maxCount);
}

/** Returns items sorted by `order`: "distance" from `origin`, "recent" or "name". */
export function sortItems(items, order, origin) {
  if (order === "recent")
    return [...items].sort(
      (first, second) => second.updatedAt - first.updatedAt,
    );
  if (order === "name")
    return [...items].sort((first, second) =>
      nameCollator.compare(getItemTitle(first), getItemTitle(second)),
    );

  return items
    .map((item) => ({
      item,
      distanceM: measureDistanceM(origin, getItemCentre(item)),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}
