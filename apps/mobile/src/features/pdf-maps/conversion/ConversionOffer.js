import { spacing } from "@flankline/core/design";
import { formatByteSize } from "@flankline/core/units";
import { planTiles } from "@flankline/tile-renderer";
import { useRouter } from "expo-router";
import ScanSearch from "lucide-react-native/icons/scan-search";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useInstance } from "../../../runtime/index.js";
import {
  Badge,
  Button,
  ListGroup,
  Screen,
  Text,
  useAction,
  useGoBack,
  ValueRow,
} from "../../../ui/index.js";
import { usePlan } from "../../session/index.js";
import { PageStage } from "../PageStage.js";
import { getConversionQueue } from "../pdf-map-instances.js";
import { SUBSCRIPTION_ROUTE } from "../routes.js";
import { getThumbnailPath } from "../storage-paths.js";
import { useStrings } from "../strings.js";

/** What full detail gives this sheet and what it costs. Without Pro, its button opens Subscription. */
export function ConversionOffer({ pdfMap }) {
  const t = useStrings();
  const router = useRouter();
  const goBack = useGoBack();
  const { isPro } = usePlan();
  const conversionQueue = useInstance(getConversionQueue);
  const { id, page, viewport } = pdfMap;
  const [overviewPlan, fullPlan] = useMemo(
    () =>
      ["overview", "full"].map((detail) =>
        planTiles({ page, viewport, detail }),
      ),
    [page, viewport],
  );
  const { runAction } = useAction(async () =>
    isPro
      ? conversionQueue.queueFullDetail(id)
      : router.push(SUBSCRIPTION_ROUTE),
  );

  return (
    <Screen
      surface
      title={t("progress.full")}
      actions={<Badge tone="accent" label={t("pro")} />}
      footer={
        <>
          <Button
            icon={ScanSearch}
            label={t(isPro ? "menu.convert" : "offer.convertWithPro")}
            onPress={runAction}
          />
          <Button variant="text" label={t("offer.keep")} onPress={goBack} />
        </>
      }
    >
      <PageStage
        page={page}
        path={getThumbnailPath(pdfMap)}
        caption={pdfMap.name}
      />
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {t("offer.title")}
        </Text>
        <Text color="colorTextSecondary">{t("offer.message")}</Text>
      </View>
      <ListGroup>
        <ValueRow
          label={t("offer.current")}
          value={t("offer.dpi", { dpi: Math.round(overviewPlan.dpi) })}
        />
        <ValueRow
          label={t("offer.converted")}
          value={t("offer.dpi", { dpi: Math.round(fullPlan.dpi) })}
        />
        <ValueRow
          label={t("offer.space")}
          value={t("offer.size", {
            size: formatByteSize(fullPlan.estimatedBytes),
          })}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
