import { findNameMatches, indexNames } from "./name-matches.js";

const NAME_INDEX = indexNames([
  { name: "Tea Tree Dam" },
  { name: "Dam wall" },
  { name: "Ōtaki Forks" },
]);

const listNames = (text) =>
  findNameMatches(NAME_INDEX, text).map(({ name }) => name);

test("names that start with the text come first", () => {
  expect(listNames("DAM")).toEqual(["Dam wall", "Tea Tree Dam"]);
});

test("accents need not be typed", () => {
  expect(listNames("otaki")).toEqual(["Ōtaki Forks"]);
});
