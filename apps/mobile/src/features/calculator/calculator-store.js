import { definePersistedStore } from "../../runtime/index.js";
import { DEFAULT_FORM_VALUES, evaluateForm } from "./calculation.js";

const MAX_RECENT_COUNT = 10;

/** Holds the form's last `values`, and `recents`: `{ id, model, inputs, outputs, at }`, newest first. */
export const getCalculatorStore = definePersistedStore("calculator", {
  values: DEFAULT_FORM_VALUES,
  recents: [],
});

/**
 * Saves the form, and its result if it has one. Results of one `visitId` and model replace each
 * other, so that the steps towards a value do not fill the list.
 */
export function saveCalculation(store, { values, visitId, at }) {
  const { model, outputs } = evaluateForm(values);
  if (!outputs) return store.setState({ values });

  const recent = {
    id: `${visitId}/${model}`,
    model,
    inputs: values,
    outputs,
    at,
  };
  store.setState(({ recents }) => ({
    values,
    recents: [recent, ...recents.filter(({ id }) => id !== recent.id)].slice(
      0,
      MAX_RECENT_COUNT,
    ),
  }));
}
