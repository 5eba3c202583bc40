import { formatArea } from "../units/index.js";
import { describeAge, getProviderName } from "./feed-freshness.js";

const SQUARE_METRES_PER_HECTARE = 10_000;

/** The ways that an incident is drawn, most urgent first. */
export const INCIDENT_STYLE_IDS = [
  "emergency",
  "watch",
  "advice",
  "unrated",
  "planned-burn",
];

/** Returns the entry of `INCIDENT_STYLE_IDS` for an incident. */
export function getIncidentStyleId({ alertLevel, kind }) {
  return alertLevel ?? (kind === "planned-burn" ? kind : "unrated");
}

/** Returns 0 for the most urgent incidents, and more for less urgent ones. */
export function getUrgencyRank(incident) {
  return INCIDENT_STYLE_IDS.indexOf(getIncidentStyleId(incident));
}

/** Returns the id of an incident's marker image. */
export function getIncidentMarkerId(incident) {
  return `incident-${getIncidentStyleId(incident)}`;
}

/** Returns the `{ label, value }` rows that the feed reports for an incident. */
export function listIncidentDetails(incident, { t, units }) {
  const { sizeHa, containedPercent } = incident;
  const values = {
    alertLevel: incident.alertLabel,
    action: incident.action,
    status: incident.status,
    // Feeds report 0 ha until a fire has been mapped.
    size: sizeHa > 0 && formatArea(sizeHa * SQUARE_METRES_PER_HECTARE, units),
    contained: containedPercent !== null && `${Math.round(containedPercent)}%`,
    location: incident.location !== incident.name && incident.location,
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([key, value]) => ({ label: t(`incidents.${key}`), value }));
}

/** Names an incident's feed, and says when that feed last changed the incident. */
export function describeIncidentSource({ providerId, updatedAt }, context) {
  const { t, catalogue } = context;
  const source =
    getProviderName(catalogue, providerId) ?? t("incidents.publicFeed");
  return updatedAt
    ? t("incidents.updated", { source, age: describeAge(updatedAt, context) })
    : source;
}
