// Every decision on roles, archive state and plan limits is made in this module.
export { createContentQuota } from "./content-quota.js";
export {
  authorizeMapAction,
  loadMapAccess,
  lockMapAccess,
  mapAccessColumns,
} from "./map-access.js";
export { assertPermitted, findRefusal } from "./permissions.js";
export {
  assertActiveMapAllowed,
  assertHistoryAllowed,
  assertMapAllowed,
  getHistoryStart,
  getMapLimits,
  getPlan,
  getPlanLimits,
} from "./plans.js";
export { authorizeTeamAction } from "./team-access.js";
