const HOUR_MS = 3_600_000;
const HOUR_COUNT = 54;
const WIND_CHANGE_HOUR = 4;

const roundToTenth = (value) => Math.round(value * 10) / 10;

/** A hot south-westerly, then an easterly change with showers. Terrain varies it a little. */
function listForecastHours(nowMs, lat, lon) {
  const variation =
    Math.sin((lon - 150.35) * 130) + Math.sin((lat + 33.64) * 90);
  const firstHourMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;

  return Array.from({ length: HOUR_COUNT }, (_, hour) => {
    const hoursSinceChange = hour - WIND_CHANGE_HOUR;
    const diurnalFactor = Math.cos((hoursSinceChange / 24) * 2 * Math.PI);
    const conditions =
      hoursSinceChange < 0
        ? {
            temperatureC: 34,
            humidityPercent: 18,
            windKmh: 30,
            windFromDeg: 225,
          }
        : {
            temperatureC: 20 + 7 * diurnalFactor,
            humidityPercent: 60 - 22 * diurnalFactor,
            windKmh: Math.max(12, 46 - 4 * hoursSinceChange),
            windFromDeg: 130 - hoursSinceChange,
          };

    return {
      time: new Date(firstHourMs + hour * HOUR_MS),
      temperatureC: roundToTenth(conditions.temperatureC + variation),
      humidityPercent: Math.round(conditions.humidityPercent),
      windKmh: roundToTenth(conditions.windKmh + 3 * variation),
      windFromDeg: Math.round(conditions.windFromDeg + 8 * variation),
      rainMm: hoursSinceChange >= 3 && hoursSinceChange < 6 ? 0.8 : 0,
    };
  });
}

function serveMetNorway({ nowMs, url: { searchParams } }) {
  const hours = listForecastHours(
    nowMs,
    Number(searchParams.get("lat")),
    Number(searchParams.get("lon")),
  );
  const timeseries = hours.map((hour) => ({
    time: hour.time,
    data: {
      instant: {
        details: {
          air_temperature: hour.temperatureC,
          relative_humidity: hour.humidityPercent,
          wind_speed: roundToTenth(hour.windKmh / 3.6),
          wind_speed_of_gust: roundToTenth((1.5 * hour.windKmh) / 3.6),
          wind_from_direction: hour.windFromDeg,
        },
      },
      next_1_hours: { details: { precipitation_amount: hour.rainMm } },
    },
  }));

  const headers = {
    Expires: new Date(nowMs + HOUR_MS / 2).toUTCString(),
    "Last-Modified": new Date(nowMs).toUTCString(),
  };
  return Response.json(
    { type: "Feature", properties: { timeseries } },
    { headers },
  );
}

function serveOpenMeteo({ nowMs, url: { searchParams } }) {
  const hours = listForecastHours(
    nowMs,
    Number(searchParams.get("latitude")),
    Number(searchParams.get("longitude")),
  );
  return Response.json({
    utc_offset_seconds: 0,
    hourly_units: {
      time: "unixtime",
      temperature_2m: "°C",
      wind_speed_10m: "km/h",
      precipitation: "mm",
    },
    hourly: {
      time: hours.map((hour) => hour.time / 1000),
      temperature_2m: hours.map((hour) => hour.temperatureC),
      relative_humidity_2m: hours.map((hour) => hour.humidityPercent),
      wind_speed_10m: hours.map((hour) => hour.windKmh),
      wind_gusts_10m: hours.map((hour) => 1.5 * hour.windKmh),
      wind_direction_10m: hours.map((hour) => hour.windFromDeg),
      precipitation: hours.map((hour) => hour.rainMm),
    },
  });
}

/** Handlers by provider id. */
export const WEATHER_ROUTES = {
  "met-norway": serveMetNorway,
  "open-meteo": serveOpenMeteo,
};
