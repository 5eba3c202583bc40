import { MAX_NAME_LENGTH } from "@flankline/core/sync";
import { useRouter } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Grid2x2 from "lucide-react-native/icons/grid-2x2";
import Pencil from "lucide-react-native/icons/pencil";
import ScanSearch from "lucide-react-native/icons/scan-search";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useInstance } from "../../../runtime/index.js";
import {
  ActionSheet,
  Badge,
  ConfirmSheet,
  PromptSheet,
} from "../../../ui/index.js";
import { usePlan } from "../../session/index.js";
import {
  getConversionQueue,
  getPdfLibrary,
  useDisplayChange,
} from "../pdf-map-instances.js";
import { getPageRoute, getProgressRoute } from "../routes.js";
import { joinDetails } from "../sheet-text.js";
import { getDocumentPath } from "../storage-paths.js";
import { useStrings } from "../strings.js";
import { useSharePdf } from "../use-share-pdf.js";

/** A sheet's actions. It stays mounted while closed, because Rename and Delete open after it. */
export function PdfMapMenu({ pdfMap, isOpen, isOverMap, onClose }) {
  const t = useStrings();
  const pdfLibrary = useInstance(getPdfLibrary);
  const conversionQueue = useInstance(getConversionQueue);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  async function deleteSheet() {
    await conversionQueue.cancelConversion(pdfMap.id);
    await pdfLibrary.deletePdfMap(pdfMap.id);
  }

  if (dialog === "rename") {
    return (
      <PromptSheet
        title={t("menu.rename")}
        label={t("review.name")}
        initialValue={pdfMap.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(text) => pdfLibrary.updatePdfMap(pdfMap.id, { name: text })}
        onClose={closeDialog}
      />
    );
  }
  if (dialog === "delete") {
    return (
      <ConfirmSheet
        title={t("menu.deleteTitle", { name: pdfMap.name })}
        message={t("menu.deleteMessage")}
        confirmLabel={t("menu.deleteConfirm")}
        confirmIcon={Trash}
        cancelLabel={t("menu.deleteCancel")}
        onConfirm={deleteSheet}
        onClose={closeDialog}
      />
    );
  }
  return (
    isOpen && (
      <SheetActions
        pdfMap={pdfMap}
        isOverMap={isOverMap}
        onOpenDialog={setDialog}
        onClose={onClose}
      />
    )
  );
}

function SheetActions({ pdfMap, isOverMap, onOpenDialog, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const { isPro } = usePlan();
  const changeDisplay = useDisplayChange();
  const sharePdf = useSharePdf();
  const { id, detail, conversion, isVisible, viewport } = pdfMap;
  const proBadge = !isPro && <Badge tone="accent" label={t("pro")} />;
  const openProgress = () => router.push(getProgressRoute(id));

  return (
    <ActionSheet
      title={pdfMap.name}
      subtitle={joinDetails(
        detail && t(`menu.${detail}`),
        viewport.crs.datumName,
        viewport.crs.projectionName,
      )}
      onClose={onClose}
      actions={[
        detail &&
          !isOverMap && {
            icon: isVisible ? EyeOff : Eye,
            title: t(isVisible ? "menu.hide" : "menu.show"),
            onPress: () => changeDisplay(id, { isVisible: !isVisible }),
          },
        {
          icon: BookOpen,
          title: t("menu.legend"),
          subtitle: t("menu.legendHint"),
          onPress: () => router.push(getPageRoute(id)),
        },
        conversion && {
          icon: ScanSearch,
          title: t("menu.progress"),
          onPress: openProgress,
        },
        !conversion &&
          detail === "overview" && {
            icon: ScanSearch,
            title: t("menu.convert"),
            subtitle: t("menu.convertHint"),
            trailing: proBadge,
            onPress: openProgress,
          },
        {
          icon: Pencil,
          title: t("menu.rename"),
          onPress: () => onOpenDialog("rename"),
        },
        {
          icon: Share,
          title: t("menu.share"),
          onPress: () => sharePdf(getDocumentPath(pdfMap)),
        },
        detail && {
          icon: Grid2x2,
          title: t("menu.exportTiles"),
          trailing: proBadge,
          onPress: () =>
            router.push({ pathname: "/export", params: { pdfMapId: id } }),
        },
        {
          icon: Trash,
          title: t("menu.delete"),
          color: "colorDanger",
          onPress: () => onOpenDialog("delete"),
        },
      ]}
    />
  );
}
