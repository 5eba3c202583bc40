import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import {
  buildIsoViewport,
  buildPdf,
} from "../packages/core/test-support/build-pdf.js";
import { openPhone } from "./harness/index.js";
import {
  cropSheet,
  getSamplePath,
  importPdf,
  listPhoneFiles,
  pickPdf,
  waitForOpenedSheet,
} from "./pdf-maps/pdf-actions.js";
import {
  assertSheetIsFitted,
  buildMarkedPdf,
  measureMarkErrorM,
} from "./pdf-maps/sheet-measurement.js";

// GDAL's position for this point of the operations map.
const MARK_PAGE_POINT = [300, 800];
const MARK_POSITION = { lat: -33.632006, lon: 150.337491 };

const SIGNED_PATH = "/maps/Division%20B.pdf?signature=a%2Bb%2Fc";

async function assertMarkPosition(phone, { overzoom, maxErrorM }) {
  const errorM = await measureMarkErrorM(phone, MARK_POSITION, { overzoom });
  assert.ok(errorM <= maxErrorM, `the mark is ${errorM} m from its position`);
}

/** Serves a small map at `SIGNED_PATH` and nowhere else, and returns its link. */
async function servePdf(t) {
  const bytes = await buildPdf([{ VP: [buildIsoViewport()] }]);
  const server = createServer((request, response) => {
    response.writeHead(request.url === SIGNED_PATH ? 200 : 403, {
      "Access-Control-Allow-Origin": "*",
      Connection: "close",
    });
    response.end(bytes);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close());
  return `http://127.0.0.1:${server.address().port}${SIGNED_PATH}`;
}

test("PDF maps on a free iPhone with no network", async (t) => {
  const phone = await openPhone(t, {
    device: { platform: "ios", isOnline: false },
  });
  const markedPdf = await buildMarkedPdf(
    getSamplePath("kestrel-ridge-operations.pdf"),
    [MARK_PAGE_POINT],
  );
  await phone.openRoute("/pdf-maps");

  await t.test("a PDF with no georeferencing is explained", async () => {
    await pickPdf(phone, getSamplePath("sector-sketch-scan.pdf"));

    await phone.waitForText("This PDF has no map position");
    await phone.press("Close");
  });

  await t.test("an added map opens fitted, with the user on it", async () => {
    await importPdf(phone, markedPdf);

    await assertSheetIsFitted(phone);
    await phone.waitForText("You are on this map");
  });

  await t.test("cropping the margins stores edge tiles", async () => {
    await cropSheet(phone);

    const paths = await listPhoneFiles(phone);
    assert.ok(paths.some((path) => path.includes("/overview/edge/14/")));
  });

  await t.test("neither import leaves a temporary file", async () => {
    await phone.page.getByTitle("WebView").waitFor({ state: "detached" });

    const temporaryFiles = (await listPhoneFiles(phone)).filter((path) =>
      path.startsWith("temporary/"),
    );

    assert.deepEqual(temporaryFiles, ["temporary/renderer/renderer.html"]);
  });

  await t.test(
    "the same PDF, opened from another app, is recognised",
    async () => {
      await phone.runInApp(async ({ services, getFeature, router }, base64) => {
        const bytes = Uint8Array.from(atob(base64), (character) =>
          character.charCodeAt(0),
        );
        const path = await services.fileSystem.addExternalFile(
          "attachment",
          bytes,
        );
        router.push(getFeature("incoming-files").getIncomingFileRoute(path));
      }, markedPdf.buffer.toString("base64"));

      await phone.waitForText("Already in your library");
    },
  );

  await t.test(
    "after a restart, the sheet is drawn in the right place",
    async () => {
      await phone.restartApp();

      // One screen pixel at this zoom.
      await assertMarkPosition(phone, { overzoom: -0.4, maxErrorM: 10 });
    },
  );

  await t.test("the sheet stays in place beyond its last zoom", async () => {
    // One pixel of the overview.
    await assertMarkPosition(phone, { overzoom: 2, maxErrorM: 4 });
  });
});

test("PDF maps on an Android phone with Pro", async (t) => {
  const phone = await openPhone(t, { device: { plan: "pro" } });

  await t.test("a signed link is downloaded for review", async () => {
    const url = await servePdf(t);

    await phone.openRoute({ pathname: "/pdf-import", params: { url } });

    await phone.waitForText("Check before adding");
  });

  await t.test(
    "conversion to full detail makes no network request",
    async () => {
      await phone.setDevice({ isOnline: false });
      await phone.page.context().setOffline(true);
      const requestedUrls = [];
      phone.page.on("request", (request) => requestedUrls.push(request.url()));

      await phone.press("Add this map");
      await waitForOpenedSheet(phone);
      await phone.press(/^Division B/);
      await phone.waitForText("Full detail · WGS 84");

      // The preview loads the phone's files and the app's bundled assets by URL.
      const isLocal = (url) =>
        /^(blob|data):|\/phone-files\/|\/assets\//.test(url);
      assert.deepEqual(
        requestedUrls.filter((url) => !isLocal(url)),
        [],
      );
    },
  );
});
