import { ApiError } from "@flankline/api-client";
import { MAX_TRACK_ACCURACY_M } from "@flankline/core/tracks";
import isEqual from "fast-deep-equal";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { createFixQueue } from "./fix-queue.js";

export const PUBLISH_INTERVAL_MS = 15_000;

/** Returns the maps on which the user shares their position. */
export const filterSharingMaps = (maps) =>
  maps.filter(
    (map) =>
      map.kind === "shared" &&
      map.state === "active" &&
      map.settings.isSharingLocation,
  );

/**
 * Publishes the user's position to each map on which they share it. Fixes drive it, since timers
 * stop in the background, and it uses HTTP, whose response confirms each fix.
 */
export function createPositionPublisher({
  database,
  session,
  mapData,
  positionTracker,
  network,
  clock,
  errorReporter,
}) {
  const store = createStore(() => ({
    lastFixAt: null,
    lastSentAt: null,
    isQueued: false,
  }));
  const fixQueue = createFixQueue({ database });
  const runExclusively = pLimit(1);
  let targets = [];
  let releaseGps = null;

  async function sendQueuedFixes() {
    const { status, user } = session.store.getState();
    const { lastFixAt } = store.getState();
    if (status !== "signedIn") {
      store.setState({ isQueued: true });
      return;
    }

    try {
      await fixQueue.sendFixes(user.id, session.createAccountClient());
      store.setState({ lastSentAt: lastFixAt, isQueued: false });
    } catch (error) {
      if (!(error instanceof ApiError)) errorReporter.reportError(error);
      store.setState({ isQueued: true });
    }
  }

  async function flushQueue() {
    // A flush that is waiting its turn will also send what was queued since.
    if (runExclusively.pendingCount === 0)
      await runExclusively(sendQueuedFixes);
  }

  async function queueFix({ lat, lon, t, headingDeg, speed, acc }) {
    const at = Math.round(session.getServerTimeMs() - (clock.now() - t));
    const fix = { lat, lon, at, headingDeg, speed, accuracyM: acc };
    await Promise.all(targets.map((target) => fixQueue.addFix(target, fix)));
  }

  async function receiveFixes(fixes) {
    if (targets.length === 0) return;

    const dueFixes = [];
    for (const fix of fixes.filter(({ acc }) => acc <= MAX_TRACK_ACCURACY_M)) {
      const previousTime =
        dueFixes.at(-1)?.t ?? store.getState().lastFixAt ?? -Infinity;
      // The difference is negative after the clock is set back.
      if (Math.abs(fix.t - previousTime) >= PUBLISH_INTERVAL_MS)
        dueFixes.push(fix);
    }
    if (dueFixes.length === 0) return;

    store.setState({ lastFixAt: dueFixes.at(-1).t });
    await Promise.all(dueFixes.map(queueFix));
    await flushQueue();
  }

  function setGpsAcquired(isAcquired) {
    if (isAcquired) {
      releaseGps ??= positionTracker.acquireGps({ isBackground: true });
    } else {
      releaseGps?.();
      releaseGps = null;
    }
  }

  function updateTargets() {
    const accountId = session.store.getState().user?.id;
    const mapIds = filterSharingMaps(mapData.store.getState().maps).map(
      ({ id }) => id,
    );
    const previousTargets = targets;
    targets = mapIds.sort().map((mapId) => ({ accountId, mapId }));
    if (isEqual(targets, previousTargets)) return;

    store.setState({ lastFixAt: null, lastSentAt: null });
    setGpsAcquired(targets.length > 0);

    const endedTargets = previousTargets.filter(
      ({ mapId }) => !mapIds.includes(mapId),
    );
    Promise.all(
      endedTargets.map((target) => fixQueue.addFix(target, null)),
    ).then(flushQueue, errorReporter.reportError);
  }

  /** Returns the function that stops publishing. */
  function startPublishing() {
    const unsubscribers = [
      mapData.store.subscribe(updateTargets),
      positionTracker.subscribeToFixes(receiveFixes),
      network.subscribe(flushQueue),
      session.store.subscribe(flushQueue),
      session.subscribeToAccountDeletion(fixQueue.deleteFixes),
    ];
    updateTargets();
    flushQueue();

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      setGpsAcquired(false);
    };
  }

  return { store, startPublishing };
}
