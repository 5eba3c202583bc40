import { buildFeedScene, FEED_MARKERS } from "@flankline/core/layers";
import { useMemo, useState } from "react";
import {
  SceneLayer,
  useMapTone,
  useMapView,
  useSelection,
  Z_INDEX,
} from "../map/index.js";
import { CamerasPanel } from "./CamerasPanel.jsx";
import { HotspotPanel, IncidentPanel } from "./IncidentPanels.jsx";
import { useFeedContext, useFeeds, useLayerSettings } from "./layer-state.js";

const CANVAS_BUDGET = {
  areaFills: 1000,
  areaOutlines: 1000,
  incidents: 400,
  hotspots: 1000,
  cameras: 150,
};
const PANELS = {
  incident: IncidentPanel,
  hotspot: HotspotPanel,
  cameras: CamerasPanel,
};

function convertMarker(marker) {
  return {
    ...marker,
    ...FEED_MARKERS[marker.markerId],
    coordinate: [marker.lon, marker.lat],
  };
}

function listHighlights(selected) {
  if (!selected || selected.kind === "cameras") return [];

  const [{ lat, lon }] = selected.records;
  return [
    { key: "selection", markerId: "selection", lat, lon, isDecoration: true },
  ];
}

/** What can be clicked goes above the items, or a drawn area would take its clicks. The rest goes below. */
function splitScene({ polygons, polylines, markers, labels }, selected) {
  const isClickable = ({ selection }) => Boolean(selection);
  const isDecoration = ({ selection }) => !selection;

  return {
    lowerScene: {
      polygons,
      polylines,
      markers: markers.filter(isDecoration).map(convertMarker),
      labels: labels.filter(isDecoration),
    },
    upperScene: {
      markers: [
        ...listHighlights(selected),
        ...markers.filter(isClickable),
      ].map(convertMarker),
      labels: labels.filter(isClickable),
    },
  };
}

/** Draws incidents, hotspots, weather and cameras, and the panel of the one that was clicked. */
export function FeedLayer() {
  const feeds = useFeeds();
  const view = useMapView();
  const tone = useMapTone();
  const context = useFeedContext();
  const { weatherMode } = useLayerSettings();
  const { selection, select, clearSelection } = useSelection();
  const [lastClicked, setLastClicked] = useState(null);
  const selected = selection?.kind === "feed" ? lastClicked : null;
  const Panel = PANELS[selected?.kind];

  const { lowerScene, upperScene } = useMemo(
    () =>
      splitScene(
        buildFeedScene(feeds, view, {
          ...context,
          weatherMode,
          tone,
          budget: CANVAS_BUDGET,
        }),
        selected,
      ),
    [feeds, view, context, weatherMode, tone, selected],
  );

  function selectRecords({ kind, records }) {
    setLastClicked({ kind, records });
    select("feed", kind);
  }

  return (
    <>
      <SceneLayer scene={lowerScene} zIndex={Z_INDEX.feeds} />
      <SceneLayer
        scene={upperScene}
        zIndex={Z_INDEX.items + 1}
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
