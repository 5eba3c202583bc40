import { useState } from "react";
import { useInstanceState } from "../../../runtime/index.js";
import {
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  Section,
} from "../../../ui/index.js";
import { useMap } from "../../map-data/index.js";
import { useStrings } from "../strings.js";
import { getLastImportStore } from "./save-import.js";
import { useUndoImport } from "./use-undo-import.js";

/** The latest import, with Undo, for as long as its map can be edited. */
export function LastImport() {
  const t = useStrings();
  const lastImport = useInstanceState(
    getLastImportStore,
    (state) => state.lastImport,
  );
  const map = useMap(lastImport?.mapId);
  const undoImport = useUndoImport();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!lastImport || !map?.canEdit) return null;

  const names = {
    fileName: lastImport.fileName,
    mapName: map.name,
    itemCount: t("count.item", { count: lastImport.itemIds.length }),
  };
  return (
    <Section title={t("menu.lastImport")}>
      <ListGroup>
        <ListRow
          title={lastImport.fileName}
          subtitle={t("menu.lastImportHint", names)}
          action={
            <Button
              small
              variant="secondary"
              label={t("undo.label")}
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t("undo.title")}
          message={t("undo.message", names)}
          confirmLabel={t("undo.confirm")}
          cancelLabel={t("undo.keep")}
          onConfirm={() => undoImport(lastImport)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
