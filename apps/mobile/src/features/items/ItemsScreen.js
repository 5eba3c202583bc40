import Droplet from "lucide-react-native/icons/droplet";
import Flame from "lucide-react-native/icons/flame";
import MapPin from "lucide-react-native/icons/map-pin";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Spline from "lucide-react-native/icons/spline";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Button, EmptyState, Screen, SkeletonRows } from "../../ui/index.js";
import {
  useCurrentMap,
  useIsMapLoaded,
  useMapItems,
} from "../map-data/index.js";
import { usePanels } from "../map/index.js";
import { ItemBrowser } from "./ItemBrowser.js";
import { useStrings } from "./strings.js";

/** Every item of the current map. */
export function ItemsScreen() {
  const t = useStrings();
  const map = useCurrentMap();
  const items = useMapItems();
  const isLoaded = useIsMapLoaded();
  const { openPanel } = usePanels();

  if (!isLoaded)
    return (
      <Screen title={t("list.title")}>
        <SkeletonRows />
      </Screen>
    );

  if (items.length === 0) {
    return (
      <Screen
        title={t("list.title")}
        footer={
          map.canEdit && (
            <Button
              icon={PencilLine}
              label={t("list.draw")}
              onPress={() => openPanel("draw")}
            />
          )
        }
      >
        <EmptyState
          icon={MapPin}
          satelliteIcons={[Flame, Spline, Droplet, TriangleAlert]}
          title={t("list.emptyTitle")}
          message={t("list.emptyMessage")}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t("list.title")} surface scroll={false}>
      <ItemBrowser
        items={items}
        onSelect={({ id }) => openPanel("item", { itemId: id })}
      />
    </Screen>
  );
}
