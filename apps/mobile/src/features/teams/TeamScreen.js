import { useLocalSearchParams, useRouter } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { Button, EmptyState, Screen } from "../../ui/index.js";
import {
  EmailPromptSheet,
  QueryStatus,
  SignInRequired,
  useServerAction,
  useServerQuery,
} from "../account/index.js";
import { useSession } from "../session/index.js";
import { useStrings } from "./strings.js";
import { TeamCandidates } from "./TeamCandidates.js";
import { TeamMaps } from "./TeamMaps.js";
import { TeamMembers } from "./TeamMembers.js";
import { TeamMenu } from "./TeamMenu.js";

// A link can carry an id that is not a UUID.
const MISSING_TEAM_CODES = ["team_not_found", "invalid_request"];

/** The maps and members of the team `teamId`. */
export function TeamScreen() {
  const t = useStrings();
  const { teamId } = useLocalSearchParams();
  return (
    <SignInRequired title={t("team")} reason={t("signInReason")}>
      <TeamDetail teamId={teamId} />
    </SignInRequired>
  );
}

function TeamDetail({ teamId }) {
  const t = useStrings();
  const router = useRouter();
  const { user } = useSession();
  const { applyChange } = useServerAction();
  const query = useServerQuery(["team", teamId], (apiClient) =>
    apiClient.getTeam(encodeURIComponent(teamId)),
  );
  const [isAdding, setIsAdding] = useState(false);
  const team = query.data;
  const isManager = team?.ownerId === user.id;

  if (MISSING_TEAM_CODES.includes(query.error?.code)) {
    return (
      <Screen
        surface
        title={t("team")}
        footer={
          <Button
            icon={Users}
            label={t("openTeams")}
            onPress={() => router.dismissTo("/teams")}
          />
        }
      >
        <EmptyState
          icon={Users}
          warning
          title={t("missingTitle")}
          message={t("missingMessage")}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={team?.name ?? t("team")}
      actions={team && <TeamMenu team={team} isManager={isManager} />}
      footer={
        isManager && (
          <Button
            icon={UserPlus}
            label={t("members.add")}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <QueryStatus query={query} />
      {team && <TeamMaps team={team} />}
      {team && <TeamMembers team={team} isManager={isManager} />}
      {isManager && <TeamCandidates team={team} />}
      {isAdding && (
        <EmailPromptSheet
          title={t("members.add")}
          hint={t("members.addHint")}
          submitLabel={t("members.addSubmit")}
          onSubmit={(email) =>
            applyChange((apiClient) => apiClient.addTeamMember(teamId, email))
          }
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
