import { OpenLocationCode } from "open-location-code";
import { wrapLongitude } from "../../measurement/index.js";
import { requireReference, selectNearest } from "./nearest.js";

const FULL_PREFIX_LENGTH = 8;
const CODE_BASE = 20;
const NEIGHBOUR_STEPS = [-1, 0, 1];

/** Resolves a plus code to its centre. A short code takes the prefix nearest the reference. */
export function resolvePlusCode({ code }, options) {
  const plusCodes = new OpenLocationCode();
  if (plusCodes.isFull(code)) {
    const { latitudeCenter, longitudeCenter } = plusCodes.decode(code);
    return [
      {
        lat: latitudeCenter,
        lon: longitudeCenter,
        format: "plus-code",
        text: code,
      },
    ];
  }

  const reference = requireReference(options);
  const area = plusCodes.decode(
    plusCodes.recoverNearest(code, reference.lat, reference.lon),
  );
  const omittedLength = FULL_PREFIX_LENGTH - code.indexOf("+");
  const periodDeg = CODE_BASE ** (2 - omittedLength / 2);

  const positions = NEIGHBOUR_STEPS.flatMap((latStep) =>
    NEIGHBOUR_STEPS.map((lonStep) => ({
      lat: area.latitudeCenter + latStep * periodDeg,
      lon: wrapLongitude(area.longitudeCenter + lonStep * periodDeg),
    })),
  ).filter(({ lat }) => Math.abs(lat) <= 90);

  return selectNearest(positions, reference).map((candidate) => ({
    ...candidate,
    format: "plus-code",
    text: plusCodes.encode(candidate.lat, candidate.lon, area.codeLength),
  }));
}
