import { useMemo } from "react";
import { ActiveGridContext } from "../preferences/index.js";
import { useActiveGrid, useOpenSheetGrid } from "./use-active-grid.js";

/** Has every position in `children` written on the grid on which search reads figures. */
export function ActiveGridProvider({ children }) {
  const { gridSystem, sheet } = useActiveGrid(useOpenSheetGrid());
  const value = useMemo(() => ({ gridSystem, sheet }), [gridSystem, sheet]);

  return <ActiveGridContext value={value}>{children}</ActiveGridContext>;
}
