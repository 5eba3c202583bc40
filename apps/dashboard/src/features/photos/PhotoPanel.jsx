import { formatBearing, formatDateTime } from "@flankline/core/units";
import { LocateOff } from "lucide-react";
import { StatusLine, Text } from "../../ui/index.js";
import { MapPanel, useRevealBounds, ValueRows } from "../map/index.js";
import { useServerNow } from "../map-data/index.js";
import { PhotoCarousel } from "./PhotoCarousel.jsx";
import { useStrings } from "./strings.js";

/** A photo with its note, direction and position. */
export function PhotoPanel({ photo, onClose }) {
  const t = useStrings();
  const now = useServerNow();
  useRevealBounds([photo.lon, photo.lat, photo.lon, photo.lat]);

  const subtitle = `${photo.authorName ?? t("unknownAuthor")} · ${formatDateTime(photo.takenAt, now)}`;
  const rows =
    photo.headingDeg === null
      ? []
      : [
          {
            label: t("direction"),
            value: t("trueBearing", {
              bearing: formatBearing(photo.headingDeg),
            }),
          },
        ];

  return (
    <MapPanel
      title={t("untitled")}
      subtitle={subtitle}
      media={<PhotoCarousel photos={[photo]} />}
      onClose={onClose}
    >
      {photo.note && <Text>{photo.note}</Text>}
      {photo.isApproximate && (
        <StatusLine icon={LocateOff} tone="warning">
          {t("approximate")}
        </StatusLine>
      )}
      <ValueRows rows={rows} position={photo} />
    </MapPanel>
  );
}
