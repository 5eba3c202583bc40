import assert from "node:assert/strict";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { omitImages } from "./omit-images.js";

const IMAGE =
  "4 0 obj\n<< /Subtype /Image /Length 5 0 R >>\nstream\nPIXELS\nendstream\nendobj\n";
const PAGE = "3 0 obj\n<< /Type /Page >>\nendobj\n";

const filterChunks = (chunks) =>
  text(omitImages(chunks.map((chunk) => Buffer.from(chunk))));

test("an image object becomes null", async () => {
  assert.equal(await filterChunks([IMAGE]), "4 0 obj null \nendobj\n");
});

test("the objects around an image are kept", async () => {
  assert.equal(
    await filterChunks([PAGE + IMAGE + PAGE]),
    `${PAGE}4 0 obj null \nendobj\n${PAGE}`,
  );
});

test("an image is found wherever the chunks end", async () => {
  assert.equal(await filterChunks([...IMAGE]), "4 0 obj null \nendobj\n");
});

test("an image that spans several chunks is omitted whole", async () => {
  const [header, footer] = IMAGE.split("PIXELS");
  const pixels = "x".repeat(20_000);

  assert.equal(
    await filterChunks([header + pixels, pixels, pixels + footer]),
    "4 0 obj null \nendobj\n",
  );
});

test("a stream of another type is kept across chunks", async () => {
  const chunks = [
    "6 0 obj << /Type /ObjStm >> stream",
    "x".repeat(20_000),
    "endstream",
  ];

  assert.equal(await filterChunks(chunks), chunks.join(""));
});

test("a page whose private data names an image is kept", async () => {
  const objects =
    "3 0 obj << /Private << /Subtype /Image >> >> endobj 4 0 obj << >> stream x endstream";

  assert.equal(await filterChunks([objects]), objects);
});
