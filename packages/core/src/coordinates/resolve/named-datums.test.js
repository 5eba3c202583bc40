import assert from "node:assert/strict";
import { test } from "node:test";
import { measureDistanceM } from "../../measurement/index.js";
import { describeQueryError, parseCoordinateQuery } from "../index.js";

const BLUE_MOUNTAINS = { reference: { lat: -33.65, lon: 150.35 } };

const listCandidateTexts = (text) =>
  parseCoordinateQuery(text, BLUE_MOUNTAINS).candidates.map(
    (candidate) => candidate.text,
  );

// Computed with PROJ 9.1.1.
const CONVERSIONS = [
  ["AGD84 56H 255350 6272750", -33.655313, 150.362892],
  ["AMG84 55350 72750", -33.655313, 150.362892],
  ["30T 440290 4474257 European Datum 1950", 40.41492, -3.705072],
  ["EPSG:23030 440290 4474257", 40.41492, -3.705072],
  ["19H 346000 6297000 PSAD56", -33.458719, -70.659052],
  ["ED50 40°24'N 3°42'W", 40.398819, -3.701305],
  ["44.3, -121.6 (NAD27)", 44.299812, -121.601129],
  ["50.587, -3.924 OSGB36", 50.587564, -3.925142],
  ["NZGD49 -43.53 172.63", -43.528327, 172.63013],
  ["EPSG:4272 -43.53 172.63", -43.528327, 172.63013],
  ["35.68, 139.76 Tokyo datum", 35.683239, 139.756767],
  ["Datum: Cape -33.9 18.4", -33.900092, 18.399356],
];

for (const [text, lat, lon] of CONVERSIONS) {
  test(`${text} is converted to within 10 m of PROJ`, () => {
    const { candidates } = parseCoordinateQuery(text, {
      reference: { lat, lon },
    });

    assert.equal(candidates.length, 1);
    assert.ok(measureDistanceM(candidates[0], { lat, lon }) < 10);
  });
}

const REFUSALS = [
  ["GR 553 727 datum XYZ", "Datum XYZ is not supported"],
  ["datum: Island 1931 -33.657 150.361", "Datum ISLAND 1931 is not supported"],
  ["EPSG:4999 -33.657 150.361", "EPSG:4999 is not supported"],
  ["NZGD49 805 421", "NZGD49 is not supported"],
  ["ED50 -33.657 150.361", "ED50 is not used in this area"],
];

for (const [text, expectedTitle] of REFUSALS) {
  test(`${text} is refused by its datum's name`, () => {
    const result = parseCoordinateQuery(text, BLUE_MOUNTAINS);

    assert.equal(describeQueryError(result).title, expectedTitle);
  });
}

test("a datum that is also a city gives both readings", () => {
  assert.deepEqual(listCandidateTexts("35.68N 139.76E Tokyo"), [
    "35.68000, 139.76000",
    "TOKYO 35.68000, 139.76000",
  ]);
});

test("a city's name outside its datum's area is a word", () => {
  assert.deepEqual(listCandidateTexts("Tokyo St GR 553 727"), [
    "56H KH 553 727",
  ]);
});

test("a datum named away from a latitude and longitude gives both readings", () => {
  assert.deepEqual(
    listCandidateTexts("map is AGD66, GPS says -33.657, 150.361"),
    ["AGD66 -33.65700, 150.36100", "-33.65700, 150.36100"],
  );
});

test("a datum after the word not is not applied", () => {
  assert.deepEqual(listCandidateTexts("GDA94 not AGD66: GR 553 727"), [
    "56H KH 553 727",
  ]);
});

test("the datum of a search is a position", () => {
  assert.deepEqual(listCandidateTexts("datum point -33.657, 150.361"), [
    "-33.65700, 150.36100",
  ]);
});
