import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { measureDistanceM } from "../measurement/index.js";
import {
  applyRegionalShift,
  createCrsConverter,
  CrsError,
  resolveCrs,
} from "./index.js";

const GRS80 = 'SPHEROID["GRS_1980",6378137.0,298.257222101]';
const CLARKE_1866 = 'SPHEROID["Clarke_1866",6378206.4,294.9786982]';

const buildGeographicWkt = (datumName, datumNodes) =>
  `GEOGCS["Test",DATUM["${datumName}",${datumNodes}],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]`;

function buildProjectedWkt(projectionName, parameters) {
  const nodes = Object.entries(parameters).map(
    ([key, value]) => `PARAMETER["${key}",${value}],`,
  );
  return `PROJCS["Test",${buildGeographicWkt("D_GDA_1994", GRS80)},PROJECTION["${projectionName}"],${nodes.join("")}UNIT["Meter",1.0]]`;
}

// Computed with PROJ 9.1.1: EPSG code, [x, y], WGS 84 [lon, lat].
const PROJ_CASES = [
  [20249, [560598, 6956226.9], [111.615, -27.515]], // AGD66 / AMG zone 49
  [20349, [560596.8, 6956226.1], [111.615, -27.515]], // AGD84 / AMG zone 49
  [27200, [2467736.3, 6054486.8], [172.5, -40.715]], // NZGD49 / New Zealand Map Grid
  [27700, [305372.2, 610575.6], [-3.495, 55.38]], // OSGB36 / British National Grid
  [23028, [564605.4, 5817312], [-14.05, 52.5]], // ED50 / UTM zone 28N
  [28991, [-12107.8, 7783.9], [5.21, 52.225]], // Amersfoort / RD Old
  [2056, [2660013.5, 1185172], [8.225, 46.815]], // CH1903+ / LV95
  [3078, [478167.9, 494847], [-86.275, 45.005]], // NAD83 / Michigan Oblique Mercator
  [27561, [552587.6, 215784.2], [1.68, 49.64]], // NTF (Paris) / Lambert Nord France
  [2046, [53858.5, 2535220.5], [14.475, -22.915]], // Hartebeesthoek94 / Lo15
];

for (const [epsg, point, [expectedLon, expectedLat]] of PROJ_CASES) {
  test(`EPSG:${epsg} converts to within 6 m of PROJ`, () => {
    const [lon, lat] = createCrsConverter(resolveCrs({ epsg })).toLonLat(point);

    assert.ok(
      measureDistanceM({ lat, lon }, { lat: expectedLat, lon: expectedLon }) <
        6,
    );
  });
}

test("an Esri datum name selects its shift", () => {
  const crs = resolveCrs({
    wkt: buildGeographicWkt("D_North_American_1927", CLARKE_1866),
  });

  assert.deepEqual(crs.datumShift, [-8, 160, 176]);
});

const REGIONAL_CASES = [
  ["NAD27 in California", 4267, [-120, 38], [-8, 160, 176]],
  ["NAD27 in Vancouver", 4267, [-123.1, 49.28], [-10, 158, 187]],
  ["NAD27 in Alaska", 4267, [-147.7, 64.8], [-5, 135, 172]],
  ["NAD27 in Mexico", 4267, [-99, 19], [-12, 130, 190]],
  ["Kalianpur 1937 in Bangladesh", 4144, [90, 24], [282, 726, 254]],
  ["Kalianpur 1937 in Myanmar", 4144, [96, 16], [214, 804, 268]],
];

for (const [title, epsg, lonLat, expectedShift] of REGIONAL_CASES) {
  test(`${title} gets that region's shift`, () => {
    const crs = applyRegionalShift(resolveCrs({ epsg }), lonLat);

    assert.deepEqual(crs.datumShift, expectedShift);
  });
}

function resolveNad27InAlaska(declaredShift) {
  const wkt = buildGeographicWkt(
    "D_North_American_1927",
    `${CLARKE_1866},TOWGS84[${declaredShift}]`,
  );
  return applyRegionalShift(resolveCrs({ wkt }), [-147.7, 64.8]);
}

