import assert from "node:assert/strict";
import { test } from "node:test";
import { Resvg } from "@resvg/resvg-js";
import decodeQrCode from "jsqr";
import { openPhone, startServer } from "./harness/index.js";

/** Reads a QR code from the pixels of the SVG that `locator` contains. */
async function readQrCode(locator) {
  const svg = await locator
    .locator("svg")
    .evaluate((element) => new XMLSerializer().serializeToString(element));
  const { pixels, width, height } = new Resvg(svg, {
    fitTo: { mode: "zoom", value: 4 },
    font: { loadSystemFonts: false },
  }).render();
  return decodeQrCode(new Uint8ClampedArray(pixels), width, height).data;
}

test("field tools on a signed-in phone", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, {
    server,
    account: await server.createUser({ displayName: "New member" }),
  });

  await t.test(
    "acceptance 7: scanning a map's invite QR joins it as a Viewer",
    async (subtest) => {
      const ownerPhone = await openPhone(subtest, {
        server,
        account: await server.signIn("owner@example.org"),
        route: "/settings",
      });
      await ownerPhone.openSharedMap(server.exerciseMapId);
      await ownerPhone.openRoute(`/map-settings?mapId=${server.exerciseMapId}`);
      const barcodeText = await readQrCode(
        ownerPhone.page.getByLabel("QR code of the invite"),
      );

      await phone.press("Scan");
      await phone.setDevice({ barcodeText });
      await phone.press("Join this map");
      await phone.waitForText("Grid ref or coordinates");

      const role = await phone.runInApp(
        ({ services, getFeature }, mapId) =>
          getFeature("map-data").getMapData(services).getMap(mapId).role,
        server.exerciseMapId,
      );
      assert.equal(role, "viewer");
    },
  );

  await t.test(
    "a scanned position leads to the compass, with its distance and bearing error",
    async () => {
      await phone.setDevice({
        barcodeText: "56HKH5398072770",
        headingDeg: 198,
      });
      await phone.press("Scan");
      await phone.press("Navigate");

      await phone.waitForText("574 m");
      await phone.waitForText("24° right");
      await phone.press("Stop");
    },
  );

  await t.test(
    "acceptance 2: DF 10, RH 10, T 40, V 40 and W 12 give FFDI 86.4, extreme, 1.24 km/h",
    async () => {
      const inputs = {
        "Drought factor": "10",
        Humidity: "10",
        Temperature: "40",
        "Wind speed": "40",
        "Fuel load": "12",
      };
      await phone.openRoute("/calculator");

      for (const [name, text] of Object.entries(inputs)) {
        await phone.page.getByRole("textbox", { name, exact: true }).fill(text);
      }

      await phone.waitForText(/^86\.4$/);
      await phone.waitForText(/^1\.24 km\/h$/);
      await phone.page.getByLabel("Estimated rating: Extreme").waitFor();
    },
  );

  await t.test(
    "the calculator takes the forecast for the map's centre",
    async () => {
      await phone.press("Use weather at map centre");

      await phone.waitForText(/^Forecast for \d\d:\d\d/);
    },
  );
});
