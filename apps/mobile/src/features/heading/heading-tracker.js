import { createHeadingFilter } from "@flankline/core/heading";
import { normalizeBearingDeg } from "@flankline/core/measurement";
import { createStore } from "zustand/vanilla";

// A sensor that stops reporting must not leave its last heading on screen.
const SAMPLE_TIMEOUT_MS = 3000;

// Any later, the phone may have been turned or lowered.
const FIRST_HEADING_TIMEOUT_MS = 1000;

const NO_HEADINGS = {
  magneticHeadingDeg: null,
  headingDeg: null,
  lensHeadingDeg: null,
};

function addDeclination(magneticDeg, declinationDeg) {
  if (magneticDeg === null || declinationDeg === undefined) return null;
  return normalizeBearingDeg(Math.round(magneticDeg + declinationDeg));
}

/**
 * Runs the sensors while a heading is in use and the app is in the foreground. `headingDeg` and
 * `lensHeadingDeg` are from true north, so they are null until a position gives the declination.
 *
 * @param {{ sensors: object, appState: object, errorReporter: object, getEarthField: () => object | null }} dependencies
 */
export function createHeadingTracker({
  sensors,
  appState,
  errorReporter,
  getEarthField,
}) {
  const store = createStore(() => ({ status: "starting", ...NO_HEADINGS }));
  const markUnavailable = () =>
    store.setState({ status: "unavailable", ...NO_HEADINGS });
  let referenceCount = 0;
  let stopSensors = null;

  function publishHeadings(
    { headingDeg, lensHeadingDeg, hasInterference },
    earthField,
  ) {
    store.setState({
      status: hasInterference ? "interference" : "ok",
      magneticHeadingDeg: addDeclination(headingDeg, 0),
      headingDeg: addDeclination(headingDeg, earthField?.declinationDeg),
      lensHeadingDeg: addDeclination(
        lensHeadingDeg,
        earthField?.declinationDeg,
      ),
    });
  }

  function startSensors() {
    const filter = createHeadingFilter();
    let isStopped = false;
    let unsubscribe;
    let timer;

    function restartTimeout() {
      clearTimeout(timer);
      timer = setTimeout(markUnavailable, SAMPLE_TIMEOUT_MS);
    }

    async function subscribe() {
      const hasCompass = await sensors.hasCompass();
      if (isStopped) return;
      if (!hasCompass) return markUnavailable();

      restartTimeout();
      unsubscribe = sensors.subscribeToOrientation((sample) => {
        const earthField = getEarthField();
        publishHeadings(filter.addSample(sample, earthField), earthField);
        restartTimeout();
      });
    }

    subscribe().catch((error) => {
      errorReporter.reportError(error);
      markUnavailable();
    });

    return () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe?.();
      store.setState({ status: "starting", ...NO_HEADINGS });
    };
  }

  function updateSensors() {
    if (referenceCount > 0 && appState.isActive()) {
      stopSensors ??= startSensors();
    } else {
      stopSensors?.();
      stopSensors = null;
    }
  }

  /** Resolves with the true heading of the lens, or null. It awaits the sensors' first sample. */
  function waitForLensHeadingDeg() {
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, FIRST_HEADING_TIMEOUT_MS);
      const unsubscribe = store.subscribe(stopWaiting);
      if (store.getState().status !== "starting") stopWaiting();

      function stopWaiting() {
        const { status, lensHeadingDeg } = store.getState();
        clearTimeout(timer);
        unsubscribe();
        resolve(status === "ok" ? lensHeadingDeg : null);
      }
    });
  }

  appState.subscribe(updateSensors);

  return {
    store,
    waitForLensHeadingDeg,
    /** Keeps the sensors on until the returned function is called. */
    acquireSensors() {
      referenceCount++;
      updateSensors();
      return () => {
        referenceCount--;
        updateSensors();
      };
    },
  };
}
