import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import {
  buildPointCollection,
  createAdapterContext,
} from "../../../../test-support/upstream.js";
import { actEsa } from "./act-esa.js";
import { calFire } from "./cal-fire.js";
import { cwfis } from "./cwfis.js";
import { emergencyWa } from "./emergency-wa.js";
import { nifcWfigs } from "./nifc-wfigs.js";
import { nswRfs } from "./nsw-rfs.js";
import { qldFire } from "./qld-fire.js";
import { saCfs } from "./sa-cfs.js";
import { tasList } from "./tas-list.js";
import { vicEmergency } from "./vic-emergency.js";

// Every response in this file is synthetic.
const NSW_FIRE = {
  guid: "https://incidents.invalid/42",
  title: "Kestrel Ridge Rd",
  category: "Watch and Act",
  pubDate: "3/01/2027 1:05:00 PM",
  description:
    "STATUS: Out of control <br />TYPE: Bush Fire <br />FIRE: Yes <br />SIZE: 1,200 ha",
};
const VIC_FIRE = {
  id: 7,
  feedType: "incident",
  category1: "Fire",
  category2: "Bushfire",
  location: "Boinka",
};
const TRIANGLE = [
  [
    [150, -33],
    [152, -33],
    [152, -35],
    [150, -33],
  ],
];

const fetchRecords = (provider, body) =>
  provider.fetchRecords(createAdapterContext(body));
const buildRss = (item) =>
  `<rss><channel><title>Feed</title>${item}</channel></rss>`;

test("NSW pubDate is read day first, in UTC", async () => {
  const [fire] = await fetchRecords(nswRfs, buildPointCollection([NSW_FIRE]));

  assert.equal(fire.updatedAt, Date.parse("2027-01-03T13:05:00Z"));
});

test("NSW details are read from the description", async () => {
  const [fire] = await fetchRecords(nswRfs, buildPointCollection([NSW_FIRE]));

  assert.deepEqual(
    [fire.alertLevel, fire.status, fire.sizeHa],
    ["watch", "Out of control", 1200],
  );
});

test("NSW perimeters are found in nested geometry collections", async () => {
  const perimeters = {
    type: "GeometryCollection",
    geometries: [{ type: "Polygon", coordinates: TRIANGLE }],
  };
  const geometry = {
    type: "GeometryCollection",
    geometries: [{ type: "Point", coordinates: [151.5, -33.5] }, perimeters],
  };

  const [fire] = await fetchRecords(nswRfs, {
    features: [{ geometry, properties: NSW_FIRE }],
  });

  assert.deepEqual(fire.polygons, [TRIANGLE]);
});

test("an incident without geometry is reported and does not hide the others", async () => {
  const { features } = buildPointCollection([NSW_FIRE]);
  const context = createAdapterContext({
    features: [...features, { geometry: null, properties: NSW_FIRE }],
  });

  const fires = await nswRfs.fetchRecords(context);

  assert.deepEqual([fires.length, context.skippedRecordErrors.length], [1, 1]);
});

test("a Victorian total fire ban is not a fire", async () => {
  const body = buildPointCollection([
    { ...VIC_FIRE, category2: "Total Fire Ban" },
  ]);

  assert.deepEqual(await fetchRecords(vicEmergency, body), []);
});

test("a Victorian warning is kept whichever kind of fire it names", async () => {
  const body = buildPointCollection([
    {
      ...VIC_FIRE,
      feedType: "warning",
      category1: "Emergency Warning",
      category2: "Grass Fire",
    },
  ]);

  const [warning] = await fetchRecords(vicEmergency, body);

  assert.equal(warning.alertLevel, "emergency");
});

test("the Victorian points-only endpoint is read", async () => {
  const record = {
    incidentNo: 7,
    feedType: "incident",
    category1: "Fire",
    category2: "Bushfire",
    latitude: -36.5,
    longitude: 145.6,
  };

  const [{ lat, lon }] = await fetchRecords(vicEmergency, {
    results: [record],
  });

  assert.deepEqual({ lat, lon }, { lat: -36.5, lon: 145.6 });
});

test("the South Australian ArcGIS layer is read", async () => {
  const attributes = {
    ident: "F26",
    inc_name: "YACKA",
    event: "Grass Fire",
    lat: -35.1,
    long: 138.5,
  };
  const context = createAdapterContext(
    { features: [{ attributes }] },
    { settings: { url: "https://provider.invalid/FeatureServer/1" } },
  );

  const [{ lat, lon }] = await saCfs.fetchRecords(context);

  assert.deepEqual({ lat, lon }, { lat: -35.1, lon: 138.5 });
});

