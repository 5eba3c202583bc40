import { sampleEvenly } from "./track-line.js";

const MAX_SAMPLE_COUNT = 80;
const MIN_SAMPLE_COUNT = 3;

/**
 * Returns GPS heights along a track, each averaged with its neighbours, or null with too few.
 *
 * @param {import("./track-line.js").LinePart[]} parts
 * @returns {{ elevationsM: number[], minElevationM: number, maxElevationM: number } | null}
 */
export function buildElevationProfile(parts) {
  const altitudesM = parts
    .flatMap((part) => part.points.map((point) => point.alt))
    .filter(Number.isFinite);
  if (altitudesM.length < MIN_SAMPLE_COUNT) return null;

  const samples = sampleEvenly(altitudesM, MAX_SAMPLE_COUNT);
  const elevationsM = samples.map((sample, index) => {
    return (
      ((samples[index - 1] ?? sample) +
        sample +
        (samples[index + 1] ?? sample)) /
      3
    );
  });
  return {
    elevationsM,
    minElevationM: Math.min(...elevationsM),
    maxElevationM: Math.max(...elevationsM),
  };
}
