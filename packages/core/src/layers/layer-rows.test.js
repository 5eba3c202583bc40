import assert from "node:assert/strict";
import { test } from "node:test";
import { createInstance } from "i18next";
import { EMPTY_FEED } from "./feed-loader.js";
import {
  filterLayerRows,
  listLayerRows,
  selectWarningRows,
} from "./layer-rows.js";
import { DEFAULT_LAYER_SETTINGS, setLayerEnabled } from "./layer-settings.js";
import { LAYER_STRINGS } from "./strings.js";

const t = await createInstance().init({
  lng: "en",
  resources: { en: { translation: LAYER_STRINGS } },
});
const NOW_MS = 38 * 60_000;
const VIEW = [150.3, -33.7, 150.4, -33.6];
const NSW = [141, -37, 154, -28];
const CATALOGUE = {
  providers: [
    {
      id: "nsw",
      kind: "incidents",
      name: "NSW RFS",
      bounds: NSW,
      lockReason: null,
    },
    {
      id: "wa",
      kind: "incidents",
      name: "Emergency WA",
      bounds: [112, -35, 129, -13],
      lockReason: "permission",
    },
    {
      id: "cameras",
      kind: "cameras",
      name: "Live Traffic",
      bounds: NSW,
      lockReason: null,
    },
  ],
  tileSources: [{ id: "zones", name: "Zones", role: "agency", bounds: NSW }],
};

function listRows(overrides) {
  return listLayerRows({
    t,
    nowMs: NOW_MS,
    catalogue: CATALOGUE,
    settings: DEFAULT_LAYER_SETTINGS,
    feeds: {},
    bounds: VIEW,
    ...overrides,
  });
}

const findRow = (rowId, overrides) =>
  listRows(overrides).find(({ id }) => id === rowId);

function describeIncidents(status, feedFields) {
  const body = { statuses: [{ providerId: "nsw", fetchedAt: 0, ...status }] };
  return findRow("incidents", {
    feeds: { incidents: { ...EMPTY_FEED, body, areas: [VIEW], ...feedFields } },
  }).subtitle;
}

test("saved data gives its age", () => {
  assert.equal(describeIncidents({}, { isSaved: true }), "Saved 38 min ago");
});

test("saved data says when it covers only part of the view", () => {
  assert.equal(
    describeIncidents({}, { isSaved: true, areas: [[150, -34, 150.35, -33]] }),
    "Saved 38 min ago, for part of this view",
  );
});

test("data saved for a whole state says that it lacks detail", () => {
  assert.equal(
    describeIncidents({}, { isSaved: true, areas: [NSW] }),
    "Saved 38 min ago, in low detail",
  );
});

test("a failed request over a working network is not called offline", () => {
  assert.equal(
    describeIncidents({}, { body: null, hasFailed: true }),
    "No answer from the server",
  );
});

test("hours-old data is a warning while the server refreshes it", () => {
  const body = { statuses: [{ fetchedAt: 0, isRefreshing: true }] };

  const row = findRow("incidents", {
    nowMs: 3 * 3_600_000,
    feeds: { incidents: { ...EMPTY_FEED, body } },
  });

  assert.equal(row.isWarning, true);
});

test("saved wind arrows give their age where the centre has no forecast", () => {
  const row = findRow("weather", {
    settings: { enabledLayerIds: ["weather"] },
    feeds: {
      forecast: { ...EMPTY_FEED, hasFailed: true },
      weather: { body: { statuses: [{ fetchedAt: 0 }] }, isSaved: true },
    },
  });

  assert.equal(row.subtitle, "Saved 38 min ago");
});

test("an outage gives the age of the last good data", () => {
  assert.equal(
    describeIncidents({ isFailing: true }),
    "Feed down · last data 38 min ago",
  );
});

test("a provider that has never answered is named", () => {
  assert.equal(
    describeIncidents({ fetchedAt: null, isFailing: true }),
    "No data from NSW RFS",
  );
});

test("a feed is locked where only a locked provider covers the view", () => {
  assert.equal(
    findRow("incidents", { bounds: [115, -33, 116, -32] }).subtitle,
    "Needs the provider’s permission",
  );
});

test("a layer with no saved data is unavailable offline", () => {
  assert.equal(
    findRow("cameras", { isOffline: true, hasNetwork: false }).subtitle,
    "Unavailable offline",
  );
});

test("an agency layer is hidden offline", () => {
  assert.deepEqual(
    [
      Boolean(findRow("tiles:zones")),
      Boolean(findRow("tiles:zones", { isOffline: true })),
    ],
    [true, false],
  );
});

test("Relevant here keeps the layers that cover the view", () => {
  const rows = filterLayerRows(listRows(), {
    text: "",
    isRelevantOnly: true,
    bounds: VIEW,
  });

  assert.deepEqual(
    rows.map(({ id }) => id),
    ["incidents", "cameras", "tiles:zones"],
  );
});

test("the filter ignores case, accents and word order", () => {
  const rows = [{ title: "Ōtaki Forks" }, { title: "Incidents" }];

  assert.deepEqual(
    filterLayerRows(rows, { text: " FORKS otaki ", bounds: VIEW }),
    [rows[0]],
  );
});

test("switching one hotspot feed on switches the other off", () => {
  const settings = setLayerEnabled(
    { enabledLayerIds: ["incidents", "hotspots-world"] },
    "hotspots-australia",
    true,
  );

  assert.deepEqual(settings.enabledLayerIds, [
    "incidents",
    "hotspots-australia",
  ]);
});

function listMapWarnings(bounds) {
  const body = { statuses: [{ providerId: "nsw", fetchedAt: NOW_MS }] };
  const rows = listRows({
    bounds,
    feeds: { incidents: { ...EMPTY_FEED, body, receivedAt: NOW_MS } },
  });
  return selectWarningRows(rows).map((row) => row.subtitle);
}

test("the map warns where the only incident provider is locked", () => {
  assert.deepEqual(listMapWarnings([115, -32, 116, -31]), [
    "Needs the provider’s permission",
  ]);
});

test("the map warns where one of two incident providers is locked", () => {
  assert.deepEqual(listMapWarnings([115, -34, 151, -31]), [
    "No data from Emergency WA",
  ]);
});
