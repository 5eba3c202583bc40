import assert from "node:assert/strict";
import { test } from "node:test";
import { writeLayerConfig } from "../../test-support/upstream.js";
import { PROVIDERS } from "../feeds/providers.js";
import { readLayerConfig } from "./layer-config.js";

const SOURCE = {
  id: "a",
  name: "A",
  role: "agency",
  url: "https://tiles.invalid/{z}/{x}/{y}",
  bounds: [0, 0, 1, 1],
  maxZoom: 9,
  attribution: "A",
};

test("by default a provider is enabled unless it needs permission or credentials", () => {
  const { providers } = readLayerConfig({});

  for (const { id, requirement } of PROVIDERS)
    assert.equal(providers[id].enabled, !requirement, id);
});

test("an unknown provider id is named in the error", async (t) => {
  const env = await writeLayerConfig(t, {
    providers: { nsw_rfs: { url: "https://feed.invalid" } },
  });

  assert.throws(() => readLayerConfig(env), /nsw_rfs/);
});

test("an agency layer cannot be offered for offline use", async (t) => {
  const env = await writeLayerConfig(t, {
    tileSources: [{ ...SOURCE, allowsOffline: true }],
  });

  assert.throws(
    () => readLayerConfig(env),
    /an agency layer cannot set allowsOffline/,
  );
});

test("a tile address without placeholders is rejected", async (t) => {
  const env = await writeLayerConfig(t, {
    tileSources: [{ ...SOURCE, url: "https://tiles.invalid/wms" }],
  });

  assert.throws(
    () => readLayerConfig(env),
    /must contain \{z\}, \{x\} and \{y\}, or \{bbox\}/,
  );
});
