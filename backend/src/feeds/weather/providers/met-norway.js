import { readTimestamp } from "../../upstream/record-fields.js";
import { appendQuery } from "../../upstream/upstream-client.js";
import { convertUnit, selectCompleteSteps } from "../forecast-step.js";

const KMH_PER_METRE_PER_SECOND = 3.6;

function convertStep({ time, data }) {
  const { details } = data.instant;
  const rainPeriod = data.next_1_hours ?? data.next_6_hours;
  return {
    time: readTimestamp(time),
    temperatureC: details.air_temperature,
    relativeHumidityPercent: details.relative_humidity,
    windSpeedKmh: convertUnit(details.wind_speed, KMH_PER_METRE_PER_SECOND),
    windGustKmh: convertUnit(
      details.wind_speed_of_gust,
      KMH_PER_METRE_PER_SECOND,
    ),
    windFromDeg: details.wind_from_direction,
    rainMm: rainPeriod?.details?.precipitation_amount,
    rainPeriodHours: data.next_1_hours ? 1 : 6,
  };
}

/** @type {import("../../providers.js").Provider} */
export const metNorway = {
  id: "met-norway",
  kind: "weather",
  name: "MET Norway",
  attribution: "Weather data from MET Norway, CC BY 4.0",
  bounds: [-180, -90, 180, 90],
  refreshIntervalMinutes: 30,
  // The terms allow 20. Two adjacent counting windows can each be full, hence half of that.
  maxRequestsPerSecond: 10,
  async fetchForecast({ client, settings, position, previousForecast }) {
    // The terms require at most four decimals, and a conditional request after Expires.
    const url = appendQuery(settings.url, {
      lat: position.lat.toFixed(4),
      lon: position.lon.toFixed(4),
    });
    const lastModified = previousForecast?.lastModified;
    const { status, headers, body } = await client.getBytes(
      url,
      lastModified ? { "If-Modified-Since": lastModified } : {},
    );

    const expiresAt = readTimestamp(headers.get("Expires"));
    if (status === 304) return { ...previousForecast, expiresAt };

    const { timeseries } = JSON.parse(body.toString()).properties;
    return {
      steps: selectCompleteSteps(timeseries.map(convertStep)),
      lastModified: headers.get("Last-Modified"),
      expiresAt,
    };
  },
};
