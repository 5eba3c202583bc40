import { spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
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
import { useMapPhotos, useMaps } from "../map-data/index.js";
import { usePdfMaps } from "../pdf-maps/index.js";
import { useRecordingState } from "../tracks/index.js";
import { useStrings } from "./strings.js";

const getFirstRunStore = definePersistedStore("firstRun", {
  isDismissed: false,
});

/** Suggests a start, until the user has any content or dismisses it. */
export function FirstRunCard() {
  const t = useStrings();
  const router = useRouter();
  const store = useInstance(getFirstRunStore);
  const { isDismissed } = useInstanceState(getFirstRunStore);
  const maps = useMaps();
  const recordingState = useRecordingState();
  const photos = useMapPhotos();
  const pdfMaps = usePdfMaps();

  const hasContent =
    maps.length > 1 ||
    maps[0].itemCount > 0 ||
    photos.length > 0 ||
    pdfMaps.length > 0;
  if (isDismissed || hasContent || recordingState) return null;

  return (
    <Card floating style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <Text variant="headline">{t("firstRun.title")}</Text>
          <Subtitle>{t("firstRun.message")}</Subtitle>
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
          onPress={() => router.push("/pdf-import")}
        />
        <Button
          grow
          icon={QrCode}
          label={t("firstRun.join")}
          onPress={() => router.push("/join")}
        />
      </ButtonRow>
    </Card>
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
