import { findNearestItemPosition } from "@flankline/core/scene";
import { describeItemSymbol, getItemTitle } from "@flankline/core/symbols";
import { IconTile, ListRow } from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import { SymbolIcon } from "../scene/index.js";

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
  const title = getItemTitle(item);
  const symbolName = describeItemSymbol(item);
  const offset =
    origin && formatOffset(origin, findNearestItemPosition(item, origin));

  return (
    <ListRow
      leading={<ItemIcon item={item} />}
      title={title}
      subtitle={symbolName !== title && symbolName}
      value={offset}
      onPress={onPress}
    />
  );
}
