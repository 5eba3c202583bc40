import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  computeDestination,
  getLongitudeSpan,
  measureDistanceM,
  wrapLongitude,
} from "../measurement/index.js";
import {
  describeCandidateFormat,
  describeQueryError,
  formatCoordinate,
  formatCoordinateParts,
  getApplicableGridSystem,
  GRID_SYSTEMS,
  parseCoordinateQuery,
} from "./index.js";

const RUN_OPTIONS = {
  seed: 4,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 300),
};
const TOLERANCES_M = {
  grid: 1,
  mgrs: 1,
  utm: 1.5,
  dd: 1,
  ddm: 1.5,
  dms: 2.5,
  "plus-code": 3,
};

const fractions = fc
  .noBias(fc.integer({ min: 1, max: 1e9 - 1 }))
  .map((value) => value / 1e9);

function createPositionArbitrary([west, south, east, north]) {
  return fc.tuple(fractions, fractions).map(([across, up]) => ({
    lat: south + up * (north - south),
    lon: wrapLongitude(west + across * getLongitudeSpan(west, east)),
  }));
}

const worldPositions = createPositionArbitrary([-180, -90, 180, 90]);
const edgePositions = fc.record({
  lat: fc.constantFrom(-90, -80, -32, -1e-9, 0, 56, 64, 72, 84, 90),
  lon: fc.constantFrom(-180, -1e-9, 0, 3, 9, 150, 180),
});
const gridSystems = fc.constantFrom(...GRID_SYSTEMS.map(({ id }) => id));
const regionalPositions = fc.oneof(
  ...GRID_SYSTEMS.flatMap(({ id, region }) =>
    region.map((bounds) =>
      fc.record({
        position: createPositionArbitrary(bounds),
        gridSystem: fc.constant(id),
      }),
    ),
  ),
);
const positions = fc.oneof(
  regionalPositions,
  fc.record({ position: worldPositions, gridSystem: gridSystems }),
  fc.record({ position: edgePositions }),
);

function assertResolvesTo(text, options, position, toleranceM) {
  const { status, candidates } = parseCoordinateQuery(text, options);
  assert.equal(status, "ok", text);
  assert.ok(measureDistanceM(candidates[0], position) <= toleranceM, text);
}

for (const [format, toleranceM] of Object.entries(TOLERANCES_M)) {
  test(`a position formatted as ${format} parses back to within ${toleranceM} m`, () => {
    const property = fc.property(positions, ({ position, gridSystem }) => {
      const text = formatCoordinate(position, format, { gridSystem });
      assertResolvesTo(
        text,
        { reference: position, gridSystem },
        position,
        toleranceM,
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });
}

test("a shortened grid reference parses back to within its square", () => {
  const property = fc.property(
    positions,
    fc.constantFrom(6, 8),
    ({ position, gridSystem }, figureCount) => {
      const text = formatCoordinate(position, "grid", {
        gridSystem,
        figureCount,
      });
      assertResolvesTo(
        text,
        { reference: position, gridSystem },
        position,
        figureCount === 6 ? 100 : 25,
      );
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test("the readout's six figures lead a crew 10 km away to the same square", () => {
  const property = fc.property(
    regionalPositions,
    fc.integer({ min: 0, max: 359 }),
    ({ position, gridSystem }, bearingDeg) => {
      const reference = computeDestination(position, 10_000, bearingDeg);
      fc.pre(
        Math.abs(position.lat) < 79 &&
          getApplicableGridSystem(gridSystem, reference) === gridSystem,
      );
      const radioParts = formatCoordinateParts(position, "grid", {
        gridSystem,
      }).filter(({ emphasis }) => emphasis);

      const { candidates, alternatives } = parseCoordinateQuery(
        radioParts.map(({ text }) => text).join(" "),
        { reference, gridSystem },
      );

      assert.ok(
        [...candidates, ...alternatives].some(
          (candidate) => measureDistanceM(candidate, position) <= 100,
        ),
      );
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

const MESSAGE_STARTS = [
  "Spot fire at ",
  "INC 004512 14:32 ",
  "Tanker 2 ",
  "RX 168.0500, LZ ",
  "wind W 25 km/h ",
  "08/01/27 Div E, ",
  "0.5 ha (",
];
const MESSAGE_ENDS = [
  ". Need 2 crews",
  " 2 crews",
  ", ETA 1445",
  ") F270104512",
  " approx 20 m inside line",
  " north of the dam",
  " - 4WD only",
];

test("a position inside a message is found, and nothing else is", () => {
  const formats = fc.constantFrom(...Object.keys(TOLERANCES_M));
  const messages = fc.tuple(
    fc.constantFrom(...MESSAGE_STARTS),
    fc.constantFrom(...MESSAGE_ENDS),
  );
  const property = fc.property(
    regionalPositions,
    formats,
    messages,
    ({ position, gridSystem }, format, [start, end]) => {
      const text =
        start + formatCoordinate(position, format, { gridSystem }) + end;
      assertResolvesTo(
        text,
        { reference: position, gridSystem },
        position,
        TOLERANCES_M[format],
      );
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

const FRAGMENTS = [
  ..." ,.-:/+°'\"()%NSEWABZIO",
  " ",
  "56H",
  "KH",
  "GR ",
  "SX",
  "BW21",
  "AMG66 ",
  "NZTM ",
  "UPS ",
  "lat ",
  "geo:",
  "https://maps.example/?q=",
  "89W2+",
  " five ",
  " hundred ",
  " 255350 ",
  " 6272750 ",
];

test("any text gives either valid positions or an explained error", () => {
  const fragments = fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.stringMatching(/^\d{1,8}$/),
  );
  const texts = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.array(fragments).map((parts) => parts.join("")),
  );
  const options = fc.record(
    {
      reference: fc.oneof(worldPositions, edgePositions),
      gridSystem: gridSystems,
    },
    { requiredKeys: [] },
  );

  const property = fc.property(texts, options, (text, queryOptions) => {
    const result = parseCoordinateQuery(text, queryOptions);
    const descriptions = result.reason
      ? Object.values(describeQueryError(result))
      : result.candidates.map(
          (candidate) =>
            `${describeCandidateFormat(candidate)} ${candidate.text}`,
        );

    assert.doesNotMatch(descriptions.join(), /undefined|NaN/);
    assert.ok(
      result.candidates.every(
        ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
      ),
    );
  });
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 10 * RUN_OPTIONS.numRuns });
});
