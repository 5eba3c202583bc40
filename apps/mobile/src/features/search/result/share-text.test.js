import { parseCoordinateQuery } from "@flankline/core/coordinates";
import { buildShareText } from "./share-text.js";

test("a shared message is read back as one position", () => {
  const text = buildShareText(
    { lat: -33.6526516, lon: 150.3510619 },
    "My position at 14:32 (GPS accuracy ±4 m)",
  );

  expect(
    parseCoordinateQuery(text).candidates.map((candidate) => candidate.text),
  ).toEqual(["56H KH 54351 73208"]);
});
