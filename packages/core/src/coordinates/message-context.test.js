import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCoordinateQuery } from "./index.js";

const BLUE_MOUNTAINS = {
  reference: { lat: -33.657, lon: 150.361 },
  gridSystem: "mga2020",
};
const DARTMOOR = {
  reference: { lat: 50.587, lon: -3.924 },
  gridSystem: "wgs84-utm",
};
const CHRISTCHURCH = {
  reference: { lat: -43.53, lon: 172.63 },
  gridSystem: "nztm",
};
const SQUARE = "56H KH 553 727";

const CANDIDATE_CASES = [
  ["grid 553 727 correction 553 728", [SQUARE, "56H KH 553 728"]],
  ["grid 553 727, I say again 553 727", [SQUARE]],
  ["was GR 553727, now at 560730", [SQUARE, "56H KH 560 730"]],
  ["GR 553 727 560 730", [SQUARE, "56H KH 560 730"]],
  ["GR 553 727 sorry 20 min late", [SQUARE]],
  ["GR 553 727 .5 ha", [SQUARE]],
  ["GR 5572 at 1430", ["56H KH 55 72"]],
  ["GR 553727 INC 104512", [SQUARE]],
  ["grid figures 553 727 over", [SQUARE]],
  ["fire at grid 553-507-2750", ["56H KH 55350 72750", "56H KH 553 507"]],
  ["fire at GR 553 727 1430", [SQUARE]],
  ["500m north of GR 553 727", [SQUARE, `500 m N of ${SQUARE}`]],
  ["2 km NE of Katoomba, GR 553 727", [SQUARE]],
  ["56H LH grid 553 727", ["56H LH 553 727"]],
  ["56H LH easting 553 northing 727", ["56H LH 553 727"]],
  ["GR 553 727 square LH", [SQUARE, "56H LH 553 727"]],
  ["-33 .657, 150 .361", ["-33.65700, 150.36100"]],
  ["GR 638 781", ["SX 638 781", "30U VA 638 781"], DARTMOOR],
  ["VB 345 045", ["30U VB 345 045"], DARTMOOR],
  ["BW21 Otira GR 018 016", ["BW25 018 016", "BW21 018 016"], CHRISTCHURCH],
];

for (const [
  query,
  expectedTexts,
  options = BLUE_MOUNTAINS,
] of CANDIDATE_CASES) {
  test(`reads ${query} as ${expectedTexts.join(" or ")}`, () => {
    const { candidates } = parseCoordinateQuery(query, options);

    assert.deepEqual(
      candidates.map(({ text }) => text),
      expectedTexts,
    );
  });
}

const REFUSAL_CASES = [
  ["grid 553 727 correction 728", "partial_correction"],
  ["GR 553 727 correction last figure 8", "partial_correction"],
  ["-33.657 150.361 sorry 150.316", "partial_correction"],
  ["fire at 56H KH 5572 1430 hrs", "unclear_figures"],
  ["grid five five three seven two seven twenty hectares", "unclear_figures"],
  ["grid five five three seven to seven", "unclear_figures"],
  ["map ref 6442 E7", "unclear_figures"],
  ["grid fifty five hundred seventy two hundred", "no_coordinate"],
  ["33 39 042 S 150 21 017 E", "seconds_out_of_range"],
  ["S33 39.42 E150 21. 70", "no_coordinate"],
  ["S 33 39 E 150 21½", "no_coordinate"],
  ["XS 638 781", "outside_grid", DARTMOOR],
  ["M35 GR 805 421", "unsupported_datum", CHRISTCHURCH],
];

for (const [query, expectedReason, options = BLUE_MOUNTAINS] of REFUSAL_CASES) {
  test(`refuses ${query} with ${expectedReason}`, () => {
    assert.equal(parseCoordinateQuery(query, options).reason, expectedReason);
  });
}

test("an offset is measured from true north", () => {
  const { candidates } = parseCoordinateQuery("2 km south of -33.657, 150.361");

  assert.deepEqual(
    [candidates[0].lat.toFixed(3), candidates[0].lon.toFixed(3)],
    ["-33.675", "150.361"],
  );
});
