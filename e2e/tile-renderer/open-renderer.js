import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import {
  createRendererClient,
  PDF_CHUNK_SIZE_BYTES,
} from "@flankline/tile-renderer";
import { WebSocketServer } from "ws";
import { launchChromium } from "../harness/browser.js";

/** Runs in the page. A socket stands in for the WebView's bridge, since DevTools bindings are slow. */
function installBridge(socketUrl) {
  const socket = new WebSocket(socketUrl);
  const opening = new Promise((resolve) =>
    socket.addEventListener("open", resolve),
  );

  socket.onmessage = ({ data }) =>
    window.dispatchEvent(new MessageEvent("message", { data }));
  window.ReactNativeWebView = {
    postMessage: (text) => void opening.then(() => socket.send(text)),
  };
}

/** Writes the shipped page with `scripts` ahead of its own, and returns its URL. */
function writePage(directory, scripts) {
  const html = readFileSync(
    new URL(import.meta.resolve("@flankline/tile-renderer/renderer.html")),
    "utf8",
  );
  const pagePath = path.join(directory, "renderer.html");
  writeFileSync(
    pagePath,
    html.replace(
      "<script",
      () => `<script>${scripts.join(";")}</script><script`,
    ),
  );
  return pathToFileURL(pagePath).href;
}

/**
 * Loads the shipped renderer.html from a file URL in its own Chromium, as the phone's WebView does.
 * The returned `page` is a blank one, for decoding images.
 *
 * @param {{ initScript?: () => void }} [options] `initScript` runs in the page before the renderer.
 */
export async function openRenderer({ initScript = () => {} } = {}) {
  const chunkDirectory = mkdtempSync(
    path.join(tmpdir(), "flankline-renderer-"),
  );
  let chunkCount = 0;

  const server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  const client = createRendererClient({
    postMessage: (text) =>
      server.clients.forEach((socket) => socket.send(text)),
  });
  const firstMessage = new Promise((resolve) => {
    server.on("connection", (socket) => {
      socket.on("message", (data) => client.receiveMessage(String(data)));
      socket.once("message", resolve);
    });
  });
  await once(server, "listening");

  // The argument is the equivalent of the WebView's `allowFileAccessFromFileURLs`.
  const browser = await launchChromium({
    args: ["--allow-file-access-from-files"],
  });
  const page = await browser.newPage();

  // Playwright copies every socket frame of its own pages through DevTools, which no WebView does.
  const session = await browser.newBrowserCDPSession();
  await session.send("Target.createTarget", {
    url: writePage(chunkDirectory, [
      `(${installBridge})("ws://127.0.0.1:${server.address().port}")`,
      `(${initScript})()`,
    ]),
  });
  await firstMessage;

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

  async function closeRenderer() {
    client.close();
    await browser.close();
    server.close();
    rmSync(chunkDirectory, { recursive: true });
  }

  return { browser, client, page, createSource, close: closeRenderer };
}
