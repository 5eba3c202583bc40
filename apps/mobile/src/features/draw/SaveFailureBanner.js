import { useRouter } from "expo-router";
import { Banner } from "../../ui/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { useStrings } from "./strings.js";

/** The failures that saving to another map avoids. */
const MAP_SPECIFIC_ERROR_CODES = ["read_only", "item_limit"];

/** Says why the Draft was not saved. The form covers the map switcher, so this links to it. */
export function SaveFailureBanner({ error }) {
  const t = useStrings();
  const router = useRouter();
  const action = MAP_SPECIFIC_ERROR_CODES.includes(error.code)
    ? { label: t("form.switchMap"), onPress: () => router.push("/maps") }
    : undefined;

  return (
    <Banner
      title={describeMapDataError(error)}
      message={t("form.kept")}
      action={action}
    />
  );
}
