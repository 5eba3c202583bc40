/** Removes case and accents, so that "otaki" finds "Ōtaki". */
export function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Tests whether every word of `filterText` occurs in `texts`, ignoring case and accents. */
export function matchesFilter(filterText, texts) {
  const searchedText = normalizeSearchText(texts.join(" "));
  return normalizeSearchText(filterText)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
