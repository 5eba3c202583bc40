import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCoordinateQuery } from "./index.js";

const BLUE_MOUNTAINS = {
  reference: { lat: -33.6526, lon: 150.351 },
  gridSystem: "mga2020",
};
const DEGREES = "-33.65700, 150.36100";
const MINUTES = "33°39.400′S 150°21.700′E";
const SECONDS = "33°39′25.0″S 150°21′42.0″E";
const SQUARE = "56H KH 553 727";
const POINT = "MGA2020 56H 255350 6272750";

const parseQuery = (text) => parseCoordinateQuery(text, BLUE_MOUNTAINS);
const listCandidateTexts = (text) =>
  parseQuery(text).candidates.map((candidate) => candidate.text);

const QUERIES_BY_POSITION = {
  [DEGREES]: [
    '{"longitude":"150.361","latitude":"-33.657"}',
    '<wpt lat="-33.657" lon="150.361">',
    "150.361,-33.657,945",
    "lng/lat 150.361 -33.657",
    "minus thirty three decimal six five seven, one hundred and fifty decimal three six one",
    "at -33.657, 150.361",
    "Tanker 2 33.657S 150.361E",
    "wind W 33.657S 150.361E",
    "Sector N 33.657 S 150.361 E",
    "-33.657, 150.361 W side of road",
    "front 2 km long -33.657, 150.361",
    "20m NE -33.657, 150.361",
    "FCTAF 132.55 -33.657 150.361",
    "https://www.google.com/maps/dir/-33.1,150.1/-33.657,150.361/@-33.3,150.2,10z",
    "GPS Latitude (deg): -33.657 GPS Longitude (deg): 150.361",
    "gps_lon=150.361;gps_lat=-33.657",
    "latitude is -33.657 and longitude is 150.361",
    "Longitud 150,361 Latitud -33,657",
    "33.657 Sur 150.361 Este",
    "33.657(S) 150.361(E)",
    "(-33,657,150,361)",
    "-33.657+150.361+945/",
    "geo:-33,657,150,361",
    "https://maps.apple.com/?ll=-33.657,150.361&q=12%2034",
    "https://maps.google.com/maps?saddr=-33.1,150.1&daddr=-33.2,150.2+to:-33.657,150.361",
    "https://www.google.com/maps/dir/'-33.1,150.1'/'-33.657,150.361'",
    "https://mail.example.org/?url=https%3A%2F%2Fmaps.google.com%2F%3Fq%3D-33.657%2C150.361&data=05",
    "https://osmand.net/map?pin=-33.657,150.361#15/-33.1/150.1",
    "https://www.bing.com/maps?cp=-33.657~150.361&lvl=16",
    "https://maps.apple.com/?saddr=-33.1,150.1&daddr=-33.657,150.361",
    "https://www.openstreetmap.org/?mlat=-33.657&mlon=150.361#map=15/-33.6/150.3",
  ],
  [MINUTES]: [
    "$GPGGA,123519,3339.400,S,15021.700,E,1,08,0.9,545.4,M,46.9,M,,*47",
    "33°39'.4S 150°21'.7E",
    "14:32 S 33 39.4 E 150 21.7",
    "33 deg. 39.4 min. S, 150 deg. 21.7 min. E",
    "33 degrees and 39.4 minutes south 150 degrees and 21.7 minutes east",
    "https://maps.google.com/?q=-33+39.4,150+21.7",
    "Tanker 2 33 39.4S 150 21.7E",
  ],
  [SECONDS]: [
    "33d39m25S 150d21m42E",
    `33o39'25"S 150o21'42"E`,
    "33 degrees, 39 minutes, 25 seconds south, 150 degrees, 21 minutes, 42 seconds east",
    "33deg39min25sec S 150deg21min42sec E",
    "fire at 333925S 1502142E now",
  ],
  [SQUARE]: [
    "five six hotel, kilo hotel, double five three, seven two seven",
    "grid fife fife tree seven two seven",
    "5 5 3 7 2 7",
    "grid five, five, three, seven, two, seven",
    "grid 5-5-3 7-2-7",
    "grid coordinates, 553 727",
    "553E 727N",
    "GR E553 N727",
    "56H/KH/553/727",
    "GR 553 727, 20 1500 litre",
    "Zone 3 GR 553 727",
    "easting 553 northing 727",
    "G.R. 553/727",
    "grid is 553 727 over",
    "GR 553727 2 crews",
    "56H 553 727",
    "Zone 56 KH 553 727",
    "Katoomba 8930-1S GR 553727",
    "56H KH 553 727 (-33.65701, 150.36170)",
    "See https://example.org/map.pdf GR 553727",
  ],
  [POINT]: [
    "56 H 255350.00 m E 6272750.00 m S",
    "255 350 mE 6 272 750 mN",
    "255,350 6,272,750",
    "E255350N6272750",
    "56H2553506272750",
    "56H 255.350 6.272.750",
    "Easting (m): 255350 Northing (m): 6272750",
    "INC 104512 255350 6272750",
    "Tanker 12 255350 6272750",
    "Tanker 1C at 255350 6272750",
  ],
  [`AMG66 ${SQUARE}`]: ["AGD66 553 727", "56H KH 553 727 AGD66"],
  "AMG66 56H 255350 6272750": [
    "EPSG:20256 255350 6272750",
    "56H 255350 6272750 Australian Geodetic Datum 1966",
  ],
  "NAD27 10T 610700 4907300": [
    "10T 610700 4907300 NAD'27",
    "10T 610700 4907300 North American Datum of 1927",
  ],
  "55H GC 553 727": ["55H GC (553 727)", "GC (553 727)"],
  "13S ED 1950 1234": ["13S ED 1950 1234"],
  "56H KH 500 700": ["grid five hundred seven hundred"],
};

