import { convertRecords } from "../../upstream/convert-records.js";
import { fetchArcGisFeatures } from "../../upstream/feature-pages.js";
import { readQuantity, readText } from "../../upstream/record-fields.js";
import { readIncidentGeometry } from "../incident-geometry.js";
import { buildIncident, readAcresAsHectares } from "../incident.js";

const CATEGORIES = {
  WF: "Wildfire",
  RX: "Prescribed fire",
  CX: "Fire complex",
};

const readIrwinId = (value) =>
  readText(value)?.replace(/[{}]/g, "").toLowerCase();

function convertPoint({ geometry, properties }) {
  return buildIncident({
    id: readIrwinId(properties.IrwinID),
    name: readText(properties.IncidentName),
    category: CATEGORIES[properties.IncidentTypeCategory],
    sizeHa: readAcresAsHectares(properties.IncidentSize),
    containedPercent: readQuantity(properties.PercentContained),
    updatedAt: properties.ModifiedOnDateTime_dt,
    ...readIncidentGeometry(geometry),
  });
}

function convertPerimeter({ geometry, properties }) {
  return buildIncident({
    id: readIrwinId(properties.poly_IRWINID),
    name: readText(properties.poly_IncidentName),
    category: CATEGORIES[properties.attr_IncidentTypeCategory],
    sizeHa: readAcresAsHectares(properties.poly_GISAcres),
    containedPercent: readQuantity(properties.attr_PercentContained),
    updatedAt: properties.attr_ModifiedOnDateTime_dt,
    ...readIncidentGeometry(geometry),
  });
}

/** A point takes its perimeters' polygons. A perimeter without a point is an incident itself. */
function joinPerimeters(points, perimeters) {
  const incidents = new Map(points.map((point) => [point.id, point]));
  for (const perimeter of perimeters) {
    const incident = incidents.get(perimeter.id) ?? {
      ...perimeter,
      polygons: [],
    };
    const polygons = [...incident.polygons, ...perimeter.polygons];
    incidents.set(perimeter.id, { ...incident, polygons });
  }
  return [...incidents.values()];
}

/** @type {import("../../providers.js").Provider} */
export const nifcWfigs = {
  id: "nifc-wfigs",
  kind: "incidents",
  name: "National Interagency Fire Center",
  attribution: "National Interagency Fire Center",
  // From Guam eastwards across the antimeridian to Puerto Rico.
  bounds: [144, 13, -64, 72],
  refreshIntervalMinutes: 5,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const points = await fetchArcGisFeatures(
      client,
      `${settings.url}/WFIGS_Incident_Locations_Current/FeatureServer/0`,
      {
        outFields:
          "IrwinID,IncidentName,IncidentTypeCategory,IncidentSize,PercentContained,ModifiedOnDateTime_dt",
      },
    );
    const perimeters = await fetchArcGisFeatures(
      client,
      `${settings.url}/WFIGS_Interagency_Perimeters_Current/FeatureServer/0`,
      {
        outFields:
          "poly_IRWINID,poly_IncidentName,poly_GISAcres,attr_IncidentTypeCategory,attr_PercentContained,attr_ModifiedOnDateTime_dt",
        geometryPrecision: 5,
        maxAllowableOffset: 0.0001,
      },
    );
    return joinPerimeters(
      convertRecords(points, convertPoint, reportSkippedRecord),
      convertRecords(perimeters, convertPerimeter, reportSkippedRecord),
    );
  },
};
