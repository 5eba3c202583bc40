import { spacing } from "@flankline/core/design";
import { formatByteSize } from "@flankline/core/units";
import FileText from "lucide-react-native/icons/file-text";
import { FlatList, StyleSheet } from "react-native";
import {
  definePersistedStore,
  useInstance,
  useInstanceState,
} from "../../../runtime/index.js";
import {
  EmptyState,
  Screen,
  SegmentedControl,
  Text,
} from "../../../ui/index.js";
import { usePosition } from "../../position/index.js";
import { AdBanner } from "../../subscription/index.js";
import { ImportButtons } from "../importing/ImportButtons.js";
import { useStartPdfImport } from "../importing/pending-import.js";
import { usePdfMaps } from "../pdf-map-instances.js";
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
  const importButtons = (
    <ImportButtons label={t("import.title")} onChoose={startPdfImport} />
  );

  if (pdfMaps.length === 0) {
    return (
      <Screen surface title={t("library.title")} footer={importButtons}>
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
      maxFontSizeMultiplier={1.4}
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
      footer={
        <>
          <AdBanner />
          {importButtons}
        </>
      }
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
        <SegmentedControl
          label={t("library.sort")}
          options={SORT_ORDERS.map((value) => ({
            value,
            label: t(`library.${value}`),
          }))}
          value={sortOrder}
          onChange={(value) => sortStore.setState({ sortOrder: value })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  storage: { maxWidth: "42%", marginRight: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: 10 },
});