for (const [expectedText, queries] of Object.entries(QUERIES_BY_POSITION)) {
  for (const query of queries) {
    test(`reads ${query} as ${expectedText}`, () => {
      assert.deepEqual(listCandidateTexts(query), [expectedText]);
    });
  }
}

const QUERIES_BY_REASON = {
  no_coordinate: [
    "33.39.25S 150.21.42E",
    "-33.657, 150.3O1",
    "-3 3.65701, 150.36170",
    "16 SEP 2026 1430 briefing",
    "Call 0412 345 678 or (02) 9876 5432",
    "46.1250 154.2800 tac",
    "cost 12.50, 13.75",
    "spot fire 50m NE 553 727",
    "Bay 12",
    "DP 12",
    "55 37 27",
    "14:32 15:10",
    "08-01-27 09-01-27",
    "10-4",
    "past the cattle grid at 1430",
    "-33.657, 150.3 61",
    "33.657S 150.3O1",
  ],
  unequal_digit_groups: ["56H KH 55 35 72 75", "grid 5 5 3 5, 7 2"],
  odd_digit_count: [
    "fire GR 55 72 2 crews, staging GR 550 720",
    "fire KH 5535 727, staging KH 550 720",
  ],
  band_mismatch: ["fire at 56G KH 553 727 now"],
  square_not_in_zone: ["55 KH 553 727"],
  outside_grid: ["255350 627275", "6272750 255350", "553727123456"],
  unsupported_datum: ["NZMG 2411800 5763200", "EPSG:3857 255350 6272750"],
  latitude_out_of_range: [
    "geo:150.361,-33.657",
    "https://maps.google.com/?q=(150.361,-33.657)",
  ],
  link_without_coordinates: [
    "https://www.google.com/maps/dir/-33.1,150.1/Katoomba/@-33.3,150.2,10z",
  ],
};

for (const [expectedReason, queries] of Object.entries(QUERIES_BY_REASON)) {
  for (const query of queries) {
    test(`refuses ${query} with ${expectedReason}`, () => {
      assert.equal(parseQuery(query).reason, expectedReason);
    });
  }
}
