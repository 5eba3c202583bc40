import assert from "node:assert/strict";
import { test } from "node:test";
import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import { createPositionTracker } from "../apps/mobile/src/features/position/position-tracker.js";
import { createTrackRecorder } from "../apps/mobile/src/features/tracks/recording/create-track-recorder.js";
import { openPhone, startServer } from "./harness/index.js";
import { openHeadlessPhone, waitUntil } from "./sync/headless-phone.js";
import { createSharedMap } from "./sync/shared-map-fixture.js";
import { deliverFixes, startTrack } from "./tracks/track-actions.js";

const WALK_DURATION_MS = 150_000;

const generateWalk = () =>
  createSimulatedWalk({
    startMs: Date.now() - WALK_DURATION_MS,
  }).generateWalkFixes({
    distanceM: 200,
  });

async function recordFixes({ services, mapData, setDevice }, fixes) {
  setDevice({ hasFix: false });
  const positionTracker = createPositionTracker(services);
  const recorder = createTrackRecorder({
    ...services,
    positionTracker,
    mapData,
  });

  await recorder.startRecording();
  await positionTracker.receiveFixes(fixes);
  return recorder;
}

test("acceptance 9: a 200 m walk with the phone locked is saved as 180 to 220 m", async (t) => {
  const phone = await openPhone(t, { device: { hasFix: false } });
  await startTrack(phone);

  await phone.setDevice({ isAppActive: false });
  await deliverFixes(phone, generateWalk());
  await phone.setDevice({ isAppActive: true });
  await phone.press("Stop");
  await phone.page.getByLabel("Name", { exact: true }).fill("East flank");
  await phone.press(/^Save to /);
  await phone.waitForText(/^Saved to /);

  await phone.openRoute("/tracks");
  const rowText = await phone.page
    .getByRole("button", { name: /^East flank/ })
    .innerText();
  const lengthM = Number(/(\d+) m/.exec(rowText)[1]);
  assert.ok(
    lengthM >= 180 && lengthM <= 220,
    `lengthM must be 180 to 220, got ${lengthM}`,
  );
});

test("a track saved to a shared map reaches another member with its times", async (t) => {
  const server = await startServer(t, { seed: false });
  const { mapId, accounts } = await createSharedMap(server);
  const [author, member] = await Promise.all(
    accounts.map((account) =>
      openHeadlessPhone({ serverUrl: server.url, account }),
    ),
  );
  t.after(() => [author, member].forEach((phone) => phone.killApp()));
  const fixes = generateWalk();

  const recorder = await recordFixes(author, fixes);
  await recorder.saveRecording({ mapId, name: "East flank" });
  await waitUntil(async () => {
    await member.syncEngine.pullMap(mapId);
    return (await member.mapData.listTrackChunks(mapId)).length > 0;
  });

  const [item] = await member.mapData.listItems(mapId);
  const [points] = await member.mapData.getTrackSegments(mapId, item.id);
  assert.deepEqual(
    [points[0].t, points.at(-1).t],
    [fixes[0].t, fixes.at(-1).t],
  );
});