test("a gzip body without Content-Encoding is read", async () => {
  const body = gzipSync(JSON.stringify(buildPointCollection([VIC_FIRE])));

  const [fire] = await fetchRecords(vicEmergency, body);

  assert.equal(fire.name, "Boinka");
});

test("a Queensland fire is kept after its stated expiry", async () => {
  const body = buildPointCollection([
    {
      UniqueID: "Q1",
      WarningArea: "SEAFORTH",
      WarningLevel: "Information",
      Latitude: -20.9,
      Longitude: 148.9,
      ItemExpiryDateTimeLocal_ISO: "2001-01-01T00:00:00+10:00",
    },
  ]);

  assert.equal((await fetchRecords(qldFire, body)).length, 1);
});

test("a South Australian id does not change with its update time", async () => {
  const body = `<feed><entry><content><alert><identifier>F26-2026-11-06T08:58:07+10:30</identifier>
    <status>Actual</status><info><category>Fire</category><headline>YACKA</headline>
    <parameter><valueName>Status</valueName><value>Going</value></parameter>
    <area><circle>-35.08,138.64 0.0</circle></area></info></alert></content></entry></feed>`;

  const [fire] = await fetchRecords(saCfs, body);

  assert.equal(fire.id, "F26");
});

test("a Western Australian warning area is read latitude first", async () => {
  const warning = `<item><title>Bushfire Emergency Warning LEAVE NOW - GIBB</title><guid>1</guid>
    <geo:lat>-33.5</geo:lat><geo:long>151.5</geo:long>
    <georss:polygon>-33,150 -33,152 -35,152 -33,150</georss:polygon></item>`;

  const [{ polygons }] = await fetchRecords(emergencyWa, (url) =>
    buildRss(url.pathname === "/warnings" ? warning : ""),
  );

  assert.deepEqual(polygons, [TRIANGLE]);
});

test("a Tasmanian epoch value is read as Hobart local time", async () => {
  const attributes = {
    IDENTIFIER: "1",
    ALERT_TYPE: "Smoke Alert",
    EFFECTIVE_FROM_DATE: Date.parse("2027-01-03T16:00:00Z"),
  };

  const [alert] = await fetchRecords(tasList, {
    features: [{ attributes, geometry: { x: 147.8, y: -42.5 } }],
  });

  assert.equal(alert.updatedAt, Date.parse("2027-01-03T05:00:00Z"));
});

test("an ACT update time is read as Sydney time", async () => {
  const body =
    buildRss(`<item><title>Spence</title><guid>1</guid><georss:point>-35.2 149.06</georss:point>
    <description>Type: GRASS AND BUSH FIRE&#xD;\nUpdated: 06 Nov 2026 16:13:25.947</description></item>`);

  const [fire] = await fetchRecords(actEsa, body);

  assert.equal(fire.updatedAt, Date.parse("2026-11-06T05:13:25Z"));
});

test("ArcGIS pages are followed until the transfer limit is not exceeded", async () => {
  function buildPage({ pathname, searchParams }) {
    if (pathname.includes("Perimeters")) return { features: [] };
    const offset = searchParams.get("resultOffset");
    return {
      ...buildPointCollection([
        { IrwinID: `{${offset}}`, IncidentName: "Fire" },
      ]),
      properties: { exceededTransferLimit: offset !== "2" },
    };
  }

  const fires = await fetchRecords(nifcWfigs, buildPage);

  assert.deepEqual(
    fires.map(({ id }) => id),
    ["0", "1", "2"],
  );
});

test("a NIFC perimeter without a point is an incident at its centre", async () => {
  const perimeter = {
    geometry: { type: "Polygon", coordinates: TRIANGLE },
    properties: { poly_IRWINID: "{A}", poly_IncidentName: "Cayuse" },
  };

  const [{ lat, lon }] = await fetchRecords(nifcWfigs, (url) => ({
    features: url.pathname.includes("Perimeters") ? [perimeter] : [],
  }));

  assert.deepEqual({ lat, lon }, { lat: -34, lon: 151 });
});

test("CAL FIRE acres are converted to hectares", async () => {
  const [fire] = await fetchRecords(
    calFire,
    buildPointCollection([
      { UniqueId: "1", Name: "Lamb Fire", AcresBurned: 100 },
    ]),
  );

  assert.equal(fire.sizeHa, 40.4686);
});

test("a Canadian fire is its newest row version", async () => {
  const row = { national_fire_id: "BC1", latitude: 49.9, longitude: -121.4 };
  const body = buildPointCollection([
    { ...row, fire_size: 80, record_start: "2026-08-13T00:00:00Z" },
    { ...row, fire_size: 5, record_start: "2026-08-12T00:00:00Z" },
  ]);

  const fires = await fetchRecords(cwfis, body);

  assert.deepEqual(
    fires.map(({ sizeHa }) => sizeHa),
    [80],
  );
});
