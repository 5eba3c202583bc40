import { readFile } from "node:fs/promises";
import path from "node:path";

const EXERCISE_DIRECTORY = path.join(import.meta.dirname, "../exercise-area");
const EXERCISE_NOW = Date.parse("2026-10-17T03:32:00Z");
const TRACK_POINT_PATTERN =
  /<trkpt lat="(?<lat>[^"]+)" lon="(?<lon>[^"]+)">.*?<time>(?<time>[^<]+)</g;

/** The bytes of a file of the exercise area. */
export function readExerciseFile(fileName) {
  return readFile(path.join(EXERCISE_DIRECTORY, fileName));
}

/** Moves a time of the exercise so that the exercise's present is `now`. */
export function shiftExerciseTime(isoTime, now) {
  return Date.parse(isoTime) - EXERCISE_NOW + now;
}

/** Each crew's fixes by callsign, ending at `now`. */
export async function readCrewFixes(now) {
  const gpx = String(await readExerciseFile("crew-tracks.gpx"));

  const crews = gpx
    .split("<trk><name>")
    .slice(1)
    .map((track) => [
      track.slice(0, track.indexOf("<")),
      [...track.matchAll(TRACK_POINT_PATTERN)].map(({ groups }) => ({
        lat: Number(groups.lat),
        lon: Number(groups.lon),
        at: shiftExerciseTime(groups.time, now),
      })),
    ]);
  return new Map(crews);
}
