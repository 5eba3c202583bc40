const EMPTY_RSS = "<rss><channel><title>Empty</title></channel></rss>";
const EMPTY_COLLECTION = { features: [] };
const FIRMS = {
  providerId: "nasa-firms",
  urlPart: "J1_VIIRS",
  otherBody: "latitude,longitude,acq_date,acq_time",
};

/**
 * Recorded responses, with the model-labelled record count and fields of the first record. Where an
 * adapter makes several requests, the sample answers those with `urlPart` and `otherBody` the rest.
 */
export const FEED_SAMPLES = [
  {
    providerId: "nsw-rfs",
    fileName: "major-incidents-2026-09-27.json",
    count: 57,
    first: {
      lat: -32.18977353399998,
      lon: 152.44715251900004,
      updatedAt: "2026-09-27T07:01:00.000Z",
      sizeHa: 67,
    },
  },
  {
    providerId: "nsw-rfs",
    fileName: "major-incidents-2020-01-25.json",
    count: 59,
    first: { lat: -36.166331482, updatedAt: "2020-01-25T03:57:00.000Z" },
  },
  {
    providerId: "vic-emergency",
    fileName: "events-2026-01-09.json",
    count: 82,
    first: {
      lat: -35.36462431505311,
      lon: 141.97245663816352,
      updatedAt: "2026-01-09T04:18:23.000Z",
      alertLevel: "watch",
    },
  },
  {
    providerId: "vic-emergency",
    fileName: "events-2026-11-06.json",
    count: 10,
  },
  { providerId: "vic-emergency", fileName: "events-2026-07-31.json", count: 1 },
  {
    providerId: "vic-emergency",
    fileName: "incidents-2026-11-06.json",
    count: 6,
    first: {
      lat: -36.534946987132074,
      lon: 145.61478585398822,
      updatedAt: "2026-11-06T04:39:00.000Z",
    },
  },
  {
    providerId: "qld-fire",
    fileName: "bushfire-alert-2026-11-06.json",
    count: 43,
    first: {
      lat: -25.05440173482453,
      lon: 151.6633937086428,
      updatedAt: "2026-11-06T01:41:53.000Z",
    },
  },
  {
    providerId: "sa-cfs",
    fileName: "cap-au-2026-11-06.xml",
    count: 7,
    first: {
      lat: -35.089636,
      lon: 138.646876,
      updatedAt: "2026-11-05T22:28:07.000Z",
      kind: "planned-burn",
    },
  },
  {
    providerId: "emergency-wa",
    fileName: "incidents-2026-11-06.xml",
    urlPart: "/incidents",
    otherBody: EMPTY_RSS,
    count: 69,
    first: {
      lat: -33.94028,
      lon: 116.1597,
      updatedAt: "2026-10-30T06:23:57.000Z",
    },
  },
  {
    providerId: "emergency-wa",
    fileName: "warnings-2026-11-06.xml",
    urlPart: "/warnings",
    otherBody: EMPTY_RSS,
    count: 10,
    first: { alertLevel: "advice", updatedAt: "2026-11-06T02:26:22.000Z" },
  },
  {
    providerId: "tas-list",
    fileName: "alerts-2026-11-06.json",
    count: 1,
    first: {
      lat: -42.58191000013925,
      lon: 147.81142999977004,
      updatedAt: "2026-11-06T05:18:14.000Z",
    },
  },
  {
    providerId: "act-esa",
    fileName: "current-incidents-2026-11-06.xml",
    count: 0,
  },
  {
    providerId: "act-esa",
    fileName: "current-incidents-2013-05-11.xml",
    count: 2,
    first: {
      lat: -35.1983639415129,
      lon: 149.062134140058,
      updatedAt: "2013-05-11T00:52:24.000Z",
    },
  },
  {
    providerId: "nifc-wfigs",
    fileName: "incidents-2026-11-07.json",
    urlPart: "Locations",
    otherBody: EMPTY_COLLECTION,
    count: 39,
    first: {
      lat: 45.9830868877314,
      lon: -118.82372093868,
      updatedAt: "2026-11-03T00:13:25.173Z",
      sizeHa: 80.9371,
    },
  },
  {
    providerId: "nifc-wfigs",
    fileName: "perimeters-2026-11-07.json",
    urlPart: "Perimeters",
    otherBody: EMPTY_COLLECTION,
    count: 14,
  },
  {
    providerId: "cal-fire",
    fileName: "year-to-date-2026-11-18.json",
    count: 284,
    first: {
      lat: 40.506958,
      lon: -123.506241,
      updatedAt: "2026-08-06T17:54:06.000Z",
    },
  },
  {
    providerId: "cal-fire",
    fileName: "active-empty-2026-11-18.json",
    count: 0,
  },
  {
    providerId: "cwfis",
    fileName: "active-fires-2026-08-13.json",
    count: 2,
    first: {
      lat: 49.89345,
      lon: -121.45475,
      updatedAt: "2026-08-13T11:30:00.000Z",
      containedPercent: null,
    },
  },
  {
    providerId: "cwfis",
    fileName: "active-fires-versions-2025-08-14.json",
    count: 72,
  },
  {
    providerId: "dea-hotspots",
    fileName: "wfs-2026-09-27.json",
    count: 200,
    first: {
      lat: -33.127,
      lon: 151.499,
      detectedAt: "2026-09-25T02:18:31.000Z",
    },
  },
  {
    providerId: "dea-hotspots",
    fileName: "wfs-2026-10-15.json",
    count: 3,
    first: { powerMw: null },
  },
  {
    ...FIRMS,
    fileName: "global-24h-viirs-noaa20-2026-11-14.csv",
    count: 3745,
    first: {
      lat: 19.4086,
      lon: -155.27255,
      detectedAt: "2026-11-13T00:15:00.000Z",
    },
  },
  {
    ...FIRMS,
    fileName: "global-24h-modis-2026-11-14.csv",
    count: 2466,
    first: { satellite: "Terra", confidence: "nominal" },
  },
  { ...FIRMS, fileName: "global-24h-viirs-noaa21-2026-10-09.csv", count: 4 },
  {
    ...FIRMS,
    fileName: "area-viirs-noaa20-sp-2025-08-24.csv",
    count: 308,
    first: { detectedAt: "2025-08-23T05:26:00.000Z", confidence: "nominal" },
  },
  { ...FIRMS, fileName: "area-modis-sp-2025-08-24.csv", count: 55 },
  { ...FIRMS, fileName: "area-empty.csv", count: 0 },
  {
    providerId: "open-meteo",
    fileName: "forecast-katoomba-2026-09-27.json",
    count: 336,
    first: { time: "2026-09-19T14:00:00.000Z", windSpeedKmh: 12 },
  },
  {
    providerId: "met-norway",
    fileName: "complete-london-2020-07-20.json",
    count: 82,
    first: { time: "2020-07-20T11:00:00.000Z", windSpeedKmh: 8.3 },
  },
  {
    providerId: "nsw-live-traffic",
    fileName: "cameras-2026-10-08.json",
    count: 3,
    first: { lat: -34.02977, lon: 151.10533, direction: "west" },
  },
  {
    providerId: "qld-traffic",
    fileName: "webcameras-2026-10-16.json",
    urlPart: "webcameras",
    otherBody: EMPTY_COLLECTION,
    count: 7,
    first: { lat: -27.49511909, lon: 153.0381012, direction: "north-west" },
  },
  {
    providerId: "qld-traffic",
    fileName: "floodcameras-2026-10-16.json",
    urlPart: "floodcameras",
    otherBody: EMPTY_COLLECTION,
    count: 7,
  },
  {
    providerId: "caltrans",
    fileName: "cctv-d05-2026-09-27.json",
    urlPart: "D05",
    otherBody: { data: [] },
    count: 2,
    first: { lat: 36.687188, lon: -121.653231, isInService: true },
  },
  {
    providerId: "caltrans",
    fileName: "cctv-d07-2026-09-27.json",
    urlPart: "D07",
    otherBody: { data: [] },
    count: 3,
  },
];

/** Error responses, and responses of endpoints that no adapter uses. None may read as an empty feed. */
export const REJECTED_SAMPLES = [
  ["vic-emergency", "error-502.html", "an outage page"],
  ["nifc-wfigs", "error-http-200.json", "an error with status 200"],
  ["open-meteo", "forecast-all-null-2026-09-27.json", "only null values"],
  ["nsw-rfs", "fire-danger-2026-09-27.xml", "ratings without positions"],
  ["open-meteo", "archive-daily-365-2026-09-27.json", "daily values"],
  ["open-meteo", "multi-location-current-2026-09-06.json", "no hourly values"],
  ["open-meteo", "multi-location-wind-grid-2025-08-24.json", "no 10 m wind"],
].map(([providerId, fileName, reason]) => ({ providerId, fileName, reason }));
