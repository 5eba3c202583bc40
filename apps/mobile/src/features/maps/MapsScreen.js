import { spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import Smartphone from "lucide-react-native/icons/smartphone";
import Users from "lucide-react-native/icons/users";
import { useEffect, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useInstance } from "../../runtime/index.js";
import {
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  Screen,
  SegmentedControl,
} from "../../ui/index.js";
import { useCurrentMap, useMapData, useMaps } from "../map-data/index.js";
import { useOfflinePackStatuses } from "../offline-packs/index.js";
import { AdBanner } from "../subscription/index.js";
import { getSyncEngine, SyncButton } from "../sync/index.js";
import { CurrentMapCard } from "./CurrentMapCard.js";
import { MapMenuSheet } from "./MapMenu.js";
import { MapRow } from "./MapRow.js";
import { NewMapSheet } from "./NewMapSheet.js";
import { useStrings } from "./strings.js";
import { useErrorSnackbar } from "./use-error-snackbar.js";

const FILTERS = ["all", "shared", "private", "archived"];
const EMPTY_ICONS = { shared: Users, private: Smartphone, archived: Archive };

function filterMaps(maps, filter) {
  const activeMaps = maps.filter((map) => map.state === "active");
  const archivedMaps = maps.filter((map) => map.state === "archived");
  if (filter === "all") return [...activeMaps, ...archivedMaps];
  return filter === "archived"
    ? archivedMaps
    : activeMaps.filter((map) => map.kind === filter);
}

/** The user's private, shared and archived maps. */
export function MapsScreen() {
  const t = useStrings();
  const router = useRouter();
  const showError = useErrorSnackbar();
  const mapData = useMapData();
  const syncEngine = useInstance(getSyncEngine);
  const packStatuses = useOfflinePackStatuses();
  const maps = useMaps();
  const currentMap = useCurrentMap();
  const [filter, setFilter] = useState("all");
  const [sheet, setSheet] = useState(null);

  useEffect(() => void syncEngine.syncNow(), [syncEngine]);

  async function openMap(map) {
    try {
      await mapData.switchMap(map.id);
      router.dismissTo("/");
    } catch (error) {
      showError(error);
    }
  }

  async function openNewMap(map) {
    await openMap(map);
    // An Owner's next step is to show the invite.
    if (map.kind === "shared") router.push(`/map-settings?mapId=${map.id}`);
  }

  const buildMapProps = (map) => ({
    map,
    packStatus: packStatuses[map.id],
    onOpen: () => openMap(map),
    onShowOptions: () => setSheet({ name: "options", mapId: map.id }),
  });

  const listedMaps = filterMaps(maps, filter);
  const otherMaps = listedMaps.filter((map) => map !== currentMap);
  const sheetMap = maps.find((map) => map.id === sheet?.mapId);

  return (
    <Screen
      title={t("title")}
      scroll={false}
      actions={
        <>
          <SyncButton />
          <IconButton
            icon={FileUp}
            label={t("importExport")}
            onPress={() => router.push("/import-export")}
          />
        </>
      }
      footer={
        <>
          <AdBanner />
          <ButtonRow>
            <Button
              grow
              variant="outline"
              icon={QrCode}
              label={t("join")}
              onPress={() => router.push("/join")}
            />
            <Button
              grow
              icon={Plus}
              label={t("form.title")}
              onPress={() => setSheet({ name: "new" })}
            />
          </ButtonRow>
        </>
      }
    >
      <SegmentedControl
        label={t("filters.label")}
        options={FILTERS.map((value) => ({
          value,
          label: t(`filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
        style={styles.filters}
      />
      <FlatList
        data={otherMaps}
        keyExtractor={(map) => map.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          listedMaps.includes(currentMap) ? (
            <CurrentMapCard {...buildMapProps(currentMap)} />
          ) : null
        }
        ListEmptyComponent={
          listedMaps.length === 0 ? (
            <EmptyState
              icon={EMPTY_ICONS[filter]}
              title={t(`empty.${filter}.title`)}
              message={t(`empty.${filter}.message`)}
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <MapRow
            {...buildMapProps(item)}
            isFirst={index === 0}
            isLast={index === otherMaps.length - 1}
          />
        )}
      />
      {sheet?.name === "new" && (
        <NewMapSheet
          initialKind={filter === "shared" ? "shared" : "private"}
          onCreated={openNewMap}
          onClose={() => setSheet(null)}
        />
      )}
      {sheetMap && (
        <MapMenuSheet
          map={sheetMap}
          sheetName={sheet.name}
          onChangeSheet={(name) =>
            setSheet(name && { name, mapId: sheetMap.id })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
