import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import {
  BottomSheet,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  SegmentedControl,
} from "../../ui/index.js";
import {
  EmailPromptSheet,
  useServerAction,
  useServerQuery,
} from "../account/index.js";
import { useMembersQuery } from "./MemberList.js";
import { ROLE_OPTIONS } from "./RoleSelect.js";
import { useStrings } from "./strings.js";
import { useTeamGrant } from "./use-team-grant.js";

/** Gives a role on a map to a person, by email, or to one of the user's teams. */
export function AddAccessSheet({ mapId, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const { applyChange } = useServerAction();
  const setTeamRole = useTeamGrant();
  const teams =
    useServerQuery(["teams"], (apiClient) => apiClient.listTeams()).data
      ?.teams ?? [];
  const grants = useMembersQuery(mapId).data?.teams ?? [];
  const [role, setRole] = useState("editor");
  const [isAddingPerson, setIsAddingPerson] = useState(false);
  const teamsWithoutAccess = teams.filter(
    (team) => !grants.some((grant) => grant.teamId === team.id),
  );

  function addTeam(teamId) {
    onClose();
    setTeamRole({ mapId, teamId, role });
  }

  if (isAddingPerson) {
    return (
      <EmailPromptSheet
        title={t("add.person")}
        hint={t("add.personHint")}
        submitLabel={t("add.submit")}
        onSubmit={(email) =>
          applyChange((apiClient) =>
            apiClient.addMember(mapId, { email, role }),
          )
        }
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet title={t("add.title")} onClose={onClose}>
      <Section
        title={t("add.role")}
        detail={
          ROLE_OPTIONS.find((option) => option.value === role).description
        }
      >
        <SegmentedControl
          label={t("add.role")}
          options={ROLE_OPTIONS}
          value={role}
          onChange={setRole}
        />
      </Section>
      <ListGroup plain>
        <ListRow
          leading={<IconTile icon={UserPlus} />}
          title={t("add.person")}
          subtitle={t("add.byEmail")}
          chevron
          onPress={() => setIsAddingPerson(true)}
        />
        {teamsWithoutAccess.map((team) => (
          <ListRow
            key={team.id}
            leading={<IconTile icon={Users} />}
            title={team.name}
            subtitle={t("members.team", {
              people: t("people", { count: team.memberCount }),
            })}
            onPress={() => addTeam(team.id)}
          />
        ))}
        <ListRow
          leading={<IconTile icon={Plus} />}
          title={t("add.teams")}
          chevron
          onPress={() => router.push("/teams")}
        />
      </ListGroup>
    </BottomSheet>
  );
}
