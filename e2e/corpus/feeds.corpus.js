import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { PROVIDERS } from "../../backend/src/feeds/providers.js";
import { fetchArcGisFeatures } from "../../backend/src/feeds/upstream/feature-pages.js";
import { createAdapterContext } from "../../backend/test-support/upstream.js";
import { corpusDirectory } from "./corpus-directory.js";
import { FEED_SAMPLES, REJECTED_SAMPLES } from "./feed-samples.js";

const readSample = (providerId, fileName) =>
  readFileSync(
    path.join(corpusDirectory, "feeds", providerId, fileName),
    "utf8",
  );

/** A WFS sample is one page of a longer result. This makes it the whole result. */
const removeMatchCount = (text) => text.replace(/"numberMatched":\s*\d+,/, "");

async function runAdapter(providerId, body, settings) {
  const provider = PROVIDERS.find(({ id }) => id === providerId);
  const context = createAdapterContext(body, {
    settings,
    windowHours: 6,
    position: { lat: 0, lon: 0 },
  });
  const records = provider.fetchRecords
    ? await provider.fetchRecords(context)
    : (await provider.fetchForecast(context)).steps;

  assert.deepEqual(context.skippedRecordErrors, []);
  return records;
}

function formatField(name, value) {
  return /At$|^time$/.test(name) ? new Date(value).toISOString() : value;
}

for (const {
  providerId,
  fileName,
  urlPart = "",
  otherBody,
  count,
  first,
} of FEED_SAMPLES) {
  test(`${providerId}/${fileName} has ${count} records`, async () => {
    const text = removeMatchCount(readSample(providerId, fileName));

    const records = await runAdapter(providerId, (url) =>
      url.href.includes(urlPart) ? text : otherBody,
    );

    assert.equal(records.length, count);
    for (const [name, expected] of Object.entries(first ?? {})) {
      assert.equal(formatField(name, records[0][name]), expected, name);
    }
    for (const record of records) assert.notEqual(record.updatedAt, null);
  });
}

for (const { providerId, fileName, reason } of REJECTED_SAMPLES) {
  test(`${providerId}/${fileName} is a failure: ${reason}`, async () => {
    const text = readSample(providerId, fileName);

    await assert.rejects(runAdapter(providerId, text));
  });
}

test("a record of the South Australian ArcGIS layer has its position and time", async () => {
  const attributes = JSON.parse(
    readSample("sa-cfs", "feature-attributes-2026-10-03.json"),
  );

  const [{ lat, lon, updatedAt }] = await runAdapter(
    "sa-cfs",
    { features: [{ attributes }] },
    { url: "https://provider.invalid/FeatureServer/1" },
  );

  assert.deepEqual(
    [lat, lon, updatedAt],
    [-35.124724, 138.558058, Date.parse("2026-10-03T15:25:22+09:30")],
  );
});

test("NIFC perimeters join their points", async () => {
  const fires = await runAdapter("nifc-wfigs", ({ pathname }) =>
    readSample(
      "nifc-wfigs",
      pathname.includes("Perimeters")
        ? "perimeters-2026-11-07.json"
        : "incidents-2026-11-07.json",
    ),
  );

  assert.deepEqual(
    [fires.length, fires.filter(({ polygons }) => polygons.length > 0).length],
    [39, 14],
  );
});

test("a truncated ArcGIS page is followed by a request at its end", async () => {
  const firstPage = readSample(
    "nifc-wfigs",
    "incidents-first-page-2026-11-20.json",
  );
  const getOffset = (url) => url.searchParams.get("resultOffset");
  const { client, settings, requests } = createAdapterContext((url) =>
    getOffset(url) === "0" ? firstPage : { features: [] },
  );

  await fetchArcGisFeatures(client, settings.url);

  assert.deepEqual(
    requests.map(({ url }) => getOffset(url)),
    ["0", "5"],
  );
});

test("a DEA response that stays truncated is a failure", async () => {
  const text = readSample("dea-hotspots", "wfs-2026-10-15.json");

  await assert.rejects(
    runAdapter("dea-hotspots", text),
    /truncated: 3 of 70110/,
  );
});
