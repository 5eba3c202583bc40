import { appendQuery } from "../../upstream/upstream-client.js";
import { convertUnit, selectCompleteSteps } from "../forecast-step.js";

const HOURLY_VARIABLES =
  "temperature_2m,relative_humidity_2m,wind_speed_10m,wind_direction_10m,wind_gusts_10m,precipitation";
const KMH_PER_UNIT = { "km/h": 1, "m/s": 3.6, "mp/h": 1.609344, kn: 1.852 };

/** A time is UTC seconds with `timeformat=unixtime`, and otherwise local without an offset. */
function readTime(time, utcOffsetSeconds) {
  if (typeof time === "number") return time * 1000;
  return Date.parse(`${time}Z`) - utcOffsetSeconds * 1000;
}

function readSteps({
  hourly,
  hourly_units: units,
  utc_offset_seconds: utcOffsetSeconds,
}) {
  const windFactor = KMH_PER_UNIT[units?.wind_speed_10m];
  if (
    !windFactor ||
    units.temperature_2m !== "°C" ||
    units.precipitation !== "mm"
  ) {
    throw new TypeError(
      "hourly_units must give wind_speed_10m, temperature_2m in °C and precipitation in mm",
    );
  }

  return hourly.time.map((time, index) => ({
    time: readTime(time, utcOffsetSeconds),
    temperatureC: hourly.temperature_2m[index],
    relativeHumidityPercent: hourly.relative_humidity_2m[index],
    windSpeedKmh: convertUnit(hourly.wind_speed_10m[index], windFactor),
    windFromDeg: hourly.wind_direction_10m[index],
    // Open-Meteo's gusts and rain cover the hour before a time; a step's cover the hour after it.
    windGustKmh: convertUnit(hourly.wind_gusts_10m[index + 1], windFactor),
    rainMm: hourly.precipitation[index + 1],
  }));
}

/** @type {import("../../providers.js").Provider} */
export const openMeteo = {
  id: "open-meteo",
  kind: "weather",
  name: "Open-Meteo",
  attribution: "Weather data by Open-Meteo.com, CC BY 4.0",
  attributionUrl: "https://open-meteo.com/",
  bounds: [-180, -90, 180, 90],
  requirement: "credentials",
  refreshIntervalMinutes: 30,
  maxRequestsPerSecond: 50,
  async fetchForecast({ client, settings, position }) {
    const body = await client.getJson(
      appendQuery(settings.url, {
        latitude: position.lat,
        longitude: position.lon,
        hourly: HOURLY_VARIABLES,
        forecast_days: 3,
        timeformat: "unixtime",
        apikey: settings.apiKey,
      }),
    );
    return { steps: selectCompleteSteps(readSteps(body)) };
  },
};
