import {
  buildScene,
  createSceneIndex,
  createSceneIndexInSteps,
} from "@flankline/core/scene";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "../../runtime/index.js";
import { useMapView, useSymbolTone } from "../map/index.js";

const EMPTY_INDEX = createSceneIndex([]);

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function useSceneIndex(items) {
  const { errorReporter } = useServices();
  const [index, setIndex] = useState(EMPTY_INDEX);

  useEffect(() => {
    let isCurrent = true;
    createSceneIndexInSteps(items, yieldToEventLoop)
      .then((nextIndex) => isCurrent && setIndex(nextIndex))
      .catch(errorReporter.reportError);

    return () => {
      isCurrent = false;
    };
  }, [items, errorReporter]);

  return index;
}

/** Returns the `scene` of `items` in the map's view, rebuilt when the camera comes to rest, and its `index`. */
export function useItemScene(
  items,
  { selectedItemId, showsNames, maxPrimitiveCount } = {},
) {
  const index = useSceneIndex(items);
  const tone = useSymbolTone();
  const { bounds, zoom, headingDeg } = useMapView();

  const scene = useMemo(
    () =>
      buildScene(index, {
        bounds,
        zoom,
        headingDeg,
        tone,
        selectedItemId,
        showsNames,
        maxPrimitiveCount,
      }),
    [
      index,
      bounds,
      zoom,
      headingDeg,
      tone,
      selectedItemId,
      showsNames,
      maxPrimitiveCount,
    ],
  );
  return { scene, index };
}
