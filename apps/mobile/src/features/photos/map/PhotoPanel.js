import { formatDateTime } from "@flankline/core/units";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../../runtime/index.js";
import { Banner, ListGroup, Text, ValueRow } from "../../../ui/index.js";
import { NavigationButtons } from "../../directions/index.js";
import { useNorthReference } from "../../heading/index.js";
import { MapSheet, usePanels } from "../../map/index.js";
import { useMapPhotos } from "../../map-data/index.js";
import { useFormatters } from "../../preferences/index.js";
import { usePhotoLabel, usePhotoTarget } from "../photo-hooks.js";
import { useStrings } from "../strings.js";
import { PhotoActions } from "./PhotoActions.js";
import { PhotoPreview } from "./PhotoPreview.js";
import { useCentredMap } from "./use-centred-map.js";

/**
 * The detail of a photo of the current map. It closes if the photo is deleted.
 *
 * @param {object} props
 * @param {string[]} [props.siblingIds] The photos to step through, `photoId` included.
 * @param {string} [props.returnItemId] The item whose detail reopens on close.
 */
export function PhotoPanel({ photoId, siblingIds = [photoId], returnItemId }) {
  const { openPanel, closePanel } = usePanels();
  const photosById = new Map(useMapPhotos().map((photo) => [photo.id, photo]));
  const photoIds = siblingIds.filter((id) => photosById.has(id));
  const index = photoIds.indexOf(photoId);
  const isMissing = index < 0;

  const handleClose = () =>
    returnItemId ? openPanel("item", { itemId: returnItemId }) : closePanel();
  const handleMissing = useEffectEvent(handleClose);
  useEffect(() => {
    if (isMissing) handleMissing();
  }, [isMissing]);

  function handleStep(offset) {
    openPanel("photo", {
      photoId: photoIds.at((index + offset) % photoIds.length),
      siblingIds,
      returnItemId,
    });
  }

  if (isMissing) return null;
  return (
    <PhotoSheet
      photo={photosById.get(photoId)}
      number={index + 1}
      total={photoIds.length}
      onStep={handleStep}
      onClose={handleClose}
    />
  );
}

function usePhotoSubtitle(photo) {
  const t = useStrings();
  const { clock } = useServices();
  const { describeBearing } = useNorthReference();
  const direction =
    photo.headingDeg !== null &&
    t("facing", { bearing: describeBearing(photo.headingDeg, photo) });

  return [
    direction,
    photo.authorName,
    formatDateTime(photo.takenAt, clock.now()),
  ]
    .filter(Boolean)
    .join(" · ");
}

function PhotoSheet({ photo, number, total, onStep, onClose }) {
  const t = useStrings();
  const { openPanel } = usePanels();
  const { formatPosition } = useFormatters();
  const { map, itemId, name: itemName } = usePhotoTarget(photo.itemId);
  const label = usePhotoLabel(photo);
  const subtitle = usePhotoSubtitle(photo);
  useCentredMap(photo);

  const footer = (
    <>
      {map.canEdit && <PhotoActions photo={photo} />}
      <NavigationButtons
        target={{ lat: photo.lat, lon: photo.lon, name: label }}
      />
    </>
  );

  return (
    <MapSheet
      title={total > 1 ? t("detail.counter", { number, total }) : t("photo")}
      subtitle={subtitle}
      maxHeightFraction={0.74}
      footer={footer}
      onClose={onClose}
    >
      <PhotoPreview photo={photo} onStep={total > 1 ? onStep : undefined} />
      {photo.note !== "" && <Text selectable>{photo.note}</Text>}
      <ListGroup plain>
        <ValueRow label={t("detail.position")} value={formatPosition(photo)} />
        {itemId && (
          <ValueRow
            label={t("detail.item")}
            value={itemName}
            icon={ChevronRight}
            onPress={() => openPanel("item", { itemId })}
          />
        )}
      </ListGroup>
      {!map.canEdit && (
        <Banner tone="neutral" icon={Lock} title={t("readOnly.title")} />
      )}
    </MapSheet>
  );
}
