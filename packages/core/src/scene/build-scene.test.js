import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { listMarkerIds, SYMBOLS } from "../symbols/index.js";
import {
  buildLine,
  buildPoint,
  buildSquare,
  buildView,
  convertToCoordinate,
  convertToPoint,
} from "./fixtures/scene-items.js";
import { buildScene, buildSceneInSteps, createSceneIndex } from "./index.js";

const PROPERTY_OPTIONS = { seed: 20_261_017, numRuns: 10 };

function drawItems(items, options) {
  return buildScene(createSceneIndex(items), { ...buildView(), ...options });
}

function buildSymbolItem({ code, geometry }, id, from, to, status) {
  const fields = { symbolCode: code, status };
  if (geometry === "point") return buildPoint(id, from, fields);
  return geometry === "line"
    ? buildLine(id, from, to, fields)
    : buildSquare(id, [1 + Math.abs(from[0])], fields);
}

const visiblePoints = fc.tuple(
  fc.integer({ min: -195, max: 195 }),
  fc.integer({ min: -395, max: 395 }),
);
const visibleItems = fc
  .array(fc.tuple(fc.constantFrom(...SYMBOLS), visiblePoints, visiblePoints), {
    maxLength: 900,
    size: "max",
  })
  .map((specs) =>
    specs.map(([symbol, from, to], index) =>
      buildSymbolItem(symbol, `Item ${index}`, from, to),
    ),
  );

test("a scene never has more than 320 primitives", () => {
  fc.assert(
    fc.property(
      visibleItems,
      (items) => Object.values(drawItems(items)).flat().length <= 320,
    ),
    PROPERTY_OPTIONS,
  );
});

