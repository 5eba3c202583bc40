import { buildFeedScene } from "@flankline/core/layers";
import { useMemo } from "react";
import {
  useActivePanel,
  useMapPress,
  useMapTone,
  useMapView,
  usePanels,
  Z_INDEX,
} from "../map/index.js";
import {
  ImageMarker,
  LabelMarker,
  MapChildren,
  ScenePrimitives,
} from "../scene/index.js";
import { useFeedContext, useFeeds, useLayerSettings } from "./feed-hooks.js";
import { MARKER_IMAGES } from "./generated/marker-images.js";

const MARKER_Z_INDEXES = {
  weather: Z_INDEX.feed,
  hotspot: Z_INDEX.feed + 2,
  cameras: Z_INDEX.feed + 4,
  incident: Z_INDEX.feed + 6,
};
const HIGHLIGHTED_PANELS = ["incident", "hotspot"];

const getZIndex = ({ selection }) =>
  MARKER_Z_INDEXES[selection?.kind ?? "weather"];

/** Draws incidents, hotspots, weather and cameras. A tap opens the panel named by the marker's kind. */
export function FeedLayer() {
  const feeds = useFeeds();
  const view = useMapView();
  const tone = useMapTone();
  const context = useFeedContext();
  const { weatherMode } = useLayerSettings();
  const { openPanel } = usePanels();
  const { polygons, polylines, markers, labels } = useMemo(
    () => buildFeedScene(feeds, view, { ...context, weatherMode, tone }),
    [feeds, view, context, weatherMode, tone],
  );

  useMapPress(({ markerId }) => {
    const selection = [...markers, ...labels].find(
      ({ key }) => key === markerId,
    )?.selection;
    if (selection) openPanel(selection.kind, { records: selection.records });
    return Boolean(selection);
  });

  return (
    <>
      <ScenePrimitives scene={{ polygons, polylines }} zIndex={Z_INDEX.feed} />
      <SelectionMarker />
      <MapChildren>
        {markers.map((marker) => (
          <ImageMarker
            key={marker.key}
            identifier={marker.key}
            image={MARKER_IMAGES[marker.markerId]}
            lat={marker.lat}
            lon={marker.lon}
            rotationDeg={marker.rotationDeg}
            zIndex={getZIndex(marker)}
            accessibilityLabel={marker.title}
          />
        ))}
        {labels.map((label) => (
          <LabelMarker
            key={label.key}
            identifier={label.key}
            label={label}
            zIndex={getZIndex(label) + 1}
          />
        ))}
      </MapChildren>
    </>
  );
}

function SelectionMarker() {
  const panel = useActivePanel();
  if (!HIGHLIGHTED_PANELS.includes(panel?.name)) return null;

  const [{ lat, lon }] = panel.params.records;
  return (
    <ImageMarker
      image={MARKER_IMAGES.selection}
      lat={lat}
      lon={lon}
      zIndex={MARKER_Z_INDEXES[panel.name] - 1}
    />
  );
}
