import { IconTile, ListRow } from "../../../ui/index.js";
import { SymbolIcon } from "../../scene/index.js";

/** A map item or PDF sheet whose name matches the search text. */
export function NameMatchRow({ entry }) {
  return (
    <ListRow
      leading={
        <IconTile icon={entry.icon}>
          {entry.item && <SymbolIcon item={entry.item} />}
        </IconTile>
      }
      title={entry.name}
      subtitle={entry.description}
      chevron
      onPress={entry.onPress}
    />
  );
}
