import { useSnackbar } from "../../ui/index.js";
import { describeMapDataError } from "../map-data/index.js";

/** Returns a function that shows the error of a map data or API call in a snackbar. */
export function useErrorSnackbar() {
  const showSnackbar = useSnackbar();

  return (error) =>
    showSnackbar({ message: describeMapDataError(error), tone: "warning" });
}
