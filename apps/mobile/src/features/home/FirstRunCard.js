import { spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import MapIcon from "lucide-react-native/icons/map";
import QrCode from "lucide-react-native/icons/qr-code";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  Subtitle,
  Text,
} from "../../ui/index.js";
import {
  useCurrentMap,
  useMapData,
  useMapPhotos,
  useMaps,
} from "../map-data/index.js";
import { useErrorSnackbar } from "../maps/index.js";
import { usePdfMaps, usePickPdfImport } from "../pdf-maps/index.js";
import { useRecordingState } from "../tracks/index.js";
import { useStrings } from "./strings.js";

const getFirstRunStore = definePersistedStore("firstRun", {
  isDismissed: false,
});

/** Suggests a start on the first private map, until the user has any content or dismisses it. */
export function FirstRunCard() {
  const t = useStrings();
  const pickPdfImport = usePickPdfImport();
  const store = useInstance(getFirstRunStore);
  const { isDismissed } = useInstanceState(getFirstRunStore);
  const maps = useMaps();
  const currentMap = useCurrentMap();
  const recordingState = useRecordingState();
  const photos = useMapPhotos();
  const pdfMaps = usePdfMaps();

  const sharedMaps = maps.filter(
    ({ kind, state }) => kind === "shared" && state === "active",
  );
  const hasContent =
    currentMap.kind === "shared" ||
    maps.filter(({ kind }) => kind === "private").length > 1 ||
    currentMap.itemCount > 0 ||
    photos.length > 0 ||
    pdfMaps.length > 0;
  if (isDismissed || hasContent || recordingState) return null;

  return (
    <Card floating style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <Text variant="headline">{t("firstRun.title")}</Text>
          <Subtitle>
            {sharedMaps.length > 0
              ? t("firstRun.shared", {
                  count: sharedMaps.length,
                  name: sharedMaps[0].name,
                })
              : t("firstRun.message")}
          </Subtitle>
        </View>
        <IconButton
          icon={X}
          label={t("firstRun.dismiss")}
          color="colorTextSecondary"
          onPress={() => store.setState({ isDismissed: true })}
        />
      </View>
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          icon={FileUp}
          label={t("firstRun.importPdf")}
          onPress={pickPdfImport}
        />
        <SharedMapButton sharedMaps={sharedMaps} />
      </ButtonRow>
    </Card>
  );
}

/** Joins a shared map, opens the account's only one, or lists several. */
function SharedMapButton({ sharedMaps }) {
  const t = useStrings();
  const router = useRouter();
  const mapData = useMapData();
  const showError = useErrorSnackbar();

  if (sharedMaps.length === 0) {
    return (
      <Button
        grow
        icon={QrCode}
        label={t("firstRun.join")}
        onPress={() => router.push("/join")}
      />
    );
  }

  function openSharedMap() {
    if (sharedMaps.length > 1) router.push("/maps");
    else mapData.switchMap(sharedMaps[0].id).catch(showError);
  }

  return (
    <Button
      grow
      icon={MapIcon}
      label={t("firstRun.open", { count: sharedMaps.length })}
      onPress={openSharedMap}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.md,
  },
  text: { flex: 1 },
});
