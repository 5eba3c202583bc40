/** Whether every word of `filterText` occurs in one of `texts`, ignoring case. */
export function matchesFilter(filterText, texts) {
  const searchedText = texts.join(" ").toLowerCase();
  return filterText
    .toLowerCase()
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
