import { useRouter } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { useInstance } from "../../runtime/index.js";
import { SegmentedControl } from "../../ui/index.js";
import { usePlan } from "../session/index.js";
import { useStrings } from "./strings.js";
import {
  getTrackSettings,
  RANGE_DURATIONS_MS,
  useTrackRange,
} from "./use-crew-tracks.js";

/** The route that explains the free plan's limit on track history. */
export const HISTORY_SUBSCRIPTION_ROUTE =
  "/subscription?reason=track_history_limit";

/** Chooses the period of crew tracks. The locked period opens Subscription. */
export function TrackRangeControl() {
  const t = useStrings();
  const router = useRouter();
  const settings = useInstance(getTrackSettings);
  const selectedRange = useTrackRange();
  const { isPro } = usePlan();

  const isLocked = (range) => range === "all" && !isPro;
  const options = Object.keys(RANGE_DURATIONS_MS).map((range) => ({
    value: range,
    label: t(`panel.ranges.${range}`),
    icon: isLocked(range) ? Lock : undefined,
  }));

  function selectRange(range) {
    if (isLocked(range)) router.push(HISTORY_SUBSCRIPTION_ROUTE);
    else settings.setState({ range });
  }

  return (
    <SegmentedControl
      label={t("panel.range")}
      options={options}
      value={selectedRange}
      onChange={selectRange}
    />
  );
}
