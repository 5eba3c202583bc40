import assert from "node:assert/strict";
import { test } from "node:test";
import {
  findSymbolByName,
  getSymbol,
  listStatusOptions,
  searchSymbols,
  SYMBOLS,
} from "./symbol-catalogue.js";

const listCodes = (symbols) => symbols.map(({ code }) => code);

for (const [set, expectedCounts] of [
  ["AAHS", [62, 9, 6]],
  ["NWCG", [56, 32, 10]],
  ["agency", [31, 9, 2]],
]) {
  test(`${set} has all of its points, lines and areas`, () => {
    const counts = ["point", "line", "polygon"].map(
      (geometry) =>
        SYMBOLS.filter(
          (symbol) => symbol.set === set && symbol.geometry === geometry,
        ).length,
    );

    assert.deepEqual(counts, expectedCounts);
  });
}

test("no two symbols share a code", () => {
  assert.equal(new Set(listCodes(SYMBOLS)).size, 217);
});

test("searchSymbols matches words in any order", () => {
  const symbols = searchSymbols({
    set: "AAHS",
    geometry: "point",
    query: " heli WATER ",
  });

  assert.deepEqual(listCodes(symbols), ["aahs-water-point-helicopter"]);
});

test("the agency set offers the AAHS medical point", () => {
  const symbols = searchSymbols({
    set: "agency",
    geometry: "point",
    query: "medical",
  });

  assert.deepEqual(listCodes(symbols), ["aahs-medical"]);
});

test("findSymbolByName tells a reused NWCG name apart by geometry", () => {
  assert.equal(
    findSymbolByName({ set: "NWCG", name: "Road Repair", geometry: "line" })
      .code,
    "nwcg-road-repair-line",
  );
});

test("findSymbolByName accepts a former NWCG name", () => {
  assert.equal(
    findSymbolByName({
      set: "NWCG",
      name: "uncontrolled fire edge",
      geometry: "line",
    }).code,
    "nwcg-uncontained-fire-edge",
  );
});

test("completing a planned NWCG line changes its code", () => {
  assert.deepEqual(listStatusOptions("nwcg-planned-dozer-line")[1], {
    name: "completed",
    symbolCode: "nwcg-completed-dozer-line",
    status: null,
  });
});

test("every status option names a symbol that exists", () => {
  const options = listCodes(SYMBOLS).flatMap(listStatusOptions);

  assert.deepEqual(
    options.filter(({ symbolCode }) => !getSymbol(symbolCode)),
    [],
  );
});
