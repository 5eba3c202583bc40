import { spacing } from "@flankline/core/design";
import { ROLE_NAMES } from "@flankline/core/people";
import { formatDate } from "@flankline/core/units";
import Archive from "lucide-react-native/icons/archive";
import Cloud from "lucide-react-native/icons/cloud";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../runtime/index.js";
import { StatusLine, Subtitle, Text } from "../../ui/index.js";
import { MapSyncStatus } from "../sync/index.js";
import { useStrings } from "./strings.js";

/** Tests whether a map's row offers the download of its basemap. */
export const needsOfflinePack = (map, packStatus) =>
  map.kind === "shared" && map.state === "active" && !packStatus;

function MapStatus({ map, packStatus, isCurrent }) {
  const t = useStrings();
  const { clock } = useServices();

  if (map.state === "archived" && map.isDownloaded) {
    return (
      <StatusLine
        icon={Archive}
        text={t("archivedOn", {
          date: formatDate(map.archivedAt, clock.now()),
        })}
      />
    );
  }
  if (
    needsOfflinePack(map, packStatus) &&
    !isCurrent &&
    map.pendingCount === 0
  ) {
    return <StatusLine icon={Cloud} text={t("notDownloaded")} />;
  }
  return <MapSyncStatus map={map} detail={packStatus?.label.toLowerCase()} />;
}

/** A map's name, the user's role on it, its size, and whether it will work offline. */
export function MapSummary({ map, packStatus, isCurrent }) {
  const t = useStrings();
  const isShared = map.kind === "shared";
  const summaryParts = [
    t(`filters.${map.kind}`),
    isShared && ROLE_NAMES[map.role],
    isShared && isCurrent && t("memberCount", { count: map.memberCount }),
    map.isDownloaded &&
      (isCurrent || !needsOfflinePack(map, packStatus)) &&
      t("itemCount", { count: map.itemCount }),
  ];

  return (
    <View style={styles.summary}>
      <Text variant="headline" numberOfLines={4}>
        {map.name}
      </Text>
      <Subtitle>{summaryParts.filter(Boolean).join(" · ")}</Subtitle>
      <View style={styles.status}>
        <MapStatus map={map} packStatus={packStatus} isCurrent={isCurrent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  status: { marginTop: spacing.xs },
});
