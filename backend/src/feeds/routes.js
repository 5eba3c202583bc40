import { compress } from "hono/compress";
import { createFeedCache } from "./cache/feed-cache.js";
import { registerCameraRoutes } from "./cameras/routes.js";
import { registerHotspotRoutes } from "./hotspots/routes.js";
import { registerIncidentRoutes } from "./incidents/routes.js";
import { createSnapshotReader } from "./snapshot-reader.js";
import { registerWeatherRoutes } from "./weather/routes.js";

/** The public feeds: incidents, hotspots, weather and cameras. */
export function registerFeedRoutes(app, dependencies) {
  const feedCache = createFeedCache(dependencies);
  const readSnapshot = createSnapshotReader({ ...dependencies, feedCache });
  const feedDependencies = { ...dependencies, feedCache, readSnapshot };

  app.use("/feeds/*", compress());
  registerIncidentRoutes(app, feedDependencies);
  registerHotspotRoutes(app, feedDependencies);
  registerWeatherRoutes(app, feedDependencies);
  registerCameraRoutes(app, feedDependencies);
}
