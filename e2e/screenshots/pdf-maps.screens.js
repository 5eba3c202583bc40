import { readFileSync } from "node:fs";
import { encryptPdf } from "../../packages/core/test-support/build-pdf.js";
import { defineScreens } from "../harness/index.js";
import {
  cropSheet,
  getSamplePath,
  pickPdf,
  waitForOpenedSheet,
} from "../pdf-maps/pdf-actions.js";

function setFreeBytes(phone, freeBytes) {
  return phone.runInApp(
    ({ services }, byteCount) => services.fileSystem.setFreeBytes(byteCount),
    freeBytes,
  );
}

/** Holds tile writes after the next `writeCount`, so that a conversion stays part-way for its picture. */
async function holdTileWrites(phone, writeCount) {
  await phone.runInApp(({ services: { fileSystem } }, count) => {
    const { writeBase64 } = fileSystem;
    const release = new Promise(
      (resolve) => (window.releaseTileWrites = resolve),
    );
    let remainingCount = count;
    window.isTileWriteHeld = false;

    fileSystem.writeBase64 = async (path, base64) => {
      if (!path.endsWith(".jpg") && remainingCount-- <= 0) {
        window.isTileWriteHeld = true;
        await release;
        fileSystem.writeBase64 = writeBase64;
      }
      return writeBase64(path, base64);
    };
  }, writeCount);

  return async function captureAndRelease(name) {
    await phone.page.waitForFunction(() => window.isTileWriteHeld);
    await phone.capture(name);
    await phone.page.evaluate(() => window.releaseTileWrites());
  };
}

async function visitFailures(phone) {
  await pickPdf(phone, getSamplePath("sector-sketch-scan.pdf"));
  await phone.page
    .locator("img[src*='pages/0.jpg']")
    .waitFor({ state: "attached" });
  await phone.capture("not-georeferenced");

  const truncatedFile = {
    name: "division-b.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.7\n1 0 obj"),
  };
  await pickPdf(phone, truncatedFile, "Choose another file");
  await phone.waitForText("This PDF is incomplete");
  await phone.capture("truncated");

  await phone.setDevice({ isOnline: false });
  await phone.press("Import from a link");
  await phone.page
    .getByLabel("Link to the PDF")
    .fill("http://localhost/maps/operations.pdf");
  await phone.capture("link");
  await phone.press("Download");
  await phone.waitForText("Unavailable offline");
  await phone.capture("link-offline");
  await phone.setDevice({ isOnline: true });
}

async function visitOverviewFailure(phone) {
  await phone.waitForText("Not enough space on this phone");
  await phone.capture("overview-failed");
  await phone.press("Back");
  await phone.capture("library-failed");

  await setFreeBytes(phone, 1e9);
  await phone.press(/^Kestrel Ridge operations/);
  await phone.press("Try again");
}

async function visitPassword(phone) {
  const bytes = readFileSync(getSamplePath("currawong-gap-topo.pdf"));
  const file = {
    name: "Currawong Gap topo.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(await encryptPdf(bytes, "Ridge 7")),
  };
  await pickPdf(phone, file, "Choose another file");
  await phone.waitForText("This PDF needs a password");
  await phone.capture("password");

  const field = phone.page.getByLabel("Password", { exact: true });
  await field.fill("ridge 7");
  await phone.press("Unlock the map");
  await phone.waitForText("That password didn’t open it");
  await phone.press("Show password");
  await phone.capture("password-wrong");

  await field.fill("Ridge 7");
  await phone.press("Unlock the map");
}

async function visitImport(phone) {
  await phone.page
    .locator("img[src*='pages/0.jpg']")
    .waitFor({ state: "attached" });
  await phone.capture("review-one-page");
  await phone.press("Add this map");
  await waitForOpenedSheet(phone);
  await cropSheet(phone);
  await phone.capture("sheet-cropped");
  await phone.press("Back to PDF maps");

  await pickPdf(phone, getSamplePath("kestrel-ridge-operations.pdf"));
  await phone.page
    .locator("img[src*='pages/2.jpg']")
    .waitFor({ state: "attached" });
  await phone.capture("review");
  const captureAndRelease = await holdTileWrites(phone, 18);
  await phone.press("Add this map");
  await phone.page.waitForFunction(() => window.isTileWriteHeld);
  await setFreeBytes(phone, 0);
  await captureAndRelease("preparing");
  await visitOverviewFailure(phone);
  await waitForOpenedSheet(phone);
  await phone.capture("sheet");

  await cropSheet(phone);
  await phone.map.moveTo({
    centre: { lat: -33.645, lon: 150.385 },
    zoom: 14.2,
  });
  await phone.capture("sheets-joined");
}

async function visitLibrary(phone) {
  await phone.press("Back to PDF maps");
  await phone.capture("library");
  await phone.press("Options for Kestrel Ridge operations");
  await phone.capture("menu");
  await phone.press(/^Read the legend/);
  await phone.press("Zoom in");
  await phone.capture("legend");
  await phone.press("Close");

  await phone.press("Options for Currawong Gap topo");
  await phone.press("Delete");
  await phone.capture("delete");
  await phone.press("Keep map");
}

async function visitConversion(phone) {
  await phone.press("Options for Kestrel Ridge operations");
  await phone.press(/^Convert to full detail/);
  await phone.capture("offer");

  await phone.setDevice({ plan: "pro" });
  await phone.runInApp(({ services, getFeature }) =>
    getFeature("session").getSession(services).restorePurchases(),
  );
  await setFreeBytes(phone, 20e6);
  await phone.press("Convert to full detail");
  await phone.waitForText("Not enough space on this phone");
  await phone.capture("disk-full");

  await setFreeBytes(phone, 1e9);
  const captureAndRelease = await holdTileWrites(phone, 90);
  await phone.press("Try again");
  await captureAndRelease("converting");
  await phone.press("Open the map");
  await waitForOpenedSheet(phone);
  await phone.map.moveTo({
    centre: { lat: -33.652, lon: 150.351 },
    zoom: 14.8,
  });
  await phone.capture("sheet-full-detail");
}

defineScreens(
  "pdf",
  async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.openRoute("/pdf-maps");
    await phone.waitForText("No PDF maps yet");
    await phone.capture("empty");

    await visitFailures(phone);
    await visitPassword(phone);
    await visitImport(phone);
    await visitLibrary(phone);
    await visitConversion(phone);
  },
  { includesTablet: true },
);
