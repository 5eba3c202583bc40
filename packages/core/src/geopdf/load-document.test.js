import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  buildIsoViewport,
  buildPdf,
  encryptPdf,
} from "../../test-support/build-pdf.js";
import { readGeoPdf } from "./index.js";

const bytes = await buildPdf([{ VP: [buildIsoViewport()] }]);

test("a web page is not a PDF", async () => {
  await assert.rejects(readGeoPdf(Buffer.from("<!doctype html>")), {
    code: "not_pdf",
  });
});

test("a partial download is truncated", async () => {
  await assert.rejects(readGeoPdf(bytes.subarray(0, 300)), {
    code: "truncated",
  });
});

test("an incomplete update after an earlier end marker is truncated", async () => {
  await assert.rejects(
    readGeoPdf(Buffer.concat([bytes, Buffer.from("\n9 0 obj\n<<")])),
    { code: "truncated" },
  );
});

test("a PDF with no objects is damaged", async () => {
  await assert.rejects(readGeoPdf(Buffer.from("%PDF-1.7\n%%EOF")), {
    code: "damaged",
  });
});

test("an encrypted PDF is read with its password", async () => {
  const { pages } = await readGeoPdf(await encryptPdf(bytes, "ridge 7"), {
    password: "ridge 7",
  });

  assert.equal(pages[0].mainViewport.bounds[0].toFixed(6), "150.000000");
});

test("an encrypted PDF is refused with another password", async () => {
  await assert.rejects(
    readGeoPdf(await encryptPdf(bytes, "ridge 7"), { password: "ridge 8" }),
    { code: "password_required" },
  );
});

test("a file over 250 MB is refused", async () => {
  await assert.rejects(readGeoPdf(new Uint8Array(262_144_001)), {
    code: "file_too_large",
  });
});

test("201 pages are refused", async () => {
  await assert.rejects(readGeoPdf(await buildPdf(Array(201).fill({}))), {
    code: "too_many_pages",
  });
});

test("a PDF with any byte changed has finite bounds or throws an error with a code", async (t) => {
  t.mock.method(console, "warn", () => {});
  const hasFiniteBounds = ({ viewports }) =>
    viewports.every(({ bounds }) => bounds.every(Number.isFinite));

  await fc.assert(
    fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.constantFrom(..."09-./[]<> x"),
      (offset, character) =>
        readGeoPdf(bytes.with(offset, character.charCodeAt(0))).then(
          ({ pages }) => pages.every(hasFiniteBounds),
          (error) => typeof error.code === "string",
        ),
    ),
    { seed: 1, numRuns: 300 },
  );
});
