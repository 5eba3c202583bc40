import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { createRandomEditor } from "./fault-actions.js";
import { verifyRun } from "./fault-oracle.js";
import { createFaultyNetwork } from "./faulty-network.js";
import { openHeadlessPhone, waitUntil } from "./headless-phone.js";
import { createSharedMap } from "./shared-map-fixture.js";

const PHONE_COUNT = 5;
const STEP_COUNT = 80;
const RUNS_PER_SERVER_KILL = 3;
const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_MS = [-HOUR_MS, 0, HOUR_MS];
const MAX_STEP_DELAY_MS = 6;
const MAX_STATEMENTS_BEFORE_KILL = 12;
// A pull can archive the map or delete the item between choosing an edit and making it.
const EXPECTED_REFUSALS = ["read_only", "not_found"];

function createRandom(seed) {
  let drawCount = 0;
  return () =>
    createHash("sha256")
      .update(`${seed}:${drawCount++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
}

/** Opens a phone that dies before its `statementsUntilKill`th SQL statement, often inside a transaction. */
async function openKillablePhone(options) {
  let phone = null;
  function countStatement() {
    if (phone && --phone.statementsUntilKill === 0) phone.killApp();
  }
  phone = Object.assign(
    await openHeadlessPhone({ ...options, onStatement: countStatement }),
    { statementsUntilKill: 0 },
  );
  return phone;
}

async function waitForConvergence({ phones, network, mapId }) {
  network.isFaulty = false;
  await network.waitForDuplicates();
  for (const phone of phones) {
    phone.statementsUntilKill = 0;
    phone.setDevice({ isOnline: true });
    if (phone.isKilled()) await phone.restartApp();
  }

  async function syncPhone({ syncEngine, mapData }) {
    await syncEngine.syncNow();
    return (
      syncEngine.store.getState().failure === null &&
      mapData.getMap(mapId).pendingCount === 0
    );
  }
  // The first round empties every queue, and the second pulls the result.
  await Promise.all(phones.map((phone) => waitUntil(() => syncPhone(phone))));
  await Promise.all(phones.map((phone) => waitUntil(() => syncPhone(phone))));
}

/** Restarts the app offline, so that the state comes from SQLite alone. */
async function readSavedState(phone, mapId) {
  assert.deepEqual(phone.reportedErrors, []);
  phone.setDevice({ isOnline: false });
  await phone.restartApp();
  return {
    items: await phone.mapData.listItems(mapId),
    notices: phone.listNotices(),
  };
}

/**
 * Runs five sync engines through the edits and faults that `seed` chooses, and asserts that nothing
 * was lost. Timing is real, so one seed explores a different interleaving each time.
 *
 * @param {{ cluster: object, seed: number, countEvent: (name: string) => void }} options
 */
export async function runFaultSimulation({ cluster, seed, countEvent }) {
  const random = createRandom(seed);
  const pickElement = (values) => values[Math.floor(random() * values.length)];
  const { mapId, accounts, ownerClient } = await createSharedMap(
    cluster.setupServer,
    { editorCount: PHONE_COUNT - 1 },
  );
  const network = createFaultyNetwork({
    serverUrls: cluster.urls,
    random: createRandom(-seed),
    countEvent,
  });
  const editRandomly = createRandomEditor({ mapId, pickElement });
  const phones = [];
  const actions = [];

  async function applyRandomEdit(phone) {
    try {
      const phoneIndex = phones.indexOf(phone);
      actions.push(
        ...(await editRandomly(phone)).map((action) => ({
          ...action,
          phoneIndex,
        })),
      );
    } catch (error) {
      if (!phone.isKilled() && !EXPECTED_REFUSALS.includes(error.code))
        throw error;
    }
  }

  const toggleNetwork = (phone) =>
    phone.setDevice({ isOnline: !phone.services.network.isOnline() });
  const retrySync = (phone) => phone.syncEngine.syncNow();

  function scheduleKill(phone) {
    phone.statementsUntilKill = Math.ceil(
      random() * MAX_STATEMENTS_BEFORE_KILL,
    );
  }

  function changeClock(phone) {
    phone.clockErrorMs = pickElement(
      CLOCK_ERRORS_MS.filter((errorMs) => errorMs !== phone.clockErrorMs),
    );
    countEvent("clock jumps");
  }

  async function archiveAndRestoreMap(phone) {
    await ownerClient.archiveMap(mapId);
    await retrySync(phone);
    await ownerClient.restoreMap(mapId);
  }

  const stepWeights = [
    [applyRandomEdit, 36],
    [retrySync, 8],
    [toggleNetwork, 6],
    [scheduleKill, 4],
    [changeClock, 1],
    [archiveAndRestoreMap, 1],
  ];
  const weightedSteps = stepWeights.flatMap(([runStep, weight]) =>
    Array(weight).fill(runStep),
  );
  const serverKillStepIndex =
    seed % RUNS_PER_SERVER_KILL === 0
      ? Math.floor(random() * STEP_COUNT)
      : null;

  try {
    for (const account of accounts) {
      const options = {
        account,
        serverUrl: pickElement(cluster.urls),
        clockErrorMs: pickElement(CLOCK_ERRORS_MS),
      };
      phones.push(
        await openKillablePhone({
          ...options,
          httpAdapter: network.sendRequest,
        }),
      );
      await phones.at(-1).mapData.switchMap(mapId);
    }

    network.isFaulty = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const phone = pickElement(phones);
      if (phone.isKilled()) {
        countEvent("killed clients");
        await phone.restartApp();
      }
      await pickElement(weightedSteps)(phone);
      await sleep(random() * MAX_STEP_DELAY_MS);
      if (stepIndex === serverKillStepIndex && cluster.killServer(seed))
        countEvent("killed servers");
    }

    await waitForConvergence({ phones, network, mapId });
    const phoneStates = await Promise.all(
      phones.map((phone) => readSavedState(phone, mapId)),
    );
    const { changes: serverEntities } = await ownerClient.getChanges(mapId, 0);
    for (const result of verifyRun({
      actions,
      network,
      serverEntities,
      phoneStates,
    }))
      countEvent(`edits ${result}`);
  } finally {
    for (const phone of phones) phone.killApp();
  }
}
