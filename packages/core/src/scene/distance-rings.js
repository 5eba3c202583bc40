import { darkColors, lightColors } from "../design/index.js";
import {
  computeDestination,
  getMetresPerPoint,
  measureBearingDeg,
  measureDistanceM,
} from "../measurement/index.js";
import { HALO_COLOURS } from "../symbols/index.js";
import { chooseClearLabels } from "./label-placement.js";
import { buildPillLabel } from "./labels.js";

const RING_NUMBERS = [1, 2, 3, 4, 5];
const SEGMENT_COUNT = 90;
const DEFAULT_LABEL_BEARING_DEG = 150;
/** Within this distance of the view's centre, the rings count as centred on screen. */
const MAX_CENTRED_OFFSET_PT = 100;
const MIN_LABEL_SPACING_PT = 34;
/** The distances along its ring by which a label may move to clear an obstacle, best first. */
const LABEL_SHIFTS_PT = [0, -25, 25, -50, 50, -75, 75, -110, 110];
const RING_COLOURS = {
  light: lightColors.colorLocation,
  dark: darkColors.colorLocation,
};

const METRES_PER_UNIT = {
  m: 1,
  km: 1000,
  ft: 0.3048,
  ch: 20.1168,
  mi: 1609.344,
};
const INTERVALS_BY_UNITS = {
  metric: ["100 m", "250 m", "500 m", "1 km", "5 km"],
  imperial: ["500 ft", "0.25 mi", "0.5 mi", "1 mi", "5 mi"],
  chains: ["5 ch", "10 ch", "20 ch", "1 mi", "5 mi"],
};

/** @returns {{ label: string, amount: number, unit: string }[]} Round intervals in the user's `units`. */
export function listRingIntervals(units) {
  return INTERVALS_BY_UNITS[units].map((label) => {
    const [amount, unit] = label.split(" ");
    return { label, amount: Number(amount), unit };
  });
}

function formatRadius(amount, unit) {
  return unit === "m" && amount >= 1000
    ? `${amount / 1000} km`
    : `${amount} ${unit}`;
}

function findRingCoordinate({ centre, radiusM }, bearingDeg) {
  const { lat, lon } = computeDestination(centre, radiusM, bearingDeg);
  return [lon, lat];
}

function drawRing(ring, tone) {
  const coordinates = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    findRingCoordinate(ring, (360 * index) / SEGMENT_COUNT),
  );
  return [
    {
      key: `${ring.key}/halo`,
      coordinates,
      colour: HALO_COLOURS[tone],
      opacity: 0.7,
      widthPt: 4.5,
      zIndex: 1,
    },
    {
      key: ring.key,
      coordinates,
      colour: RING_COLOURS[tone],
      widthPt: 1.8,
      zIndex: 2,
    },
  ];
}

/** Labels run towards the middle of the view, so that a ring on screen has its label on screen. */
function listLabelOptions(ring, view, metresPerPoint) {
  const offsetPt = measureDistanceM(ring.centre, view.centre) / metresPerPoint;
  const bearingDeg =
    offsetPt > MAX_CENTRED_OFFSET_PT
      ? measureBearingDeg(ring.centre, view.centre)
      : DEFAULT_LABEL_BEARING_DEG;
  const degreesPerPoint = (180 * metresPerPoint) / (Math.PI * ring.radiusM);

  return LABEL_SHIFTS_PT.map((shiftPt) =>
    buildPillLabel({
      key: ring.key,
      coordinate: findRingCoordinate(
        ring,
        bearingDeg + shiftPt * degreesPerPoint,
      ),
      text: ring.text,
      colour: lightColors.colorOnDark,
      backgroundColour: lightColors.colorLocation,
    }),
  );
}

/**
 * Returns the primitives of the rings around a `{ lat, lon }`. Of rings that are close together on
 * screen only some are labelled, and no label covers a marker or label in `obstacles`.
 */
export function buildRingScene({ centre, interval, view, tone, obstacles }) {
  const intervalM = interval.amount * METRES_PER_UNIT[interval.unit];
  const metresPerPoint = getMetresPerPoint(centre.lat, view.zoom);
  const rings = RING_NUMBERS.map((ringNumber) => ({
    key: `ring/${ringNumber}`,
    ringNumber,
    centre,
    radiusM: ringNumber * intervalM,
    text: formatRadius(ringNumber * interval.amount, interval.unit),
  }));

  const labelStride = Math.ceil(
    (MIN_LABEL_SPACING_PT * metresPerPoint) / intervalM,
  );
  const optionLists = rings
    .filter(({ ringNumber }) => ringNumber % labelStride === 0)
    .map((ring) => listLabelOptions(ring, view, metresPerPoint));

  return {
    polylines: rings.flatMap((ring) => drawRing(ring, tone)),
    labels: chooseClearLabels(optionLists, view, obstacles),
  };
}
