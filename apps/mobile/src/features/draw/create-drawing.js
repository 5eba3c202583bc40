import {
  buildNewItem,
  createEditDraft,
  createNewDraft,
  getDraftShape,
  hasUnsavedWork,
  listItemChanges,
  pickItemFields,
  splitDraftLine,
} from "./draft-model.js";
import { addRecentSymbol, buildInitialFields } from "./symbol-suggestions.js";

/** Starts, changes and saves the Draft in `draftStorage`. */
export function createDrawing({
  draftStorage,
  recentSymbolStore,
  mapData,
  idGenerator,
}) {
  const { getDraft, getFields, setFields, discardDraft } = draftStorage;
  const changeDraft = (changes) =>
    draftStorage.setDraft({ ...getDraft(), ...changes });

  function startDraft(draft, fields) {
    // If the app is killed between saving the item and clearing the Draft, this id prevents a duplicate.
    const newItemId = idGenerator.createId();
    draftStorage.replaceDraft({ ...draft, newItemId }, fields);
  }

  function completeFields(type, fields) {
    const { recentSymbols } = recentSymbolStore.getState();
    return buildInitialFields({
      type,
      set: mapData.getCurrentMap().settings.symbolSet,
      recentSymbols,
      fields,
    });
  }

  async function hasItem(mapId, itemId) {
    const items = await mapData.listItems(mapId);
    return items.some(({ id }) => id === itemId);
  }

  /** An edit whose item is gone, or is on another map, is saved as a new item and not lost. */
  async function writeItem(mapId, draft, fields) {
    const { original, newItemId } = draft;
    if (original && (await hasItem(mapId, original.id))) {
      await mapData.updateItem(
        mapId,
        original.id,
        listItemChanges(draft, fields),
        { original },
      );
      return original.id;
    }

    const item = buildNewItem(draft, fields);
    if (await hasItem(mapId, newItemId))
      await mapData.updateItem(mapId, newItemId, item);
    else await mapData.createItem(mapId, { ...item, id: newItemId });
    return newItemId;
  }

  return {
    subscribe: draftStorage.subscribe,
    getDraft,
    getFields,
    setFields,
    discardDraft,
    hasUnsavedWork: () => hasUnsavedWork(getDraft(), getFields()),

    /** Starts a new drawing, or the form of a point at `position`. */
    startNewItem({ position, name = "" } = {}) {
      startDraft(
        createNewDraft(position),
        position ? completeFields("point", { name }) : null,
      );
    },

    startEdit: (item, position) =>
      startDraft(createEditDraft(item, position), pickItemFields(item)),
    changeSketch: (update) =>
      changeDraft({ sketch: update(getDraft().sketch) }),
    showShapeStep: () => changeDraft({ step: "shape" }),

    showDetailsStep() {
      const { sketch, original } = getDraft();
      if (!original) setFields(completeFields(sketch.type, getFields()));
      changeDraft({ step: "details" });
    },

    /** Saves the Draft to the current map and returns the item's id. A rejection keeps the Draft. */
    async saveDraft() {
      const draft = getDraft();
      const fields = getFields();
      const itemId = await writeItem(mapData.getCurrentMap().id, draft, fields);

      recentSymbolStore.setState(({ recentSymbols }) => ({
        recentSymbols: addRecentSymbol(recentSymbols, {
          ...fields,
          type: draft.sketch.type,
        }),
      }));
      discardDraft();
      return itemId;
    },

    /** Saves the edited line as two, cut at its selected vertex. Returns the second's id, and `undoSplit`. */
    async splitLine() {
      const draft = getDraft();
      const { id, mapId } = draft.original;
      const { geometry } = getDraftShape(draft);
      const [firstGeometry, secondGeometry] = splitDraftLine(draft);

      const [secondLine] = await mapData.changeItems(mapId, {
        update: [
          {
            ...listItemChanges(draft, getFields()),
            id,
            geometry: firstGeometry,
            original: draft.original,
          },
        ],
        create: [
          { ...buildNewItem(draft, getFields()), geometry: secondGeometry },
        ],
      });
      discardDraft();

      return {
        itemId: secondLine.id,
        undoSplit: () =>
          mapData.changeItems(mapId, {
            update: [{ id, geometry }],
            remove: [secondLine.id],
          }),
      };
    },
  };
}
