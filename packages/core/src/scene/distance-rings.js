import { darkColors, lightColors } from "../design/index.js";
import { computeDestination, getMetresPerPoint } from "../measurement/index.js";
import { buildPillLabel } from "./labels.js";
import { HALO_COLOURS } from "../symbols/index.js";

const RING_COUNT = 5;
const SEGMENT_COUNT = 90;
const LABEL_BEARING_DEG = 150;
const MIN_LABEL_SPACING_PT = 34;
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

function findRingCoordinate(centre, radiusM, bearingDeg) {
  const { lat, lon } = computeDestination(centre, radiusM, bearingDeg);
  return [lon, lat];
}

/** Returns the primitives of the rings around a `{ lat, lon }`. Crowded rings share out their labels. */
export function buildRingScene({ centre, interval, zoom, tone }) {
  const intervalM = interval.amount * METRES_PER_UNIT[interval.unit];
  const labelStride = Math.ceil(
    (MIN_LABEL_SPACING_PT * getMetresPerPoint(centre.lat, zoom)) / intervalM,
  );
  const ringNumbers = Array.from(
    { length: RING_COUNT },
    (_, index) => index + 1,
  );

  const polylines = ringNumbers.flatMap((ringNumber) => {
    const coordinates = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      findRingCoordinate(
        centre,
        ringNumber * intervalM,
        (360 * index) / SEGMENT_COUNT,
      ),
    );
    return [
      {
        key: `ring/${ringNumber}/halo`,
        coordinates,
        colour: HALO_COLOURS[tone],
        opacity: 0.7,
        widthPt: 4.5,
        zIndex: 1,
      },
      {
        key: `ring/${ringNumber}`,
        coordinates,
        colour: RING_COLOURS[tone],
        widthPt: 1.8,
        zIndex: 2,
      },
    ];
  });

  const labels = ringNumbers
    .filter((ringNumber) => ringNumber % labelStride === 0)
    .map((ringNumber) =>
      buildPillLabel({
        key: `ring/${ringNumber}`,
        coordinate: findRingCoordinate(
          centre,
          ringNumber * intervalM,
          LABEL_BEARING_DEG,
        ),
        text: formatRadius(ringNumber * interval.amount, interval.unit),
        colour: lightColors.colorOnDark,
        backgroundColour: lightColors.colorLocation,
      }),
    );
  return { polylines, labels };
}
