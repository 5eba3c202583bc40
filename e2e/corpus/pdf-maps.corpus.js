import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { openPhone } from "../harness/index.js";
import { importPdf, pickPdf } from "../pdf-maps/pdf-actions.js";
import {
  assertSheetIsFitted,
  buildMarkedPdf,
  measureMarkErrorM,
} from "../pdf-maps/sheet-measurement.js";
import { corpusDirectory } from "./corpus-directory.js";

const FILE_NAMES = [
  "incident-operations-arch-e.pdf",
  "caltopo-el-cajon.pdf",
  "qgis-bushfire-gda2020.pdf",
];

const getCorpusPath = (fileName) =>
  path.join(corpusDirectory, "geopdf", fileName);
const { files } = JSON.parse(readFileSync(getCorpusPath("expected.json")));

async function openLibrary(t) {
  const phone = await openPhone(t, {
    device: { isOnline: false, hasFix: false },
  });
  await phone.openRoute("/pdf-maps");
  return phone;
}

for (const fileName of FILE_NAMES) {
  test(fileName, async (t) => {
    const phone = await openLibrary(t);
    const [page] = files.find(({ file }) => file === fileName).pages;
    const expected = page.viewports.find(
      ({ index }) => index === page.main_viewport_index,
    );

    await t.test("opens fitted in the running app", async () => {
      await importPdf(phone, getCorpusPath(fileName));

      await assertSheetIsFitted(phone);
    });

    await t.test(
      "shows a mark at each check point within tolerance",
      async () => {
        await phone.press("Back to PDF maps");
        await importPdf(
          phone,
          await buildMarkedPdf(
            getCorpusPath(fileName),
            expected.check_points.map(({ pdf }) => pdf),
          ),
        );

        const errorsM = [];
        for (const { wgs84 } of expected.check_points) {
          errorsM.push(
            await measureMarkErrorM(phone, { lat: wgs84[1], lon: wgs84[0] }),
          );
        }

        const maxErrorM = Math.max(...errorsM);
        t.diagnostic(
          `largest error ${maxErrorM.toFixed(2)} m, tolerance ${expected.tolerance_m} m`,
        );
        assert.ok(maxErrorM <= expected.tolerance_m, `errors are ${errorsM} m`);
      },
    );
  });
}

test("a PDF that needs a password says so in the running app", async (t) => {
  const phone = await openLibrary(t);

  await pickPdf(phone, getCorpusPath("gdal-user-password.pdf"));

  await phone.waitForText("This PDF needs a password");
});
