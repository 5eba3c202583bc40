import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { measureDistanceM } from "@flankline/core/measurement";
import { openDashboard, startDashboardServer } from "./harness/dashboard.js";
import { readSavedItems } from "./harness/drawing.js";
import { openPhone } from "./harness/index.js";
import {
  buildAssetsShapefile,
  buildUpload,
} from "./import-export/gis-files.js";
import { importPdf } from "./pdf-maps/pdf-actions.js";
import { measureMarkErrorM } from "./pdf-maps/sheet-measurement.js";

const CIRCLE_CENTRE = { lat: -33.64, lon: 150.345 };
const FIRST_BUILDING = { lat: -33.6526516, lon: 150.3510619 };

/** The point puts the magenta circle away from the centre of the page, where an error of scale would show. */
async function createMapWithCircle({ apiClient }) {
  const { id: mapId } = await apiClient.createMap({
    id: randomUUID(),
    name: "Night shift",
  });
  const payloads = [
    {
      type: "circle",
      radiusM: 60,
      colour: "#FF00FF",
      geometry: {
        type: "Point",
        coordinates: [CIRCLE_CENTRE.lon, CIRCLE_CENTRE.lat],
      },
    },
    {
      type: "point",
      geometry: { type: "Point", coordinates: [150.357, -33.648] },
    },
  ];

  const buildEdit = (payload) => ({
    id: randomUUID(),
    entity: "item",
    entityId: randomUUID(),
    op: "create",
    baseVersion: 0,
    updatedAt: Date.now(),
    payload,
  });
  await apiClient.pushEdits(mapId, payloads.map(buildEdit));
  return mapId;
}

async function downloadFile(dashboard, buttonName) {
  const [download] = await Promise.all([
    dashboard.page.waitForEvent("download"),
    dashboard.press(buttonName),
  ]);
  return buildUpload(
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
}

test("files between the dashboard and the phone", async (t) => {
  const server = await startDashboardServer(t);
  const account = await server.signIn("owner@example.org");
  const mapId = await createMapWithCircle(account);
  const dashboard = await openDashboard(t, {
    server,
    account,
    path: `/maps/${mapId}/print`,
  });
  const phone = await openPhone(t, { server, account });

  await t.test(
    "a printed GeoPDF imports on the phone with its symbols where the live items are",
    async () => {
      await dashboard.page.getByRole("radio", { name: "A4" }).check();
      await dashboard.page.getByRole("application").press("ArrowLeft");
      const file = await downloadFile(dashboard, "Download GeoPDF");

      // The phone still shows its private map, so the only magenta on screen is the printed circle.
      await phone.openRoute("/pdf-maps");
      await importPdf(phone, file);

      const errorM = await measureMarkErrorM(phone, CIRCLE_CENTRE);
      assert.ok(
        errorM < 3,
        `the printed circle is ${errorM} m from the live one`,
      );
    },
  );

  await t.test("an imported Shapefile appears on the phone", async () => {
    await phone.openSharedMap(mapId);
    await phone.openRoute("/items");
    await dashboard.press("Import", "link");
    await dashboard.page
      .getByLabel("Choose a file")
      .setInputFiles(await buildAssetsShapefile());
    await dashboard.page
      .getByLabel("Name from")
      .selectOption({ label: "notes" });
    await dashboard.page
      .getByLabel("Symbol")
      .selectOption({ label: "Helipad" });

    await dashboard.press("Import 8 items");

    await phone.waitForText(/^Lot 2\d$/);
    const { symbolCode, geometry } = (await readSavedItems(phone)).find(
      ({ name }) => name === "Lot 21",
    );
    const [lon, lat] = geometry.coordinates;
    assert.equal(symbolCode, "aahs-helipad");
    assert.ok(measureDistanceM({ lat, lon }, FIRST_BUILDING) < 1.5);
  });
});
