import { PROTOCOL_LIMITS } from "./protocol-limits.js";

/** Describes the routes of `app`. A route needs a session unless it sets `security: []`. */
export function buildOpenApiDocument(app) {
  app.openAPIRegistry.registerComponent("securitySchemes", "session", {
    type: "http",
    scheme: "bearer",
  });

  return app.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Flankline API", version: "1.0.0" },
    security: [{ session: [] }],
    "x-limits": PROTOCOL_LIMITS,
  });
}
