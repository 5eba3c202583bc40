import { spacing } from "@flankline/core/design";
import { formatByteSize } from "@flankline/core/units";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Button, OptionTile, Section } from "../../../ui/index.js";
import { PageStage } from "../PageStage.js";
import { PageThumbnail } from "../PageThumbnail.js";
import { joinDetails } from "../sheet-text.js";
import { useStrings } from "../strings.js";

// Three pages fill the row. With more, the tiles narrow so that the fourth shows that the row scrolls.
const FULL_ROW_PAGE_COUNT = 3;
const TILE_WIDTH_PT = 114;
const SCROLLING_TILE_WIDTH_PT = 100;
const THUMBNAIL_HEIGHT_PT = 118;

/** The pages of a PDF as thumbnails. Any of those with a map can be selected. */
export function PagePicker({
  review: { pages, thumbnailPaths, fileName, fileSizeBytes },
  pageIndexes,
  onChange,
}) {
  const t = useStrings();
  const isScrolling = pages.length > FULL_ROW_PAGE_COUNT;
  const [initialScrollIndex] = useState(
    isScrolling ? Math.max(0, pageIndexes[0] - 2) : 0,
  );

  if (pages.length === 1) {
    return (
      <PageStage
        page={pages[0]}
        path={thumbnailPaths[0]}
        heightFraction={0.27}
        caption={joinDetails(fileName, formatByteSize(fileSizeBytes))}
      />
    );
  }

  const widthPt = isScrolling ? SCROLLING_TILE_WIDTH_PT : TILE_WIDTH_PT;
  const stridePt = widthPt + spacing.sm;
  const mapPageIndexes = pages
    .filter((page) => page.mainViewport)
    .map((page) => page.index);
  const isAllSelected = pageIndexes.length === mapPageIndexes.length;

  function togglePage({ index }) {
    onChange(
      pageIndexes.includes(index)
        ? pageIndexes.filter((other) => other !== index)
        : [...pageIndexes, index],
    );
  }

  return (
    <Section title={t("review.pages")} detail={fileName}>
      <FlatList
        horizontal
        data={pages}
        keyExtractor={(page) => String(page.index)}
        getItemLayout={(data, index) => ({
          length: stridePt,
          offset: stridePt * index,
          index,
        })}
        initialScrollIndex={initialScrollIndex}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.tiles}
        renderItem={({ item: page }) => (
          <PageTile
            page={page}
            path={thumbnailPaths[page.index]}
            widthPt={widthPt}
            isSelected={pageIndexes.includes(page.index)}
            onPress={() => togglePage(page)}
          />
        )}
      />
      {mapPageIndexes.length >= FULL_ROW_PAGE_COUNT && (
        <Button
          small
          variant="secondary"
          label={t(isAllSelected ? "review.selectNone" : "review.selectAll", {
            count: mapPageIndexes.length,
          })}
          onPress={() => onChange(isAllSelected ? [] : mapPageIndexes)}
        />
      )}
    </Section>
  );
}

function PageTile({ page, path, widthPt, isSelected, onPress }) {
  const t = useStrings();
  const hasMap = Boolean(page.mainViewport);

  return (
    <OptionTile
      role="checkbox"
      label={t(hasMap ? "review.page" : "review.pageWithoutMap", {
        number: page.index + 1,
      })}
      selected={isSelected}
      disabled={!hasMap}
      style={{ width: widthPt }}
      onPress={onPress}
    >
      <View style={[styles.thumbnail, !hasMap && styles.unavailable]}>
        <PageThumbnail
          page={page}
          path={path}
          maxWidthPt={widthPt - spacing.lg}
          maxHeightPt={THUMBNAIL_HEIGHT_PT}
        />
      </View>
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  tiles: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.sm,
  },
  thumbnail: {
    height: THUMBNAIL_HEIGHT_PT + spacing.md,
    justifyContent: "center",
  },
  unavailable: { opacity: 0.6 },
});
