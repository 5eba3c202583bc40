import { measureOffset } from "../sheet-geometry.js";

const compareNames = new Intl.Collator("en", { numeric: true }).compare;

const COMPARATORS = {
  nearest: (first, second) =>
    (first.offset?.distanceM ?? 0) - (second.offset?.distanceM ?? 0) ||
    COMPARATORS.newest(first, second),
  newest: (first, second) => second.pdfMap.createdAt - first.pdfMap.createdAt,
  name: (first, second) => compareNames(first.pdfMap.name, second.pdfMap.name),
};

/** The library's sort orders. With no position, `nearest` is `newest`. */
export const SORT_ORDERS = Object.keys(COMPARATORS);

/** Returns `{ pdfMap, offset }` for each sheet, sorted. `offset` is null when `position` is. */
export function listLibraryEntries(pdfMaps, { sortOrder, position }) {
  return pdfMaps
    .map((pdfMap) => ({
      pdfMap,
      offset: position && measureOffset(pdfMap.viewport, position),
    }))
    .sort(COMPARATORS[sortOrder]);
}

/** Returns the bytes that sheets take, counting an original that several share once. */
export function measureStorageBytes(pdfMaps) {
  const fileSizes = new Map(
    pdfMaps.map((pdfMap) => [pdfMap.fingerprint, pdfMap.fileSizeBytes]),
  );
  const sizes = [
    ...fileSizes.values(),
    ...pdfMaps.map((pdfMap) => pdfMap.tilesSizeBytes),
  ];
  return sizes.reduce((total, sizeBytes) => total + sizeBytes, 0);
}
