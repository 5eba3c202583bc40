import { radii } from "@flankline/core/design";
import { EXPORT_FORMATS } from "@flankline/core/format-catalog";
import { getItemTitle } from "@flankline/core/symbols";
import { useLocalSearchParams } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { useMemo } from "react";
import { Image, View } from "react-native";
import { useServices } from "../../../runtime/index.js";
import {
  Button,
  createThemedStyles,
  EmptyState,
  Screen,
  SkeletonRows,
  useGoBack,
} from "../../../ui/index.js";
import {
  useIsMapLoaded,
  useMap,
  useMapItems,
  useMapPhotos,
} from "../../map-data/index.js";
import { getThumbnailPath, usePdfMaps } from "../../pdf-maps/index.js";
import { usePreferences } from "../../preferences/index.js";
import { ItemsPreview } from "../ItemsPreview.js";
import { useStrings } from "../strings.js";
import { ExportFlow } from "./ExportFlow.js";
import { useSituationTimeMs } from "./use-situation-time.js";

const THUMBNAIL_SIZE_PT = 56;
const SHEET_FORMATS = EXPORT_FORMATS.filter(
  (format) => format.id === "mbtiles",
);

/** Exports a map (`mapId`), one of its items (`itemId` too), or a PDF sheet (`pdfMapId`). */
export function ExportScreen() {
  const { mapId, itemId, pdfMapId } = useLocalSearchParams();
  return pdfMapId ? (
    <SheetExport key={pdfMapId} pdfMapId={pdfMapId} />
  ) : (
    <MapExport key={itemId ?? mapId} mapId={mapId} itemId={itemId} />
  );
}

function MapExport({ mapId, itemId }) {
  const t = useStrings();
  const styles = useStyles();
  const map = useMap(mapId);
  const isLoaded = useIsMapLoaded(mapId);
  const mapItems = useMapItems(mapId);
  const mapPhotos = useMapPhotos(mapId);
  const preferences = usePreferences();
  const situationTimeMs = useSituationTimeMs(map);
  const items = useMemo(
    () => mapItems.filter((item) => !itemId || item.id === itemId),
    [mapItems, itemId],
  );
  const photos = mapPhotos.filter(
    (photo) => !itemId || photo.itemId === itemId,
  );

  if (map && !isLoaded)
    return (
      <Screen closeIcon title={t("export.title")}>
        <SkeletonRows />
      </Screen>
    );
  if (!map || (itemId && items.length === 0))
    return <NothingToExport reason="missing" />;
  if (!itemId && !map.isDownloaded)
    return <NothingToExport reason="downloading" />;
  if (items.length + photos.length === 0)
    return <NothingToExport reason="empty" />;

  const content = {
    mapId: map.id,
    situationTimeMs,
    title: itemId ? getItemTitle(items[0]) : map.name,
    items,
    photos,
    gridSystem: map.settings.gridSystem ?? preferences.gridSystem,
  };
  const counts = [
    t("count.item", { count: items.length }),
    photos.length > 0 && t("count.photo", { count: photos.length }),
  ];

  return (
    <ExportFlow
      content={content}
      formats={EXPORT_FORMATS.filter(
        (format) => content[format.content].length > 0,
      )}
      summary={counts.filter(Boolean).join(" · ")}
      thumbnail={
        <View style={styles.thumbnail}>
          <ItemsPreview items={items} height={THUMBNAIL_SIZE_PT} />
        </View>
      }
      renderPreview={(previewProps) => (
        <ItemsPreview items={items} {...previewProps} />
      )}
    />
  );
}

function SheetExport({ pdfMapId }) {
  const t = useStrings();
  const styles = useStyles();
  const { fileSystem } = useServices();
  const pdfMap = usePdfMaps().find(({ id }) => id === pdfMapId);
  if (!pdfMap?.detail) return <NothingToExport reason="missing" />;

  const source = { uri: fileSystem.getUri(getThumbnailPath(pdfMap)) };
  return (
    <ExportFlow
      content={{ title: pdfMap.name, pdfMap }}
      formats={SHEET_FORMATS}
      summary={t(
        pdfMap.hasMargins ? "export.wholeSheet" : "export.croppedSheet",
      )}
      thumbnail={<Image source={source} style={styles.thumbnail} />}
      renderPreview={({ height }) => (
        <Image
          source={source}
          resizeMode="contain"
          style={[styles.sheet, { height }]}
        />
      )}
    />
  );
}

function NothingToExport({ reason }) {
  const t = useStrings();
  const goBack = useGoBack();
  return (
    <Screen
      surface
      closeIcon
      title={t("export.title")}
      footer={<Button label={t("export.back")} onPress={goBack} />}
    >
      <EmptyState
        icon={Share}
        title={t(`export.${reason}Title`)}
        message={t(`export.${reason}Message`)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE_PT,
    height: THUMBNAIL_SIZE_PT,
    borderRadius: radii.md,
  },
  sheet: { borderRadius: radii.lg, backgroundColor: theme.colorSurfaceMuted },
}));
