import { getPersonName, VEHICLE_NAMES } from "@flankline/core/people";
import { useMutation } from "@tanstack/react-query";
import { UserMinus, UserPlus } from "lucide-react";
import { useState } from "react";
import { Card, IconButton, ListRow, Text } from "../../ui/index.js";
import { CrewAvatar } from "../crews/index.js";
import { RequestError, useApiClient } from "../session/index.js";
import { InlineField } from "./InlineField.jsx";
import { useStrings } from "./strings.js";

/** A team's members. Its manager can also rename it and add or remove people. */
export function TeamMembers({ team, isManager, onChange }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const [name, setName] = useState(team.name);
  const [email, setEmail] = useState("");
  const { mutate: changeTeam, error } = useMutation({
    mutationFn: (sendRequest) => sendRequest(),
    onSuccess: () => onChange(),
  });

  async function addMember() {
    await apiClient.addTeamMember(team.id, email);
    setEmail("");
  }

  return (
    <>
      {isManager && (
        <>
          <InlineField
            label={t("name")}
            maxLength={120}
            value={name}
            actionLabel={t("rename")}
            canSubmit={!["", team.name].includes(name.trim())}
            onChange={setName}
            onSubmit={() =>
              changeTeam(() => apiClient.renameTeam(team.id, name))
            }
          />
          <InlineField
            label={t("email")}
            type="email"
            value={email}
            actionLabel={t("add")}
            canSubmit={email.includes("@")}
            onChange={setEmail}
            onSubmit={() => changeTeam(addMember)}
          />
        </>
      )}
      <RequestError title={t("changeFailed")} error={error} />
      <Card as="ul">
        {team.members.map((member) => (
          <ListRow
            key={member.userId}
            as="li"
            leading={<CrewAvatar vehicleType={member.vehicleType} />}
            title={getPersonName(member)}
            subtitle={
              member.userId === team.ownerId
                ? t("manager")
                : VEHICLE_NAMES[member.vehicleType]
            }
            trailing={
              isManager &&
              member.userId !== team.ownerId && (
                <IconButton
                  icon={UserMinus}
                  label={t("remove", { name: getPersonName(member) })}
                  onClick={() =>
                    changeTeam(() =>
                      apiClient.removeTeamMember(team.id, member.userId),
                    )
                  }
                />
              )
            }
          />
        ))}
      </Card>
      {isManager && team.candidates.length > 0 && (
        <CandidateList
          candidates={team.candidates}
          onAdd={(userId) =>
            changeTeam(() => apiClient.addTeamCandidate(team.id, userId))
          }
        />
      )}
    </>
  );
}

/** A map shows nobody's email address, so its people are added by name. */
function CandidateList({ candidates, onAdd }) {
  const t = useStrings();

  return (
    <>
      <Text as="h3" variant="caption" tone="secondary">
        {t("candidates")}
      </Text>
      <Card as="ul">
        {candidates.map((person) => (
          <ListRow
            key={person.userId}
            as="li"
            leading={<CrewAvatar vehicleType={person.vehicleType} />}
            title={getPersonName(person)}
            subtitle={VEHICLE_NAMES[person.vehicleType]}
            trailing={
              <IconButton
                icon={UserPlus}
                label={t("addCandidate", { name: getPersonName(person) })}
                onClick={() => onAdd(person.userId)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
