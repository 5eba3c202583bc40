import assert from "node:assert/strict";
import { test } from "node:test";
import { importText } from "../fixtures.js";

const SEGMENT_XML =
  '<trkseg><trkpt lat="1" lon="2"/><trkpt lat="3" lon="4"/></trkseg>';

const importGpx = (content) => importText(`<gpx>${content}</gpx>`);

test("imports each track segment as a line", async () => {
  const { items } = await importGpx(
    `<trk><name>Walk</name>${SEGMENT_XML}${SEGMENT_XML}</trk>`,
  );

  assert.deepEqual(
    items.map((item) => `${item.type} ${item.name}`),
    ["line Walk", "line Walk"],
  );
});

test("reads a decimal comma in a position", async () => {
  const { items } = await importGpx('<wpt lat="-33,65" lon="150,35"/>');

  assert.deepEqual(items[0].geometry.coordinates, [150.35, -33.65]);
});

test("skips a position with a hemisphere letter", async () => {
  const { skippedFeatures } = await importGpx(
    '<wpt lat="33.65S" lon="150.35E"/>',
  );

  assert.equal(skippedFeatures[0].reason, "invalid_coordinates");
});

test("takes a time without an offset as UTC", async () => {
  const point =
    '<trkpt lat="1" lon="2"><time>2026-10-17T03:32:00</time></trkpt>';

  const { items } = await importGpx(
    `<trk><trkseg>${point}${point}</trkseg></trk>`,
  );

  assert.equal(items[0].trackSegments[0][0].t, 1_792_207_920_000);
});

test("keeps each point of a long track once", async () => {
  const longitudes = Array.from({ length: 1002 }, (_, index) => index / 100);
  const points = longitudes.map((lon) => `<trkpt lat="1" lon="${lon}"/>`);

  const { items } = await importGpx(
    `<trk><trkseg>${points.join("")}</trkseg></trk>`,
  );

  assert.deepEqual(
    items[0].geometry.coordinates.map(([lon]) => lon),
    longitudes,
  );
});

test("reads a Garmin colour name", async () => {
  const extensions =
    "<extensions><gpxx:TrackExtension><gpxx:DisplayColor>DarkRed</gpxx:DisplayColor></gpxx:TrackExtension></extensions>";

  const { items } = await importGpx(`<trk>${extensions}${SEGMENT_XML}</trk>`);

  assert.equal(items[0].colour, "#8B0000");
});

test("reads the file-wide ARGB colour of OsmAnd", async () => {
  const { items } = await importGpx(
    `<trk>${SEGMENT_XML}</trk><extensions><osmand:color>#aa4e4eff</osmand:color></extensions>`,
  );

  assert.equal(items[0].colour, "#4E4EFF");
});
