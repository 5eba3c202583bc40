import { typeScale } from "../design/index.js";
import { chooseClearLabels } from "./label-placement.js";
import { estimateTextWidthPt } from "./labels.js";

const PILL_HEIGHT_PT = 30;
const PILL_TIP_HEIGHT_PT = 7;
const PILL_WIDTH_WITHOUT_TEXT_PT = 44;
// Less than twice the tip's height, so that a pill is clear of its own position.
const POSITION_OBSTACLE_SIZE_PT = 12;

function buildPill({ userId, lat, lon, label }, fontScale) {
  const fontSizePt = typeScale.caption.fontSize * fontScale;
  return {
    userId,
    coordinate: [lon, lat],
    offsetYPt: -PILL_TIP_HEIGHT_PT - PILL_HEIGHT_PT / 2,
    widthPt:
      estimateTextWidthPt(label, fontSizePt) + PILL_WIDTH_WITHOUT_TEXT_PT,
    heightPt: PILL_HEIGHT_PT,
  };
}

/** Ties go by `userId`, not by fix time, so that two names do not swap with every new fix. */
function comparePriority(first, second) {
  return (
    second.isLive - first.isLive || (first.userId < second.userId ? -1 : 1)
  );
}

/**
 * Chooses the crews whose markers show a name pill: the selected crew, then live crews before stale
 * ones, while a pill covers neither another pill nor another crew's position.
 *
 * @param {{ userId: string, lat: number, lon: number, label: string, isLive: boolean }[]} crews
 * @param {{ centre: { lon: number }, zoom: number, headingDeg?: number }} view
 * @param {{ selectedUserId?: string, fontScale?: number }} [options]
 * @returns {Set<string>} Their user ids.
 */
export function chooseNamedCrews(
  crews,
  { centre, zoom, headingDeg = 0 },
  { selectedUserId, fontScale = 1 } = {},
) {
  const pills = [...crews]
    .sort(comparePriority)
    .map((crew) => buildPill(crew, fontScale));
  const selectedPills = pills.filter(({ userId }) => userId === selectedUserId);
  const otherPills = pills.filter(({ userId }) => userId !== selectedUserId);
  const positions = crews.map(({ lat, lon }) => ({
    coordinate: [lon, lat],
    widthPt: POSITION_OBSTACLE_SIZE_PT,
  }));

  const clearPills = chooseClearLabels(
    otherPills.map((pill) => [pill]),
    { centre, zoom, headingDeg },
    [...selectedPills, ...positions],
  );
  return new Set([...selectedPills, ...clearPills].map(({ userId }) => userId));
}
