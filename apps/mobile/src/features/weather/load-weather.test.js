import { createTestServices } from "../../../test/services.js";
import { createSavedFeeds } from "../feeds/saved-feeds.js";
import { loadWeather } from "./load-weather.js";

const HOUR_MS = 3_600_000;
const POSITION = { lat: -33.64, lon: 150.35 };
const BODY = {
  forecasts: [
    {
      ...POSITION,
      steps: [
        { time: 0, temperatureC: 34 },
        { time: HOUR_MS, temperatureC: 31 },
      ],
    },
  ],
  statuses: [{ fetchedAt: 0 }],
};

/** Loads the forecast online at time 0, then again offline. */
async function loadWeatherOffline({ position = POSITION, nowMs }) {
  const services = await createTestServices({ clock: { now: () => 0 } });
  const dependencies = { ...services, savedFeeds: createSavedFeeds(services) };
  await loadWeather(
    { ...dependencies, apiClient: { request: async () => BODY } },
    POSITION,
  );

  const apiClient = { request: () => Promise.reject(new Error("offline")) };
  return loadWeather(
    { ...dependencies, apiClient, clock: { now: () => nowMs } },
    position,
  );
}

test("offline, a saved forecast gives the current hour", async () => {
  expect(await loadWeatherOffline({ nowMs: 1.5 * HOUR_MS })).toMatchObject({
    temperatureC: 31,
    isSaved: true,
  });
});

test("a saved forecast that has run out is not used", async () => {
  expect(await loadWeatherOffline({ nowMs: 3 * HOUR_MS })).toBeNull();
});

test("a forecast saved 30 km away is not used", async () => {
  expect(
    await loadWeatherOffline({
      position: { lat: -33.91, lon: 150.35 },
      nowMs: 0,
    }),
  ).toBeNull();
});
