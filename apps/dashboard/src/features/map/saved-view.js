import {
  getBoundsCentre,
  getCoordinateBounds,
} from "@flankline/core/measurement";
import { getCombinedBounds } from "@flankline/core/scene";
import { useState } from "react";
import { definePersistedStore } from "../../runtime/index.js";
import { useCurrentMap, useMapItems } from "../map-data/index.js";

const AUSTRALIA_VIEW = {
  centre: { lat: -27, lon: 134 },
  zoom: 4,
  bounds: [112, -44, 154, -10],
};

const useSavedViews = definePersistedStore("views", {});

/** The bounds of a map's items, or of its crews while it has no items. */
export function getContentBounds({ items, positions }) {
  if (items.length > 0) return getCombinedBounds(items);

  const crewCoordinates = Object.values(positions).map(({ lat, lon }) => [
    lon,
    lat,
  ]);
  return crewCoordinates.length > 0
    ? getCoordinateBounds(crewCoordinates)
    : AUSTRALIA_VIEW.bounds;
}

function buildFittedView(items) {
  if (items.length === 0) return AUSTRALIA_VIEW;

  const bounds = getCombinedBounds(items);
  return { bounds, centre: getBoundsCentre(bounds) };
}

/** Remembers where the user left a map. */
export function saveView(mapId, view) {
  useSavedViews.setState({ [mapId]: view });
}

/** Where the open map was left, as `{ centre, zoom, bounds }`, or else `{ centre, bounds }` of its items. */
export function useInitialView() {
  const map = useCurrentMap();
  const items = useMapItems();
  return useState(
    () => useSavedViews.getState()[map.id] ?? buildFittedView(items),
  )[0];
}
