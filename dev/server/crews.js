import { readCrewFixes } from "./exercise-files.js";

const MINUTE_MS = 60_000;
const PUBLISH_INTERVAL_MS = 15_000;
const MOVING_GROUND_CREWS = ["Ridge 2", "Group 1"];
const ORBIT = {
  lat: -33.6425,
  lon: 150.3485,
  radiusDeg: 0.0135,
  periodMs: 10 * MINUTE_MS,
};

// Minutes before now in which a crew had no signal. Gully 7 still has none, so it shows as stale.
const SIGNAL_GAPS = {
  "Ridge 1": [53, 42],
  "Group 1": [34, 27],
  "Gully 7": [12, -1],
};

function buildAircraftFix(at, elapsedMs) {
  const angle = 2 * Math.PI * (0.1 + elapsedMs / ORBIT.periodMs);
  return {
    lat: ORBIT.lat + ORBIT.radiusDeg * Math.cos(angle),
    lon: ORBIT.lon + ORBIT.radiusDeg * Math.sin(angle),
    at,
  };
}

function hadSignal(callsign, ageMs) {
  const [startMinutes, endMinutes] = SIGNAL_GAPS[callsign] ?? [0, 0];
  return ageMs >= startMinutes * MINUTE_MS || ageMs <= endMinutes * MINUTE_MS;
}

/** Publishes the crews' last two hours. `apiClients` is keyed by callsign. */
export async function seedCrewHistory({ apiClients, mapId, now }) {
  for (const [callsign, fixes] of await readCrewFixes(now)) {
    const sentFixes = fixes.filter((fix) => hadSignal(callsign, now - fix.at));
    await apiClients.get(callsign).publishPositions(mapId, sentFixes);
  }

  const aircraftFixes = Array.from(
    { length: ORBIT.periodMs / PUBLISH_INTERVAL_MS },
    (_, index) => {
      const ageMs = index * PUBLISH_INTERVAL_MS;
      return buildAircraftFix(now - ageMs, -ageMs);
    },
  );
  await apiClients.get("Air 4").publishPositions(mapId, aircraftFixes);
}

/**
 * Drives two crews back and forth along their tracks, and flies Air 4 around the fire.
 *
 * @returns {Promise<() => void>} Stops them.
 */
export async function startMovingCrews({ apiClients, mapId }) {
  const crewFixes = await readCrewFixes(Date.now());
  let stepCount = 0;

  function getGroundFix(callsign, at) {
    const fixes = crewFixes.get(callsign);
    const lastIndex = fixes.length - 1;
    return {
      ...fixes[Math.abs(lastIndex - (stepCount % (2 * lastIndex)))],
      at,
    };
  }

  function publishStep() {
    const at = Date.now();
    const fixesByCallsign = [
      ["Air 4", buildAircraftFix(at, stepCount * PUBLISH_INTERVAL_MS)],
      ...MOVING_GROUND_CREWS.map((callsign) => [
        callsign,
        getGroundFix(callsign, at),
      ]),
    ];
    stepCount += 1;

    // A developer may archive the map or remove a crew, after which the server refuses its fixes.
    return Promise.allSettled(
      fixesByCallsign.map(([callsign, fix]) =>
        apiClients.get(callsign).publishPositions(mapId, [fix]),
      ),
    );
  }

  await publishStep();
  const timer = setInterval(publishStep, PUBLISH_INTERVAL_MS);
  return () => clearInterval(timer);
}
