import assert from "node:assert/strict";
import { test } from "node:test";
import { exportItems, importText, LINE } from "../fixtures.js";

const POINT_XML = "<Point><coordinates>150.35,-33.65</coordinates></Point>";
const LINE_XML = "<LineString><coordinates>1,2 3,4</coordinates></LineString>";

const importKml = (content) =>
  importText(`<kml><Document>${content}</Document></kml>`);
const importPlacemark = (content) =>
  importKml(`<Placemark>${content}</Placemark>`);

test("accepts spaces after the commas in coordinates", async () => {
  const { items } = await importPlacemark(
    "<LineString><coordinates>150.35, -33.65, 0\n150.36, -33.66 150.37,-33.65</coordinates></LineString>",
  );

  assert.deepEqual(items[0].geometry, LINE);
});

for (const coordinates of [
  "150,35,-33,65",
  "150.35E,33.65S",
  "150.35 -33.65",
  ",-33.65",
  "1,2 3,4",
]) {
  test(`skips a point at "${coordinates}" instead of guessing`, async () => {
    const { items, skippedFeatures } = await importPlacemark(
      `<Point><coordinates>${coordinates}</coordinates></Point>`,
    );

    assert.deepEqual(
      [items.length, skippedFeatures[0].reason],
      [0, "invalid_coordinates"],
    );
  });
}

test("imports the usable parts of a MultiGeometry and reports the rest", async () => {
  const { items, skippedFeatures } = await importPlacemark(
    `<name>Mixed</name><MultiGeometry>${POINT_XML}<LineString><coordinates>1,2</coordinates></LineString></MultiGeometry>`,
  );

  assert.equal(items.length, 1);
  assert.deepEqual(skippedFeatures, [
    {
      layerName: "test",
      row: 1,
      name: "Mixed",
      reason: "too_few_points",
      isPartial: true,
    },
  ]);
});

test("takes the outer ring from outerBoundaryIs wherever it is", async () => {
  const formatRing = (tagName, coordinates) =>
    `<${tagName}><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></${tagName}>`;

  const { items } = await importPlacemark(
    `<Polygon>${formatRing("innerBoundaryIs", "2,1 3,1 3,2")}${formatRing("outerBoundaryIs", "0,0 9,0 9,9")}</Polygon>`,
  );

  assert.deepEqual(items[0].geometry.coordinates[0], [
    [0, 0],
    [9, 0],
    [9, 9],
    [0, 0],
  ]);
});

test("takes the colour from the normal style of a StyleMap that follows the placemark", async () => {
  const { items } = await importKml(`
    <Placemark><styleUrl>#map</styleUrl>${LINE_XML}</Placemark>
    <StyleMap id="map">
      <Pair><key>highlight</key><styleUrl>#other</styleUrl></Pair>
      <Pair><key>normal</key><styleUrl>#orange</styleUrl></Pair>
    </StyleMap>
    <Style id="orange"><LineStyle><color>ff0080ff</color></LineStyle></Style>`);

  assert.equal(items[0].colour, "#FF8000");
});

test("converts an HTML table to lines of text", async () => {
  const html =
    "<script>alert(1)</script><table><tr><th>Status</th><td>Going &amp; <b>fast</b></td></tr></table>Call<br>Ridge 2";

  const { items } = await importPlacemark(
    `<description><![CDATA[${html}]]></description>${POINT_XML}`,
  );

  assert.equal(items[0].notes, "Status: Going & fast\nCall\nRidge 2");
});

test("converts unescaped HTML inside a description", async () => {
  const { items } = await importPlacemark(
    `<description>Locked <b>gate</b><br/>Key at hut</description>${POINT_XML}`,
  );

  assert.equal(items[0].notes, "Locked gate\nKey at hut");
});

test("keeps angle brackets in a plain description", async () => {
  const { items } = await importPlacemark(
    `<description>Flames &lt;2 m\n&lt;see Ridge 2&gt;</description>${POINT_XML}`,
  );

  assert.equal(items[0].notes, "Flames <2 m\n<see Ridge 2>");
});

test("names a layer after its folder", async () => {
  const { items } = await importKml(
    `<name>Day 2</name><Folder><name>Water</name><Placemark>${POINT_XML}</Placemark></Folder>`,
  );

  assert.equal(items[0].layerName, "Water");
});

test("reports a network link as skipped", async () => {
  const { skippedFeatures } = await importKml(
    "<NetworkLink><Link><href>https://example.invalid/a.kml</href></Link></NetworkLink>",
  );

  assert.equal(skippedFeatures[0].reason, "network_link");
});

test("does not expand an entity that the file declares", async () => {
  const { items } = await importText(
    `<!DOCTYPE kml [<!ENTITY a "expanded">]><kml><Placemark><name>&a;</name>${POINT_XML}</Placemark></kml>`,
  );

  assert.equal(items[0].name, "&a;");
});

test("prefers a description that was edited after the export", async () => {
  const { bytes } = await exportItems("kml", [{ notes: "Dry" }]);

  const { items } = await importText(
    new TextDecoder()
      .decode(bytes)
      .replace("<description>Dry", "<description>Full"),
  );

  assert.equal(items[0].notes, "Full");
});

test("keeps the line breaks of a description that has entities but no tags", async () => {
  const { items } = await importPlacemark(
    `<description><![CDATA[Pump &amp; hose\nKey at hut]]></description>${POINT_XML}`,
  );

  assert.equal(items[0].notes, "Pump & hose\nKey at hut");
});

test("reads a file with no kml element", async () => {
  const { items } = await importText(
    `<Document><Placemark>${POINT_XML}</Placemark></Document>`,
  );

  assert.equal(items.length, 1);
});

test("reads a track whose values are separated by commas", async () => {
  const { items } = await importPlacemark(
    "<gx:Track><gx:coord>1,2,900</gx:coord><gx:coord>3,4,900</gx:coord></gx:Track>",
  );

  assert.deepEqual(items[0].geometry.coordinates.flat(), [1, 2, 3, 4]);
});
