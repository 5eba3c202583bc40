import { listSearchOrigins } from "./search-origins.js";

const FIX = { lat: -33.65, lon: 150.35 };

function listSources(fix, centre, halfSpanDeg) {
  const bounds = [
    centre.lon - halfSpanDeg,
    centre.lat - halfSpanDeg,
    centre.lon + halfSpanDeg,
    centre.lat + halfSpanDeg,
  ];
  return listSearchOrigins({ fix, view: { centre, bounds } }).map(
    ({ source }) => source,
  );
}

test("the user is the origin while the map shows their area", () => {
  expect(listSources(FIX, { lat: -33.7, lon: 150.4 }, 0.01)).toEqual(["user"]);
});

test("the map's centre comes first while the user looks at somewhere else", () => {
  expect(listSources(FIX, { lat: -35, lon: 149 }, 0.01)).toEqual([
    "centre",
    "user",
  ]);
});

test("the user comes first on a wide view that includes them", () => {
  expect(listSources(FIX, { lat: -35, lon: 149 }, 5)).toEqual([
    "user",
    "centre",
  ]);
});

test("without a fix the map's centre is the origin", () => {
  expect(listSources(null, FIX, 0.01)).toEqual(["centre"]);
});
