export { JoinScreen } from "./JoinScreen.js";
export { MapSettingsScreen } from "./MapSettingsScreen.js";
export { TeamRoleSelect } from "./RoleSelect.js";
export { useTeamGrant } from "./use-team-grant.js";
