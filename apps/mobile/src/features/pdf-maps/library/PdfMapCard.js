import { spacing } from "@flankline/core/design";
import { formatByteSize, formatDate } from "@flankline/core/units";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Eye from "lucide-react-native/icons/eye";
import LoaderCircle from "lucide-react-native/icons/loader-circle";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useInstanceState, useServices } from "../../../runtime/index.js";
import {
  Card,
  IconButton,
  StatusLine,
  Subtitle,
  Text,
  Touchable,
} from "../../../ui/index.js";
import { useOpenSheet } from "../display/use-open-sheet.js";
import { OffsetBadge } from "../OffsetBadge.js";
import { PageThumbnail } from "../PageThumbnail.js";
import {
  getConversionQueue,
  useConversionFailure,
} from "../pdf-map-instances.js";
import { locateOnPageImage } from "../sheet-geometry.js";
import { convertToPercent, formatScale, joinDetails } from "../sheet-text.js";
import { getThumbnailPath } from "../storage-paths.js";
import { useStrings } from "../strings.js";
import { measureStorageBytes } from "./library-order.js";
import { PdfMapMenu } from "./PdfMapMenu.js";

const THUMBNAIL_WIDTH_PT = 76;
const THUMBNAIL_HEIGHT_PT = 107;

/** A sheet in the library. `position` and `offset` are null without a current fix. */
export function PdfMapCard({ pdfMap, position, offset }) {
  const t = useStrings();
  const { clock } = useServices();
  const openSheet = useOpenSheet();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const date = formatDate(pdfMap.createdAt, clock.now());
  const isToday = date === formatDate(clock.now(), clock.now());
  const size = formatByteSize(measureStorageBytes([pdfMap]));

  return (
    <Card style={styles.card}>
      <Touchable style={styles.target} onPress={() => openSheet(pdfMap.id)}>
        <View style={styles.thumbnail}>
          <PageThumbnail
            page={pdfMap.page}
            path={pdfMap.hasThumbnail && getThumbnailPath(pdfMap)}
            maxWidthPt={THUMBNAIL_WIDTH_PT}
            maxHeightPt={THUMBNAIL_HEIGHT_PT}
            ownPosition={
              offset?.relation === "on" && locateOnPageImage(pdfMap, position)
            }
          />
        </View>
        <View style={styles.details}>
          <View>
            <Text variant="headline">{pdfMap.name}</Text>
            <Subtitle>
              {joinDetails(
                formatScale(pdfMap.viewport),
                isToday ? t("library.today") : date,
                size,
              )}
            </Subtitle>
          </View>
          {offset && <OffsetBadge offset={offset} />}
          <SheetState pdfMap={pdfMap} />
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t("menu.label", { name: pdfMap.name })}
        color="colorTextSecondary"
        onPress={() => setIsMenuOpen(true)}
      />
      <PdfMapMenu
        pdfMap={pdfMap}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

function SheetState({ pdfMap: { id, detail, conversion, isVisible } }) {
  const t = useStrings();
  const failure = useConversionFailure(id);
  const isConverting = useInstanceState(
    getConversionQueue,
    ({ active }) => active?.pdfMapId === id,
  );

  if (failure) {
    return (
      <StatusLine
        icon={TriangleAlert}
        text={t(detail ? "library.fullFailed" : "library.overviewFailed")}
        color="colorWarning"
        weight={500}
      />
    );
  }
  if (conversion && isConverting) {
    return (
      <StatusLine
        icon={LoaderCircle}
        text={t(`library.${conversion.detail}`, {
          percent: convertToPercent(conversion.progress),
        })}
      />
    );
  }
  if (conversion)
    return <StatusLine icon={Clock} text={t("library.waiting")} />;
  if (isVisible)
    return (
      <StatusLine
        icon={Eye}
        text={t("library.showing")}
        color="colorText"
        weight={500}
      />
    );
  return <StatusLine icon={CircleCheck} text={t("library.ready")} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  target: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
  },
  thumbnail: {
    width: THUMBNAIL_WIDTH_PT,
    height: THUMBNAIL_HEIGHT_PT,
    alignItems: "center",
    justifyContent: "center",
  },
  details: { flex: 1, gap: 7 },
});
