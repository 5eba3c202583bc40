import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { importGisFile } from "@flankline/core/formats";
import { findEntityViolation, listGeometryPaths } from "@flankline/core/sync";
import { corpusDirectory } from "./corpus-directory.js";

const readCorpusFile = (fileName) =>
  readFileSync(path.join(corpusDirectory, "gis", fileName));
const { files } = JSON.parse(readCorpusFile("expected.json"));

function countGeometry(geometries, vertices) {
  const listByType = (type) =>
    geometries.filter((geometry) => geometry.type === type);
  return {
    pointCount: listByType("Point").length,
    lineCount: listByType("LineString").length,
    polygonCount: listByType("Polygon").length,
    holeCount: listByType("Polygon").flatMap((polygon) =>
      polygon.coordinates.slice(1),
    ).length,
    vertexCount: vertices.length,
  };
}

function computeBounds(vertices) {
  const longitudes = vertices.map(([lon]) => lon);
  const latitudes = vertices.map(([, lat]) => lat);
  return [
    Math.min(...longitudes),
    Math.min(...latitudes),
    Math.max(...longitudes),
    Math.max(...latitudes),
  ];
}

for (const [fileName, expected] of Object.entries(files)) {
  test(`${fileName} imports as valid items with the expected counts and bounds`, async () => {
    const { items } = await importGisFile({
      fileName,
      bytes: readCorpusFile(fileName),
    });
    const geometries = items.map((item) => item.geometry);
    const vertices = geometries.flatMap(listGeometryPaths).flat();

    const { pointCount, lineCount, polygonCount, holeCount, vertexCount } =
      expected;
    assert.deepEqual(countGeometry(geometries, vertices), {
      pointCount,
      lineCount,
      polygonCount,
      holeCount,
      vertexCount,
    });
    assert.deepEqual(
      items.map((item) => findEntityViolation("item", item)).filter(Boolean),
      [],
    );

    const bounds = computeBounds(vertices);
    expected.bounds?.forEach((expectedDeg, index) => {
      const errorDeg = Math.abs(bounds[index] - expectedDeg);
      assert.ok(
        errorDeg <= expected.boundsToleranceDeg,
        `bounds[${index}] is ${errorDeg}° from ${expectedDeg}`,
      );
    });
  });
}
