import { createRendererClient } from "@flankline/tile-renderer";
import { createStore } from "zustand/vanilla";
import { splitPdf, transferChunks } from "./pdf-source.js";

// The only directory that the WebView may read on iOS.
const RENDERER_DIRECTORY = "temporary/renderer";
const PAGE_PATH = `${RENDERER_DIRECTORY}/renderer.html`;

/**
 * Runs jobs in the WebView that `TileRendererHost` mounts for `store`'s `session`. A session lasts
 * only while something holds the renderer, so an idle app keeps no web process and no chunk files.
 */
export function createTileRenderer({ fileSystem, rendererPage, idGenerator }) {
  const store = createStore(() => ({ session: null }));
  let holderCount = 0;
  let pageCopy = null;

  async function copyPage() {
    pageCopy ??= rendererPage
      .resolveUri()
      .then((uri) => fileSystem.copyFile(uri, PAGE_PATH));
    try {
      await pageCopy;
    } catch (error) {
      pageCopy = null;
      throw error;
    }
  }

  function createSession() {
    const id = idGenerator.createId();
    let webView = null;
    return {
      id,
      pageUri: fileSystem.getUri(PAGE_PATH),
      readAccessUri: `${fileSystem.getUri(RENDERER_DIRECTORY)}/`,
      chunkDirectory: `${RENDERER_DIRECTORY}/${id}`,
      pdfsByPath: new Map(),
      client: createRendererClient({
        postMessage: (text) => webView?.postMessage(text),
      }),
      setWebView(instance) {
        webView = instance;
      },
    };
  }

  async function openSession() {
    await copyPage();
    if (!store.getState().session) store.setState({ session: createSession() });
    return store.getState().session;
  }

  /** Unmounts the WebView. Running jobs reject with `renderer_terminated`; the next job mounts a new one. */
  async function closeSession() {
    const { session } = store.getState();
    if (!session) return;

    store.setState({ session: null });
    session.client.close();
    await fileSystem.deletePath(session.chunkDirectory);
  }

  /** Keeps the session, and the PDFs already split for it, between the jobs that `runJobs` starts. */
  async function holdSession(runJobs) {
    holderCount += 1;
    try {
      return await runJobs();
    } finally {
      holderCount -= 1;
      if (holderCount === 0) await closeSession();
    }
  }

  async function preparePdf(session, pdfPath, signal) {
    if (!session.pdfsByPath.has(pdfPath)) {
      const chunkDirectory = `${session.chunkDirectory}/${idGenerator.createId()}`;
      const { sizeBytes, chunkPaths } = await splitPdf({
        fileSystem,
        pdfPath,
        chunkDirectory,
        signal,
      });
      const source = {
        sizeBytes,
        chunkUrls: chunkPaths.map(fileSystem.getUri),
      };
      session.pdfsByPath.set(pdfPath, { chunkPaths, source });
    }
    return session.pdfsByPath.get(pdfPath);
  }

  async function runWithPdf({ pdfPath, password, signal }, job) {
    const session = await openSession();
    const { client } = session;
    const pdf = await preparePdf(session, pdfPath, signal);
    const startJob = () => job(client, { ...pdf.source, password });
    try {
      return await startJob();
    } catch (error) {
      if (error.code !== "source_unreadable") throw error;

      pdf.source.chunkUrls = await transferChunks({
        fileSystem,
        client,
        chunkPaths: pdf.chunkPaths,
        signal,
      });
      return startJob();
    }
  }

  return {
    store,
    closeSession,
    holdSession,
    /** Calls `job(client)` with the renderer's client, and returns its result. */
    runJob: (job) => holdSession(async () => job((await openSession()).client)),
    /** Calls `job(client, source)` for the PDF at `options.pdfPath`, with its `password` if it has one. */
    runPdfJob: (options, job) => holdSession(() => runWithPdf(options, job)),
  };
}
