import { OpenAPIHono } from "@hono/zod-openapi";
import { cors } from "hono/cors";
import { ApiError } from "./http/api-error.js";
import {
  createErrorHandler,
  rejectInvalidRequest,
} from "./http/error-handler.js";
import { logRequests } from "./http/request-log.js";
import { registerRoutes } from "./routes.js";

const PREFLIGHT_CACHE_SECONDS = 7200;

/**
 * Builds the HTTP application. It opens no port and no connection.
 *
 * @param {ReturnType<import("./dependencies.js").createDependencies>} dependencies
 */
export function createApp(dependencies) {
  const { config, logger } = dependencies;
  const app = new OpenAPIHono({ defaultHook: rejectInvalidRequest });
  const handleError = createErrorHandler(logger);

  app.use(logRequests(logger));
  if (config.CORS_ORIGINS.length > 0) {
    const origin = config.CORS_ORIGINS.includes("*")
      ? "*"
      : config.CORS_ORIGINS;
    app.use(cors({ origin, maxAge: PREFLIGHT_CACHE_SECONDS }));
  }

  registerRoutes(app, dependencies);

  app.notFound((c) =>
    handleError(
      new ApiError(404, "route_not_found", "No route matches this request"),
      c,
    ),
  );
  app.onError(handleError);
  return app;
}
