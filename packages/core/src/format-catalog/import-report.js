/** The largest file that is imported. */
export const MAX_IMPORT_SIZE_BYTES = 50_000_000;
/** The largest total size of the files inside an imported archive. */
export const MAX_UNZIPPED_SIZE_BYTES = 200_000_000;

const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 40;
const GEOMETRY_KINDS = {
  point: "point",
  label: "point",
  line: "line",
  polygon: "polygon",
  circle: "polygon",
};

/** Returns "point", "line" or "polygon": the kind of symbol that an item can take. */
export function getGeometryKind(item) {
  return GEOMETRY_KINDS[item.type];
}

/** Counts items by `getGeometryKind`. */
export function countItemsByKind(items) {
  const counts = { point: 0, line: 0, polygon: 0 };
  for (const item of items) counts[getGeometryKind(item)]++;
  return counts;
}

/** Groups imported items by their layer in the file, in file order. */
export function groupItemsByLayer(items) {
  const layers = new Map();
  for (const item of items) {
    if (!layers.has(item.layerName))
      layers.set(item.layerName, { name: item.layerName, items: [] });
    layers.get(item.layerName).items.push(item);
  }
  return [...layers.values()];
}

/** Words how many items of each kind there are: "12 points, 1 line". */
export function describeItemCounts(items, t) {
  return Object.entries(countItemsByKind(items))
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`count.${kind}`, { count }))
    .join(", ");
}

function describeExample({ name, row, isPartial }, t) {
  const shortName =
    name.length > MAX_EXAMPLE_LENGTH
      ? `${name.slice(0, MAX_EXAMPLE_LENGTH)}…`
      : name;
  const subject = shortName || t("example.row", { row });
  return isPartial ? t("example.part", { subject }) : subject;
}

function describeGroup(key, entries, t) {
  const examples = entries
    .slice(0, MAX_EXAMPLE_COUNT)
    .map((entry) => describeExample(entry, t));
  const remainingCount = entries.length - examples.length;
  if (remainingCount > 0)
    examples.push(t("example.more", { count: remainingCount }));

  const last = examples.pop();
  const list =
    examples.length > 0
      ? t("example.list", { others: examples.join(", "), last })
      : last;
  const values = { count: entries.length, list };
  return {
    key,
    title: t(`${key}.title`, values),
    message: t(`${key}.message`, values),
  };
}

/**
 * Words what an import leaves out or changes, with one notice per reason.
 *
 * @param {{ skippedFeatures: object[], warnings: object[] }} result From `importGisFile`.
 * @param {(key: string, values?: object) => string} t Translates the keys of `FORMAT_STRINGS`.
 * @returns {{ key: string, title: string, message: string }[]}
 */
export function describeImportNotices({ skippedFeatures, warnings }, t) {
  const groups = new Map();
  const addEntry = (key, entry) =>
    groups.has(key) ? groups.get(key).push(entry) : groups.set(key, [entry]);

  for (const warning of warnings)
    addEntry(`importWarning.${warning.code}`, warning);
  for (const feature of skippedFeatures)
    addEntry(`skipped.${feature.reason}`, feature);
  return [...groups].map(([key, entries]) => describeGroup(key, entries, t));
}

/**
 * Words an error thrown by `importGisFile`.
 *
 * @returns {{ title: string, message: string }}
 */
export function describeImportError({ code, details }, t) {
  const translatePart = (part) =>
    t(
      [`importError.${code}.${part}`, `importError.unreadable.${part}`],
      details,
    );
  return { title: translatePart("title"), message: translatePart("message") };
}
