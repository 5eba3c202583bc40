// Runs the checks that need third-party files or tools.
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { corpusDirectory } from "../e2e/corpus/corpus-directory.js";

const E2E_DIRECTORY = path.join(import.meta.dirname, "../e2e");

if (!existsSync(corpusDirectory)) {
  console.error(
    `CORPUS_DIRECTORY must be an existing directory, got ${corpusDirectory}`,
  );
  process.exit(1);
}

const testFiles = readdirSync(path.join(E2E_DIRECTORY, "corpus"))
  .filter((fileName) => fileName.endsWith(".corpus.js"))
  .map((fileName) => path.join(E2E_DIRECTORY, "corpus", fileName));

const { status } = spawnSync(
  process.execPath,
  [path.join(E2E_DIRECTORY, "run.js"), ...testFiles],
  { stdio: "inherit" },
);
process.exit(status ?? 1);
