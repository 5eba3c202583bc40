import { measureLengthM } from "@flankline/core/measurement";
import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import { createTestServices } from "../../../../test/services.js";
import { getMapData, startMapData } from "../../map-data/index.js";
import { createPositionTracker } from "../../position/position-tracker.js";
import { selectPoints, selectSavedTracks } from "../repository.js";
import {
  createTrackRecorder,
  getTrackDurationMs,
} from "./create-track-recorder.js";

let nowMs;
let services;
let walk;
let positionTracker;
let recorder;
let stopMapData;

async function launchRecorder() {
  positionTracker = createPositionTracker(services);
  recorder = createTrackRecorder({
    ...services,
    positionTracker,
    mapData: getMapData(services),
  });
  await recorder.recoverTrack();
}

beforeEach(async () => {
  jest.useFakeTimers();
  nowMs = Date.UTC(2026, 9, 17, 3, 32);
  services = await createTestServices({
    device: { hasFix: false },
    clock: { now: () => nowMs },
  });
  stopMapData = await startMapData(services);
  walk = createSimulatedWalk({ errorScale: 0 });
  await launchRecorder();
  await recorder.startRecording();
});

afterEach(() => stopMapData?.());

async function simulateWalk(distanceM) {
  const fixes = [
    ...walk.generateStationaryFixes({ durationS: 1 }),
    ...walk.generateWalkFixes({ distanceM, speedMps: 1 }),
  ];
  nowMs = fixes.at(-1).t;
  await positionTracker.receiveFixes(fixes);
}

const getTrack = () => recorder.store.getState().track;
const getMapId = () => getMapData(services).getCurrentMap().id;
const listItems = () => getMapData(services).listItems(getMapId());
const saveRecording = () =>
  recorder.saveRecording({
    mapId: getMapId(),
    name: "East flank",
    symbolSet: "AAHS",
    symbolCode: "aahs-fire-edge",
  });

test("a relaunch continues the recording in the same segment", async () => {
  await simulateWalk(100);

  await launchRecorder();
  await simulateWalk(100);
  await recorder.pauseRecording();

  expect(getTrack().summary).toMatchObject({
    segmentCount: 1,
    lengthM: expect.closeTo(200, -1),
  });
});

test("a relaunch draws the same line", async () => {
  await simulateWalk(55);
  await recorder.pauseRecording();
  await recorder.startRecording();
  await simulateWalk(40);
  const { line } = recorder.store.getState();

  await launchRecorder();

  expect(recorder.store.getState().line).toEqual(line);
});

test("a relaunch leaves a paused track paused", async () => {
  await recorder.pauseRecording();

  await launchRecorder();
  await simulateWalk(100);

  expect(getTrack()).toMatchObject({
    state: "paused",
    summary: { pointCount: 0 },
  });
});

test("the time of a pause is not counted", async () => {
  nowMs += 60_000;
  await recorder.pauseRecording();
  nowMs += 600_000;
  await recorder.startRecording();

  expect(getTrackDurationMs(getTrack(), nowMs + 5_000)).toBe(65_000);
});

test("the time for which the phone was off is not counted", async () => {
  await simulateWalk(100);
  nowMs += 3_600_000;

  await launchRecorder();

  expect(getTrackDurationMs(getTrack(), nowMs)).toBe(101_000);
});

test("pausing stops background location", async () => {
  await positionTracker.refreshSubscriptions();
  const stopUpdates = jest.spyOn(services.backgroundLocation, "stopUpdates");

  await recorder.pauseRecording();
  await positionTracker.refreshSubscriptions();

  expect(stopUpdates).toHaveBeenCalledTimes(1);
});

test("pausing leaves background location on while position sharing holds it", async () => {
  positionTracker.acquireGps({ isBackground: true });
  const stopUpdates = jest.spyOn(services.backgroundLocation, "stopUpdates");

  await recorder.pauseRecording();
  await positionTracker.refreshSubscriptions();

  expect(stopUpdates).not.toHaveBeenCalled();
});

test("points that could not be written are written with the next ones", async () => {
  jest
    .spyOn(services.database, "transaction")
    .mockRejectedValueOnce(new Error("database or disk is full"));
  await simulateWalk(49);
  expect(recorder.store.getState().hasUnwrittenChanges).toBe(true);

  await simulateWalk(49);

  expect(await selectPoints(services.database, getTrack().id)).toHaveLength(20);
});

test("saving adds a line item with the chosen symbol", async () => {
  await simulateWalk(100);

  await saveRecording();

  expect(await listItems()).toMatchObject([
    { type: "line", name: "East flank", symbolCode: "aahs-fire-edge" },
  ]);
});

test("the line item leaves out the distance travelled during a pause", async () => {
  await simulateWalk(100);
  await recorder.pauseRecording();
  await simulateWalk(60);
  await recorder.startRecording();
  await simulateWalk(100);

  await saveRecording();

  const [{ geometry }] = await listItems();
  expect(geometry.type).toBe("MultiLineString");
  expect(geometry.coordinates.map((path) => measureLengthM(path))).toEqual([
    expect.closeTo(100, -1),
    expect.closeTo(100, -1),
  ]);
});

test("saving gives the map every timed point", async () => {
  await simulateWalk(100);

  await saveRecording();

  const [item] = await listItems();
  const segments = await getMapData(services).getTrackSegments(
    getMapId(),
    item.id,
  );
  expect(segments.map((segment) => segment.length)).toEqual([21]);
});

test("a saved track is not recovered as a recording", async () => {
  await simulateWalk(100);
  await saveRecording();

  await launchRecorder();

  expect(getTrack()).toBeNull();
});

test("a saved track is listed", async () => {
  await simulateWalk(100);
  await saveRecording();

  await launchRecorder();

  expect(await selectSavedTracks(services.database)).toMatchObject([
    { name: "East flank" },
  ]);
});

test("a track that its map refuses is kept", async () => {
  await simulateWalk(100);
  await getMapData(services).archiveMap(getMapId());
  const [archivedMap] = getMapData(services)
    .store.getState()
    .maps.filter((map) => !map.canEdit);

  await expect(
    recorder.saveRecording({ mapId: archivedMap.id, name: "East flank" }),
  ).rejects.toMatchObject({ code: "read_only" });

  await launchRecorder();
  expect(getTrack()).toMatchObject({
    state: "paused",
    summary: { pointCount: 21 },
  });
});

test("a save that is repeated after an interruption adds one item", async () => {
  await simulateWalk(100);
  const mapData = getMapData(services);
  const { saveTrack } = mapData;
  jest
    .spyOn(mapData, "saveTrack")
    .mockImplementationOnce(async (...parameters) => {
      await saveTrack(...parameters);
      throw new Error("the process ended");
    });
  await saveRecording().catch(() => {});

  await saveRecording();

  expect(await listItems()).toHaveLength(1);
});

test("discarding deletes the points", async () => {
  await simulateWalk(100);
  const { id } = getTrack();

  await recorder.discardRecording();

  expect(await selectPoints(services.database, id)).toEqual([]);
});
