import { intersectsBounds } from "../measurement/index.js";
import { matchesFilter } from "../text-search/index.js";
import {
  describeAge,
  describeFeedFreshness,
  getConnectionLockReason,
} from "./feed-freshness.js";
import { EMPTY_FEED } from "./feed-loader.js";
import { FEEDS, listFeedProviders } from "./feed-requests.js";
import { getTileLayerId } from "./layer-settings.js";

/**
 * @typedef {object} LayerRow
 * @property {string} id
 * @property {string} kind A feed's kind, `overlay` or `agency`.
 * @property {string} title
 * @property {string} subtitle
 * @property {boolean} [isWarning] Whether `subtitle` warns of old or missing data.
 * @property {boolean} isOn
 * @property {string} [lockReason]
 * @property {boolean} [isRelevant] Whether it covers the view. Otherwise `bounds` decides.
 * @property {number[]} [bounds]
 * @property {string} [keywords] Further text that the filter matches.
 */

/**
 * @typedef {object} LayerContext
 * @property {object | null} catalogue
 * @property {object} settings
 * @property {Record<string, import("./feed-loader.js").FeedState>} feeds
 * @property {number[]} bounds The view.
 * @property {boolean} [isOffline] Whether the server is out of reach, with or without a network.
 * @property {boolean} [hasNetwork]
 * @property {Record<string, number>} [savedTimes] By layer id, for layers with saved data in the view.
 */

const lockRow = (row, lockReason, t) => ({
  ...row,
  lockReason,
  subtitle: t(`lockReasons.${lockReason}`),
});

function describeOfflineRow(row, context) {
  const { savedTimes, t } = context;
  const savedAt = savedTimes?.[row.id];
  if (savedAt)
    return {
      ...row,
      subtitle: t("status.saved", { age: describeAge(savedAt, context) }),
      isWarning: true,
    };

  const lockReason = getConnectionLockReason(context);
  // A layer that is on keeps its switch, so that it can be turned off.
  return row.isOn
    ? { ...row, subtitle: t(`lockReasons.${lockReason}`), isWarning: true }
    : lockRow(row, lockReason, t);
}

/** A close view can lie between the grid's points, so the centre's forecast is preferred. */
function selectWeatherFeed({ forecast = EMPTY_FEED, weather }) {
  return !forecast.body && weather?.body ? weather : forecast;
}

function describeFreshness(feedId, context) {
  if (feedId === "weather")
    return describeFeedFreshness(selectWeatherFeed(context.feeds), {
      ...context,
      bounds: undefined,
    });
  return describeFeedFreshness(context.feeds[feedId] ?? EMPTY_FEED, context);
}

function buildFeedRow(feedId, context) {
  const { catalogue, settings, bounds, isOffline, t } = context;
  const providers = listFeedProviders(catalogue, feedId);
  const coveringProviders = providers.filter((provider) =>
    intersectsBounds(provider.bounds, bounds),
  );
  const description = t(`layers.${feedId}.description`);
  const row = {
    id: feedId,
    kind: FEEDS[feedId].kind,
    title: t(`layers.${feedId}.title`),
    subtitle: description,
    keywords: [description, ...providers.map((provider) => provider.name)].join(
      " ",
    ),
    isOn: settings.enabledLayerIds.includes(feedId),
    isRelevant: !catalogue || coveringProviders.length > 0,
  };

  const candidates =
    coveringProviders.length > 0 ? coveringProviders : providers;
  const isLocked =
    candidates.length > 0 && candidates.every(({ lockReason }) => lockReason);
  if (isLocked)
    return lockRow(
      { ...row, isWarning: row.isOn },
      candidates[0].lockReason,
      t,
    );
  if (!row.isOn) return isOffline ? describeOfflineRow(row, context) : row;

  const { text, isWarning } = describeFreshness(feedId, context);
  if (isWarning || row.kind !== "incidents")
    return { ...row, subtitle: text, isWarning };

  // Near a border, one state's fires must not be mistaken for all of them.
  const names = coveringProviders
    .filter(({ lockReason }) => lockReason)
    .map(({ name }) => name)
    .join(", ");
  return names
    ? { ...row, subtitle: t("status.noData", { names }), isWarning: true }
    : { ...row, subtitle: text, isWarning };
}

/** A working feed that lacks one region's provider says so in a row of its own. */
function listLockedProviderRows(feedRow, { catalogue, t }) {
  if (feedRow.lockReason || !["incidents", "cameras"].includes(feedRow.kind))
    return [];

  return listFeedProviders(catalogue, feedRow.id)
    .filter(({ lockReason }) => lockReason)
    .map(({ id, kind, name, bounds, lockReason }) =>
      lockRow(
        {
          id,
          kind,
          bounds,
          title: t(`lockedProviders.${kind}`, { name }),
          isOn: false,
        },
        lockReason,
        t,
      ),
    );
}

function buildTileRow(source, context) {
  const id = getTileLayerId(source);
  const row = {
    id,
    kind: source.role,
    title: source.name,
    subtitle: context.t(`roles.${source.role}`),
    bounds: source.bounds,
    isOn: context.settings.enabledLayerIds.includes(id),
  };
  return context.isOffline ? describeOfflineRow(row, context) : row;
}

/**
 * Lists the feeds, overlays and agency layers. Agency layers are hidden while offline.
 *
 * @param {LayerContext & { t: Function, nowMs: number }} context
 * @returns {LayerRow[]}
 */
export function listLayerRows(context) {
  const feedRows = Object.keys(FEEDS).map((feedId) =>
    buildFeedRow(feedId, context),
  );
  const tileRows = (context.catalogue?.tileSources ?? [])
    .filter(
      ({ role }) =>
        role === "overlay" || (role === "agency" && !context.isOffline),
    )
    .map((source) => buildTileRow(source, context));
  return [
    ...feedRows,
    ...tileRows,
    ...feedRows.flatMap((row) => listLockedProviderRows(row, context)),
  ];
}

/** Returns the rows that contain every word of `text` and, with `isRelevantOnly`, cover `bounds`. Locked rows come last. */
export function filterLayerRows(rows, { text, isRelevantOnly, bounds }) {
  const matchingRows = rows.filter((row) => {
    const isRelevant =
      row.isRelevant ?? (!row.bounds || intersectsBounds(row.bounds, bounds));
    const rowTexts = [row.title, row.subtitle, row.keywords];
    return (isRelevant || !isRelevantOnly) && matchesFilter(text, rowTexts);
  });
  return [
    ...matchingRows.filter((row) => !row.lockReason),
    ...matchingRows.filter((row) => row.lockReason),
  ];
}

/** Returns the distinct credits of the enabled providers and tile sources that cover `bounds`. */
export function listAttributions(catalogue, bounds) {
  const entries = [
    ...(catalogue?.providers ?? []),
    ...(catalogue?.tileSources ?? []),
  ];
  const attributions = entries
    .filter(
      (entry) => !entry.lockReason && intersectsBounds(entry.bounds, bounds),
    )
    .map((entry) => entry.attribution);
  return [...new Set(attributions)];
}

/** Returns the enabled layers whose data is old or missing and changes fast enough to warn of on the map. */
export function selectWarningRows(rows) {
  return rows.filter(
    ({ kind, isOn, isWarning }) =>
      isOn && isWarning && ["incidents", "hotspots", "weather"].includes(kind),
  );
}
