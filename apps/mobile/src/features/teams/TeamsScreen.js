import { useRouter } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import {
  Button,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
} from "../../ui/index.js";
import {
  QueryStatus,
  SignInRequired,
  useServerAction,
  useServerQuery,
} from "../account/index.js";
import { VEHICLE_ICONS } from "../crews/index.js";
import { useSession } from "../session/index.js";
import { useStrings } from "./strings.js";
import { TeamNameSheet } from "./TeamNameSheet.js";

/** The user's teams. */
export function TeamsScreen() {
  const t = useStrings();
  return (
    <SignInRequired title={t("title")} reason={t("signInReason")}>
      <TeamList />
    </SignInRequired>
  );
}

function TeamList() {
  const t = useStrings();
  const router = useRouter();
  const { user } = useSession();
  const { applyChange } = useServerAction();
  const query = useServerQuery(["teams"], (apiClient) => apiClient.listTeams());
  const [isCreating, setIsCreating] = useState(false);
  const teams = query.data?.teams;
  const isEmpty = teams?.length === 0;
  const openTeam = (team) => router.push(`/team?teamId=${team.id}`);

  async function createTeam(name) {
    openTeam(await applyChange((apiClient) => apiClient.createTeam({ name })));
  }

  function describeTeam({ ownerId, memberCount }) {
    const people = t("people", { count: memberCount });
    return ownerId === user.id ? t("managed", { people }) : people;
  }

  return (
    <Screen
      title={t("title")}
      surface={isEmpty}
      footer={
        <Button
          icon={Plus}
          label={t("create")}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <QueryStatus query={query} />
      {isEmpty && (
        <EmptyState
          icon={Users}
          satelliteIcons={Object.values(VEHICLE_ICONS)}
          title={t("emptyTitle")}
          message={t("emptyMessage")}
        />
      )}
      {teams?.length > 0 && (
        <ListGroup>
          {teams.map((team) => (
            <ListRow
              key={team.id}
              leading={<IconTile icon={Users} />}
              title={team.name}
              subtitle={describeTeam(team)}
              chevron
              onPress={() => openTeam(team)}
            />
          ))}
        </ListGroup>
      )}
      {isCreating && (
        <TeamNameSheet
          title={t("create")}
          submitLabel={t("createSubmit")}
          onSubmit={createTeam}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
