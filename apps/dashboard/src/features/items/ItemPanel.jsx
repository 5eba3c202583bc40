import { getItemBounds, getItemCentre } from "@flankline/core/scene";
import { describeItemSymbol, getItemTitle } from "@flankline/core/symbols";
import { formatDateTime } from "@flankline/core/units";
import { Pencil, ScanSearch } from "lucide-react";
import { Banner, Button, IconButton, Text } from "../../ui/index.js";
import {
  ItemIcon,
  MapPanel,
  useMapCamera,
  useRevealBounds,
  ValueRows,
} from "../map/index.js";
import { useCanEdit, useMapPhotos, useServerNow } from "../map-data/index.js";
import { PhotoCarousel } from "../photos/index.js";
import { useFormatters } from "../preferences/index.js";
import { useUser } from "../session/index.js";
import { findReplacedNote, listItemMeasurements } from "./item-text.js";
import styles from "./ItemPanel.module.css";
import { QuotedValue } from "./QuotedValue.jsx";
import { useStrings } from "./strings.js";

/** An item's photos, notes, measurements and position. `children` are further actions. */
export function ItemPanel({ item, onEdit, onClose, children }) {
  const t = useStrings();
  const camera = useMapCamera();
  const canEdit = useCanEdit();
  const formatters = useFormatters();
  const now = useServerNow();
  const photos = useMapPhotos().filter((photo) => photo.itemId === item.id);
  const replacedNote = findReplacedNote(item, useUser().id);
  useRevealBounds(getItemBounds(item));

  const title = getItemTitle(item);
  const symbolName = describeItemSymbol(item);
  const summaryParts = [
    item.authorName ?? t("unknownAuthor"),
    formatDateTime(item.updatedAt, now),
  ];
  if (photos.length > 0)
    summaryParts.push(t("photos", { count: photos.length }));

  const rows = listItemMeasurements(item, formatters).map(({ key, value }) => ({
    label: t(`measurements.${key}`),
    value,
  }));
  if (symbolName.toLowerCase() !== title.toLowerCase())
    rows.unshift({ label: t("symbol"), value: symbolName });

  return (
    <MapPanel
      title={title}
      subtitle={summaryParts.join(" · ")}
      leading={<ItemIcon item={item} size={36} />}
      media={photos.length > 0 && <PhotoCarousel photos={photos} />}
      onClose={onClose}
    >
      {item.notes && <Text className={styles.notes}>{item.notes}</Text>}
      <ValueRows
        rows={rows}
        position={getItemCentre(item)}
        isCentre={!["point", "label"].includes(item.type)}
      />
      {replacedNote && (
        <Banner title={t("replacedNote.title")}>
          <QuotedValue label={t("replacedNote.label")}>
            {replacedNote}
          </QuotedValue>
        </Banner>
      )}
      <div className={styles.actions}>
        {canEdit && (
          <Button variant="secondary" icon={Pencil} onClick={onEdit}>
            {t("edit.open")}
          </Button>
        )}
        {children}
        <IconButton
          variant="secondary"
          icon={ScanSearch}
          label={t("zoomTo")}
          onClick={() =>
            camera.fitBounds(getItemBounds(item), { avoidsRightPanel: true })
          }
        />
      </div>
    </MapPanel>
  );
}
