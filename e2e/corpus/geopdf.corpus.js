import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { convertPagePointToLonLat, readGeoPdf } from "@flankline/core/geopdf";
import { measureDistanceM } from "@flankline/core/measurement";
import { corpusDirectory } from "./corpus-directory.js";

const readCorpusFile = (fileName) =>
  readFileSync(path.join(corpusDirectory, "geopdf", fileName));
const { files } = JSON.parse(readCorpusFile("expected.json"));
const listFiles = (outcome) =>
  files.filter((entry) => entry.outcome === outcome);

function assertCheckPoints(viewport, expectedViewport) {
  for (const { pdf, wgs84 } of expectedViewport.check_points) {
    const [lon, lat] = convertPagePointToLonLat(viewport, pdf);
    const errorM = measureDistanceM(
      { lat, lon },
      { lat: wgs84[1], lon: wgs84[0] },
    );
    assert.ok(
      errorM <= expectedViewport.tolerance_m,
      `check point [${pdf}] is ${errorM} m off`,
    );
  }
}

function assertPage(page, expectedPage) {
  assert.equal(
    page.mainViewport?.index ?? null,
    expectedPage.main_viewport_index,
  );

  for (const expectedViewport of expectedPage.viewports.filter(
    (entry) => entry.check_points,
  )) {
    const viewport = page.viewports.find(
      ({ index }) => index === expectedViewport.index,
    );
    assertCheckPoints(viewport, expectedViewport);
  }
}

for (const expected of listFiles("georeferenced")) {
  test(`${expected.file} has every check point within tolerance`, async () => {
    const { pages } = await readGeoPdf(readCorpusFile(expected.file));

    const storedPages = JSON.parse(JSON.stringify(pages));
    assert.equal(storedPages.length, expected.page_count);
    for (const expectedPage of expected.pages)
      assertPage(storedPages[expectedPage.index], expectedPage);
  });
}

for (const expected of listFiles("not_georeferenced")) {
  test(`${expected.file} has no main viewport`, async () => {
    const { pages } = await readGeoPdf(readCorpusFile(expected.file));

    assert.deepEqual(
      pages.map((page) => page.mainViewport),
      expected.pages.map(() => null),
    );
  });
}

for (const expected of listFiles("password_required")) {
  test(`${expected.file} requires a password`, async () => {
    await assert.rejects(readGeoPdf(readCorpusFile(expected.file)), {
      code: "password_required",
    });
  });
}

for (const expected of listFiles("damaged")) {
  test(`${expected.file} is refused, not shown mirrored`, async () => {
    await assert.rejects(readGeoPdf(readCorpusFile(expected.file)), {
      code: "invalid_georeferencing",
    });
  });
}
