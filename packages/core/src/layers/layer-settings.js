import { FEEDS } from "./feed-requests.js";

const HOTSPOT_WINDOWS_HOURS = [6, 12, 24, 72];
const WEATHER_MODES = ["wind", "rain", "temperature"];

/** The widest hotspot time window. */
export const MAX_HOTSPOT_HOURS = HOTSPOT_WINDOWS_HOURS.at(-1);

/** What a new user sees. A layer id is a key of `FEEDS`, or the result of `getTileLayerId`. */
export const DEFAULT_LAYER_SETTINGS = {
  enabledLayerIds: ["incidents"],
  hotspotHours: 12,
  weatherMode: "wind",
  isRelevantOnly: true,
};

/** Returns the layer id of an overlay or agency tile source. */
export function getTileLayerId(source) {
  return `tiles:${source.id}`;
}

/** Returns the overlay and agency sources that are switched on. */
export function listEnabledOverlays(tileSources, { enabledLayerIds }) {
  return tileSources.filter((source) =>
    enabledLayerIds.includes(getTileLayerId(source)),
  );
}

/** Returns `settings` with a layer on or off. The two hotspot feeds overlap, so only one is on. */
export function setLayerEnabled(settings, layerId, isEnabled) {
  const isHotspotLayer = (id) => FEEDS[id]?.kind === "hotspots";
  const otherIds = settings.enabledLayerIds.filter(
    (id) => id !== layerId && !(isHotspotLayer(id) && isHotspotLayer(layerId)),
  );
  return {
    ...settings,
    enabledLayerIds: isEnabled ? [...otherIds, layerId] : otherIds,
  };
}

/** Returns the choice shown under a layer of `kind`, as `{ settingName, label, options }`, or null. */
export function getLayerChoice(kind, t) {
  if (kind === "hotspots") {
    const options = HOTSPOT_WINDOWS_HOURS.map((hours) => ({
      value: hours,
      label: t("hotspots.hours", { hours }),
    }));
    return {
      settingName: "hotspotHours",
      label: t("hotspots.window"),
      options,
    };
  }
  if (kind === "weather") {
    const options = WEATHER_MODES.map((mode) => ({
      value: mode,
      label: t(`weather.modes.${mode}`),
    }));
    return { settingName: "weatherMode", label: t("weather.mode"), options };
  }
  return null;
}
