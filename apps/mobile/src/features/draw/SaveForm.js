import { intersectsBounds } from "@flankline/core/measurement";
import { getItemBounds, getItemCentre } from "@flankline/core/scene";
import { getItemSymbol } from "@flankline/core/symbols";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@flankline/core/sync";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Check from "lucide-react-native/icons/check";
import Move from "lucide-react-native/icons/move";
import { useEffect, useEffectEvent, useMemo } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { Banner, Button, ButtonRow, TextField } from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import {
  MapSheet,
  useMapCamera,
  useMapLongPress,
  useMapPress,
} from "../map/index.js";
import { findSketchCrossing, flipSketch } from "../sketch/index.js";
import { ColourField } from "./ColourField.js";
import { getDefaultName, getDraftShape } from "./draft-model.js";
import { useDrawing } from "./drawing-instance.js";
import { SaveFailureBanner } from "./SaveFailureBanner.js";
import { useStrings } from "./strings.js";
import {
  BandField,
  DirectionField,
  StatusField,
  SymbolField,
} from "./SymbolField.js";
import { useSaveDraft } from "./use-draft-actions.js";
import { useShapeSummary } from "./use-shape-summary.js";

const MAX_HEIGHT_FRACTION = 0.85;

/** Returns a form whose every change is written to the Draft. */
function useDraftForm() {
  const drawing = useDrawing();
  const form = useForm({ defaultValues: drawing.getFields() });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => drawing.setFields({ ...values }),
      }),
    [subscribe, drawing],
  );
  return form;
}

/** Centres the shape above the form. Of a saved line or area, the part that the user was looking at stays. */
function useFormCamera(draft, shape) {
  const camera = useMapCamera();

  const showShape = useEffectEvent(() => {
    const { centre, bounds } = camera.getView();
    const isSavedPath = draft.original && shape.geometry.type !== "Point";
    const keepsCentre =
      isSavedPath && intersectsBounds(bounds, getItemBounds(shape));
    camera.moveTo({
      centre: keepsCentre ? centre : getItemCentre(shape),
    });
  });
  useEffect(() => showShape(), []);
}

function FormTextField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** The Draft's name, symbol, status, colour and notes, over a preview on the map. */
export function SaveForm({ draft, onLeave }) {
  const t = useStrings();
  const map = useCurrentMap();
  const { changeSketch, showShapeStep } = useDrawing();
  const { control, handleSubmit, setValue } = useDraftForm();
  const { runAction: saveDraft, isRunning, error } = useSaveDraft();

  const shape = useMemo(() => getDraftShape(draft), [draft]);
  const summary = useShapeSummary(shape);
  const item = { ...shape, ...useWatch({ control }) };
  const isEdit = draft.original?.mapId === map.id;
  const isLabel = item.type === "label";
  const canFlip = getItemSymbol(item)?.isDirectional;
  const isCrossed = Boolean(findSketchCrossing(draft.sketch));

  useFormCamera(draft, shape);
  // A stray touch above the form must not open another panel.
  useMapPress(() => true);
  useMapLongPress(() => true);

  function changeFields(changes) {
    // A name that only repeats the old symbol's would mislabel the new one.
    const isOtherSymbol =
      "symbolCode" in changes && changes.symbolCode !== item.symbolCode;
    if (isOtherSymbol && item.name === getDefaultName(item))
      setValue("name", "");

    for (const [fieldName, value] of Object.entries(changes))
      setValue(fieldName, value);
  }

  return (
    <MapSheet
      title={t(isEdit ? "editTitle" : "saveTitle", {
        noun: t(`nouns.${item.type}`),
      })}
      subtitle={isCrossed ? undefined : summary}
      maxHeightFraction={MAX_HEIGHT_FRACTION}
      onClose={draft.original ? onLeave : showShapeStep}
      footer={
        <>
          {error && <SaveFailureBanner error={error} />}
          <Button
            icon={Check}
            label={
              isEdit
                ? t("form.saveChanges")
                : t("form.saveTo", { mapName: map.name })
            }
            busy={isRunning}
            onPress={handleSubmit(saveDraft)}
          />
        </>
      }
    >
      {isCrossed && (
        <Banner
          title={t("form.crossing")}
          message={t("form.crossingMessage")}
        />
      )}
      {(isEdit || canFlip) && (
        <ButtonRow>
          <Button
            grow
            small
            variant="secondary"
            icon={Move}
            label={t(
              item.type === "point" || isLabel ? "form.move" : "form.editShape",
            )}
            onPress={showShapeStep}
          />
          {canFlip && (
            <Button
              grow
              small
              variant="secondary"
              icon={ArrowLeftRight}
              label={t("flip")}
              onPress={() => changeSketch(flipSketch)}
            />
          )}
        </ButtonRow>
      )}
      <FormTextField
        control={control}
        name="name"
        rules={{
          validate: (text) =>
            !isLabel || text.trim() !== "" || t("form.textRequired"),
        }}
        label={t(isLabel ? "form.text" : "form.name")}
        placeholder={isLabel ? undefined : getDefaultName(item)}
        autoFocus={isLabel && !isEdit}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {!isLabel && (
        <SymbolField
          item={item}
          isNewItem={!draft.original}
          onChange={changeFields}
        />
      )}
      <StatusField item={item} onChange={changeFields} />
      <BandField item={item} onChange={changeFields} />
      <DirectionField item={item} onChange={changeFields} />
      <ColourField item={item} onChange={changeFields} />
      <FormTextField
        control={control}
        name="notes"
        label={t("form.notes")}
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </MapSheet>
  );
}
