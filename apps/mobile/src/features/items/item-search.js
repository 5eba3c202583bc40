import { measureDistanceM } from "@flankline/core/measurement";
import { findNearestItemPosition } from "@flankline/core/scene";
import { describeItemSymbol, getItemTitle } from "@flankline/core/symbols";
import { normalizeSearchText } from "@flankline/core/text-search";

const nameCollator = new Intl.Collator("en", {
  numeric: true,
  sensitivity: "base",
});

// Normalising 10,000 names on each keystroke would take several frames.
const searchTextsByItem = new WeakMap();

function getSearchText(item) {
  if (!searchTextsByItem.has(item)) {
    searchTextsByItem.set(
      item,
      normalizeSearchText(
        [item.name, describeItemSymbol(item), item.notes].join(" "),
      ),
    );
  }
  return searchTextsByItem.get(item);
}

/** Lists the items whose name, symbol or notes have every word of `query`. */
export function filterItems(items, query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return items.filter((item) =>
    words.every((word) => getSearchText(item).includes(word)),
  );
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
      distanceM: measureDistanceM(
        origin,
        findNearestItemPosition(item, origin),
      ),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}
