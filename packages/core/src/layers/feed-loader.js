import { intersectsBounds } from "../measurement/index.js";

/** Short enough that a phone with no usable signal soon falls back to its saved data. */
export const FEED_TIMEOUT_MS = 15_000;

// With every feed off, the catalogue's refresh is what detects a connection that passes no data.
const REFRESH_DELAY_MS = 60_000;
const RETRY_DELAY_MS = 15_000;
const PENDING_REFRESH_DELAY_MS = 5_000;

/**
 * @typedef {object} FeedState
 * @property {object | null} body The latest response, or saved data.
 * @property {number[][]} areas The bounds that `body` describes.
 * @property {boolean} isSaved Whether `body` is not the server's answer to the latest request.
 * @property {boolean} hasFailed Whether the latest request failed.
 */

/** @type {FeedState} */
export const EMPTY_FEED = {
  body: null,
  areas: [],
  isSaved: false,
  hasFailed: false,
};

function getRefreshDelayMs(body) {
  return body.statuses?.some((status) => status.isRefreshing)
    ? PENDING_REFRESH_DELAY_MS
    : REFRESH_DELAY_MS;
}

/**
 * Keeps the responses to a set of requests current, as a `FeedState` per feed id in `store`.
 *
 * @param {object} dependencies
 * @param {{ getState: Function, setState: Function }} dependencies.store
 * @param {{ saveResponse: Function, findSavedData: Function }} [dependencies.savedFeeds] Offline storage.
 * @param {(outcome: { isReachable: boolean }) => void} [dependencies.onRequestEnd]
 */
export function createFeedLoader({
  store,
  apiClient,
  savedFeeds,
  onRequestEnd,
}) {
  const tasksByFeedId = new Map();
  let taskCount = 0;
  let lastReportedIndex = 0;

  const isCurrent = (task) => tasksByFeedId.get(task.request.feedId) === task;

  function updateFeed(task, changes) {
    const { feedId } = task.request;
    if (isCurrent(task))
      store.setState({
        [feedId]: { ...EMPTY_FEED, ...store.getState()[feedId], ...changes },
      });
  }

  async function showSavedData(task) {
    const savedData = await savedFeeds?.findSavedData(task.request);
    if (savedData && !task.hasResponse)
      updateFeed(task, { ...savedData, isSaved: true });
  }

  /** An old request that times out says nothing once a newer one has been answered. */
  function reportReachability(task, isReachable) {
    if (task.index < lastReportedIndex) return;
    lastReportedIndex = task.index;
    onRequestEnd?.({ isReachable });
  }

  /** Resolves with the delay before the next request. */
  async function fetchFeed(task) {
    const { url, params, bounds } = task.request;
    try {
      const body = await apiClient.request({
        method: "get",
        url,
        params,
        timeout: FEED_TIMEOUT_MS,
      });
      if (!body.statuses && !body.providers)
        throw new TypeError(`${url} did not answer with a feed`);

      task.hasResponse = true;
      updateFeed(task, { ...EMPTY_FEED, body, areas: bounds ? [bounds] : [] });
      savedFeeds?.saveResponse(task.request, body);
      reportReachability(task, true);
      return getRefreshDelayMs(body);
    } catch (error) {
      updateFeed(task, { isSaved: true });
      reportReachability(
        task,
        error.status > 0 && error.code !== "server_unavailable",
      );
      await showSavedData(task);
      // Set last, so that a feed with saved data is never described as unavailable.
      updateFeed(task, { hasFailed: true });
      return RETRY_DELAY_MS;
    }
  }

  function cancelTask(feedId) {
    clearTimeout(tasksByFeedId.get(feedId)?.timer);
    tasksByFeedId.delete(feedId);
  }

  /** The previous data stays on the map during a pan, unless it describes somewhere else. */
  function discardUnrelatedData(task, previousRequest) {
    const { feedId, key, bounds, params } = task.request;
    const { areas } = store.getState()[feedId] ?? EMPTY_FEED;
    const isRelated =
      previousRequest?.params?.hours === params?.hours &&
      areas.some((area) => intersectsBounds(area, bounds));
    if (previousRequest?.key !== key && !isRelated)
      updateFeed(task, { body: null, areas: [] });
  }

  async function runRequest(request) {
    const task = { request, index: ++taskCount, hasResponse: false };
    const previousRequest = tasksByFeedId.get(request.feedId)?.request;
    cancelTask(request.feedId);
    tasksByFeedId.set(request.feedId, task);

    discardUnrelatedData(task, previousRequest);
    const { body, isSaved } = store.getState()[request.feedId];
    if (!body || isSaved) showSavedData(task);

    const delayMs = await fetchFeed(task);
    if (isCurrent(task))
      task.timer = setTimeout(() => runRequest(request), delayMs);
  }

  return {
    store,

    /** Replaces the requests that are kept current. An empty list stops the loader. */
    setRequests(requests) {
      const unusedFeedIds = [...tasksByFeedId.keys()].filter(
        (feedId) => !requests.some((request) => request.feedId === feedId),
      );
      for (const feedId of unusedFeedIds) {
        cancelTask(feedId);
        store.setState({ [feedId]: EMPTY_FEED });
      }
      for (const request of requests) {
        if (tasksByFeedId.get(request.feedId)?.request.key !== request.key)
          runRequest(request);
      }
    },

    /** Repeats every request now. */
    refreshFeeds() {
      for (const { request } of [...tasksByFeedId.values()])
        runRequest(request);
    },
  };
}
