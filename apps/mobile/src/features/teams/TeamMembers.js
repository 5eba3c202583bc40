import { getPersonName, VEHICLE_NAMES } from "@flankline/core/people";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import {
  Avatar,
  ConfirmSheet,
  IconButton,
  ListGroup,
  ListRow,
  Section,
} from "../../ui/index.js";
import { useServerAction } from "../account/index.js";
import { VEHICLE_ICONS } from "../crews/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { useStrings } from "./strings.js";

/** A team's members. Its manager can remove the others. */
export function TeamMembers({ team, isManager }) {
  const t = useStrings();
  const { applyChange } = useServerAction();
  const [memberToRemove, setMemberToRemove] = useState(null);

  return (
    <Section
      title={t("members.title")}
      detail={t("people", { count: team.members.length })}
    >
      <ListGroup>
        {team.members.map((member) => {
          const name = getPersonName(member);
          const vehicle = VEHICLE_NAMES[member.vehicleType];
          const managesTeam = member.userId === team.ownerId;

          return (
            <ListRow
              key={member.userId}
              leading={<Avatar icon={VEHICLE_ICONS[member.vehicleType]} />}
              title={name}
              subtitle={
                managesTeam ? t("members.manager", { vehicle }) : vehicle
              }
              action={
                isManager &&
                !managesTeam && (
                  <IconButton
                    icon={UserMinus}
                    color="colorTextSecondary"
                    label={t("members.remove", { name })}
                    onPress={() => setMemberToRemove(member)}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      {memberToRemove && (
        <ConfirmSheet
          title={t("members.removeTitle", {
            name: getPersonName(memberToRemove),
          })}
          message={t("members.removeMessage")}
          confirmIcon={UserMinus}
          confirmLabel={t("members.removeConfirm")}
          describeError={describeMapDataError}
          onConfirm={() =>
            applyChange((apiClient) =>
              apiClient.removeTeamMember(team.id, memberToRemove.userId),
            )
          }
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Section>
  );
}
