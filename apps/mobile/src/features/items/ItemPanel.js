import { getItemCentre } from "@flankline/core/scene";
import {
  describeItemSymbol,
  getItemSymbol,
  getItemTitle,
  SYMBOL_SET_NAMES,
} from "@flankline/core/symbols";
import { formatDateTime } from "@flankline/core/units";
import Copy from "lucide-react-native/icons/copy";
import { useEffect, useMemo } from "react";
import { View } from "react-native";
import { useServices } from "../../runtime/index.js";
import { Divider, Text, useSnackbar, ValueRow } from "../../ui/index.js";
import {
  useCurrentMap,
  useIsMapLoaded,
  useMapItem,
} from "../map-data/index.js";
import { MapSheet, usePanels } from "../map/index.js";
import { ReadOnlyBanner } from "../maps/index.js";
import { useFormatters } from "../preferences/index.js";
import { ItemActions } from "./ItemActions.js";
import { ItemIcon } from "./ItemRow.js";
import { ItemStats } from "./ItemStats.js";
import { useStrings } from "./strings.js";
import { useItemCamera } from "./use-item-camera.js";

/** The detail of an item of the current map, with `photoStrip` under its notes. It closes if the item is deleted. */
export function ItemPanel({ itemId, ...detailProps }) {
  const item = useMapItem(itemId);
  const isMissing = useIsMapLoaded() && !item;
  const { closePanel } = usePanels();

  useEffect(() => {
    if (isMissing) closePanel();
  }, [isMissing, closePanel]);

  return item && <ItemDetail item={item} {...detailProps} />;
}

/** The same drawing means different things in different sets, so the set is always named. */
function useItemSubtitle(item) {
  const t = useStrings();
  const { clock } = useServices();
  const time = formatDateTime(item.updatedAt, clock.now());
  const timeKey = item.updatedAt > item.createdAt ? "edited" : "added";
  const symbolName = describeItemSymbol(item);
  const details = [
    SYMBOL_SET_NAMES[getItemSymbol(item)?.set],
    item.authorName,
    t(timeKey, { time }),
  ]
    .filter(Boolean)
    .join(" · ");

  return symbolName === getItemTitle(item)
    ? details
    : `${symbolName}\n${details}`;
}

function ItemDetail({ item, pressPosition, photoStrip }) {
  const { canEdit } = useCurrentMap();
  const subtitle = useItemSubtitle(item);
  const centre = useMemo(() => getItemCentre(item), [item]);
  useItemCamera(item, pressPosition);

  return (
    <MapSheet
      title={getItemTitle(item)}
      subtitle={subtitle}
      leading={<ItemIcon item={item} size={48} />}
      footer={<ItemActions item={item} centre={centre} canEdit={canEdit} />}
    >
      <ItemStats item={item} />
      <PositionRow item={item} centre={centre} />
      {item.notes !== "" && <Text selectable>{item.notes}</Text>}
      {photoStrip}
      <ReadOnlyBanner />
    </MapSheet>
  );
}

function PositionRow({ item, centre }) {
  const t = useStrings();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const position = useFormatters().formatPosition(centre);
  const label = t(
    item.type === "point" || item.type === "label" ? "position" : "centre",
  );

  async function copyPosition() {
    await clipboard.setText(position);
    showSnackbar({ message: t("copied") });
  }

  return (
    <View>
      <Divider />
      <ValueRow
        label={label}
        value={position}
        icon={Copy}
        aria-label={t("copyPosition", { label, position })}
        onPress={copyPosition}
      />
      <Divider />
    </View>
  );
}
