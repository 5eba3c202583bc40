import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import {
  createRendererClient,
  PDF_CHUNK_SIZE_BYTES,
} from "@flankline/tile-renderer";

/** The equivalent of the WebView's `allowFileAccessFromFileURLs`. */
export const FILE_ACCESS_ARGUMENT = "--allow-file-access-from-files";

/**
 * Loads the shipped renderer.html from a file URL, as the phone's WebView does.
 *
 * @param {import("playwright-core").Browser} browser Launched with `FILE_ACCESS_ARGUMENT`.
 * @param {{ initScript?: () => void }} [options] `initScript` runs in the page before the renderer.
 */
export async function openRenderer(browser, { initScript } = {}) {
  const chunkDirectory = mkdtempSync(
    path.join(tmpdir(), "flankline-renderer-"),
  );
  const page = await browser.newPage();
  const session = await page.context().newCDPSession(page);
  let chunkCount = 0;

  function postMessage(text) {
    const expression = `window.dispatchEvent(new MessageEvent("message", { data: ${JSON.stringify(text)} }))`;
    session
      .send("Runtime.evaluate", { expression })
      .catch(() => client.close());
  }

  function createSource(bytes) {
    const chunkUrls = [];
    for (
      let offset = 0;
      offset < bytes.length;
      offset += PDF_CHUNK_SIZE_BYTES
    ) {
      const chunkPath = path.join(chunkDirectory, String(chunkCount++));
      writeFileSync(
        chunkPath,
        bytes.subarray(offset, offset + PDF_CHUNK_SIZE_BYTES),
      );
      chunkUrls.push(pathToFileURL(chunkPath).href);
    }
    return { sizeBytes: bytes.length, chunkUrls };
  }

  async function close() {
    client.close();
    await page.close();
    rmSync(chunkDirectory, { recursive: true });
  }

  const client = createRendererClient({ postMessage });
  session.on("Runtime.bindingCalled", ({ payload }) =>
    client.receiveMessage(payload),
  );
  await session.send("Runtime.enable");
  await session.send("Runtime.addBinding", { name: "postToHost" });
  await page.addInitScript(
    "window.ReactNativeWebView = { postMessage: (text) => postToHost(text) }",
  );
  if (initScript) await page.addInitScript(initScript);
  await page.goto(
    import.meta.resolve("@flankline/tile-renderer/renderer.html"),
  );

  return { client, page, createSource, close };
}
