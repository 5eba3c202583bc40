import { createStore } from "zustand/vanilla";
import { DEFAULT_FORM_VALUES } from "./calculation.js";
import { saveCalculation } from "./calculator-store.js";

function listSavedWindSpeeds(changes) {
  const store = createStore(() => ({ recents: [] }));
  for (const [visitId, windSpeedKmh] of changes) {
    saveCalculation(store, {
      values: { ...DEFAULT_FORM_VALUES, windSpeedKmh },
      visitId,
      at: 0,
    });
  }
  return store.getState().recents.map(({ inputs }) => inputs.windSpeedKmh);
}

test("each visit keeps its last calculation, newest first", () => {
  expect(
    listSavedWindSpeeds([
      ["first", "20"],
      ["first", "21"],
      ["second", "40"],
    ]),
  ).toEqual(["40", "21"]);
});

test("a blocked calculation does not replace the last good one", () => {
  expect(
    listSavedWindSpeeds([
      ["first", "20"],
      ["first", "200"],
    ]),
  ).toEqual(["20"]);
});
