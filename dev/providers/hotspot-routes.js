import {
  buildFeatureCollection,
  buildPointFeature,
  listExerciseRecords,
} from "./exercise-feeds.js";

const FIRMS_HEADER =
  "latitude,longitude,bright_ti4,acq_date,acq_time,satellite,confidence,frp";

function serveDeaHotspots({ nowMs, url }) {
  const [minHours, maxHours] = url.searchParams
    .get("CQL_FILTER")
    .match(/[\d.]+/g)
    .map(Number);

  const features = listExerciseRecords("hotspot", nowMs)
    .filter(({ ageHours }) => ageHours >= minHours && ageHours < maxHours)
    .map((hotspot) =>
      buildPointFeature(hotspot, {
        id: hotspot.number,
        latitude: hotspot.lat,
        longitude: hotspot.lon,
        datetime: hotspot.time,
        satellite: "NOAA 21",
        sensor: "VIIRS",
        confidence: hotspot.confidence,
        power: hotspot.confidence / 4,
      }),
    );
  return Response.json(buildFeatureCollection(features));
}

function formatFirmsRow({ lat, lon, time, confidence }) {
  const [, date, hours, minutes] = time.toISOString().match(/(.+)T(\d+):(\d+)/);
  return [
    lat,
    lon,
    330.5,
    date,
    hours + minutes,
    "N20",
    "nominal",
    confidence / 4,
  ].join(",");
}

function serveNasaFirms({ nowMs, url }) {
  const hotspots = url.pathname.includes("J1_VIIRS")
    ? listExerciseRecords("hotspot", nowMs)
    : [];
  return new Response(
    [FIRMS_HEADER, ...hotspots.map(formatFirmsRow)].join("\n"),
  );
}

/** Handlers by provider id. */
export const HOTSPOT_ROUTES = {
  "dea-hotspots": serveDeaHotspots,
  "nasa-firms": serveNasaFirms,
};
