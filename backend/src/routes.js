import { registerHealthRoutes } from "./health/routes.js";

/** Registers every resource's routes. */
export function registerRoutes(app, dependencies) {
  registerHealthRoutes(app, dependencies);
}
