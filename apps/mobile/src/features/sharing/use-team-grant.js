import { useServerAction } from "../account/index.js";
import { useStrings } from "./strings.js";

/** Returns a function that sets a team's `role` on a map (null revokes it) and offers Undo. */
export function useTeamGrant() {
  const t = useStrings();
  const { tryChange } = useServerAction();

  return function setTeamRole({ mapId, teamId, role, previousRole = null }) {
    const buildChange = (newRole) => (apiClient) =>
      newRole
        ? apiClient.grantTeam(mapId, teamId, newRole)
        : apiClient.revokeTeam(mapId, teamId);

    return tryChange(buildChange(role), {
      message: t(`members.teamRole.${role ?? "none"}`),
      action: {
        label: t("undo"),
        onPress: () => tryChange(buildChange(previousRole)),
      },
    });
  };
}
