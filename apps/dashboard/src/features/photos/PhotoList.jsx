import { matchesFilter } from "@flankline/core/text-search";
import { formatDateTime } from "@flankline/core/units";
import { Camera } from "lucide-react";
import { EmptyState, ListRow, VirtualList } from "../../ui/index.js";
import { useMapPhotos, useServerNow } from "../map-data/index.js";
import { PhotoImage } from "./PhotoImage.jsx";
import { useStrings } from "./strings.js";

/** The map's photos, newest first. */
export function PhotoList({ filterText, selectedId, onSelect }) {
  const t = useStrings();
  const photos = useMapPhotos();
  const now = useServerNow();
  if (photos.length === 0)
    return (
      <EmptyState icon={Camera} title={t("empty.title")}>
        {t("empty.message")}
      </EmptyState>
    );

  return (
    <VirtualList
      label={t("list")}
      rows={photos.filter((photo) =>
        matchesFilter(filterText, [photo.note, photo.authorName]),
      )}
      getKey={(photo) => photo.id}
      selectedKey={selectedId}
      renderRow={(photo, rowProps) => (
        <ListRow
          as="button"
          isTruncated
          {...rowProps}
          leading={<PhotoImage photo={photo} isThumbnail />}
          title={photo.note || t("untitled")}
          subtitle={`${photo.authorName ?? t("unknownAuthor")} · ${formatDateTime(photo.takenAt, now)}`}
          onClick={() => onSelect(photo.id)}
        />
      )}
    />
  );
}
