import { z } from "@hono/zod-openapi";
import { ApiError } from "../../http/api-error.js";
import { getClientAddress } from "../../http/client-address.js";
import { defineRoute } from "../../http/route-definition.js";
import { latitudeSchema, longitudeSchema } from "../../http/schemas.js";
import { boundsParameterSchema } from "../../layers/bounds.js";
import { createRateLimiter } from "../../rate-limits/rate-limiter.js";
import { buildFeedStatus, feedStatusSchema } from "../feed-status.js";
import { listEnabledProviders } from "../providers.js";
import { createForecastReader } from "./forecast-reader.js";
import { forecastStepSchema } from "./forecast-step.js";
import { listWeatherGridPositions, snapToWeatherGrid } from "./weather-grid.js";

const HOUR_MS = 3_600_000;
const POINT_FORECAST_HOURS = 48;
const GRID_FORECAST_HOURS = 12;

const numberParameterSchema = z.string().min(1).transform(Number);

const forecastsSchema = z
  .object({
    forecasts: z.array(
      z.object({
        lat: z.number(),
        lon: z.number(),
        steps: z.array(forecastStepSchema),
      }),
    ),
    attribution: z.string(),
    attributionUrl: z.string().optional(),
    statuses: z.array(feedStatusSchema),
  })
  .openapi("Forecasts");

/** Describes several cache entries as one, with the time of the oldest that has a value. */
function combineEntries(entries) {
  const fetchTimes = entries.map(({ fetchedAt }) => fetchedAt).filter(Boolean);
  return {
    fetchedAt: fetchTimes.length > 0 ? Math.min(...fetchTimes) : null,
    isFailing: entries.some(({ isFailing }) => isFailing),
    isRefreshing: entries.some(({ isRefreshing }) => isRefreshing),
  };
}

/** `GET /feeds/weather/point` and `GET /feeds/weather/grid`. */
export function registerWeatherRoutes(app, dependencies) {
  const { clock, config, database, layerConfig } = dependencies;
  const [provider] = listEnabledProviders(layerConfig, "weather");
  const readForecast = provider && createForecastReader(provider, dependencies);
  // Unlike other feeds, a new position costs an upstream request.
  const clientLimiter = createRateLimiter(database, {
    name: "weather",
    points: 240,
    durationSeconds: 60,
  });

  async function respondWithForecasts(c, positions, hourCount) {
    if (!provider)
      throw new ApiError(
        404,
        "provider_disabled",
        "No weather provider is enabled",
      );
    await clientLimiter.consume(getClientAddress(c, config));

    const entries = await Promise.all(positions.map(readForecast));
    const nowMs = clock.now();
    const isInPeriod = ({ time }) =>
      time > nowMs - HOUR_MS && time <= nowMs + hourCount * HOUR_MS;
    const forecasts = positions.map((position, index) => ({
      ...position,
      steps: entries[index].value?.steps.filter(isInPeriod) ?? [],
    }));

    return c.json({
      forecasts: forecasts.filter(({ steps }) => steps.length > 0),
      attribution: provider.attribution,
      attributionUrl: provider.attributionUrl,
      statuses:
        entries.length > 0
          ? [buildFeedStatus(provider, combineEntries(entries))]
          : [],
    });
  }

  app.openapi(
    defineRoute({
      method: "get",
      path: "/feeds/weather/point",
      operationId: "getPointForecast",
      summary: "Get the 48-hour forecast nearest to a position",
      security: [],
      query: z.object({
        lat: numberParameterSchema.pipe(latitudeSchema),
        lon: numberParameterSchema.pipe(longitudeSchema),
      }),
      response: forecastsSchema,
      errors: [404, 429],
    }),
    (c) =>
      respondWithForecasts(
        c,
        [snapToWeatherGrid(c.req.valid("query"))],
        POINT_FORECAST_HOURS,
      ),
  );

  app.openapi(
    defineRoute({
      method: "get",
      path: "/feeds/weather/grid",
      operationId: "getGridForecasts",
      summary: "Get 12-hour forecasts for up to 24 positions across an area",
      security: [],
      query: z.object({ bbox: boundsParameterSchema }),
      response: forecastsSchema,
      errors: [404, 429],
    }),
    (c) =>
      respondWithForecasts(
        c,
        listWeatherGridPositions(c.req.valid("query").bbox),
        GRID_FORECAST_HOURS,
      ),
  );
}
