const MAX_MATCH_COUNT = 20;

/** Lower-cases `text` and removes accents and apostrophes, so that "otaki" finds "Ōtaki". */
function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036F'’]/g, "")
    .toLowerCase();
}

/** Prepares entries that each have a `name` for `findNameMatches`. */
export function indexNames(entries) {
  return entries.map((entry) => ({ entry, foldedName: foldText(entry.name) }));
}

/** Returns the entries whose name has every word of `text`, those that start with it first. */
export function findNameMatches(nameIndex, text) {
  const words = foldText(text).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];

  const phrase = words.join(" ");
  const matches = nameIndex.filter(({ foldedName }) =>
    words.every((word) => foldedName.includes(word)),
  );
  return [
    ...matches.filter(({ foldedName }) => foldedName.startsWith(phrase)),
    ...matches.filter(({ foldedName }) => !foldedName.startsWith(phrase)),
  ]
    .slice(0, MAX_MATCH_COUNT)
    .map(({ entry }) => entry);
}
