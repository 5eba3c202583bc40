// This build loads its worker from a URL instead of a blob, as the Content-Security-Policy requires.
import maplibregl from "maplibre-gl/dist/maplibre-gl-csp.js";
import workerUrl from "maplibre-gl/dist/maplibre-gl-csp-worker.js?url";
import "maplibre-gl/dist/maplibre-gl.css";

maplibregl.setWorkerUrl(workerUrl);

export const { Map: MapLibreMap, Marker: MapLibreMarker } = maplibregl;
