import { ROLE_NAMES } from "@flankline/core/people";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { ActionSheet, ListGroup, ListRow, Section } from "../../ui/index.js";
import { useMaps } from "../map-data/index.js";
import { TeamRoleSelect, useTeamGrant } from "../sharing/index.js";
import { useStrings } from "./strings.js";

/** The maps that a team has a role on. The user can change the role on maps that they own. */
export function TeamMaps({ team }) {
  const t = useStrings();
  const setTeamRole = useTeamGrant();
  const [isGranting, setIsGranting] = useState(false);
  const ownedMaps = useMaps().filter(
    (map) => map.kind === "shared" && map.role === "owner",
  );
  const grantableMaps = ownedMaps.filter(
    (map) => !team.maps.some((grant) => grant.mapId === map.id),
  );

  return (
    <Section title={t("maps.title")}>
      <ListGroup>
        {team.maps.map(({ mapId, name, role, itemCount }) => {
          const isOwned = ownedMaps.some((map) => map.id === mapId);

          return (
            <ListRow
              key={mapId}
              icon={MapIcon}
              title={name}
              subtitle={t("items", { count: itemCount })}
              value={!isOwned && ROLE_NAMES[role]}
              action={
                isOwned && (
                  <TeamRoleSelect
                    mapId={mapId}
                    teamId={team.id}
                    name={team.name}
                    role={role}
                  />
                )
              }
            />
          );
        })}
        <ListRow
          icon={Plus}
          title={t("maps.grant")}
          chevron
          onPress={() => setIsGranting(true)}
        />
      </ListGroup>
      {isGranting && (
        <ActionSheet
          title={t("maps.grant")}
          subtitle={t(
            grantableMaps.length > 0 ? "maps.grantMessage" : "maps.noneToGrant",
          )}
          onClose={() => setIsGranting(false)}
          actions={grantableMaps.map((map) => ({
            icon: MapIcon,
            title: map.name,
            onPress: () =>
              setTeamRole({ mapId: map.id, teamId: team.id, role: "editor" }),
          }))}
        />
      )}
    </Section>
  );
}
