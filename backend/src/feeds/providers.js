import { caltrans } from "./cameras/providers/caltrans.js";
import { nswLiveTraffic } from "./cameras/providers/nsw-live-traffic.js";
import { qldTraffic } from "./cameras/providers/qld-traffic.js";
import { deaHotspots } from "./hotspots/providers/dea-hotspots.js";
import { nasaFirms } from "./hotspots/providers/nasa-firms.js";
import { actEsa } from "./incidents/providers/act-esa.js";
import { calFire } from "./incidents/providers/cal-fire.js";
import { cwfis } from "./incidents/providers/cwfis.js";
import { emergencyWa } from "./incidents/providers/emergency-wa.js";
import { nifcWfigs } from "./incidents/providers/nifc-wfigs.js";
import { nswRfs } from "./incidents/providers/nsw-rfs.js";
import { qldFire } from "./incidents/providers/qld-fire.js";
import { saCfs } from "./incidents/providers/sa-cfs.js";
import { tasList } from "./incidents/providers/tas-list.js";
import { vicEmergency } from "./incidents/providers/vic-emergency.js";
import { metNorway } from "./weather/providers/met-norway.js";
import { openMeteo } from "./weather/providers/open-meteo.js";

/**
 * An adapter. It holds no address: those come from the layer configuration, as `settings`.
 *
 * @typedef {object} Provider
 * @property {string} id
 * @property {"incidents" | "hotspots" | "weather" | "cameras"} kind
 * @property {string} name
 * @property {string} attribution
 * @property {string} [attributionUrl] A link that the provider's terms require.
 * @property {[number, number, number, number]} bounds Coverage: west, south, east, north.
 * @property {"australia" | "world"} [region] Of hotspots.
 * @property {"permission" | "credentials"} [requirement] What an operator needs before enabling it.
 * @property {number} refreshIntervalMinutes
 * @property {(context: object) => Promise<object[]>} [fetchRecords] Throws unless the feed is complete.
 * @property {(context: object) => Promise<{ steps: object[] }>} [fetchForecast] Of weather.
 * @property {number} [maxRequestsPerSecond] Of weather, over all server instances.
 */

/** Every adapter. Of the weather providers, the first that is enabled is used. */
export const PROVIDERS = [
  nswRfs,
  vicEmergency,
  qldFire,
  saCfs,
  emergencyWa,
  tasList,
  actEsa,
  nifcWfigs,
  calFire,
  cwfis,
  deaHotspots,
  nasaFirms,
  openMeteo,
  metNorway,
  nswLiveTraffic,
  qldTraffic,
  caltrans,
];

/** Returns the enabled providers of one kind. */
export function listEnabledProviders(layerConfig, kind) {
  return PROVIDERS.filter(
    (provider) =>
      provider.kind === kind && layerConfig.providers[provider.id]?.enabled,
  );
}
