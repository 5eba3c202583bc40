import {
  appendFixes,
  closeSegment,
  EMPTY_TRACK_SUMMARY,
  extendTrackLine,
  MAX_TRACK_GAP_MS,
} from "@flankline/core/tracks";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import {
  deleteTrack,
  selectLinePoints,
  selectUnsavedTrack,
  writeTrack,
} from "../repository.js";
import { saveTrackToMap } from "../saving/save-track-to-map.js";

const IDLE_STATE = { track: null, line: [], hasUnwrittenChanges: false };

/** Returns how long a track has recorded for, leaving out its pauses. */
export function getTrackDurationMs({ durationMs, resumedAt }, nowMs) {
  return resumedAt === null
    ? durationMs
    : durationMs + Math.max(0, nowMs - resumedAt);
}

/** Leaves out the time for which the app was not running, as with a flat battery. */
function excludeDowntime(track, nowMs) {
  if (track.state !== "recording") return track;

  const lastPointTimeMs = track.summary.openSegment?.lastPoint.t ?? 0;
  const stoppedAt = Math.max(track.resumedAt, lastPointTimeMs);
  if (nowMs - stoppedAt <= MAX_TRACK_GAP_MS) return track;

  const durationMs = getTrackDurationMs(track, stoppedAt);
  return { ...track, durationMs, resumedAt: nowMs };
}

/**
 * Records one track at a time, writing each point to SQLite as it arrives. It needs no UI. `store`
 * holds the unsaved `track`, its drawn `line`, and whether the last write failed.
 */
export function createTrackRecorder({
  database,
  positionTracker,
  mapData,
  clock,
  idGenerator,
  errorReporter,
}) {
  const store = createStore(() => IDLE_STATE);
  const getTrack = () => store.getState().track;
  let unwrittenPoints = [];
  let stopListening = null;

  // One operation runs at a time, so that a fix cannot arrive in the middle of a pause or a save.
  const runExclusively = pLimit(1);
  const serializeCalls =
    (operation) =>
    (...parameters) =>
      runExclusively(operation, ...parameters);

  async function writeChanges() {
    await writeTrack(database, getTrack(), unwrittenPoints);
    unwrittenPoints = [];
    if (store.getState().hasUnwrittenChanges)
      store.setState({ hasUnwrittenChanges: false });
  }

  /** A failed write, as on a full disk, keeps the points in memory and is retried with the next one. */
  async function changeTrack(changes, points = []) {
    store.setState(({ track, line }) => ({
      track: { ...track, ...changes },
      line: extendTrackLine(line, points),
    }));
    unwrittenPoints = unwrittenPoints.concat(points);
    updateGpsUse();

    try {
      await writeChanges();
    } catch (error) {
      if (!store.getState().hasUnwrittenChanges)
        errorReporter.reportError(error);
      store.setState({ hasUnwrittenChanges: true });
    }
  }

  const recordFixes = serializeCalls(async (fixes) => {
    const track = getTrack();
    if (track?.state !== "recording") return;

    const { summary, points } = appendFixes(track.summary, fixes);
    if (points.length > 0) await changeTrack({ summary }, points);
    else store.setState({ track: { ...track, summary } });
  });

  function updateGpsUse() {
    if (getTrack()?.state !== "recording") {
      stopListening?.();
      stopListening = null;
    } else if (!stopListening) {
      const unsubscribe = positionTracker.subscribeToFixes(recordFixes);
      const releaseGps = positionTracker.acquireGps({ isBackground: true });
      stopListening = () => {
        unsubscribe();
        releaseGps();
      };
    }
  }

  function unloadTrack() {
    unwrittenPoints = [];
    store.setState(IDLE_STATE);
    updateGpsUse();
  }

  async function recoverTrack() {
    const track = await selectUnsavedTrack(database);
    if (!track) return;

    store.setState({
      track: excludeDowntime(track, clock.now()),
      line: extendTrackLine([], await selectLinePoints(database, track.id)),
    });
    updateGpsUse();
  }

  async function startRecording() {
    if (getTrack()?.state === "recording") return;

    const track = getTrack() ?? {
      id: idGenerator.createId(),
      itemId: idGenerator.createId(),
      startedAt: clock.now(),
      durationMs: 0,
      summary: EMPTY_TRACK_SUMMARY,
      mapId: null,
      name: null,
      thumbnailPaths: null,
    };
    await changeTrack({ ...track, state: "recording", resumedAt: clock.now() });
  }

  async function pauseRecording() {
    const track = getTrack();
    if (track?.state !== "recording") return;

    const { summary, points } = closeSegment(track.summary);
    await changeTrack(
      {
        state: "paused",
        resumedAt: null,
        durationMs: getTrackDurationMs(track, clock.now()),
        summary,
      },
      points,
    );
  }

  async function saveRecording(options) {
    await pauseRecording();
    await writeChanges();
    await saveTrackToMap({ database, mapData }, getTrack(), options);
    unloadTrack();
  }

  async function discardRecording() {
    if (!getTrack()) return;

    await deleteTrack(database, getTrack().id);
    unloadTrack();
  }

  return {
    store,
    /** Continues the track that an earlier process left recording or paused. */
    recoverTrack: serializeCalls(recoverTrack),
    /** Releases GPS and leaves the track in the database. */
    unloadTrack,
    /** Starts a new track, or resumes the paused one in a new segment. */
    startRecording: serializeCalls(startRecording),
    pauseRecording: serializeCalls(pauseRecording),
    /** Takes the options of `saveTrackToMap`. If it rejects, the track stays paused. */
    saveRecording: serializeCalls(saveRecording),
    discardRecording: serializeCalls(discardRecording),
  };
}
