import assert from "node:assert/strict";
import { test } from "node:test";
import { readGeoPdf } from "@flankline/core/geopdf";
import { addExerciseItems, readSavedItems } from "./harness/drawing.js";
import { openPhone } from "./harness/index.js";
import { buildUpload } from "./import-export/gis-files.js";
import {
  exportFormat,
  pickGisFile,
  readSharedFile,
} from "./import-export/phone-actions.js";

function mapLinesByName(items) {
  return Object.fromEntries(
    items
      .filter(({ type }) => type === "line")
      .map(({ name, geometry }) => [name, geometry]),
  );
}

test("import and export on a phone with no network", async (t) => {
  const phone = await openPhone(t, { device: { isOnline: false } });
  await addExerciseItems(phone);

  await t.test(
    "acceptance 12: a map's lines survive a GPX round trip",
    async () => {
      const originalLines = mapLinesByName(await readSavedItems(phone));
      await phone.openRoute("/export");
      const { fileName, bytes } = await exportFormat(phone, "GPX");

      await pickGisFile(phone, buildUpload(fileName, bytes));
      await phone.press(/^Add to: /);
      await phone.press("A new private map", "radio");
      await phone.press("Import 13 items");
      await phone.waitForText("Added 13 items");

      assert.equal(Object.keys(originalLines).length, 4);
      assert.deepEqual(
        mapLinesByName(await readSavedItems(phone)),
        originalLines,
      );
    },
  );

  await t.test(
    "acceptance 11: choosing PDF export opens Subscription",
    async () => {
      await phone.openRoute("/export");

      await phone.press("PDF, part of Pro", "radio");

      await phone.waitForText("PDF export is part of Pro");
      assert.equal(new URL(phone.page.url()).pathname, "/subscription");
    },
  );

  await t.test(
    "with Pro, a GeoPDF is made, with a warning that it has no basemap",
    async () => {
      await phone.runInApp(({ services, getFeature }) =>
        getFeature("session")
          .getSession(services)
          .purchasePlan("flankline_pro_annual"),
      );
      await phone.openRoute("/export");
      await phone.press("PDF", "radio");
      await phone.press("Export PDF");
      await phone.press("Export GeoPDF");

      await phone.waitForText("There is no basemap on this page");
      await phone.press("Share the file");

      const { pages } = await readGeoPdf((await readSharedFile(phone)).bytes);
      assert.equal(pages[0].mainViewport.crs.name, "WGS 84 / UTM zone 56S");
    },
  );
});
