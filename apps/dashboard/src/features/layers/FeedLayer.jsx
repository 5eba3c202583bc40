import { buildFeedScene, FEED_MARKERS } from "@flankline/core/layers";
import { useMemo, useState } from "react";
import { SceneLayer, useMapView, useSelection, Z_INDEX } from "../map/index.js";
import { CamerasPanel } from "./CamerasPanel.jsx";
import { HotspotPanel, IncidentPanel } from "./IncidentPanels.jsx";
import { useFeedContext, useFeeds, useLayerSettings } from "./layer-state.js";

const CANVAS_BUDGET = {
  areas: 1000,
  incidents: 400,
  hotspots: 1000,
  cameras: 150,
};
const PANELS = {
  incident: IncidentPanel,
  hotspot: HotspotPanel,
  cameras: CamerasPanel,
};

function convertToPrimitives({ areas, markers, labels }, selected) {
  const isHighlighted = selected && selected.kind !== "cameras";
  const highlights = isHighlighted
    ? [
        {
          key: "selection",
          markerId: "selection",
          lat: selected.records[0].lat,
          lon: selected.records[0].lon,
        },
      ]
    : [];

  return {
    polygons: areas.map(({ key, rings, colour, fillOpacity }) => ({
      key,
      rings,
      fillColour: colour,
      fillOpacity,
    })),
    polylines: areas.flatMap(({ key, rings, colour }) =>
      rings.map((coordinates, index) => ({
        key: `${key}:${index}`,
        coordinates,
        colour,
        widthPt: 2,
      })),
    ),
    markers: [...highlights, ...markers].map((marker) => ({
      ...marker,
      ...FEED_MARKERS[marker.markerId],
      coordinate: [marker.lon, marker.lat],
      isDecoration: !marker.selection,
    })),
    labels: labels.map((label) => ({
      ...label,
      isDecoration: !label.selection,
    })),
  };
}

/** Draws incidents, hotspots, weather and cameras, and the panel of the one that was clicked. */
export function FeedLayer() {
  const feeds = useFeeds();
  const view = useMapView();
  const context = useFeedContext();
  const { weatherMode } = useLayerSettings();
  const { selection, select, clearSelection } = useSelection();
  const [lastClicked, setLastClicked] = useState(null);
  const selected = selection?.kind === "feed" ? lastClicked : null;
  const Panel = PANELS[selected?.kind];

  const scene = useMemo(
    () =>
      convertToPrimitives(
        buildFeedScene(feeds, view, {
          ...context,
          weatherMode,
          budget: CANVAS_BUDGET,
        }),
        selected,
      ),
    [feeds, view, context, weatherMode, selected],
  );

  function selectRecords({ kind, records }) {
    setLastClicked({ kind, records });
    select("feed", kind);
  }

  return (
    <>
      <SceneLayer
        scene={scene}
        zIndex={Z_INDEX.feeds}
        onSelect={(primitive) => selectRecords(primitive.selection)}
      />
      {Panel && (
        <Panel
          key={selected.records[0].id}
          records={selected.records}
          onSelect={selectRecords}
          onClose={clearSelection}
        />
      )}
    </>
  );
}
