import {
  buildNewItem,
  createEditDraft,
  createNewDraft,
  hasUnsavedWork,
  listItemChanges,
  pickItemFields,
  splitDraftLine,
} from "./draft-model.js";
import { addRecentSymbol, buildInitialFields } from "./symbol-suggestions.js";

/**
 * Holds the one Draft and saves it. The stores are persisted, so the Draft outlives the process.
 * The form's fields have their own store, so that a keystroke does not rewrite a long line.
 */
export function createDrawing({ draftStore, formStore, mapData, idGenerator }) {
  const getDraft = () => draftStore.getState().draft;
  const getFields = () => formStore.getState().fields;
  const changeDraft = (changes) =>
    draftStore.setState({ draft: { ...getDraft(), ...changes } });

  function startDraft(draft, fields) {
    formStore.setState({ fields });
    // If the app is killed between saving the item and clearing the Draft, this id prevents a duplicate.
    draftStore.setState({
      draft: { ...draft, newItemId: idGenerator.createId() },
    });
  }

  function discardDraft() {
    draftStore.setState({ draft: null });
    formStore.setState({ fields: null });
  }

  function completeFields(type, fields) {
    const { recentSymbols } = formStore.getState();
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
    draftStore,
    formStore,
    getDraft,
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
    setFields: (fields) => formStore.setState({ fields }),
    showShapeStep: () => changeDraft({ step: "shape" }),

    showDetailsStep() {
      const { sketch, original } = getDraft();
      if (!original)
        formStore.setState({
          fields: completeFields(sketch.type, getFields()),
        });
      changeDraft({ step: "details" });
    },

    /** Saves the Draft to the current map and returns the item's id. A rejection keeps the Draft. */
    async saveDraft() {
      const draft = getDraft();
      const fields = getFields();
      const itemId = await writeItem(mapData.getCurrentMap().id, draft, fields);

      formStore.setState(({ recentSymbols }) => ({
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
      const { id, mapId, geometry } = draft.original;
      const [firstGeometry, secondGeometry] = splitDraftLine(draft);

      const [secondLine] = await mapData.changeItems(mapId, {
        update: [
          {
            ...listItemChanges(draft, getFields()),
            id,
            geometry: firstGeometry,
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
