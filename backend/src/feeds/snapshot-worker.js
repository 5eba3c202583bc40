import {
  buildHotspotSnapshot,
  getRefreshWindowHours,
} from "./hotspots/hotspot-snapshot.js";
import { buildIncidentSnapshot } from "./incidents/incident-snapshot.js";
import { PROVIDERS } from "./providers.js";
import { createUpstreamClient } from "./upstream/upstream-client.js";

const SNAPSHOT_FETCHERS = {
  cameras: (fetchRecords) => fetchRecords(),
  incidents: async (fetchRecords) =>
    buildIncidentSnapshot(await fetchRecords()),
  async hotspots(fetchRecords, { previous, nowMs }) {
    const windowHours = getRefreshWindowHours(previous.fetchedAt, nowMs);
    // The extra hour covers detections that age past the window during the download.
    const hotspots = await fetchRecords({ windowHours: windowHours + 1 });
    return buildHotspotSnapshot(hotspots, {
      previousSnapshot: previous.value,
      windowHours,
      nowMs,
    });
  },
};

/** Downloads, parses and indexes a provider's feed. It runs in a worker thread. */
export async function fetchSnapshot({
  providerId,
  settings,
  userAgent,
  previous,
  nowMs,
}) {
  const provider = PROVIDERS.find(({ id }) => id === providerId);
  const client = createUpstreamClient({ userAgent, headers: settings.headers });
  const skippedRecordErrors = [];
  const reportSkippedRecord = (error) =>
    skippedRecordErrors.push(error.message);

  const fetchRecords = (options) =>
    provider.fetchRecords({
      client,
      settings,
      reportSkippedRecord,
      ...options,
    });
  const snapshot = await SNAPSHOT_FETCHERS[provider.kind](fetchRecords, {
    previous,
    nowMs,
  });
  return { snapshot, skippedRecordErrors };
}
