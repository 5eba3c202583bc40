import { buildFeedScene } from "@flankline/core/layers";
import { memo, useMemo } from "react";
import { useServices } from "../../runtime/index.js";
import {
  convertCoordinateToLatLng,
  useActivePanel,
  useMapPress,
  useMapTone,
  useMapView,
  usePanels,
  Z_INDEX,
} from "../map/index.js";
import { ImageMarker, LabelMarker } from "../scene/index.js";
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
  const { areas, markers, labels } = useMemo(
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
      {areas.map(({ key, rings, colour, fillOpacity }) => (
        <IncidentArea
          key={key}
          rings={rings}
          colour={colour}
          fillOpacity={fillOpacity}
        />
      ))}
      <SelectionMarker />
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
    </>
  );
}

const IncidentArea = memo(function IncidentArea({
  rings,
  colour,
  fillOpacity,
}) {
  const { Polygon } = useServices().mapComponents;
  const [outerRing, ...holes] = rings.map((ring) =>
    ring.map(convertCoordinateToLatLng),
  );
  const alphaHex = Math.round(fillOpacity * 255)
    .toString(16)
    .padStart(2, "0");

  return (
    <Polygon
      coordinates={outerRing}
      holes={holes}
      fillColor={colour + alphaHex}
      strokeColor={colour}
      strokeWidth={2}
      tappable={false}
      zIndex={Z_INDEX.feed}
    />
  );
});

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
