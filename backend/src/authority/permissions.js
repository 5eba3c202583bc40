import { ApiError } from "../http/api-error.js";

const ALL_ROLES = ["owner", "editor", "viewer"];

const ACTIONS = {
  read: { roles: ALL_ROLES, isAllowedOnArchived: true },
  sharePosition: { roles: ALL_ROLES, isAllowedOnArchived: false },
  edit: { roles: ["owner", "editor"], isAllowedOnArchived: false },
  configure: { roles: ["owner"], isAllowedOnArchived: false },
  // Access, archive state and deletion. An Owner can add or remove a reviewer without restoring.
  administer: { roles: ["owner"], isAllowedOnArchived: true },
};

/**
 * @param {{ map: object, role: string | null }} access
 * @param {keyof ACTIONS} action
 * @returns {{ code: string, message: string } | undefined} Why the action is refused.
 */
export function findRefusal({ map, role }, action) {
  const { roles, isAllowedOnArchived } = ACTIONS[action];

  if (!role)
    return {
      code: "not_a_member",
      message: `The user is not a member of map ${map.id}`,
    };
  if (!roles.includes(role)) {
    return {
      code: "insufficient_role",
      message: `role must be ${roles.join(" or ")}, got ${role}`,
    };
  }
  if (map.archivedAt !== null && !isAllowedOnArchived) {
    return { code: "map_archived", message: `Map ${map.id} is archived` };
  }
  return undefined;
}

/** @throws {ApiError} 403 if the action is refused. */
export function assertPermitted(access, action) {
  const refusal = findRefusal(access, action);
  if (refusal) throw new ApiError(403, refusal.code, refusal.message);
}
