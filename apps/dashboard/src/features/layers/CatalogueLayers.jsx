import { buildGridScene } from "@flankline/core/grid-scene";
import { listEnabledOverlays } from "@flankline/core/layers";
import {
  getLongitudeSpan,
  projectToMercator,
  TILE_SIZE_PT,
} from "@flankline/core/measurement";
import { buildRingScene, listRingIntervals } from "@flankline/core/scene";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import {
  RasterLayer,
  SceneLayer,
  useLayerCatalogue,
  useMapTone,
  useMapView,
  Z_INDEX,
} from "../map/index.js";
import { usePreferences } from "../preferences/index.js";
import { useApiClient } from "../session/index.js";
import { FeedLayer } from "./FeedLayer.jsx";
import { useFeedLoader, useLayerSettings } from "./layer-state.js";
import { LayerNotices } from "./LayerNotices.jsx";

// A new ticket also reloads the layer, so this is how old an agency's data can be.
const TICKET_REFRESH_INTERVAL_MS = 300_000;
const TOOLBAR_HEIGHT_PT = 64;

/** Everything that the Layers panel switches on, apart from the basemap. */
export function CatalogueLayers() {
  const settings = useLayerSettings();
  const overlays = listEnabledOverlays(
    useLayerCatalogue().data?.tileSources ?? [],
    settings,
  );
  useFeedLoader();

  return (
    <>
      {overlays.map((source) => {
        const Layer = source.role === "agency" ? AgencyLayer : RasterLayer;
        return <Layer key={source.id} source={source} />;
      })}
      {settings.showsGrid && <GridLayer />}
      {settings.ringCentre && (
        <RingLayer
          centre={settings.ringCentre}
          intervalIndex={settings.ringIntervalIndex}
        />
      )}
      <FeedLayer />
      <LayerNotices />
    </>
  );
}

function AgencyLayer({ source }) {
  const apiClient = useApiClient();
  const { data } = useQuery({
    queryKey: ["tileTicket", source.id],
    queryFn: () => apiClient.createTicket(`tiles:${source.id}`),
    refetchInterval: TICKET_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
  return data && <RasterLayer source={source} ticket={data.ticket} />;
}

function measureViewport({ bounds: [west, south, east, north], zoom }) {
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  return {
    widthPt: (getLongitudeSpan(west, east) / 360) * worldSizePt,
    heightPt:
      (projectToMercator([west, south])[1] -
        projectToMercator([west, north])[1]) *
      worldSizePt,
    padding: { top: TOOLBAR_HEIGHT_PT, bottom: TOOLBAR_HEIGHT_PT },
  };
}

function GridLayer() {
  const view = useMapView();
  const tone = useMapTone();
  const { gridSystem } = usePreferences();
  const scene = useMemo(
    () =>
      buildGridScene({
        view: { ...view, ...measureViewport(view), headingDeg: 0 },
        gridSystem,
        tone,
      }),
    [view, gridSystem, tone],
  );
  return <SceneLayer scene={scene} zIndex={Z_INDEX.grid} />;
}

function RingLayer({ centre, intervalIndex }) {
  const view = useMapView();
  const tone = useMapTone();
  const { units } = usePreferences();
  const scene = useMemo(
    () =>
      buildRingScene({
        centre,
        interval: listRingIntervals(units)[intervalIndex],
        view: { ...view, headingDeg: 0 },
        tone,
      }),
    [centre, units, intervalIndex, view, tone],
  );
  return <SceneLayer scene={scene} zIndex={Z_INDEX.grid} />;
}
