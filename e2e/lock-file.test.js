import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

const LOCK_FILE_URL = new URL("../package-lock.json", import.meta.url);

// `npm ci` silently skips such a package. Move its entry to the root node_modules.
test("no package is locked under a workspace inside the dev workspace", () => {
  const { packages } = JSON.parse(readFileSync(LOCK_FILE_URL, "utf8"));

  const nestedPaths = Object.keys(packages).filter((packagePath) =>
    /^dev\/(phone|preview)\/node_modules\//.test(packagePath),
  );

  assert.deepEqual(nestedPaths, []);
});
