import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import { defineScreens } from "../harness/index.js";
import {
  deliverFixes,
  startTrack,
  waitForTrackMaps,
} from "../tracks/track-actions.js";

const LEG_LENGTH_M = 40;

/** Walks a winding, climbing route, and moves the phone's clock and position to its end. */
async function walkRoute(phone, { legCount, bearingDeg, turnDeg }) {
  await phone.setDevice({ hasFix: false });
  const { start, startMs } = await phone.runInApp(({ services }) => ({
    start: services.simulator.getState().position,
    startMs: Date.now(),
  }));

  const walk = createSimulatedWalk({ start, startMs, accuracyM: 4 });
  const legBearings = Array.from(
    { length: legCount },
    (_, index) => bearingDeg + index * turnDeg + 35 * Math.sin(index / 2.5),
  );
  const fixes = legBearings
    .flatMap((legBearingDeg) =>
      walk.generateWalkFixes({
        distanceM: LEG_LENGTH_M,
        bearingDeg: legBearingDeg,
      }),
    )
    .map((fix, index) => ({
      ...fix,
      alt: 940 - 45 * Math.sin(index / 320) + 6 * Math.sin(index / 45),
    }));

  const { lat, lon, t } = fixes.at(-1);
  await deliverFixes(phone, fixes);
  await phone.page.evaluate((offsetMs) => {
    const { now } = Date;
    Date.now = () => now() + offsetMs;
  }, t - startMs);
  await phone.setDevice({ hasFix: true, position: { lat, lon } });
  await phone.waitForText(/^\d\d:\d\d/);
}

async function visitFirstTrack(phone) {
  await phone.press("Start recording");
  await phone.waitForText("Record while locked");
  await phone.capture("background-reason");
  await phone.press("Record only while open");
  await phone.capture("foreground-only");
  await phone.press("Stop and save");
  await phone.waitForText("Nothing to save yet");
  await phone.capture("too-short");
  await startTrack(phone, "Resume");

  await walkRoute(phone, { legCount: 30, bearingDeg: 260, turnDeg: -1 });
  await phone.press("Pause");
  await walkRoute(phone, { legCount: 5, bearingDeg: 230, turnDeg: 0 });
  await startTrack(phone, "Resume");
  await walkRoute(phone, { legCount: 10, bearingDeg: 200, turnDeg: 0 });
  await phone.press("Back");
  await phone.capture("home-foreground-only");
  await phone.press("Stop");
  await phone.page
    .getByLabel("Name", { exact: true })
    .fill("Sawpit Hut access");
  await phone.press("Fire Edge", "radio");
  await phone.capture("save");
  await phone.press("Discard track");
  await phone.capture("discard");
  await phone.press("Keep track");
  await phone.press(/^Save to /);
}

async function visitSecondTrack(phone) {
  await phone.setDevice({ hasBackgroundLocationAccess: true });
  await startTrack(phone);
  await walkRoute(phone, { legCount: 69, bearingDeg: 340, turnDeg: 2.2 });
  await phone.page.getByText(/^Saved to /).waitFor({ state: "hidden" });
  await phone.capture("home-recording");

  await phone.openRoute("/tracks");
  await phone.waitForText("Sawpit Hut access");
  await phone.capture("recording");
  await phone.press("Pause");
  await phone.capture("paused");
  await phone.press(/^Sawpit Hut access/);
  await phone.waitForText("Finished");
  await phone.capture("detail");
  await phone.press("Delete track");
  await phone.capture("delete");
  await phone.press("Keep track");

  await phone.press("Back");
  await phone.press("Stop and save");
  await phone.page
    .getByLabel("Name", { exact: true })
    .fill("Geebung Trail to the Kestrel Ridge Road turnaround");
  await phone.press(/^Save to /);
  await phone.waitForText(/^Geebung Trail to/);
  await phone.capture("list");
}

defineScreens("tracks", async ({ openPhone }) => {
  const phone = await openPhone({
    device: { hasBackgroundLocationAccess: false },
  });
  await phone.openRoute("/tracks");
  await phone.waitForText("No tracks yet");
  await phone.capture("empty");

  async function captureWithSmallMap(name) {
    await waitForTrackMaps(phone);
    await phone.capture(name);
  }

  await visitFirstTrack({ ...phone, capture: captureWithSmallMap });
  await visitSecondTrack({ ...phone, capture: captureWithSmallMap });
});
