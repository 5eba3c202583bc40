import { spacing } from "@flankline/core/design";
import { Redirect, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  IconButton,
  Screen,
  Spinner,
  Subtitle,
  Text,
  ZoomableImage,
} from "../../../ui/index.js";
import { FailureDetails } from "../FailureDetails.js";
import { usePdfMap } from "../pdf-map-instances.js";
import { useStrings } from "../strings.js";
import { usePageImage } from "./use-page-image.js";

/** A sheet's PDF as printed, so that its legend can be read without moving the map. */
export function PdfPageScreen() {
  const pdfMap = usePdfMap(useLocalSearchParams().pdfMapId);
  return pdfMap ? (
    <DocumentPages pdfMap={pdfMap} />
  ) : (
    <Redirect href="/pdf-maps" />
  );
}

function DocumentPages({ pdfMap }) {
  const t = useStrings();
  const [pageIndex, setPageIndex] = useState(pdfMap.page.index);
  const {
    data: { image, failure } = {},
    isFetching,
    refetch,
  } = usePageImage(pdfMap, pageIndex);
  const pageLabel = t("viewer.page", {
    number: pageIndex + 1,
    count: pdfMap.pageCount,
  });

  const pager = pdfMap.pageCount > 1 && (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t("viewer.previous")}
        variant="muted"
        size={56}
        disabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <Text variant="headline" tabular>
        {pageLabel}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t("viewer.next")}
        variant="muted"
        size={56}
        disabled={pageIndex === pdfMap.pageCount - 1}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
    </View>
  );

  return (
    <Screen
      closeIcon
      fullWidth={!failure}
      scroll={Boolean(failure)}
      title={pdfMap.name}
      footer={pager}
    >
      {image && (
        <ZoomableImage key={image.path} image={image} label={pageLabel} />
      )}
      {failure && (
        <>
          <FailureDetails failure={failure} />
          <Button
            icon={RotateCw}
            label={t("import.retry")}
            busy={isFetching}
            onPress={refetch}
          />
        </>
      )}
      {!image && !failure && (
        <View aria-busy style={styles.loading}>
          <Spinner />
          <Subtitle>{t("viewer.drawing")}</Subtitle>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  loading: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
});
