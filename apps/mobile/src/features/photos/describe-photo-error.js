import { describeMapDataError } from "../map-data/index.js";
import { useStrings } from "./strings.js";

/** Returns a sentence for the user about a failure to store or change a photo. */
export function describePhotoError(error) {
  return error.code === "disk_full"
    ? useStrings.translate("errors.diskFull")
    : describeMapDataError(error);
}
