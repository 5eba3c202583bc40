import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { convertPagePointToLonLat, readGeoPdf } from "../geopdf/index.js";
import { computeDestination, measureDistanceM } from "../measurement/index.js";
import { SYMBOLS } from "../symbols/index.js";
import { createTask } from "../tasks/index.js";
import {
  exportMapPdf,
  fitPrintView,
  layoutPage,
  panPrintView,
  parsePrintFonts,
} from "./index.js";
import { createMapFrame } from "./map-frame.js";
import { writePageContent } from "./pdf-content.js";

const readFont = (style) =>
  readFileSync(
    new URL(
      import.meta.resolve(
        `@expo-google-fonts/rubik/${style}/Rubik_${style}.ttf`,
      ),
    ),
  );
const CENTRE = { lat: -33.6526516, lon: 150.3510619 };
const TILE_SOURCE = { tileSizePx: 512, maxZoom: 14, attribution: "Test tiles" };
const OPTIONS = {
  title: "Briefing",
  items: [],
  pageSize: "A3",
  orientation: "landscape",
  centre: CENTRE,
  scaleDenominator: 25_000,
  timeMs: Date.UTC(2026, 9, 17, 3, 32),
  timeZone: "Australia/Sydney",
  fonts: parsePrintFonts({
    400: readFont("400Regular"),
    500: readFont("500Medium"),
    600: readFont("600SemiBold"),
  }),
};

function buildPoint({ lat, lon }, symbolCode = "aahs-helipad") {
  return {
    id: `${symbolCode} ${lat}`,
    type: "point",
    name: "",
    symbolCode,
    geometry: { type: "Point", coordinates: [lon, lat] },
  };
}

const listTexts = (nodes) =>
  nodes.flatMap((node) =>
    node.children ? listTexts(node.children) : (node.text ?? []),
  );
const listMarginTexts = async (options) =>
  listTexts((await layoutPage({ ...OPTIONS, ...options })).marginNodes);

const GEOREFERENCE_CASES = [
  { gridSystem: "mga2020", pageSize: "A4", centre: CENTRE },
  { gridSystem: "amg66", pageSize: "A0", centre: CENTRE },
  {
    gridSystem: "nad27-utm",
    pageSize: "Tabloid",
    centre: { lat: 63.85, lon: -143.8 },
  },
  {
    gridSystem: "wgs84-utm",
    pageSize: "Letter",
    centre: { lat: -16.8, lon: 179.999 },
  },
];
for (const view of GEOREFERENCE_CASES) {
  test(`the importer places a ${view.gridSystem} page within 10 cm`, async () => {
    const position = computeDestination(view.centre, 1500, 50);
    const { page, toPagePoint } = createMapFrame({ ...OPTIONS, ...view });
    const [x, y] = toPagePoint([position.lon, position.lat]);

    const { pages } = await readGeoPdf(
      (await exportMapPdf({ ...OPTIONS, ...view })).bytes,
    );

    const [lon, lat] = convertPagePointToLonLat(pages[0].mainViewport, [
      x * page.unitPt,
      (page.height - y) * page.unitPt,
    ]);
    assert.ok(measureDistanceM(position, { lat, lon }) < 0.1);
  });
}

test("a plain PDF has no georeferencing", async () => {
  const { bytes } = await exportMapPdf({ ...OPTIONS, isGeoreferenced: false });

  assert.equal((await readGeoPdf(bytes)).pages[0].mainViewport, null);
});

test("a kilometre on the ground is 40 mm on paper at 1:25 000", () => {
  const { page, toPagePoint } = createMapFrame({ ...OPTIONS, pageSize: "A1" });
  const [start, end] = [CENTRE, computeDestination(CENTRE, 1000, 45)].map(
    ({ lat, lon }) => toPagePoint([lon, lat]),
  );

  const distanceMm =
    (Math.hypot(end[0] - start[0], end[1] - start[1]) * page.widthMm) /
    page.width;

  assert.equal(distanceMm.toFixed(1), "40.0");
});

test("the margin states the time, scale, datum, grid and attribution", async () => {
  const texts = await listMarginTexts({
    gridSystem: "mga2020",
    tileSource: TILE_SOURCE,
  });

  const expectedTexts = [
    "Situation at 14:32 AEDT",
    "1:25 000 at A3",
    "GDA2020, MGA zone 56",
    "1 km grid · 56H KH",
    "Test tiles",
  ];
  assert.deepEqual(
    expectedTexts.filter((text) => !texts.includes(text)),
    [],
  );
});

