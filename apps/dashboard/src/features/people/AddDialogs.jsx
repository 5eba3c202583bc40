import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Select, TextField } from "../../ui/index.js";
import { useLiveMap, useLiveMapState } from "../map-data/index.js";
import { RequestDialog, useApiClient } from "../session/index.js";
import { parseEmailList } from "./email-list.js";
import { RolePicker } from "./RoleControls.jsx";
import { useStrings } from "./strings.js";

/** Gives one or more people a role by email. */
export function AddPeopleDialog({ onClose }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const { mapId, refresh } = useLiveMap();
  const [text, setText] = useState("");
  const [isTyping, setIsTyping] = useState(true);
  const [role, setRole] = useState("editor");
  const { emails, invalidEntry } = parseEmailList(text);

  async function addPeople() {
    for (const email of emails)
      await apiClient.addMember(mapId, { email, role });
    await refresh();
  }

  return (
    <RequestDialog
      title={t("addPeople.title")}
      subtitle={t("addPeople.subtitle")}
      submitLabel={t("addPeople.submit")}
      canSubmit={emails.length > 0 && !invalidEntry}
      sendRequest={addPeople}
      onClose={onClose}
    >
      <TextField
        label={t("addPeople.emails")}
        hint={t("addPeople.hint")}
        rows={4}
        data-autofocus
        value={text}
        error={
          !isTyping &&
          invalidEntry &&
          t("addPeople.invalid", { entry: invalidEntry })
        }
        onChange={setText}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
      <RolePicker role={role} onChange={setRole} />
    </RequestDialog>
  );
}

/** Gives one of the user's teams, or a new one, a role. `onCreate` follows for a new team. */
export function AddTeamDialog({ onCreate, onClose }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const { mapId, refresh } = useLiveMap();
  const grantedTeams = useLiveMapState((state) => state.teams);
  const { data, refetch } = useQuery({
    queryKey: ["teams"],
    queryFn: apiClient.listTeams,
  });
  const [chosenTeamId, setChosenTeamId] = useState();
  const [name, setName] = useState("");
  const [role, setRole] = useState("editor");

  const availableTeams = (data?.teams ?? []).filter(
    ({ id }) => !grantedTeams.some(({ teamId }) => teamId === id),
  );
  const teamOptions = [
    ...availableTeams.map((team) => ({ value: team.id, label: team.name })),
    { value: "", label: t("addTeam.newTeam") },
  ];
  const teamId = chosenTeamId ?? teamOptions[0].value;

  // Choosing the new team at once means that a retry after a failed grant does not create another.
  async function createTeam() {
    const team = await apiClient.createTeam({ name });
    setChosenTeamId(team.id);
    await refetch();
    return team.id;
  }

  async function addTeam() {
    const grantedTeamId = teamId || (await createTeam());
    await apiClient.grantTeam(mapId, grantedTeamId, role);
    await refresh();
    if (!teamId) onCreate({ teamId: grantedTeamId, name });
  }

  return (
    <RequestDialog
      title={t("addTeam.title")}
      subtitle={t("addTeam.subtitle")}
      submitLabel={t("addTeam.submit")}
      canSubmit={Boolean(teamId || name.trim())}
      sendRequest={addTeam}
      onClose={onClose}
    >
      {availableTeams.length > 0 && (
        <Select
          label={t("addTeam.team")}
          options={teamOptions}
          value={teamId}
          onChange={setChosenTeamId}
        />
      )}
      {!teamId && (
        <TextField
          label={t("addTeam.name")}
          maxLength={120}
          data-autofocus
          value={name}
          onChange={setName}
        />
      )}
      <RolePicker role={role} onChange={setRole} />
    </RequestDialog>
  );
}
