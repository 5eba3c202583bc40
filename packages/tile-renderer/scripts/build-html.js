// Writes generated/renderer.html: the page, its Worker and PDFium in one file that loads from file://.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { buildSync } from "esbuild";

const packageDirectory = path.join(import.meta.dirname, "..");
const outputDirectory = path.join(packageDirectory, "generated");
const wasmPath = createRequire(import.meta.url).resolve(
  "@embedpdf/pdfium/pdfium.wasm",
);
const pdfiumDirectory = path.join(path.dirname(wasmPath), "..");

/** esbuild escapes `</script`, so its output is safe to inline. */
function bundleScript(entryPath) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(packageDirectory, entryPath)],
    bundle: true,
    minifySyntax: true,
    minifyWhitespace: true,
    format: "iife",
    target: ["safari16.4", "chrome100"],
    define: { "import.meta.url": "self.location.href" },
    write: false,
  });
  return outputFiles[0].text;
}

const licenceText = ["LICENSE", "LICENSE.pdfium"]
  .map((fileName) => readFileSync(path.join(pdfiumDirectory, fileName), "utf8"))
  .join("\n");

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, "renderer.html"),
  `<!doctype html>
<meta charset="utf-8">
<title>Flankline tile renderer</title>
<script type="text/plain" id="licences">${licenceText}</script>
<script type="text/plain" id="pdfium-wasm">${readFileSync(wasmPath, "base64")}</script>
<script type="text/plain" id="inspect-worker">${bundleScript("src/worker/inspect-main.js")}</script>
<script type="text/plain" id="render-worker">${bundleScript("src/worker/render-main.js")}</script>
<script>${bundleScript("src/page/main.js")}</script>
`,
);
