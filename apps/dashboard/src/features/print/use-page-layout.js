import { layoutPage } from "@flankline/core/print";
import { createTask } from "@flankline/core/tasks";
import { useEffect, useState } from "react";

/** Lays out the page in time slices. The previous layout stays until the next one is ready. */
export function usePageLayout(options) {
  const [state, setState] = useState({ layout: null, error: null });

  useEffect(() => {
    if (!options) return undefined;

    const controller = new AbortController();
    const { signal } = controller;
    layoutPage(options, createTask({ signal })).then(
      (layout) =>
        !signal.aborted &&
        setState({
          layout: { ...layout, tileSource: options.tileSource },
          error: null,
        }),
      (error) => !signal.aborted && setState({ layout: null, error }),
    );
    return () => controller.abort();
  }, [options]);

  return state;
}
