// Builds the preview, serves it, and runs the browser tests or the screenshot walks against it.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { runExpo } from "@flankline/dev/expo-cli.js";
import { preview as startStaticServer } from "vite";

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, "../dev/preview");
const ACCEPTANCE_TITLE_PATTERN = /acceptance \d+:/;

const { values: options, positionals: requestedFiles } = parseArgs({
  options: {
    acceptance: { type: "boolean" },
    screenshots: { type: "boolean" },
  },
  allowPositionals: true,
});

function listFiles(directory, suffix) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => path.join(directory, fileName));
}

function selectTestArguments() {
  if (requestedFiles.length > 0) return requestedFiles;
  if (options.screenshots)
    return listFiles(
      path.join(import.meta.dirname, "screenshots"),
      ".screens.js",
    );

  const testFiles = listFiles(import.meta.dirname, ".test.js");
  if (!options.acceptance) return testFiles;

  // Whole files run, because a name filter would skip the parent of an acceptance subtest.
  return testFiles.filter((file) =>
    ACCEPTANCE_TITLE_PATTERN.test(readFileSync(file, "utf8")),
  );
}

/** Vite would compress the bundle again for every page, which costs far more than sending it over loopback. */
function disableCompression(server) {
  server.middlewares.use((request, _response, next) => {
    delete request.headers["accept-encoding"];
    next();
  });
}

console.log("Building the preview");
await runExpo("dev/preview", ["export", "--platform", "web", "--no-minify"]);
const staticServer = await startStaticServer({
  root: PREVIEW_DIRECTORY,
  configFile: false,
  plugins: [
    { name: "no-compression", configurePreviewServer: disableCompression },
  ],
  preview: { host: "127.0.0.1", port: 0 },
});

const testProcess = spawn(
  process.execPath,
  [
    "--test",
    "--test-reporter=spec",
    "--test-concurrency=2",
    ...selectTestArguments(),
  ],
  {
    env: {
      ...process.env,
      PREVIEW_URL: `http://127.0.0.1:${staticServer.httpServer.address().port}`,
    },
    stdio: "inherit",
  },
);
const [exitCode] = await once(testProcess, "exit");

await staticServer.close();
process.exit(exitCode ?? 1);
