import {
  buildFeatureCollection,
  buildPerimeter,
  buildPointFeature,
  listExerciseRecords,
} from "./exercise-feeds.js";

const ACRES_PER_HECTARE = 2.47105;

function buildWfigsPoint(incident) {
  return buildPointFeature(incident, {
    IrwinID: `{${incident.id}}`,
    IncidentName: incident.name,
    IncidentTypeCategory: "WF",
    IncidentSize: incident.sizeHa * ACRES_PER_HECTARE,
    PercentContained: 20 * incident.number,
    ModifiedOnDateTime_dt: incident.time.getTime(),
  });
}

function buildWfigsPerimeter(incident) {
  const properties = {
    poly_IRWINID: `{${incident.id}}`,
    poly_IncidentName: incident.name,
  };
  return { type: "Feature", geometry: buildPerimeter(incident), properties };
}

function serveNifcWfigs({ nowMs, url }) {
  const buildFeature = url.pathname.includes("Perimeters")
    ? buildWfigsPerimeter
    : buildWfigsPoint;
  const incidents = listExerciseRecords("incident", nowMs, [-121.6, 44.3]);
  return Response.json(buildFeatureCollection(incidents.map(buildFeature)));
}

function serveCalFire({ nowMs }) {
  const features = listExerciseRecords("incident", nowMs, [-120.6, 38.8]).map(
    (incident) =>
      buildPointFeature(incident, {
        UniqueId: incident.id,
        Name: incident.name,
        Type: "Wildfire",
        IsActive: true,
        AcresBurned: incident.sizeHa * ACRES_PER_HECTARE,
        PercentContained: null,
        Updated: incident.time,
      }),
  );
  return Response.json(buildFeatureCollection(features));
}

function serveCwfis({ nowMs }) {
  const features = listExerciseRecords("incident", nowMs, [-121.4, 51.2]).map(
    (incident) => ({
      type: "Feature",
      geometry: null,
      properties: {
        national_fire_id: incident.id,
        agency_code: "BC",
        agency_fire_id: `C4000${incident.number}`,
        fire_size: incident.sizeHa,
        percent_contained: -1,
        stage_of_control_status: "OC",
        status_date: incident.time,
        record_start: incident.time,
        latitude: incident.lat,
        longitude: incident.lon,
      },
    }),
  );
  return Response.json(buildFeatureCollection(features));
}

/** Handlers by provider id. */
export const AMERICAN_INCIDENT_ROUTES = {
  "nifc-wfigs": serveNifcWfigs,
  "cal-fire": serveCalFire,
  cwfis: serveCwfis,
};
