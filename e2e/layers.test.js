import assert from "node:assert/strict";
import { test } from "node:test";
import { startProviderServer } from "@flankline/dev/providers/index.js";
import { PROVIDERS } from "../backend/src/feeds/providers.js";
import { createUpstreamClient } from "../backend/src/feeds/upstream/upstream-client.js";
import { readLayerConfig } from "../backend/src/layers/layer-config.js";
import { openPhone, startServer } from "./harness/index.js";

const FIRE_VIEW = { centre: { lat: -33.64458, lon: 150.34947 }, zoom: 14 };
// The tile under the centre of FIRE_VIEW.
const FIRE_TILE = "14/15034/9819";

const findSwitch = (phone, name) => phone.page.getByRole("switch", { name });

/** Returns the URL template of each tile layer on the map. */
async function listTileTemplates(phone) {
  await phone.map.waitUntilIdle();
  return phone.page
    .getByTestId("map")
    .evaluate(({ maplibreMap }) =>
      Object.values(maplibreMap.getStyle().sources).flatMap(({ tiles = [] }) =>
        tiles.map((url) => url.replace("tile://", "")),
      ),
    );
}

async function countRecords(provider, { providers, userAgent }) {
  const context = {
    client: createUpstreamClient({ userAgent }),
    settings: providers[provider.id],
    reportSkippedRecord: assert.ifError,
    windowHours: 72,
    position: FIRE_VIEW.centre,
  };
  const records = provider.fetchRecords
    ? await provider.fetchRecords(context)
    : (await provider.fetchForecast(context)).steps;
  return records.length;
}

test("every adapter reads its development provider", async (t) => {
  const providerServer = await startProviderServer();
  t.after(providerServer.stop);
  const layerConfig = readLayerConfig(providerServer.env);

  for (const provider of PROVIDERS)
    assert.ok((await countRecords(provider, layerConfig)) > 0, provider.id);
});

test("a downloaded map works after a restart with no network", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, {
    server,
    account: await server.signIn("agency@example.org"),
  });
  const map = phone.page.getByTestId("map");
  await phone.openSharedMap(server.exerciseMapId);
  await phone.map.moveTo(FIRE_VIEW);
  await phone.press("Layers");

  await t.test("a server basemap replaces Google's", async () => {
    await phone.press("Exercise topo", "radio");

    assert.deepEqual(await listTileTemplates(phone), [
      `${server.url}/tiles/exercise-terrain/{z}/{x}/{y}`,
    ]);
  });

  await findSwitch(phone, "Machinery exclusion zones").click();
  await phone.press("Download for offline use");
  await phone.page.getByRole("radio", { name: "Standard" }).click();
  await phone.page.getByRole("button", { name: "Download about" }).click();
  await phone.waitForText("Ready offline");

  await phone.setDevice({ isOnline: false });
  await phone.restartApp();
  await phone.map.moveTo(FIRE_VIEW);

  await t.test("the basemap is drawn from the downloaded tiles", async () => {
    const template = (await listTileTemplates(phone)).find((url) =>
      url.includes("offline-packs"),
    );
    const storedSize = await phone.page.evaluate(
      async (url) => (await (await fetch(url)).blob()).size,
      template.replace("{z}/{x}/{y}", FIRE_TILE),
    );
    const serverTile = await (
      await fetch(`${server.url}/tiles/exercise-terrain/${FIRE_TILE}`)
    ).blob();

    assert.equal(storedSize, serverTile.size);
    await phone.waitForText(/Downloaded (just now|\d+ min ago)/);
  });

  await t.test(
    "the items are drawn, with the time of the last sync",
    async () => {
      await map.getByLabel("Origin").first().waitFor();
      await phone.waitForText(/Offline · synced .*\d\d:\d\d/);
    },
  );

  await t.test("incidents are drawn, with their age", async () => {
    await map.getByLabel("Kestrel Ridge Rd").waitFor();
    await phone.waitForText(/Incidents · Saved (just now|\d+ min ago)/);
  });

  await t.test("tapping a saved incident shows its detail", async () => {
    await phone.map.tapPosition({ lat: -33.6431485, lon: 150.3459516 });

    await phone.waitForText("Being controlled");
  });

  await phone.press("Close");
  await phone.press("Layers");

  await t.test("a feed that was off during the download has data", async () => {
    await findSwitch(phone, /Hotspots, Australia.*Saved/).click();

    await map.getByLabel("Hotspot").first().waitFor();
  });

  await t.test("the agency layer is hidden", async () => {
    assert.equal(
      await findSwitch(phone, "Machinery exclusion zones").count(),
      0,
    );
  });
});
