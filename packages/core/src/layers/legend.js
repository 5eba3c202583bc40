import { listHotspotLegend } from "./hotspots.js";
import { INCIDENT_STYLE_IDS } from "./incidents.js";

/** Returns every feed symbol, as sections of `{ title, entries: [{ markerId, label }] }`. */
export function listLegendSections(context) {
  const { t } = context;
  return [
    {
      title: t("layers.incidents.title"),
      entries: INCIDENT_STYLE_IDS.map((id) => ({
        markerId: `incident-${id}`,
        label: t(`incidents.styles.${id}`),
      })),
    },
    { title: t("hotspots.legend"), entries: listHotspotLegend({}, context) },
    {
      title: t("weather.modes.wind"),
      entries: [{ markerId: "wind-arrow", label: t("legend.wind") }],
    },
  ];
}