test("a declared shift of another region is replaced", () => {
  assert.deepEqual(
    resolveNad27InAlaska([-8, 160, 176, 0, 0, 0, 0]).datumShift,
    [-5, 135, 172],
  );
});

test("a declared custom shift is kept in any region", () => {
  assert.deepEqual(
    resolveNad27InAlaska([-4, 133, 171]).datumShift,
    [-4, 133, 171],
  );
});

test("a datum whose published shifts contradict each other is refused", () => {
  assert.throws(() => resolveCrs({ epsg: 24047 }), {
    code: "unknown_datum",
    crsName: "Indian 1975",
  });
});

test("a datum on the GRS 80 ellipsoid keeps a shift that is not negligible", () => {
  assert.deepEqual(
    resolveCrs({ epsg: 6991 }).datumShift.slice(0, 3),
    [23.772, 17.49, 17.859],
  );
});

test("a declared TOWGS84 is used for an unlisted datum", () => {
  const crs = resolveCrs({
    wkt: buildGeographicWkt("Local", `${CLARKE_1866},TOWGS84[1,2,3,0,0,0,0]`),
  });

  assert.deepEqual(crs.datumShift, [1, 2, 3, 0, 0, 0, 0]);
});

test("a TOWGS84 of zeros does not cancel the shift of NAD27", () => {
  const wkt = buildGeographicWkt(
    "North_American_Datum_1927",
    `${CLARKE_1866},TOWGS84[0,0,0,0,0,0,0]`,
  );

  assert.deepEqual(resolveCrs({ wkt }).datumShift, [-8, 160, 176]);
});

for (const spheroid of [CLARKE_1866, GRS80]) {
  test(`an unlisted datum on ${spheroid} is refused`, () => {
    assert.throws(
      () => resolveCrs({ wkt: buildGeographicWkt("D_Island_1931", spheroid) }),
      { code: "unknown_datum", crsName: "Island 1931" },
    );
  });
}

test("an unnamed datum on the WGS 84 ellipsoid is flagged as assumed", () => {
  const crs = resolveCrs({
    wkt: buildGeographicWkt("Unknown_based_on_GRS80_ellipsoid", GRS80),
  });

  assert.equal(crs.isDatumAssumed, true);
});

test("the WKT wins over the EPSG code", () => {
  assert.equal(
    resolveCrs({ wkt: buildGeographicWkt("D_GDA_1994", GRS80), epsg: 4267 })
      .datumName,
    "GDA94",
  );
});

test("the EPSG code is used when the WKT cannot be parsed", () => {
  assert.equal(
    resolveCrs({ wkt: "{B286C06B-0879}", epsg: 7855 }).name,
    "GDA2020 / MGA zone 55",
  );
});

test("transverse Mercator parameters are recognised as a grid zone", () => {
  const wkt = buildProjectedWkt("Transverse_Mercator", {
    False_Easting: 500000,
    False_Northing: 10000000,
    Central_Meridian: 153,
    Scale_Factor: 0.9996,
    Latitude_Of_Origin: 0,
  });

  assert.equal(resolveCrs({ wkt }).projectionName, "MGA zone 56");
});

test("an unsupported projection is reported by name", () => {
  assert.throws(
    () => resolveCrs({ wkt: buildProjectedWkt("Winkel_Tripel", {}) }),
    { code: "unsupported_projection", crsName: "Winkel Tripel" },
  );
});

test("a point outside the projection's domain converts to NaN", () => {
  assert.deepEqual(
    createCrsConverter(resolveCrs({ epsg: 3857 })).fromLonLat([0, 90]),
    [NaN, NaN],
  );
});

test("WKT with any range deleted resolves or throws a CrsError", () => {
  const wkt = buildProjectedWkt("Albers", {
    Standard_Parallel_1: -18,
    Standard_Parallel_2: -36,
  });

  fc.assert(
    fc.property(fc.nat(wkt.length), fc.nat(40), (offset, length) => {
      try {
        return Boolean(
          resolveCrs({
            wkt: wkt.slice(0, offset) + wkt.slice(offset + length),
          }),
        );
      } catch (error) {
        return error instanceof CrsError;
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
