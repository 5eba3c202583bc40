import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import { defineTask } from "expo-task-manager";
import { createTestServices } from "../../../../test/services.js";
import { defineBackgroundLocationTask } from "../../../device/background-location.js";
import { receiveBackgroundFixes, startApp } from "../../home/start-app.js";
import { getMapData } from "../../map-data/index.js";
import { selectSavedTracks, selectUnsavedTrack } from "../repository.js";
import { getTrackRecorder } from "./recorder-instance.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

let database;

beforeEach(async () => {
  jest.useFakeTimers();
  const services = await createTestServices({ device: { hasFix: false } });
  database = services.database;

  const stopApp = await startApp(services);
  await getTrackRecorder(services).startRecording();
  stopApp();
});

/** Starts a new process as the OS does for a locked phone, with no UI, and runs its task once per fix. */
async function runTaskInNewProcess(fixes) {
  const services = await createTestServices({
    database,
    device: { hasFix: false, isAppActive: false },
  });
  defineBackgroundLocationTask((batch) =>
    receiveBackgroundFixes(services, batch),
  );
  const [, runTask] = defineTask.mock.lastCall;

  for (const { lat, lon, alt, acc, speed, t } of fixes) {
    const coords = {
      latitude: lat,
      longitude: lon,
      altitude: alt,
      accuracy: acc,
      speed,
      heading: -1,
    };
    await runTask({
      data: { locations: [{ coords, timestamp: t }] },
      error: null,
    });
  }
  return services;
}

test("a noisy 200 m walk with no UI is saved as 180 to 220 m, though the process is killed halfway", async () => {
  const walk = createSimulatedWalk();
  await runTaskInNewProcess(walk.generateWalkFixes({ distanceM: 100 }));
  const services = await runTaskInNewProcess(
    walk.generateWalkFixes({ distanceM: 100 }),
  );

  await getTrackRecorder(services).saveRecording({
    mapId: getMapData(services).getCurrentMap().id,
    name: "Walk",
  });

  const [{ summary }] = await selectSavedTracks(database);
  expect(summary.lengthM).toBeGreaterThanOrEqual(180);
  expect(summary.lengthM).toBeLessThanOrEqual(220);
});

test("ten minutes standing still after a walk adds under 20 m", async () => {
  const walk = createSimulatedWalk();
  await runTaskInNewProcess(walk.generateWalkFixes({ distanceM: 200 }));
  const before = await selectUnsavedTrack(database);

  await runTaskInNewProcess(walk.generateStationaryFixes({ durationS: 600 }));

  const after = await selectUnsavedTrack(database);
  expect(
    after.summary.pointCount - before.summary.pointCount,
  ).toBeGreaterThanOrEqual(120);
  expect(after.summary.lengthM - before.summary.lengthM).toBeLessThan(20);
});