test("a grid line is labelled at both ends", async () => {
  assert.equal(
    (await listMarginTexts()).filter((text) => text === "54").length,
    2,
  );
});

test("the legend lists only the symbols on the page", async () => {
  const texts = await listMarginTexts({
    items: [
      buildPoint(CENTRE),
      buildPoint({ lat: -35, lon: 150 }, "aahs-spot-fire"),
    ],
  });

  assert.deepEqual(
    [texts.includes("Helipad"), texts.includes("Spot Fire")],
    [true, false],
  );
});

test("the legend counts the symbols that do not fit", async () => {
  const items = SYMBOLS.filter((symbol) => symbol.geometry === "point").map(
    (symbol) => buildPoint(CENTRE, symbol.code),
  );

  assert.match(
    (await listMarginTexts({ items })).join("\n"),
    /and \d+ more symbols/,
  );
});

test("a character that the font lacks gives a warning", async () => {
  const { warnings } = await layoutPage({ ...OPTIONS, title: "Ngā 火" });

  assert.deepEqual(warnings, [{ code: "missing_glyphs", count: 1 }]);
});

test("a page whose tiles cannot be loaded gives a warning", async () => {
  const { warnings } = await exportMapPdf({
    ...OPTIONS,
    tileSource: TILE_SOURCE,
    loadTile: async () => null,
  });

  assert.deepEqual(warnings, [{ code: "no_basemap", count: 1 }]);
});

test("bounds 10 km wide fit an A3 page at 1:40 000", () => {
  const { lon: east } = computeDestination(CENTRE, 10_000, 90);
  const bounds = [CENTRE.lon, CENTRE.lat, east, CENTRE.lat];

  assert.equal(fitPrintView(bounds, OPTIONS).scaleDenominator, 40_000);
});

test("dragging the map to the right moves the centre west", () => {
  assert.equal(panPrintView(OPTIONS, [100, 0]).lon.toFixed(3), "150.342");
});

test("a path command with several points becomes an operator for each", async () => {
  const operators = [];
  const mapNodes = [{ kind: "path", d: "M0 0 1 1L2 2 3 3Z", fill: "#000000" }];

  await writePageContent(
    { frame: createMapFrame(OPTIONS), mapNodes, marginNodes: [] },
    { write: (text) => operators.push(text), task: createTask() },
  );

  assert.match(
    operators.join(" ").replace(/\s+/g, " "),
    /0 0 m 1 1 l 2 2 l 3 3 l h f/,
  );
});

test("symbols that print as one count give a warning", async () => {
  const { warnings } = await layoutPage({
    ...OPTIONS,
    items: [buildPoint(CENTRE), buildPoint(CENTRE, "aahs-spot-fire")],
  });

  assert.deepEqual(warnings, [{ code: "clustered_items", count: 2 }]);
});

test("a letter that the font lacks prints without its accent", async () => {
  assert.ok((await listMarginTexts({ title: "Uluṟu" })).includes("Uluru"));
});

test("a point just outside the turned frame is reported as off the page", async () => {
  const { box, toLonLat } = createMapFrame(OPTIONS);
  const [lon, lat] = toLonLat([box.x + box.width / 2, box.y - 3]);

  const { warnings } = await layoutPage({
    ...OPTIONS,
    items: [buildPoint({ lat, lon })],
  });

  assert.deepEqual(warnings, [{ code: "items_off_page", count: 1 }]);
});

test("the fire summary adds the parts of an active edge and not the gap between them", async () => {
  const geometry = {
    type: "MultiLineString",
    coordinates: [
      [
        [150.35, -33.64],
        [150.35, -33.65],
      ],
      [
        [150.35, -33.66],
        [150.35, -33.67],
      ],
    ],
  };
  const edge = {
    id: "edge",
    type: "line",
    symbolCode: "aahs-fire-edge",
    status: "active",
    geometry,
  };

  assert.match(
    (await listMarginTexts({ items: [edge] })).join(" "),
    /Active edge 2.2\d? km/,
  );
});

test("warns about a burnt area that crosses itself", async () => {
  const ring = [
    [150.35, -33.65],
    [150.37, -33.66],
    [150.37, -33.64],
    [150.35, -33.66],
    [150.35, -33.65],
  ];
  const area = {
    id: "area",
    type: "polygon",
    symbolCode: "agency-burnt-area",
    geometry: { type: "Polygon", coordinates: [ring] },
  };

  const { warnings } = await layoutPage({ ...OPTIONS, items: [area] });

  assert.deepEqual(warnings, [{ code: "unmeasured_areas", count: 1 }]);
});
