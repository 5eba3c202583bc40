// Builders for this directory's tests.
import { strToU8, zipSync } from "fflate";
import { exportMapItems, importGisFile } from "./index.js";

export const POINT = { type: "Point", coordinates: [150.35, -33.65] };
export const LINE = {
  type: "LineString",
  coordinates: [
    [150.35, -33.65],
    [150.36, -33.66],
    [150.37, -33.65],
  ],
};
export const POLYGON_WITH_HOLE = {
  type: "Polygon",
  coordinates: [
    [
      [150, -34],
      [151, -34],
      [151, -33],
      [150, -33],
      [150, -34],
    ],
    [
      [150.2, -33.8],
      [150.2, -33.2],
      [150.8, -33.2],
      [150.2, -33.8],
    ],
  ],
};

/** Imports `text` as a UTF-8 file. */
export function importText(text, fileName = "test") {
  return importGisFile({ fileName, bytes: strToU8(text) });
}

/** Imports a ZIP archive of `entries`, which maps each path to text or bytes. */
export function importArchive(entries) {
  const files = Object.entries(entries).map(([path, content]) => [
    path,
    typeof content === "string" ? strToU8(content) : content,
  ]);
  return importGisFile({
    fileName: "test.zip",
    bytes: zipSync(Object.fromEntries(files)),
  });
}

/** Exports items that default to an unnamed point. */
export function exportItems(format, items, options) {
  const completeItems = items.map((item) => ({
    type: "point",
    geometry: POINT,
    name: "",
    notes: "",
    ...item,
  }));
  return exportMapItems({
    format,
    mapName: "Test",
    items: completeItems,
    ...options,
  });
}
