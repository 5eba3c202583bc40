import {
  buildFeatureCollection,
  buildPerimeter,
  buildPointFeature,
  listExerciseRecords,
} from "./exercise-feeds.js";

// The exercise map has its own drawing of this fire's perimeter.
const MAPPED_INCIDENT_ID = "incident-kestrel-ridge-rd";

const hasWarning = ({ alertLevel }) => alertLevel !== "Not applicable";

/** Returns a Date whose UTC fields are the wall clock of `time` in `timeZone`. */
function getWallClock(time, timeZone) {
  return new Date(
    `${time.toLocaleString("sv-SE", { timeZone }).replace(" ", "T")}Z`,
  );
}

function formatRfsTime(time) {
  const date = time.toLocaleDateString("en-AU", { timeZone: "UTC" });
  return `${date} ${time.toLocaleTimeString("en-US", { timeZone: "UTC" })}`.replace(
    /\s/g,
    " ",
  );
}

function buildRssResponse(items) {
  return new Response(
    `<?xml version="1.0"?><rss version="2.0"><channel><title>Exercise</title>${items.join("")}</channel></rss>`,
  );
}

function serveNswRfs({ nowMs }) {
  const features = listExerciseRecords("incident", nowMs).map((incident) => {
    const feature = buildPointFeature(incident, {
      title: incident.name,
      category: incident.alertLevel,
      guid: `https://incidents.example.org/${incident.number}`,
      pubDate: formatRfsTime(incident.time),
      description: `ALERT LEVEL: ${incident.alertLevel} <br />STATUS: ${incident.status} <br />TYPE: ${incident.category} <br />FIRE: Yes <br />SIZE: ${incident.sizeHa} ha`,
    });
    if (incident.id === MAPPED_INCIDENT_ID) return feature;

    const perimeters = {
      type: "GeometryCollection",
      geometries: [buildPerimeter(incident)],
    };
    return {
      ...feature,
      geometry: {
        type: "GeometryCollection",
        geometries: [feature.geometry, perimeters],
      },
    };
  });
  return Response.json(buildFeatureCollection(features));
}

function serveVicEmergency({ nowMs }) {
  const features = listExerciseRecords("incident", nowMs, [146.2, -37.4]).map(
    (incident) =>
      buildPointFeature(incident, {
        id: incident.number,
        feedType: "incident",
        sourceOrg: "VIC/CFA",
        sourceTitle: incident.name,
        category1: "Fire",
        category2: incident.category,
        status: incident.status,
        size: String(incident.sizeHa),
        updated: incident.time,
      }),
  );
  return Response.json(buildFeatureCollection(features));
}

function serveQldFire({ nowMs }) {
  const features = listExerciseRecords("incident", nowMs, [152.4, -26.6]).map(
    (incident) =>
      buildPointFeature(incident, {
        UniqueID: incident.id,
        WarningArea: incident.name,
        WarningLevel: "Information",
        GroupedType: "FIRE VEGETATION",
        CurrentStatus: incident.status,
        Latitude: incident.lat,
        Longitude: incident.lon,
        ItemDateTimeLocal_ISO: incident.time,
      }),
  );
  return Response.json(buildFeatureCollection(features));
}

function serveSaCfs({ nowMs }) {
  const entries = listExerciseRecords("incident", nowMs, [138.8, -34.8]).map(
    ({
      number,
      name,
      category,
      status,
      lat,
      lon,
      time,
    }) => `<entry><content><alert>
      <identifier>F${number}-${time.toISOString()}</identifier><sent>${time.toISOString()}</sent>
      <status>Actual</status><msgType>Alert</msgType>
      <info><category>Fire</category><event>${category}</event><headline>${name}</headline>
        <parameter><valueName>Status</valueName><value>${status}</value></parameter>
        <area><circle>${lat},${lon} 0.0</circle></area></info>
    </alert></content></entry>`,
  );
  return new Response(
    `<feed xmlns="http://www.w3.org/2005/Atom">${entries.join("")}</feed>`,
  );
}

function serveEmergencyWa({ nowMs, url }) {
  const buildItem = (title, { id, lat, lon, time }) => `<item>
    <title>${title}</title><guid>${url.pathname}/${id}</guid><pubDate>${time.toUTCString()}</pubDate>
    <geo:long>${lon}</geo:long><geo:lat>${lat}</geo:lat><georss:polygon/></item>`;
  const incidents = listExerciseRecords("incident", nowMs, [116.3, -32.4]);

  if (url.pathname.endsWith("/warnings")) {
    return buildRssResponse(
      incidents
        .filter(hasWarning)
        .map((incident) =>
          buildItem(
            `Bushfire ${incident.alertLevel} MONITOR CONDITIONS - ${incident.name}`,
            incident,
          ),
        ),
    );
  }
  return buildRssResponse(
    incidents.map((incident) =>
      buildItem(
        `Bushfire (${incident.name}, CAD-ID: ${incident.number})`,
        incident,
      ),
    ),
  );
}

function serveTasList({ nowMs }) {
  const features = listExerciseRecords("incident", nowMs, [146.8, -42.1])
    .filter(hasWarning)
    .map(({ id, name, alertLevel, lat, lon, time }) => ({
      attributes: {
        IDENTIFIER: id,
        ALERT_TYPE: alertLevel,
        ALERT_SUMMARY: `Bushfire - ${alertLevel} - ${name}`,
        EFFECTIVE_FROM_DATE: getWallClock(time, "Australia/Hobart").getTime(),
      },
      geometry: { x: lon, y: lat },
    }));
  return Response.json({ features });
}

function serveActEsa({ nowMs }) {
  const items = listExerciseRecords("incident", nowMs, [148.95, -35.55]).map(
    ({ id, name, status, lat, lon, time }) => {
      const updated = getWallClock(time, "Australia/Sydney")
        .toUTCString()
        .replace(/^\w+, | GMT$/g, "");
      return `<item><title>${name}</title><guid>${id}</guid><controlStatus>${status}</controlStatus>
      <description>Type: GRASS AND BUSH FIRE\nUpdated: ${updated}</description>
      <georss:point>${lat} ${lon}</georss:point></item>`;
    },
  );
  return buildRssResponse(items);
}

/** Handlers by provider id. */
export const AUSTRALIAN_INCIDENT_ROUTES = {
  "nsw-rfs": serveNswRfs,
  "vic-emergency": serveVicEmergency,
  "qld-fire": serveQldFire,
  "sa-cfs": serveSaCfs,
  "emergency-wa": serveEmergencyWa,
  "tas-list": serveTasList,
  "act-esa": serveActEsa,
};
