import { useEffectEvent, useLayoutEffect, useState } from "react";
import { Button, Text } from "../../ui/index.js";
import { useCurrentMap, useMapItem } from "../map-data/index.js";
import { MapSheet, useMapCamera, usePanels } from "../map/index.js";
import { useSession } from "../session/index.js";
import { useDraft, useDrawing } from "./drawing-instance.js";
import { LeaveSheet } from "./LeaveSheet.js";
import { SaveForm } from "./SaveForm.js";
import { ShapeStep } from "./ShapeStep.js";
import { useStrings } from "./strings.js";

/**
 * Draws a new item, saves a point at `position`, or edits the item `itemId`. With neither, it
 * resumes an unfinished drawing; with one, it asks before it replaces that drawing.
 */
export function DrawPanel(props) {
  // Each account has its own Draft.
  return <DraftStarter key={useSession().user?.id} {...props} />;
}

function DraftStarter({ itemId, position, name }) {
  const drawing = useDrawing();
  const draft = useDraft();
  const item = useMapItem(itemId);
  const camera = useMapCamera();
  // A Draft with no work in it is replaced on mount, and must not be shown first.
  const [emptyDraft] = useState(() =>
    drawing.hasUnsavedWork() ? null : draft,
  );
  const [hasConflict, setHasConflict] = useState(() => {
    const isOtherItem = itemId !== undefined && itemId !== draft?.original?.id;
    return drawing.hasUnsavedWork() && (isOtherItem || position !== undefined);
  });

  function startRequestedDraft() {
    if (item) drawing.startEdit(item, camera.getView().centre);
    else drawing.startNewItem({ position, name });
  }

  function replaceDraft() {
    startRequestedDraft();
    setHasConflict(false);
  }

  const startUnlessUnfinished = useEffectEvent(() => {
    if (!drawing.hasUnsavedWork()) startRequestedDraft();
    // `DraftConflict` has no crosshair for the dashed leg to run to.
    else if (hasConflict)
      drawing.changeSketch((sketch) => ({ ...sketch, isAiming: false }));
  });
  useLayoutEffect(() => startUnlessUnfinished(), []);

  if (!draft || draft === emptyDraft) return null;
  if (hasConflict)
    return (
      <DraftConflict
        draft={draft}
        onResume={() => setHasConflict(false)}
        onReplace={replaceDraft}
      />
    );
  return <DraftSteps key={draft.newItemId} draft={draft} />;
}

function DraftConflict({ draft, onResume, onReplace }) {
  const t = useStrings();

  return (
    <MapSheet
      title={t("draft.title", { noun: t(`nouns.${draft.sketch.type}`) })}
      footer={
        <>
          <Button
            variant="danger"
            label={t("draft.discard")}
            onPress={onReplace}
          />
          <Button label={t("draft.resume")} onPress={onResume} />
        </>
      }
    >
      <Text color="colorTextSecondary">{t("draft.conflict")}</Text>
    </MapSheet>
  );
}

function DraftSteps({ draft }) {
  const drawing = useDrawing();
  const { openPanel, closePanel } = usePanels();
  const mapId = useCurrentMap().id;
  const [isLeaving, setIsLeaving] = useState(false);
  const Step = draft.step === "shape" ? ShapeStep : SaveForm;

  function discardAndLeave() {
    drawing.discardDraft();
    if (draft.original) openPanel("item", { itemId: draft.original.id });
    else closePanel();
  }

  function requestLeave() {
    if (drawing.hasUnsavedWork()) setIsLeaving(true);
    else discardAndLeave();
  }

  return (
    <>
      {/* A save error and the symbol set belong to one map. */}
      <Step key={mapId} draft={draft} onLeave={requestLeave} />
      {isLeaving && (
        <LeaveSheet
          draft={draft}
          onDiscard={discardAndLeave}
          onFinishLater={closePanel}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
