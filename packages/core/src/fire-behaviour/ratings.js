/** The danger ratings and the lowest index of each. */
export const RATING_BANDS = [
  { rating: "none", minIndex: 0 },
  { rating: "moderate", minIndex: 12 },
  { rating: "high", minIndex: 24 },
  { rating: "extreme", minIndex: 50 },
  { rating: "catastrophic", minIndex: 100 },
];

const LEGACY_FOREST_BANDS = [
  { rating: "low-moderate", minIndex: 0 },
  { rating: "high", minIndex: 12 },
  { rating: "very-high", minIndex: 25 },
  { rating: "severe", minIndex: 50 },
  { rating: "extreme", minIndex: 75 },
  { rating: "catastrophic", minIndex: 100 },
];

const findRating = (bands, dangerIndex) =>
  bands.findLast(({ minIndex }) => dangerIndex >= minIndex).rating;

/** Returns the rating of an unrounded danger index. */
export function getRating(dangerIndex) {
  return findRating(RATING_BANDS, dangerIndex);
}

/** Returns the rating that a forest index had on the Australian scale of 2009 to 2022. */
export function getLegacyForestRating(dangerIndex) {
  return findRating(LEGACY_FOREST_BANDS, dangerIndex);
}

/** Formats an index to one decimal, without rounding up into the next rating. */
export function formatDangerIndex(dangerIndex) {
  const roundedIndex = Math.round(dangerIndex * 10) / 10;
  const crossesBound = [...RATING_BANDS, ...LEGACY_FOREST_BANDS].some(
    ({ minIndex }) => dangerIndex < minIndex && roundedIndex >= minIndex,
  );
  return (crossesBound ? roundedIndex - 0.1 : roundedIndex).toFixed(1);
}
