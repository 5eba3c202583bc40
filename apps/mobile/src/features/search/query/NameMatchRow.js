import { findNearestItemPosition } from "@flankline/core/scene";
import { IconTile, ListRow } from "../../../ui/index.js";
import { useFormatters } from "../../preferences/index.js";
import { SymbolIcon } from "../../scene/index.js";
import { useStrings } from "../strings.js";

/** A map item or PDF sheet whose name matches the search text. An item's offset from `origin` tells it from others of that name. */
export function NameMatchRow({ entry, origin }) {
  const t = useStrings();
  const { formatOffset } = useFormatters();
  const offset =
    entry.item &&
    t(`offset.${origin.source}`, {
      offset: formatOffset(origin, findNearestItemPosition(entry.item, origin)),
    });

  return (
    <ListRow
      leading={
        <IconTile icon={entry.icon}>
          {entry.item && <SymbolIcon item={entry.item} />}
        </IconTile>
      }
      title={entry.name}
      subtitle={[entry.description, offset].filter(Boolean).join(" · ")}
      chevron
      onPress={entry.onPress}
    />
  );
}
