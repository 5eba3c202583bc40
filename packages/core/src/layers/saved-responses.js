import {
  containsBounds,
  containsPosition,
  intersectsBounds,
} from "../measurement/index.js";
import { FEEDS } from "./feed-requests.js";
import { isCoarseForView } from "./request-bounds.js";

const HOUR_MS = 3_600_000;
const MAX_MERGED_COUNT = 4;
const COARSE_PENALTY_MS = HOUR_MS;

/**
 * Chooses the saved responses that stand in for a request: the newest, then older ones that add area.
 *
 * @param {{ bounds: number[], hours: number | null, savedAt: number }[]} candidates Of the request's feed.
 * @param {import("./feed-requests.js").FeedRequest} request
 */
export function selectSavedResponses(candidates, { feedId, bounds, params }) {
  const getRank = (candidate) =>
    candidate.savedAt -
    (isCoarseForView(candidate.bounds, bounds) ? COARSE_PENALTY_MS : 0);

  const ranked = candidates
    .filter(
      (candidate) =>
        intersectsBounds(candidate.bounds, bounds) &&
        (candidate.hours ?? 0) >= (params.hours ?? 0),
    )
    .sort((first, second) => getRank(second) - getRank(first));
  if (feedId === "forecast") return ranked.slice(0, 1);

  const partial = [];
  for (const candidate of ranked) {
    if (containsBounds(candidate.bounds, bounds))
      return [...partial.slice(0, MAX_MERGED_COUNT - 1), candidate];
    if (
      !partial.some((newer) => containsBounds(newer.bounds, candidate.bounds))
    )
      partial.push(candidate);
  }
  return partial.slice(0, MAX_MERGED_COUNT);
}

const getListKey = (feedId) => FEEDS[feedId]?.listKey ?? "forecasts";

function listRecords(body, { feedId, params }) {
  const records = body[getListKey(feedId)];
  if (!params.hours) return records;

  const sinceMs = body.statuses[0]?.fetchedAt - params.hours * HOUR_MS;
  return records.filter(({ detectedAt }) => detectedAt >= sinceMs);
}

/**
 * Combines the result of `selectSavedResponses` into one body. An older response supplies only what
 * lies outside the newer ones, so a fire that has since left the feed does not return.
 *
 * @param {{ bounds: number[], body: object }[]} responses
 * @returns {{ body: object, areas: number[][] }}
 */
export function mergeSavedResponses(responses, request) {
  const records = [];
  const areas = [];
  for (const { bounds, body } of responses) {
    const knownIds = new Set(records.map(({ id }) => id).filter(Boolean));
    const isNew = (record) =>
      !knownIds.has(record.id) &&
      !areas.some((area) => containsPosition(area, record));
    records.push(...listRecords(body, request).filter(isNew));
    areas.push(bounds);
  }

  const listKey = getListKey(request.feedId);
  const statuses = responses.flatMap(({ body }) => body.statuses);
  return {
    body: { ...responses[0].body, [listKey]: records, statuses },
    areas,
  };
}
