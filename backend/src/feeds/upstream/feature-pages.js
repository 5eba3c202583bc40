import { appendQuery } from "./upstream-client.js";

const PAGE_SIZE = 2000;
const MAX_PAGE_COUNT = 50;

/** Returns the `features` of a GeoJSON or Esri JSON body. ArcGIS reports errors with status 200. */
export function readFeatures(body) {
  if (body?.error) {
    throw new Error(`response body is an error: ${JSON.stringify(body.error)}`);
  }
  if (!Array.isArray(body?.features)) {
    throw new TypeError("response body has no features array");
  }
  return body.features;
}

async function fetchAllPages({ fetchPage, hasNextPage }) {
  const features = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const body = await fetchPage(features.length);
    const pageFeatures = readFeatures(body);
    features.push(...pageFeatures);

    if (!hasNextPage(body, features.length)) return features;
    if (pageFeatures.length === 0) break;
  }
  throw new RangeError(`paging did not end after ${features.length} features`);
}

/** Returns every feature of an ArcGIS layer, in WGS 84. */
export function fetchArcGisFeatures(client, layerUrl, parameters) {
  const fetchPage = (resultOffset) =>
    client.getJson(
      appendQuery(`${layerUrl}/query`, {
        where: "1=1",
        outSR: 4326,
        f: "geojson",
        orderByFields: "OBJECTID",
        resultRecordCount: PAGE_SIZE,
        resultOffset,
        ...parameters,
      }),
    );
  const hasNextPage = (body) => (body.properties ?? body).exceededTransferLimit;
  return fetchAllPages({ fetchPage, hasNextPage });
}

/** Returns every feature of a WFS 2.0 query. GeoServer pages only when `parameters` has `sortBy`. */
export function fetchWfsFeatures(client, serviceUrl, parameters) {
  const fetchPage = (startIndex) =>
    client.getJson(
      appendQuery(serviceUrl, {
        service: "WFS",
        version: "2.0.0",
        request: "GetFeature",
        outputFormat: "application/json",
        count: PAGE_SIZE,
        startIndex,
        ...parameters,
      }),
    );
  const hasNextPage = (body, featureCount) => featureCount < body.numberMatched;
  return fetchAllPages({ fetchPage, hasNextPage });
}
