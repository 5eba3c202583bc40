import { spacing } from "@flankline/core/design";
import { formatByteSize } from "@flankline/core/units";
import { useRouter } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import { FlatList, StyleSheet, View } from "react-native";
import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../../runtime/index.js";
import {
  Banner,
  EmptyState,
  Screen,
  SegmentedControl,
  Text,
} from "../../../ui/index.js";
import { usePosition } from "../../position/index.js";
import { AdBanner } from "../../subscription/index.js";
import { ImportButtons } from "../importing/ImportButtons.js";
import { useStartPdfImport } from "../importing/pending-import.js";
import { getConversionQueue, usePdfMaps } from "../pdf-map-instances.js";
import { getProgressRoute } from "../routes.js";
import { useStrings } from "../strings.js";
import {
  listLibraryEntries,
  measureStorageBytes,
  SORT_ORDERS,
} from "./library-order.js";
import { PdfMapCard } from "./PdfMapCard.js";

const getSortStore = definePersistedStore("pdfMapSort", {
  sortOrder: "nearest",
});

/** The library of imported sheets. */
export function PdfMapsScreen() {
  const t = useStrings();
  const pdfMaps = usePdfMaps();
  const startPdfImport = useStartPdfImport();
  const footer = (
    <>
      <AdBanner />
      <ImportButtons label={t("import.title")} onChoose={startPdfImport} />
    </>
  );

  if (pdfMaps.length === 0) {
    return (
      <Screen surface title={t("library.title")} footer={footer}>
        <FailureBanners />
        <EmptyState
          icon={FileText}
          title={t("library.emptyTitle")}
          message={t("library.emptyMessage")}
        />
      </Screen>
    );
  }

  const storageUsed = (
    <Text
      variant="label"
      color="colorTextSecondary"
      align="right"
      style={styles.storage}
    >
      {t("library.storage", {
        size: formatByteSize(measureStorageBytes(pdfMaps)),
      })}
    </Text>
  );
  return (
    <Screen
      scroll={false}
      title={t("library.title")}
      actions={storageUsed}
      footer={footer}
    >
      <SheetList pdfMaps={pdfMaps} />
    </Screen>
  );
}

function SheetList({ pdfMaps }) {
  const t = useStrings();
  const { fix } = usePosition();
  const sortStore = useInstance(getSortStore);
  const { sortOrder } = useInstanceState(getSortStore);

  return (
    <FlatList
      data={listLibraryEntries(pdfMaps, { sortOrder, position: fix })}
      keyExtractor={({ pdfMap }) => pdfMap.id}
      renderItem={({ item }) => <PdfMapCard {...item} position={fix} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <FailureBanners />
          <SegmentedControl
            label={t("library.sort")}
            options={SORT_ORDERS.map((value) => ({
              value,
              label: t(`library.${value}`),
            }))}
            value={sortOrder}
            onChange={(value) => sortStore.setState({ sortOrder: value })}
          />
        </View>
      }
    />
  );
}

function FailureBanners() {
  const t = useStrings();
  const router = useRouter();
  const failures = useInstanceState(
    getConversionQueue,
    (state) => state.failures,
  );

  return failures.map((failure) => (
    <Banner
      key={failure.pdfMapId}
      title={t("progress.failedBanner", { name: failure.name })}
      message={t(`failure.${failure.code}.title`)}
      action={{
        label: t("progress.details"),
        onPress: () => router.push(getProgressRoute(failure.pdfMapId)),
      }}
    />
  ));
}

const styles = StyleSheet.create({
  storage: { maxWidth: "50%", marginRight: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: 10 },
  header: { gap: 10 },
});
