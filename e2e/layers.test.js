import assert from "node:assert/strict";
import { test } from "node:test";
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

test("every adapter reads the development providers", async (t) => {
  const server = await startServer(t, { seed: false });
  const fetchFeed = async (path) =>
    (await fetch(`${server.url}/feeds/${path}bbox=-180,-90,180,90`)).json();

  const [{ incidents }, { cameras }, australia, world] = await Promise.all(
    [
      "incidents?",
      "cameras?",
      "hotspots?region=australia&hours=72&",
      "hotspots?region=world&hours=72&",
    ].map(async (path) => {
      let body = await fetchFeed(path);
      while (body.statuses.some(({ isRefreshing }) => isRefreshing))
        body = await fetchFeed(path);
      return body;
    }),
  );

  assert.deepEqual(
    [
      incidents.length,
      cameras.length,
      australia.hotspots.length,
      world.hotspots.length,
    ],
    [42, 12, 40, 40],
  );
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

test("public layers work signed out", async (t) => {
  const server = await startServer(t, { seed: false });
  const phone = await openPhone(t, { server, device: { platform: "ios" } });
  await phone.map.moveTo(FIRE_VIEW);

  await t.test("tapping an incident shows its detail", async () => {
    await phone.page
      .getByTestId("map")
      .getByLabel("Kestrel Ridge Rd")
      .waitFor();
    await phone.map.tapPosition({ lat: -33.6431485, lon: 150.3459516 });

    await phone.waitForText("Being controlled");
  });

  await phone.press("Close");

  await t.test("a server basemap replaces Google's", async () => {
    await phone.press("Layers");
    await phone.press("Exercise aerial", "radio");

    assert.deepEqual(await listTileTemplates(phone), [
      `${server.url}/tiles/exercise-satellite/{z}/{x}/{y}`,
    ]);
  });
});
