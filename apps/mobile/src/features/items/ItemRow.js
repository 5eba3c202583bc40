import { findNearestItemPosition } from "@flankline/core/scene";
import { describeItemSymbol } from "@flankline/core/symbols";
import { useWindowDimensions } from "react-native";
import { IconTile, ListRow } from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import { SymbolIcon } from "../scene/index.js";
import { getItemTitle } from "./item-search.js";

/** Above this, a distance beside the name would leave the name a few letters a line. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** An item's symbol on a muted square. */
export function ItemIcon({ item, size = 44 }) {
  return (
    <IconTile size={size}>
      <SymbolIcon item={item} size={size - 8} />
    </IconTile>
  );
}

/** An item in a list, with its distance and direction from `origin` if that is given. */
export function ItemRow({ item, origin, onPress }) {
  const { formatOffset } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const title = getItemTitle(item);
  const symbolName = describeItemSymbol(item);
  const offset =
    origin && formatOffset(origin, findNearestItemPosition(item, origin));
  const isStacked = offset && fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const subtitle = [isStacked && offset, symbolName !== title && symbolName]
    .filter(Boolean)
    .join(" · ");

  return (
    <ListRow
      leading={<ItemIcon item={item} />}
      title={title}
      subtitle={subtitle || undefined}
      value={isStacked ? undefined : offset}
      onPress={onPress}
    />
  );
}