test("every item in view is drawn or counted in a cluster", () => {
  const property = fc.property(visibleItems, (items) => {
    const shownIds = Object.values(drawItems(items))
      .flat()
      .flatMap(({ cluster, itemId }) => cluster?.itemIds ?? itemId);
    assert.equal(new Set(shownIds).size, items.length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a name never overlaps another label", () => {
  function areOverlapping(first, second) {
    const [firstX, firstY] = convertToPoint(first.coordinate);
    const [secondX, secondY] = convertToPoint(second.coordinate);
    const gapX =
      Math.abs(firstX - secondX) - (first.widthPt + second.widthPt) / 2;
    const gapY =
      Math.abs(firstY + first.offsetYPt - secondY - second.offsetYPt) -
      (first.heightPt + second.heightPt) / 2;
    return first !== second && Math.max(gapX, gapY) < -1;
  }

  const property = fc.property(visibleItems, (items) => {
    const { labels } = drawItems(items.slice(0, 80));
    return labels.every(
      (label) =>
        label.cluster || !labels.some((other) => areOverlapping(label, other)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("every symbol and status uses only markers that are prerendered", () => {
  const items = SYMBOLS.flatMap((symbol) =>
    [null, ...symbol.statuses].map((status) =>
      buildSymbolItem(symbol, "item", [-100, 0], [100, 0], status),
    ),
  );

  const markerIds = items.flatMap((item) =>
    drawItems([item], { tone: "dark" }).markers.map(({ markerId }) => markerId),
  );

  assert.deepEqual(
    markerIds.filter((markerId) => !listMarkerIds().includes(markerId)),
    [],
  );
});

test("a marker is at its item's position", () => {
  const { markers } = drawItems([buildPoint("dam", [37, -120])]);

  assert.deepEqual(convertToPoint(markers[0].coordinate), [37, -120]);
});

test("an item far outside the view is culled", () => {
  assert.deepEqual(drawItems([buildPoint("dam", [2000, 0])]).markers, []);
});

test("markers that would hide each other become a count", () => {
  const { labels } = drawItems([
    buildPoint("first", [0, 0]),
    buildPoint("second", [5, 0]),
  ]);

  assert.deepEqual(
    labels.map(({ text }) => text),
    ["2"],
  );
});

test("the selected item is never clustered", () => {
  const { markers } = drawItems(
    [buildPoint("first", [0, 0]), buildPoint("second", [5, 0])],
    { selectedItemId: "first" },
  );

  assert.deepEqual(
    markers.map(({ key }) => key),
    ["second", "selection", "first"],
  );
});

test("an area too small to draw is shown as a marker", () => {
  const { markers } = drawItems([buildSquare("shed", [2])]);

  assert.deepEqual(
    markers.map(({ markerId }) => markerId),
    ["compact--blue"],
  );
});

test("a label item with no room for its text is shown as a marker", () => {
  const { markers } = drawItems([
    buildPoint("dam", [0, 0]),
    buildPoint("East sector", [30, 0], { type: "label" }),
  ]);

  assert.deepEqual(
    markers.map(({ key }) => key),
    ["dam", "East sector"],
  );
});

test("the ticks of an eastward fire edge point south, to its right", () => {
  const { polylines } = drawItems([
    buildLine("edge", [-100, 0], [100, 0], {
      symbolCode: "nwcg-uncontained-fire-edge",
    }),
  ]);

  const offsets = polylines.flatMap(({ coordinates }) =>
    coordinates.map((coordinate) => convertToPoint(coordinate)[1]),
  );
  assert.deepEqual([...new Set(offsets)], [0, 10]);
});

test("the parts of a track are not joined", () => {
  const coordinates = [
    [
      [-100, 0],
      [-20, 0],
    ],
    [
      [20, 0],
      [100, 0],
    ],
  ].map((part) => part.map((point) => convertToCoordinate(point)));

  const { polylines } = drawItems([
    {
      id: "track",
      type: "line",
      geometry: { type: "MultiLineString", coordinates },
    },
  ]);

  assert.deepEqual(polylines.at(-1).coordinates.map(convertToPoint), [
    [20, 0],
    [100, 0],
  ]);
});

test("a line across the antimeridian stays short", () => {
  const { polylines } = drawItems(
    [buildLine("trail", [-100, 0], [100, 0], { originLon: 180 })],
    buildView(180),
  );

  assert.deepEqual(
    polylines[0].coordinates.map(([lon]) => lon.toFixed(4)),
    ["179.9914", "180.0086"],
  );
});

test("a strategic line has its band under its own strokes", () => {
  const { polylines } = drawItems([
    buildLine("ridge", [-100, 0], [100, 0], {
      symbolCode: "nwcg-completed-dozer-line",
      status: "primary",
    }),
  ]);

  assert.equal(polylines[0].colour, "#1080C0");
});

test("a point with a repair status has a disc under its symbol", () => {
  const { markers } = drawItems([
    buildPoint("culvert", [0, 0], {
      symbolCode: "nwcg-culvert",
      status: "deferred",
    }),
  ]);

  assert.deepEqual(
    markers.map(({ markerId }) => markerId),
    ["band--deferred", "nwcg-culvert"],
  );
});

test("a selected point's repair status is between the selection disc and its symbol", () => {
  const fields = { symbolCode: "nwcg-culvert", status: "deferred" };
  const { markers } = drawItems([buildPoint("culvert", [0, 0], fields)], {
    selectedItemId: "culvert",
  });

  assert.deepEqual(
    markers
      .toSorted((first, second) => first.zIndex - second.zIndex)
      .map(({ markerId }) => markerId),
    ["selection", "band--deferred", "nwcg-culvert"],
  );
});

test("a perimeter with 200 unburnt islands is drawn with its largest", () => {
  const holeHalfSizes = [...Array(199).fill(3), 40];

  const { polygons } = drawItems([
    buildSquare("fire", [150, ...holeHalfSizes], {
      symbolCode: "aahs-burnt-area",
    }),
  ]);

  assert.deepEqual(convertToPoint(polygons[0].rings[1][0]), [-40, -40]);
});

test("a scene built in steps equals one built at once", async () => {
  const items = [buildPoint("dam", [0, 0]), buildSquare("fire", [100])];

  const scene = await buildSceneInSteps(
    createSceneIndex(items),
    buildView(),
    async () => {},
  );

  assert.deepEqual(scene, drawItems(items));
});

test("a plain area that is named only after its type has no label", () => {
  const { labels } = drawItems([buildSquare("Area", [100])]);

  assert.deepEqual(labels, []);
});
