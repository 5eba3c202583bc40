import path from "node:path";

/** The third-party test files, which are kept outside the repository. */
export const corpusDirectory = path.resolve(
  process.env.CORPUS_DIRECTORY ??
    path.join(import.meta.dirname, "../../../shared/corpus"),
);
