import { buildTileUrlTemplate, getSourceTone } from "@flankline/core/layers";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import {
  useInstance,
  useIsAppActive,
  useServices,
} from "../../runtime/index.js";
import { FeedLayer, useIsServerOffline } from "../feeds/index.js";
import { useTileZIndex } from "../local-tiles/index.js";
import { useMapToneOverride, Z_INDEX } from "../map/index.js";
import { PackTileLayers, useShownPacks } from "../offline-packs/index.js";
import { MapChildren } from "../scene/index.js";
import { getApiClient } from "../session/index.js";
import { useServerSources } from "./use-server-sources.js";

// A new ticket also reloads the layer, so this is how old an agency's data can be.
const TICKET_REFRESH_INTERVAL_MS = 300_000;
const TICKET_RETRY_INTERVAL_MS = 10_000;

/** Every map child that comes from the layer catalogue: basemap, packs, overlays, agency layers and feeds. */
export function CatalogueLayers() {
  return (
    <>
      <ServerTileLayers />
      <PackTileLayers />
      <FeedLayer />
    </>
  );
}

/** Counts how often the connection has returned. */
function useReconnectionCount() {
  const isOffline = useIsServerOffline();
  const [state, setState] = useState({ isOffline, count: 0 });
  if (state.isOffline !== isOffline)
    setState({ isOffline, count: state.count + (isOffline ? 0 : 1) });
  return state.count;
}

function ServerTileLayers() {
  // The map does not ask again for a tile that failed, so the layers are replaced after an outage.
  const reconnectionCount = useReconnectionCount();
  const sources = useServerSources();
  const topBasemap =
    useShownPacks().at(-1)?.sources[0] ??
    sources.find(({ role }) => role === "basemap");
  useMapToneOverride(topBasemap ? getSourceTone(topBasemap) : null);

  function renderLayer(source, index) {
    const Layer = source.role === "agency" ? AgencyTileLayer : ServerTileLayer;
    const zIndex =
      source.role === "basemap" ? Z_INDEX.basemap : Z_INDEX.overlay + index;
    // A new zIndex remounts the layer: moved on Android, it would get its first options back.
    return (
      <Layer
        key={`${zIndex}/${source.id}/${reconnectionCount}`}
        source={source}
        zIndex={zIndex}
      />
    );
  }

  return <MapChildren>{sources.map(renderLayer)}</MapChildren>;
}

/** It sets no zoom limits, because the server enlarges tiles, and no `tileCachePath`, so nothing is stored. */
function ServerTileLayer({ source, ticket, zIndex }) {
  const { mapComponents, config } = useServices();
  const { UrlTile } = mapComponents;
  return (
    <UrlTile
      urlTemplate={buildTileUrlTemplate(config.apiUrl, source.id, ticket)}
      tileSize={source.tileSizePx}
      zIndex={useTileZIndex(zIndex)}
    />
  );
}

function AgencyTileLayer({ source, zIndex }) {
  const apiClient = useInstance(getApiClient);
  const { data } = useQuery({
    queryKey: ["tileTicket", source.id],
    queryFn: () => apiClient.createTicket(`tiles:${source.id}`),
    refetchInterval: (query) =>
      query.state.error ? TICKET_RETRY_INTERVAL_MS : TICKET_REFRESH_INTERVAL_MS,
    enabled: useIsAppActive(),
    gcTime: 0,
  });

  // iOS ignores a changed `urlTemplate`, hence the key.
  return data ? (
    <ServerTileLayer
      key={data.ticket}
      source={source}
      ticket={data.ticket}
      zIndex={zIndex}
    />
  ) : null;
}
