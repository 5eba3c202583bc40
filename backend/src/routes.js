import { registerHealthRoutes } from "./health/routes.js";
import { registerLayerRoutes } from "./layers/routes.js";

/** Registers every resource's routes. */
export function registerRoutes(app, dependencies) {
  registerHealthRoutes(app, dependencies);
  registerLayerRoutes(app, dependencies);
}
