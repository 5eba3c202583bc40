import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildStatusChanges,
  describeItemSymbol,
  getItemStroke,
} from "./item-symbols.js";
import { listStatusOptions } from "./symbol-catalogue.js";

test("describeItemSymbol names the status", () => {
  assert.equal(
    describeItemSymbol({
      type: "line",
      symbolCode: "aahs-fire-edge",
      status: "contained",
    }),
    "Fire Edge (contained)",
  );
});

test("a fire edge of unknown status is active, never contained", () => {
  assert.equal(
    describeItemSymbol({
      type: "line",
      symbolCode: "aahs-fire-edge",
      status: "going",
    }),
    "Fire Edge (active)",
  );
});

test("a symbol for another geometry is ignored", () => {
  assert.equal(
    describeItemSymbol({ type: "line", symbolCode: "aahs-helipad" }),
    "Line",
  );
});

test("an item's colour does not override its symbol's", () => {
  assert.equal(
    getItemStroke({
      type: "line",
      symbolCode: "nwcg-uncontained-fire-edge",
      colour: "#141414",
    }).colour,
    "#E60000",
  );
});

test("a plain item takes its own colour", () => {
  assert.equal(
    getItemStroke({ type: "line", colour: "#a1b2c3" }).colour,
    "#A1B2C3",
  );
});

test("a colour that is not #RRGGBB gives the default", () => {
  assert.equal(
    getItemStroke({ type: "line", colour: 'red"/>' }).colour,
    "#1668B8",
  );
});

test("describeItemSymbol names an NWCG repair status", () => {
  assert.equal(
    describeItemSymbol({
      type: "point",
      symbolCode: "nwcg-culvert",
      status: "repair-needed",
    }),
    "Culvert (repair needed)",
  );
});

test("completing a planned NWCG line keeps its band", () => {
  const item = {
    type: "line",
    symbolCode: "nwcg-planned-dozer-line",
    status: "primary",
  };
  const [, completedOption] = listStatusOptions(item.symbolCode);

  assert.deepEqual(buildStatusChanges(item, completedOption), {
    symbolCode: "nwcg-completed-dozer-line",
    status: "primary",
  });
});
