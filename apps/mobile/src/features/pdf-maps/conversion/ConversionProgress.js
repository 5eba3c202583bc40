import { spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import ScanSearch from "lucide-react-native/icons/scan-search";
import { StyleSheet, View } from "react-native";
import { useInstance, useInstanceState } from "../../../runtime/index.js";
import {
  Badge,
  Banner,
  Button,
  ProgressBar,
  ProgressSteps,
  Screen,
  Subtitle,
  Text,
  useAction,
} from "../../../ui/index.js";
import { usePlan } from "../../session/index.js";
import { useOpenSheet } from "../display/use-open-sheet.js";
import { PageStage } from "../PageStage.js";
import { getConversionQueue } from "../pdf-map-instances.js";
import { SUBSCRIPTION_ROUTE } from "../routes.js";
import { convertToPercent } from "../sheet-text.js";
import { SlowWorkNotice } from "../SlowWorkNotice.js";
import { getThumbnailPath } from "../storage-paths.js";
import { useStrings } from "../strings.js";
import { describeTimeLeft, listConversionSteps } from "./progress-text.js";
import { ProgressGrid } from "./ProgressGrid.js";

/** A conversion that is queued, running or finished. It continues when the user leaves. */
export function ConversionProgress({ pdfMap }) {
  const t = useStrings();
  const router = useRouter();
  const { isPro } = usePlan();
  const activity = useInstanceState(getConversionQueue, ({ active }) =>
    active?.pdfMapId === pdfMap.id ? active : null,
  );
  const { conversion } = pdfMap;
  const detail = conversion?.detail ?? pdfMap.detail;
  const progress = conversion?.progress ?? 1;

  return (
    <Screen
      surface
      title={t(`progress.${detail}`)}
      actions={detail === "full" && <Badge tone="accent" label={t("pro")} />}
      footer={<ProgressActions pdfMap={pdfMap} />}
    >
      {activity && <SlowWorkNotice key={progress} />}
      <PageStage
        page={pdfMap.page}
        path={pdfMap.hasThumbnail && getThumbnailPath(pdfMap)}
        heightFraction={isPro ? 0.3 : 0.22}
      >
        <ProgressGrid progress={progress} />
      </PageStage>
      <View style={styles.progress}>
        <View style={styles.heading}>
          <View style={styles.title}>
            <Text variant="headline" numberOfLines={2}>
              {pdfMap.name}
            </Text>
            <Subtitle>
              {conversion ? describeTimeLeft(activity) : t("library.ready")}
            </Subtitle>
          </View>
          <Text variant="titleLarge" tabular>
            {t("percent", { percent: convertToPercent(progress) })}
          </Text>
        </View>
        <ProgressBar label={pdfMap.name} progress={progress} />
        <ProgressSteps steps={listConversionSteps(pdfMap, activity)} />
      </View>
      {detail === "overview" && !isPro && (
        <Banner
          tone="neutral"
          icon={ScanSearch}
          title={t("offer.bannerTitle")}
          message={t("offer.bannerMessage")}
          action={{
            label: t("offer.seePro"),
            onPress: () => router.push(SUBSCRIPTION_ROUTE),
          }}
        />
      )}
    </Screen>
  );
}

function ProgressActions({ pdfMap }) {
  const { id, conversion } = pdfMap;
  const t = useStrings();
  const router = useRouter();
  const openSheet = useOpenSheet();
  const conversionQueue = useInstance(getConversionQueue);
  const cancelling = useAction(() =>
    pdfMap.detail
      ? conversionQueue.cancelConversion(id)
      : conversionQueue.cancelImport(pdfMap),
  );

  if (!conversion)
    return (
      <Button
        icon={MapIcon}
        label={t("progress.open")}
        onPress={() => openSheet(id)}
      />
    );
  return (
    <>
      <Button
        icon={MapIcon}
        label={t("progress.backToMap")}
        onPress={() => router.dismissTo("/")}
      />
      <Button
        variant="text"
        label={t(
          conversion.detail === "full"
            ? "progress.cancelFull"
            : "import.cancel",
        )}
        busy={cancelling.isRunning}
        onPress={cancelling.runAction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
