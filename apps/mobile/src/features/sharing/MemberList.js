import {
  addDistinctNames,
  getPersonName,
  ROLE_NAMES,
  VEHICLE_NAMES,
} from "@flankline/core/people";
import Radio from "lucide-react-native/icons/radio";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import {
  Avatar,
  ConfirmSheet,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  StatusLine,
} from "../../ui/index.js";
import {
  QueryStatus,
  useServerAction,
  useServerQuery,
} from "../account/index.js";
import { useCrewPositions, VEHICLE_ICONS } from "../crews/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { useSession } from "../session/index.js";
import { RoleSelect, TeamRoleSelect } from "./RoleSelect.js";
import { useStrings } from "./strings.js";

/** Reads the people and teams that have access to a map. */
export function useMembersQuery(mapId) {
  return useServerQuery(["members", mapId], (apiClient) =>
    apiClient.listMembers(mapId),
  );
}

/** Everyone with access to a map. An Owner can change each role. */
export function MemberList({ map }) {
  const t = useStrings();
  const { user } = useSession();
  const query = useMembersQuery(map.id);
  const positions = useCrewPositions(map.id);
  const teams = query.data?.teams;
  const members = query.data && addDistinctNames(query.data.members);
  const isOwner = map.role === "owner";
  const isMemberLive = ({ userId }) =>
    positions.some(
      (position) => position.userId === userId && position.freshness === "live",
    );
  const isOwnMember = ({ userId }) => userId === user.id;
  // The server refuses a change that leaves the map without a direct Owner.
  const hasOtherOwner = ({ userId }) =>
    members.some(
      (member) => member.userId !== userId && member.directRole === "owner",
    );
  const renderMember = (member) => (
    <MemberRow
      key={member.userId}
      map={map}
      member={member}
      isLive={isMemberLive(member)}
      canChangeRole={
        isOwner && member.directRole !== null && hasOtherOwner(member)
      }
    />
  );

  return (
    <Section
      title={t("members.title")}
      detail={members && t("people", { count: members.length })}
    >
      <QueryStatus query={query} />
      {members && (
        <ListGroup>
          {members.filter(isOwnMember).map(renderMember)}
          {teams.map((team) => (
            <ListRow
              key={team.teamId}
              leading={<IconTile icon={Users} />}
              title={team.name}
              subtitle={t("members.team", {
                people: t("people", { count: team.memberCount }),
              })}
              value={!isOwner && ROLE_NAMES[team.role]}
              action={isOwner && <TeamRoleSelect mapId={map.id} {...team} />}
            />
          ))}
          {members.filter((member) => !isOwnMember(member)).map(renderMember)}
        </ListGroup>
      )}
    </Section>
  );
}

function MemberRow({ map, member, isLive, canChangeRole }) {
  const t = useStrings();
  const { user } = useSession();
  const { applyChange, tryChange } = useServerAction();
  const [isRemoving, setIsRemoving] = useState(false);
  const { userId, role, directRole, vehicleType } = member;
  const name = getPersonName(member);
  const description =
    role === directRole
      ? VEHICLE_NAMES[vehicleType]
      : t("members.throughTeam", { role: ROLE_NAMES[role] });

  function changeRole(newRole) {
    if (newRole === null) return setIsRemoving(true);
    tryChange((apiClient) => apiClient.setMemberRole(map.id, userId, newRole), {
      message: t(`members.changed.${newRole}`, { name }),
    });
  }

  return (
    <>
      <ListRow
        leading={<Avatar icon={VEHICLE_ICONS[vehicleType]} />}
        title={userId === user.id ? t("members.you", { name }) : name}
        subtitle={
          isLive && role === directRole ? (
            <StatusLine
              icon={Radio}
              color="colorSuccess"
              text={t("members.live")}
            />
          ) : (
            description
          )
        }
        value={!canChangeRole && ROLE_NAMES[role]}
        action={
          canChangeRole && (
            <RoleSelect name={name} role={directRole} onChange={changeRole} />
          )
        }
      />
      {isRemoving && (
        <ConfirmSheet
          title={t("members.removeTitle", { name })}
          message={t(
            member.teamIds.length > 0
              ? "members.removeTeamMessage"
              : "members.removeMessage",
          )}
          confirmLabel={t("members.remove")}
          describeError={describeMapDataError}
          onConfirm={() =>
            applyChange((apiClient) => apiClient.removeMember(map.id, userId))
          }
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
