import assert from "node:assert/strict";
import { test } from "node:test";
import { DOMParser } from "@xmldom/xmldom";
import { buildPoint, buildView } from "./fixtures/scene-items.js";
import { buildScene, createSceneIndex, renderSceneSvg } from "./index.js";

const scene = buildScene(
  createSceneIndex([buildPoint("<b>Dam & weir</b>", [0, 0])]),
  buildView(),
);

test("a name with markup stays text", () => {
  const svg = new DOMParser().parseFromString(
    renderSceneSvg(scene, buildView()),
    "image/svg+xml",
  );

  assert.equal(
    svg.getElementsByTagName("text")[0].textContent,
    "<b>Dam & weir</b>",
  );
});

test("a marker at the centre of the bounds is at the centre of the image", () => {
  assert.match(renderSceneSvg(scene, buildView()), /translate\(200 400\)/);
});

test("bounds with nothing in them give null", () => {
  assert.equal(renderSceneSvg(scene, buildView(10)), null);
});
