import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useDebouncedCallback } from "use-debounce";
import { useInstance, useServices } from "../../runtime/index.js";
import { evaluateForm } from "./calculation.js";
import { getCalculatorStore, saveCalculation } from "./calculator-store.js";

const SAVE_DELAY_MS = 1500;

/** Returns the form's `control`, its `values` and their live `calculation`. Changes are saved. */
export function useCalculatorForm() {
  const { clock, idGenerator } = useServices();
  const store = useInstance(getCalculatorStore);
  const [visitId] = useState(() => idGenerator.createId());
  const form = useForm({ defaultValues: store.getState().values });
  const values = useWatch({ control: form.control });
  const { subscribe } = form;

  const saveValues = useDebouncedCallback(
    (changedValues) =>
      saveCalculation(store, {
        values: changedValues,
        visitId,
        at: clock.now(),
      }),
    SAVE_DELAY_MS,
  );

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: (state) => saveValues({ ...state.values }),
    });
    return () => {
      unsubscribe();
      saveValues.flush();
    };
  }, [subscribe, saveValues]);

  function setValues(changes) {
    for (const [fieldName, value] of Object.entries(changes))
      form.setValue(fieldName, value);
  }

  return {
    control: form.control,
    values,
    setValues,
    calculation: evaluateForm(values),
  };
}
