import { normalizeSearchText } from "@flankline/core/text-search";

const MAX_MATCH_COUNT = 20;

/** Also removes apostrophes, which keyboards type in two forms. */
function normalizeName(text) {
  return normalizeSearchText(text).replace(/['’]/g, "");
}

/** Prepares entries that each have a `name` for `findNameMatches`. */
export function indexNames(entries) {
  return entries.map((entry) => ({
    entry,
    normalizedName: normalizeName(entry.name),
  }));
}

/** Returns the entries whose name has every word of `text`, those that start with it first. */
export function findNameMatches(nameIndex, text) {
  const words = normalizeName(text).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];

  const phrase = words.join(" ");
  const matches = nameIndex.filter(({ normalizedName }) =>
    words.every((word) => normalizedName.includes(word)),
  );
  return [
    ...matches.filter(({ normalizedName }) =>
      normalizedName.startsWith(phrase),
    ),
    ...matches.filter(
      ({ normalizedName }) => !normalizedName.startsWith(phrase),
    ),
  ]
    .slice(0, MAX_MATCH_COUNT)
    .map(({ entry }) => entry);
}
