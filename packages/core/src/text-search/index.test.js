import assert from "node:assert/strict";
import { test } from "node:test";
import { matchesFilter } from "./index.js";

test("a filter ignores case and accents", () => {
  assert.equal(matchesFilter("otaki", ["Ōtaki Forks"]), true);
});

test("the words of a filter can occur in different texts", () => {
  assert.equal(matchesFilter("dam ridge", ["Ridge 2", null, "Farm dam"]), true);
});

test("a filter does not match if one of its words is missing", () => {
  assert.equal(matchesFilter("dam north", ["Farm dam"]), false);
});
