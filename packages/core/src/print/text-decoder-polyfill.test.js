import assert from "node:assert/strict";
import { test } from "node:test";
// Loaded first, so that it builds on Node's own decoder and not on the restricted one below.
import "@exodus/bytes/encoding.js";

test("fontkit loads where TextDecoder takes only UTF-8, as in Expo", async () => {
  globalThis.TextDecoder = class extends TextDecoder {
    constructor(label = "utf-8") {
      if (label !== "utf-8") throw new RangeError(`Unknown encoding: ${label}`);
      super();
    }
  };

  const { fontkit } = await import("./fontkit.js");

  assert.equal(typeof fontkit.create, "function");
});
