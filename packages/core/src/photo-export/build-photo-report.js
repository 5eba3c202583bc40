import { formatCoordinate } from "../coordinates/index.js";
import { escapeMarkup } from "../formats/xml/escape-markup.js";
import { createTask } from "../tasks/index.js";
import { formatBearing, getCompassPoint } from "../units/index.js";
import { buildPhotoRecords, listPhotoWarnings } from "./photo-records.js";

const TIME_FORMAT = {
  day: "numeric",
  month: "short",
  year: "numeric",
  hour: "2-digit",
  minute: "2-digit",
  hourCycle: "h23",
  timeZoneName: "short",
};

function describeDirection(headingDeg) {
  if (typeof headingDeg !== "number") return "Not recorded";
  return `${formatBearing(headingDeg)} true, ${getCompassPoint(headingDeg)}`;
}

function formatEntry(
  { photo, number, itemName, gridReference },
  imageUrl,
  timeFormat,
) {
  const details = [
    ["Taken", timeFormat.format(photo.takenAt)],
    ["Grid reference", gridReference],
    ["Latitude, longitude", formatCoordinate(photo, "dd")],
    ["Facing", describeDirection(photo.headingDeg)],
    ["By", photo.authorName],
  ];
  const rows = details
    .filter(([, value]) => value)
    .map(
      ([label, value]) => `<dt>${label}</dt><dd>${escapeMarkup(value)}</dd>`,
    );

  return `<article>
<div class="columns">
<figure>${imageUrl ? `<img src="${escapeMarkup(imageUrl)}" alt="Photo ${number}">` : "Photo not available"}</figure>
<div>
<h2><span class="number">${number}</span>${escapeMarkup(itemName || "Photo")}</h2>
<dl>${rows.join("")}</dl>
${photo.isApproximate ? '<p class="approximate">The position is approximate.</p>' : ""}
</div>
</div>
${photo.note ? `<p class="note">${escapeMarkup(photo.note)}</p>` : ""}
</article>`;
}

/**
 * Builds the HTML body of a photo report, to be printed with `PHOTO_REPORT_CSS`.
 *
 * @param {object} options
 * @param {string} options.title
 * @param {object[]} options.photos
 * @param {object[]} options.items The items that the photos may belong to.
 * @param {(photo: object) => Promise<string | null>} options.loadImageUrl
 * @param {number} options.timeMs
 * @param {string} [options.timeZone] An IANA name. The default is the device's.
 * @returns {Promise<{ bodyHtml: string, warnings: { code: string, count: number }[] }>}
 */
export async function buildPhotoReport({
  title,
  photos,
  items,
  gridSystem,
  loadImageUrl,
  timeMs,
  timeZone,
  signal,
  onProgress,
}) {
  const task = createTask({ signal, onProgress });
  const timeFormat = new Intl.DateTimeFormat("en-AU", {
    ...TIME_FORMAT,
    timeZone,
  });
  const entries = [];
  let missingCount = 0;

  for (const record of buildPhotoRecords({ photos, items, gridSystem })) {
    const imageUrl = await loadImageUrl(record.photo);
    if (!imageUrl) missingCount++;
    entries.push(formatEntry(record, imageUrl, timeFormat));
    await task.reportProgress(entries.length / photos.length);
  }

  const photoCount =
    photos.length === 1 ? "1 photo" : `${photos.length} photos`;
  const header = `<header><h1>${escapeMarkup(title)}</h1><p>Flankline photo report · ${photoCount} · ${timeFormat.format(timeMs)}</p></header>`;
  return {
    bodyHtml: header + entries.join(""),
    warnings: listPhotoWarnings(missingCount),
  };
}
