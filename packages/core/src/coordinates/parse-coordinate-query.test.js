import assert from "node:assert/strict";
import { test } from "node:test";
import { describeQueryError, parseCoordinateQuery } from "./index.js";

const BLUE_MOUNTAINS = {
  reference: { lat: -33.6526, lon: 150.351 },
  gridSystem: "mga2020",
};
const AMG66_OPTIONS = { ...BLUE_MOUNTAINS, gridSystem: "amg66" };
const DEGREES = "-33.65700, 150.36100";
const SQUARE = "56H KH 553 727";

const parseQuery = (text, options = BLUE_MOUNTAINS) =>
  parseCoordinateQuery(text, options);
const listCandidateTexts = (text, options) =>
  parseQuery(text, options).candidates.map((candidate) => candidate.text);

test("a hyphen that may be a minus sign gives both readings", () => {
  assert.deepEqual(listCandidateTexts("-33.657-150.361"), [
    DEGREES,
    "-33.65700, -150.36100",
  ]);
});

for (const query of [
  "GR 553 727 to 560 730",
  "GR 553 727 / 560 730",
  "GR 553727, 560730",
]) {
  test(`${query} gives two positions`, () => {
    assert.deepEqual(listCandidateTexts(query), [SQUARE, "56H KH 560 730"]);
  });
}

test("the hemisphere letter O gives both west and east", () => {
  assert.deepEqual(listCandidateTexts("40,4189° N, 3,7036° O", {}), [
    "40.41890, -3.70360",
    "40.41890, 3.70360",
  ]);
});

test("a zone named beside six figures adds that zone's square", () => {
  assert.deepEqual(listCandidateTexts("Zone 55 GR 553 727"), [
    SQUARE,
    "55H GC 553 727",
  ]);
});

test("the ll parameter of a Google search by name is only a viewport", () => {
  const [candidate] = parseQuery(
    "https://maps.google.com/?q=Katoomba&ll=-33.7,150.3",
  ).candidates;

  assert.equal(candidate.format, "link-viewport");
});

test("each position in a message takes the datum named beside it", () => {
  const texts = listCandidateTexts(
    "NAD27 10T 610079 4907113 is near USNG 10T FQ 1200 0730",
    {},
  );

  assert.deepEqual(texts, ["NAD27 10T 610079 4907113", "10T FQ 1200 0730"]);
});

test("full MGRS stays on WGS 84 when an older grid system is chosen", () => {
  assert.deepEqual(listCandidateTexts(SQUARE, AMG66_OPTIONS), [SQUARE]);
});

test("full MGRS has the chosen older grid system as its alternative", () => {
  const texts = parseQuery(SQUARE, AMG66_OPTIONS).alternatives.map(
    ({ text }) => text,
  );

  assert.deepEqual(texts, ["AMG66 56H KH 553 727"]);
});

test("square letters without a zone are read on the chosen grid system", () => {
  assert.deepEqual(listCandidateTexts("KH 553 727", AMG66_OPTIONS), [
    "AMG66 56H KH 553 727",
  ]);
});

test("latitude and longitude report a named grid that was not applied", () => {
  assert.equal(
    parseQuery("AMG -33.657, 150.361").candidates[0].ignoredDatumName,
    "AMG",
  );
});

test("a local reference lists the next nearest squares as alternatives", () => {
  const texts = parseQuery("553 727").alternatives.map(({ text }) => text);

  assert.equal(texts[0], "55H GC 553 727");
});

test("a sheet's grid continues past the boundary of its zone", () => {
  const options = {
    reference: { lat: -33.5, lon: 150.02 },
    gridSystem: "mga2020",
    sheetZone: 56,
  };

  assert.deepEqual(listCandidateTexts("180 890", options), ["56H KH 180 890"]);
});

test("a local reference resolves across the equator", () => {
  assert.deepEqual(
    listCandidateTexts("885 990", { reference: { lat: 0.01, lon: 37.1 } }),
    ["37M BV 885 990"],
  );
});

test("a list of more than six positions reports that it was cut short", () => {
  const text = Array.from(
    { length: 7 },
    (_, index) => `GR 55${index} 727`,
  ).join("; ");

  assert.equal(parseQuery(text).hasMorePositions, true);
});

test("text of 2,000 characters is read", () => {
  assert.equal(parseQuery(SQUARE.padEnd(2000)).status, "ok");
});

test("text over 2,000 characters is refused", () => {
  assert.equal(parseQuery(SQUARE.padEnd(2001)).reason, "input_too_long");
});

test("an error names the part that is short", () => {
  assert.equal(
    describeQueryError(parseQuery("56H KH 5535 727")).title,
    "The northing is one digit short",
  );
});

test("a suggested correction keeps the named datum", () => {
  assert.equal(parseQuery("AMG66 5535 727").fault.suggestion, "AMG66 553 727");
});
