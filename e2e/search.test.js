import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildIsoViewport,
  buildPdf,
} from "../packages/core/test-support/build-pdf.js";
import { openPhone } from "./harness/index.js";
import { importPdf } from "./pdf-maps/pdf-actions.js";

const SEARCH_LABEL = "Grid ref or coordinates";

async function buildAmg66Sheet() {
  const viewport = buildIsoViewport({
    bounds: [150.3, -33.7, 150.4, -33.6],
    GCS: { EPSG: 20256 },
  });
  return {
    name: "Katoomba.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(await buildPdf([{ VP: [viewport] }])),
  };
}

test("coordinate search with no network", async (t) => {
  const phone = await openPhone(t, { device: { isOnline: false } });
  const field = phone.page.getByRole("textbox", { name: SEARCH_LABEL });
  const pins = phone.page.getByTestId(/^search-pin-/);
  await phone.waitForText("56H KH");
  await phone.press(SEARCH_LABEL);

  await t.test(
    "valid MGRS is named and drops a pin while it is typed",
    async () => {
      await field.fill("56H KH 553 727");

      await phone.waitForText("MGRS, 6 figures");
      await pins.waitFor();
    },
  );

  await t.test(
    "acceptance 3: invalid MGRS shows an inline error and drops no pin",
    async () => {
      await field.fill("56G KH 553 727");

      await phone.waitForText("Square KH is not in band G");
      assert.equal(await pins.count(), 0);
    },
  );

  await t.test(
    "the key row and the keyboard type in turn at the cursor",
    async () => {
      await phone.press("Clear");
      await phone.page.keyboard.type("3339");
      await phone.press("South");
      for (let count = 0; count < 3; count++) await field.press("ArrowLeft");
      await phone.press("Degrees");
      await phone.page.keyboard.type(" ");

      assert.equal(await field.inputValue(), "33° 39S");
    },
  );

  await t.test(
    "six figures are read on the grid system that the user picks",
    async () => {
      await field.fill("553 727");
      await phone.press("Show");
      await phone.press("MGA94", "radio");
      await phone.press("Show 56H KH 553 727");
      await phone.waitForText(/Read on MGA94/);
      await phone.page.getByRole("button", { name: /^Copy MGRS/ }).click();

      assert.equal(
        (await phone.readDeviceLog()).clipboardText,
        "56H KH 55350 72750",
      );
      await phone.press("Close");
    },
  );

  await t.test("an open AMG66 sheet's grid is used and named", async () => {
    await phone.openRoute("/pdf-maps");
    await importPdf(phone, await buildAmg66Sheet());
    await phone.press("Done");
    await phone.press(SEARCH_LABEL);
    await field.fill("553 727");
    await phone.press("Show");
    await phone.press("Show AMG66 56H KH 553 727");

    await phone.waitForText(/Read on AMG66, the grid of Katoomba/);
    await phone.waitForText("56H KH 55455 72940");
  });

  await t.test("the readout is on the open sheet's grid", async () => {
    await phone.press("Close");

    await phone.waitForText("AMG66 56H KH 54246 73017");
  });
});
