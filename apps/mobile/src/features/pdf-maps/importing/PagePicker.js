import { spacing } from "@flankline/core/design";
import { formatByteSize } from "@flankline/core/units";
import { useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import {
  Button,
  createThemedStyles,
  OptionTile,
  Section,
} from "../../../ui/index.js";
import { PageStage } from "../PageStage.js";
import { PageThumbnail } from "../PageThumbnail.js";
import { joinDetails } from "../sheet-text.js";
import { useStrings } from "../strings.js";

// Three pages fill the row. With more, the tiles narrow so that the fourth shows that the row scrolls.
const FULL_ROW_PAGE_COUNT = 3;
const SCROLLING_ROW_PAGE_COUNT = 3.4;
const MAX_TILE_WIDTH_PT = 128;
const THUMBNAIL_HEIGHT_PT = 118;

function computeTileWidthPt(windowWidthPt, tileCount) {
  const rowWidthPt = windowWidthPt - 2 * spacing.lg;
  const stridePt = (rowWidthPt + spacing.sm) / tileCount;
  return Math.min(MAX_TILE_WIDTH_PT, stridePt - spacing.sm);
}

/** The pages of a PDF as thumbnails. Any of those with a map can be selected. */
export function PagePicker({
  review: { pages, thumbnailPaths, fileName, fileSizeBytes },
  pageIndexes,
  onChange,
}) {
  const t = useStrings();
  const styles = useStyles();
  const windowWidthPt = useWindowDimensions().width;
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

  const widthPt = computeTileWidthPt(
    windowWidthPt,
    isScrolling ? SCROLLING_ROW_PAGE_COUNT : FULL_ROW_PAGE_COUNT,
  );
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
  const styles = useStyles();
  const hasMap = Boolean(page.mainViewport);

  return (
    <OptionTile
      role="checkbox"
      label={t(hasMap ? "review.page" : "review.pageWithoutMap", {
        number: page.index + 1,
      })}
      selected={isSelected}
      disabled={!hasMap}
      style={[
        styles.tile,
        !isSelected && styles.unselected,
        { width: widthPt },
      ]}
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

const useStyles = createThemedStyles((theme) => ({
  list: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  tiles: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.sm,
  },
  tile: { justifyContent: "flex-start", paddingHorizontal: 0 },
  unselected: {
    backgroundColor: theme.isDark ? theme.colorSurface : theme.colorBackground,
  },
  thumbnail: {
    height: THUMBNAIL_HEIGHT_PT + spacing.md,
    justifyContent: "center",
  },
  unavailable: { opacity: 0.6 },
}));
