import { useRouter } from "expo-router";
import Route from "lucide-react-native/icons/route";
import {
  useInstance,
  useInstanceState,
  useIsOnline,
} from "../../runtime/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { usePlan } from "../session/index.js";
import { useStrings } from "./strings.js";
import {
  HISTORY_SUBSCRIPTION_ROUTE,
  TrackRangeControl,
} from "./TrackRangeControl.js";
import { getTrackSettings } from "./use-crew-tracks.js";

/** Returns the Layers rows for crew tracks; none on a private map. */
export function useCrewLayerRows() {
  const t = useStrings();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { isPro } = usePlan();
  const settings = useInstance(getTrackSettings);
  const { showsAllTracks } = useInstanceState(getTrackSettings);
  if (useCurrentMap().kind === "private") return [];

  const tracksRow = {
    id: "crew-tracks",
    icon: Route,
    title: t("layers.tracks"),
    subtitle: t(isOnline ? "layers.tracksHint" : "panel.unavailableOffline"),
    lockReason: isOnline || showsAllTracks ? undefined : "offline",
    isOn: showsAllTracks,
    onToggle: (isOn) => settings.setState({ showsAllTracks: isOn }),
    controls: <TrackRangeControl />,
  };
  const olderTracksRow = {
    id: "older-crew-tracks",
    icon: Route,
    title: t("layers.older"),
    subtitle: t("layers.olderHint"),
    lockReason: "subscription",
    onPress: () => router.push(HISTORY_SUBSCRIPTION_ROUTE),
  };
  return isPro ? [tracksRow] : [tracksRow, olderTracksRow];
}
