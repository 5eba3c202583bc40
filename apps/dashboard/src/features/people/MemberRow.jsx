import {
  getPersonName,
  ROLE_NAMES,
  VEHICLE_NAMES,
} from "@flankline/core/people";
import { ShieldPlus, UserMinus } from "lucide-react";
import { CrewAvatar, PositionStatus } from "../crews/index.js";
import { useCurrentMap, useLiveMapState } from "../map-data/index.js";
import { useApiClient, useUser } from "../session/index.js";
import { AccessRow } from "./AccessTable.jsx";
import { RoleCell, ROLES } from "./RoleControls.jsx";
import { useStrings } from "./strings.js";
import { useAccessChange } from "./use-access-change.js";

/** A person with their effective role and the grant that it comes from. */
export function MemberRow({ member, isLastOwner, now, onRemove }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const map = useCurrentMap();
  const changeAccess = useAccessChange();
  const { userId, directRole, teamIds } = member;
  const position = useLiveMapState((state) => state.positions[userId]);
  const highestTeam = useLiveMapState((state) =>
    state.teams.find(({ teamId }) => teamId === teamIds[0]),
  );

  const name = getPersonName(member);
  const isCurrentUser = userId === useUser().id;
  const canChange = map.role === "owner" && !isLastOwner;
  const setDirectRole = (role) =>
    role
      ? apiClient.setMemberRole(map.id, userId, role)
      : apiClient.removeMember(map.id, userId);

  function changeRole(role) {
    changeAccess({
      sendRequest: () => setDirectRole(role),
      message: t("roleChanged", { name, role: ROLE_NAMES[role] }),
      sendUndoRequest: !isCurrentUser && (() => setDirectRole(directRole)),
    });
  }

  function listActions() {
    if (!canChange) return [];
    if (highestTeam && directRole) {
      const onSelect = () =>
        changeAccess({
          sendRequest: () => setDirectRole(null),
          message: t("ownRoleRemoved", { name }),
        });
      return [{ label: t("actions.removeOwnRole"), icon: UserMinus, onSelect }];
    }
    if (directRole)
      return [
        { label: t("actions.remove"), icon: UserMinus, onSelect: onRemove },
      ];

    const higherRoles = ROLES.slice(0, ROLES.indexOf(member.role));
    return higherRoles.map((role) => ({
      label: t("actions.makeRole", { role: ROLE_NAMES[role] }),
      icon: ShieldPlus,
      onSelect: () => changeRole(role),
    }));
  }

  return (
    <AccessRow
      icon={<CrewAvatar vehicleType={member.vehicleType} />}
      name={name}
      label={isCurrentUser ? t("you", { name }) : name}
      actions={listActions()}
    >
      <td>{VEHICLE_NAMES[member.vehicleType]}</td>
      <td>
        <PositionStatus position={position} now={now} />
      </td>
      <td>
        {directRole === member.role
          ? t(`sources.${member.source}`)
          : highestTeam?.name}
      </td>
      <td>
        <RoleCell
          name={name}
          role={member.role}
          minRole={highestTeam?.role}
          onChange={canChange && directRole ? changeRole : undefined}
        />
      </td>
    </AccessRow>
  );
}
