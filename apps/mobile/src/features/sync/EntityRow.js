import Camera from "lucide-react-native/icons/camera";
import Route from "lucide-react-native/icons/route";
import { IconTile, ListRow } from "../../ui/index.js";
import { SymbolIcon } from "../scene/index.js";
import { describeEntity } from "./edit-descriptions.js";

/** Beyond this many rows, a section of the Sync screen gives a count. */
export const MAX_ROW_COUNT = 30;

const ENTITY_ICONS = { photo: Camera, trackChunk: Route };

/** A `ListRow` for the entity of a pending edit or a notice. */
export function EntityRow({ subject, ...rowProps }) {
  const leading = (
    <IconTile icon={ENTITY_ICONS[subject.entity]}>
      <SymbolIcon item={subject.fields} />
    </IconTile>
  );

  return (
    <ListRow title={describeEntity(subject)} leading={leading} {...rowProps} />
  );
}
