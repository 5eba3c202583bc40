import { describeAge, getTileLayerId } from "@flankline/core/layers";
import { intersectsBounds } from "@flankline/core/measurement";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import { createStore } from "zustand/vanilla";
import { useShallow } from "zustand/react/shallow";
import {
  defineInstance,
  useInstance,
  useInstanceState,
} from "../../runtime/index.js";
import { useFeedContext, useIsServerOffline } from "../feeds/index.js";
import { useMapView } from "../map/index.js";
import { describePack } from "./pack-hooks.js";
import { getPackStore } from "./pack-instances.js";
import { useStrings } from "./strings.js";

const MAX_SHOWN_PACK_COUNT = 4;

/** Whether packs are drawn with and without a connection. A change lasts until the app restarts. */
const getVisibilityStore = defineInstance(() =>
  createStore(() => ({ online: false, offline: true })),
);

function usePackVisibility() {
  const store = useInstance(getVisibilityStore);
  const connection = useIsServerOffline() ? "offline" : "online";
  const isShown = useInstanceState(
    getVisibilityStore,
    (state) => state[connection],
  );
  return [isShown, (value) => store.setState({ [connection]: value })];
}

/** Returns the packs that have tiles in the view, least detailed first. */
export function usePacksInView() {
  const { bounds } = useMapView();
  return useInstanceState(
    getPackStore,
    useShallow(({ packs }) =>
      packs
        .filter(
          (pack) => pack.sizeBytes > 0 && intersectsBounds(pack.bounds, bounds),
        )
        .sort(
          (first, second) =>
            first.sources[0].maxZoom - second.sources[0].maxZoom,
        )
        .slice(-MAX_SHOWN_PACK_COUNT),
    ),
  );
}

/** Returns the packs to draw: those in the view, by default only while offline. */
export function useShownPacks() {
  const packs = usePacksInView();
  const [isShown] = usePackVisibility();
  return isShown ? packs : [];
}

/** Returns when each source in the view was downloaded, by layer id. */
export function usePackSavedTimes() {
  const entries = usePacksInView().flatMap((pack) =>
    pack.sources.map((source) => [getTileLayerId(source), pack.downloadedAt]),
  );
  return Object.fromEntries(entries.filter(([, downloadedAt]) => downloadedAt));
}

/** Returns the Layers row that shows or hides the downloaded basemap, if the view has one. */
export function usePackLayerRows() {
  const t = useStrings();
  const feedContext = useFeedContext();
  const [isShown, setIsShown] = usePackVisibility();
  const pack = usePacksInView().at(-1);
  if (!pack) return [];

  const subtitle =
    pack.state === "ready"
      ? t("downloaded", { age: describeAge(pack.downloadedAt, feedContext) })
      : describePack(pack, t).label;
  return [
    {
      id: "offline-pack",
      icon: HardDriveDownload,
      title: t("layerRow.title"),
      subtitle,
      isOn: isShown,
      onToggle: setIsShown,
    },
  ];
}
