import { containsPosition } from "@flankline/core/measurement";
import { createContext, useCallback, useContext } from "react";
import { usePreferences } from "./preferences-store.js";

/** Carries the `{ gridSystem, sheet }` on which search reads figures, which outranks the preference. */
export const ActiveGridContext = createContext(null);

/** Returns a function that gives the `{ gridSystem, sheetZone }` on which a position is written. */
export function useGridOptions() {
  const preferences = usePreferences();
  const { gridSystem, sheet } = useContext(ActiveGridContext) ?? preferences;

  return useCallback(
    (position) => ({
      gridSystem,
      sheetZone:
        sheet && containsPosition(sheet.bounds, position)
          ? sheet.zone
          : undefined,
    }),
    [gridSystem, sheet],
  );
}
