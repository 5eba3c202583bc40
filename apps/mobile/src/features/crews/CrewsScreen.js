import { spacing } from "@flankline/core/design";
import { VEHICLE_NAMES } from "@flankline/core/people";
import { useRouter } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MapIcon from "lucide-react-native/icons/map";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
} from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { usePanels } from "../map/index.js";
import { usePosition } from "../position/index.js";
import { useFormatters } from "../preferences/index.js";
import { useSyncSummary } from "../sync/index.js";
import { CrewAvatar, CrewStatus } from "./CrewIdentity.js";
import { LocationSharingRow } from "./LocationSharingRow.js";
import { useStrings } from "./strings.js";
import { useCrewPositions, useLiveCrewSummary } from "./use-crew-positions.js";

// Larger text would wrap a grid reference between its easting and northing.
const MAX_POSITION_FONT_SCALE = 1.7;

function CrewRow({ crew, ownFix }) {
  const t = useStrings();
  const { openPanel } = usePanels();
  const { formatOffset, formatPosition } = useFormatters();

  return (
    <ListRow
      leading={<CrewAvatar crew={crew} />}
      title={crew.isOwn ? t("you", { name: crew.name }) : crew.name}
      subtitle={
        <>
          <View style={styles.position}>
            <Text
              variant="label"
              tabular
              maxFontSizeMultiplier={MAX_POSITION_FONT_SCALE}
            >
              {formatPosition(crew)}
            </Text>
            {ownFix && !crew.isOwn && (
              <Text variant="label" color="colorTextSecondary" tabular>
                {formatOffset(ownFix, crew)}
              </Text>
            )}
          </View>
          <CrewStatus crew={crew} detail={VEHICLE_NAMES[crew.vehicleType]} />
        </>
      }
      onPress={() => openPanel("crewTrack", { userId: crew.userId })}
    />
  );
}

function CrewList({ map }) {
  const t = useStrings();
  const crews = useCrewPositions(map.id);
  const liveSummary = useLiveCrewSummary();
  const { fix } = usePosition();
  const { isDisconnected } = useSyncSummary();

  return (
    <Screen title={t("title")}>
      {isDisconnected && (
        <Banner
          icon={CloudOff}
          title={t("offline.title")}
          message={t("offline.message")}
        />
      )}
      {map.state === "active" && (
        <Section title={map.name}>
          <ListGroup>
            <LocationSharingRow mapId={map.id} />
          </ListGroup>
        </Section>
      )}
      {crews.length === 0 ? (
        <EmptyState
          icon={Users}
          title={t("empty.title")}
          message={t("empty.message")}
        />
      ) : (
        <Section title={t("positions")} detail={!isDisconnected && liveSummary}>
          <ListGroup>
            {crews.map((crew) => (
              <CrewRow key={crew.userId} crew={crew} ownFix={fix} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

/** Each member's last position on the current map, however old, with its age. */
export function CrewsScreen() {
  const t = useStrings();
  const router = useRouter();
  const map = useCurrentMap();
  if (map.kind === "shared") return <CrewList map={map} />;

  return (
    <Screen
      surface
      title={t("title")}
      footer={
        <Button
          icon={MapIcon}
          label={t("privateMap.action")}
          onPress={() => router.replace("/maps")}
        />
      }
    >
      <EmptyState
        icon={Users}
        title={t("privateMap.title")}
        message={t("privateMap.message")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  position: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
