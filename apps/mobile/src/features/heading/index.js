export {
  getHeadingTracker,
  useHeading,
  useLensHeading,
  useMagneticHeadingDeg,
} from "./use-heading.js";
export { useNorthReference } from "./use-north-reference.js";
