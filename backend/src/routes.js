import { registerAdRoutes } from "./ads/routes.js";
import { registerAuthRoutes } from "./auth/routes.js";
import { registerBillingRoutes } from "./billing/routes.js";
import { registerDashboardRoutes } from "./dashboard/routes.js";
import { registerHealthRoutes } from "./health/routes.js";
import { registerJoinRoutes } from "./invites/join-routes.js";
import { registerInviteRoutes } from "./invites/routes.js";
import { registerLayerRoutes } from "./layers/routes.js";
import { registerMapRoutes } from "./maps/routes.js";
import { registerMemberRoutes } from "./members/routes.js";
import { registerPhotoRoutes } from "./photos/routes.js";
import { registerPositionRoutes } from "./positions/routes.js";
import { registerSyncRoutes } from "./sync/routes.js";
import { registerTeamRoutes } from "./teams/routes.js";
import { registerUserRoutes } from "./users/routes.js";

/** Registers every resource's routes. */
export function registerRoutes(app, dependencies) {
  registerHealthRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerUserRoutes(app, dependencies);
  registerBillingRoutes(app, dependencies);
  registerAdRoutes(app, dependencies);
  registerMapRoutes(app, dependencies);
  registerMemberRoutes(app, dependencies);
  registerInviteRoutes(app, dependencies);
  registerJoinRoutes(app, dependencies);
  registerTeamRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  registerPhotoRoutes(app, dependencies);
  registerPositionRoutes(app, dependencies);
  registerLayerRoutes(app, dependencies);
  registerDashboardRoutes(app, dependencies);
}
