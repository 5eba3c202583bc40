import { createStore } from "zustand/vanilla";
import { convertErrorToFailure } from "../pdf-map-error.js";
import { getTileDirectory } from "../storage-paths.js";
import { buildConversion, convertSheet } from "./convert-sheet.js";
import { createTileSwitcher } from "./create-tile-switcher.js";
import { createTimeEstimator } from "./time-estimator.js";

const KEEP_AWAKE_TAG = "pdf-conversion";

/** A conversion fails when its WebView is killed this many times with no tile written in between. */
const MAX_TERMINATION_COUNT = 3;

/** A map book at full detail could fill the phone, so beyond this its pages convert only on request. */
const MAX_AUTOMATIC_SHEET_COUNT = 10;

/** Overviews go first, because a sheet cannot be shown without one. */
function compareQueued({ conversion: first }, { conversion: second }) {
  return (
    Number(first.detail === "full") - Number(second.detail === "full") ||
    first.queuedAt - second.queuedAt
  );
}

/**
 * Converts queued sheets one at a time while the app is in the foreground. The queue is the sheets'
 * `conversion` fields, so it survives a restart. `store` holds the `active` job and the `failures`.
 * A failed overview is tried again on request and at the next launch.
 */
export function createConversionQueue(dependencies) {
  const {
    pdfLibrary,
    tileRenderer,
    fileSystem,
    appState,
    keepAwake,
    clock,
    errorReporter,
    isPro,
  } = dependencies;
  const store = createStore(() => ({ active: null, failures: [] }));
  const switchTiles = createTileSwitcher(dependencies);
  let activeJob = null;
  let isDraining = false;
  let isStarted = false;
  let terminationCount = 0;

  const hasFailed = ({ id }) =>
    store.getState().failures.some(({ pdfMapId }) => pdfMapId === id);
  const findNext = () =>
    pdfLibrary
      .listPdfMaps()
      .filter((pdfMap) => pdfMap.conversion && !hasFailed(pdfMap))
      .sort(compareQueued)[0];
  const canRunNext = () =>
    isStarted && appState.isActive() && findNext() !== undefined;

  function dismissFailure(pdfMapId) {
    store.setState(({ failures }) => ({
      failures: failures.filter((failure) => failure.pdfMapId !== pdfMapId),
    }));
  }

  /** Deletes a conversion's partial tiles. An overview stays queued, because its sheet needs one. */
  async function resetConversion(pdfMapId) {
    const pdfMap = pdfLibrary.getPdfMap(pdfMapId);
    if (!pdfMap?.conversion) return;

    const { detail, queuedAt } = pdfMap.conversion;
    const conversion =
      detail === "overview" ? buildConversion(detail, queuedAt) : null;
    try {
      await pdfLibrary.updatePdfMap(pdfMapId, { conversion });
    } finally {
      await fileSystem.deletePath(getTileDirectory(pdfMap, detail));
    }
  }

  /** Also deletes the sheet itself if it has no overview yet. */
  async function discardConversion(pdfMapId) {
    if (pdfLibrary.getPdfMap(pdfMapId)?.detail) await resetConversion(pdfMapId);
    else await pdfLibrary.deletePdfMap(pdfMapId);
    dismissFailure(pdfMapId);
  }

  /** The sheet keeps its PDF for another try, because there may be no signal to download it again. */
  async function handleError({ id }, error) {
    if (error.code === "renderer_terminated") {
      if (appState.isActive()) terminationCount += 1;
      if (terminationCount < MAX_TERMINATION_COUNT) return;
    }

    terminationCount = 0;
    const failure = {
      pdfMapId: id,
      ...convertErrorToFailure(error, errorReporter),
    };
    store.setState(({ failures }) => ({ failures: [...failures, failure] }));
    await resetConversion(id);
  }

  async function runConversion(job) {
    const { pdfMap, controller } = job;

    function handleProgress(step, progress) {
      terminationCount = 0;
      store.setState({
        active: {
          pdfMapId: pdfMap.id,
          step,
          remainingMs: job.estimateRemainingMs(progress),
        },
      });
    }

    store.setState({
      active: { pdfMapId: pdfMap.id, step: "drawing", remainingMs: null },
    });
    try {
      await convertSheet(
        { ...dependencies, switchTiles },
        {
          pdfMap,
          signal: controller.signal,
          onProgress: handleProgress,
        },
      );
      if (
        pdfLibrary.listDocumentSheets(pdfMap).length <=
        MAX_AUTOMATIC_SHEET_COUNT
      )
        await queueFullDetail(pdfMap.id);
    } catch (error) {
      if (!controller.signal.aborted) await handleError(pdfMap, error);
    }
    if (job.isCancelled) await discardConversion(pdfMap.id);
  }

  async function runQueuedConversions() {
    while (canRunNext()) {
      activeJob = {
        pdfMap: findNext(),
        controller: new AbortController(),
        estimateRemainingMs: createTimeEstimator(clock),
      };
      activeJob.completion = runConversion(activeJob);
      try {
        await activeJob.completion;
      } finally {
        activeJob = null;
        store.setState({ active: null });
      }
    }
  }

  async function drainQueue() {
    isDraining = true;
    keepAwake.activate(KEEP_AWAKE_TAG);
    try {
      // A sheet can be queued while the session closes.
      while (canRunNext()) await tileRenderer.holdSession(runQueuedConversions);
    } finally {
      isDraining = false;
      keepAwake.deactivate(KEEP_AWAKE_TAG);
    }
  }

  /** Call after queueing a sheet. A full conversion yields to a new overview, and resumes afterwards. */
  function processQueue() {
    if (
      activeJob?.pdfMap.conversion.detail === "full" &&
      findNext()?.conversion.detail === "overview"
    ) {
      activeJob.controller.abort();
    }
    if (!isDraining && canRunNext())
      drainQueue().catch(errorReporter.reportError);
  }

  /** Queues the full-detail conversion of a sheet that has its overview. It needs Pro. */
  async function queueFullDetail(pdfMapId) {
    const pdfMap = pdfLibrary.getPdfMap(pdfMapId);
    if (!isPro() || pdfMap?.detail !== "overview" || pdfMap.conversion) return;

    await pdfLibrary.updatePdfMap(pdfMapId, {
      conversion: buildConversion("full", clock.now()),
    });
    processQueue();
  }

  /** Queues a failed conversion again. */
  async function retryConversion(pdfMapId) {
    dismissFailure(pdfMapId);
    await queueFullDetail(pdfMapId);
    processQueue();
  }

  /** Ends a queued, running or failed conversion. Resolves once it has stopped and its partial tiles are deleted. */
  async function cancelConversion(pdfMapId) {
    if (activeJob?.pdfMap.id !== pdfMapId) return discardConversion(pdfMapId);

    activeJob.isCancelled = true;
    activeJob.controller.abort();
    await activeJob.completion;
  }

  /** Cancels every sheet of `pdfMap`'s PDF that has no overview yet. */
  async function cancelImport(pdfMap) {
    const pendingSheets = pdfLibrary
      .listDocumentSheets(pdfMap)
      .filter(({ detail }) => !detail);

    // Last in the queue first, so that none starts in between.
    for (const { id } of pendingSheets.reverse()) await cancelConversion(id);
  }

  /** Resumes the queue, now and whenever the app returns to the foreground. Returns a stop function. */
  function startQueue() {
    isStarted = true;
    processQueue();

    const unsubscribe = appState.subscribe(() => {
      // Time spent suspended says nothing about the rate.
      if (activeJob) activeJob.estimateRemainingMs = createTimeEstimator(clock);
      processQueue();
    });
    return () => {
      isStarted = false;
      unsubscribe();
      activeJob?.controller.abort();
    };
  }

  return {
    store,
    startQueue,
    processQueue,
    queueFullDetail,
    cancelConversion,
    cancelImport,
    retryConversion,
    hasFailed,
    /** If it rejects, the sheet keeps its margins. */
    setMargins: (pdfMapId, hasMargins) => switchTiles(pdfMapId, { hasMargins }),
  };
}
