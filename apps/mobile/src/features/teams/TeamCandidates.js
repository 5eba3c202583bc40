import { getPersonName, VEHICLE_NAMES } from "@flankline/core/people";
import UserPlus from "lucide-react-native/icons/user-plus";
import {
  Avatar,
  IconButton,
  ListGroup,
  ListRow,
  Section,
} from "../../ui/index.js";
import { useServerAction } from "../account/index.js";
import { VEHICLE_ICONS } from "../crews/index.js";
import { useStrings } from "./strings.js";

/** Adds people from the team's maps by name, since a map shows nobody's email address. */
export function TeamCandidates({ team }) {
  const t = useStrings();
  const { tryChange } = useServerAction();
  // A version 1.0 server sends no `candidates`.
  if (!team.candidates?.length) return null;

  function addPerson(person) {
    tryChange(
      (apiClient) => apiClient.addTeamCandidate(team.id, person.userId),
      { message: t("candidates.added", { name: getPersonName(person) }) },
    );
  }

  return (
    <Section title={t("candidates.title")}>
      <ListGroup>
        {team.candidates.map((person) => (
          <ListRow
            key={person.userId}
            leading={<Avatar icon={VEHICLE_ICONS[person.vehicleType]} />}
            title={getPersonName(person)}
            subtitle={VEHICLE_NAMES[person.vehicleType]}
            action={
              <IconButton
                icon={UserPlus}
                variant="muted"
                label={t("candidates.add", { name: getPersonName(person) })}
                onPress={() => addPerson(person)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
