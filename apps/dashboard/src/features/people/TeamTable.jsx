import { ROLE_NAMES } from "@flankline/core/people";
import { UserMinus, Users } from "lucide-react";
import { IconTile } from "../../ui/index.js";
import { isPositionLive, useCrews } from "../crews/index.js";
import {
  useCurrentMap,
  useLiveMapState,
  useServerNow,
} from "../map-data/index.js";
import { useApiClient, useUser } from "../session/index.js";
import { AccessRow, AccessTable } from "./AccessTable.jsx";
import { RoleCell } from "./RoleControls.jsx";
import { useStrings } from "./strings.js";
import { useAccessChange } from "./use-access-change.js";

function TeamRow({ team, liveCount, isOwnTeam, onOpen }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const map = useCurrentMap();
  const changeAccess = useAccessChange();
  const { teamId, name } = team;
  const isOwner = map.role === "owner";
  const sendUndoRequest = () => apiClient.grantTeam(map.id, teamId, team.role);

  function changeRole(role) {
    changeAccess({
      sendRequest: () => apiClient.grantTeam(map.id, teamId, role),
      message: t("roleChanged", { name, role: ROLE_NAMES[role] }),
      sendUndoRequest,
    });
  }

  function removeTeam() {
    changeAccess({
      sendRequest: () => apiClient.revokeTeam(map.id, teamId),
      message: t("removed", { name }),
      sendUndoRequest,
    });
  }

  const actions = [
    isOwnTeam && {
      label: t("actions.openTeam"),
      icon: Users,
      onSelect: onOpen,
    },
    isOwner && {
      label: t("actions.remove"),
      icon: UserMinus,
      onSelect: removeTeam,
    },
  ];

  return (
    <AccessRow icon={<IconTile icon={Users} />} name={name} actions={actions}>
      <td>{t("people", { count: team.memberCount })}</td>
      <td>{t("people", { count: liveCount })}</td>
      <td>{team.ownerName}</td>
      <td>
        <RoleCell
          name={name}
          role={team.role}
          onChange={isOwner ? changeRole : undefined}
        />
      </td>
    </AccessRow>
  );
}

/** The teams that have a role on the map. */
export function TeamTable({ members, onOpenTeam }) {
  const teams = useLiveMapState((state) => state.teams);
  const user = useUser();
  const now = useServerNow();
  const liveCrews = useCrews().filter((crew) => isPositionLive(crew, now));
  const ownTeamIds =
    members.find(({ userId }) => userId === user.id)?.teamIds ?? [];
  if (teams.length === 0) return null;

  return (
    <AccessTable columns={["team", "size", "live", "manager"]}>
      {teams.map((team) => (
        <TeamRow
          key={team.teamId}
          team={team}
          liveCount={
            liveCrews.filter(({ teamIds }) => teamIds.includes(team.teamId))
              .length
          }
          isOwnTeam={ownTeamIds.includes(team.teamId)}
          onOpen={() => onOpenTeam(team)}
        />
      ))}
    </AccessTable>
  );
}
