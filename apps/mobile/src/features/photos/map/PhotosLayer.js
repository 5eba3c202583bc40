import { lightColors } from "@flankline/core/design";
import {
  getMetresPerPoint,
  measureDistanceM,
} from "@flankline/core/measurement";
import { groupPhotos } from "@flankline/core/photos";
import { buildPillLabel } from "@flankline/core/scene";
import { useMemo } from "react";
import {
  useActivePanel,
  useMapCamera,
  useMapPress,
  useMapView,
  usePanels,
  Z_INDEX,
} from "../../map/index.js";
import { ImageMarker, LabelMarker, MapChildren } from "../../scene/index.js";
import { MARKER_IMAGES } from "../generated/marker-images.js";
import { usePhotoLabel, useSortedPhotos } from "../photo-hooks.js";

/** Each group costs up to two native markers. */
const MAX_GROUP_COUNT = 30;
const CONE_ANCHOR = { x: 0.5, y: 1 };
const MARKER_RADIUS_PT = 15;
const COUNT_OFFSET_PT = 22;
const PHOTO_Z_INDEX = Z_INDEX.item - 10;
const SELECTED_Z_INDEX = Z_INDEX.tool;

const getMarkerId = ([firstPhoto]) => `photo:${firstPhoto.id}`;

/** A new photo lies under the user's position marker, which takes the tap and has no identifier. */
function findPressedGroup(groups, { markerId, position }, zoom) {
  if (markerId) return groups.find((group) => getMarkerId(group) === markerId);

  const radiusM = MARKER_RADIUS_PT * getMetresPerPoint(position.lat, zoom);
  return groups.find(
    ([firstPhoto]) => measureDistanceM(firstPhoto, position) < radiusM,
  );
}

/** An item's photos appear only while it, or one of them, is open. The open photo leads its group. */
function usePhotoGroups({ photoId, itemId, returnItemId }) {
  const photos = useSortedPhotos();
  const { bounds, zoom } = useMapView();
  const openItemId = itemId ?? returnItemId;

  return useMemo(() => {
    const openPhotos = photos.filter(({ id }) => id === photoId);
    const otherPhotos = photos.filter(
      (photo) =>
        photo.id !== photoId && [null, openItemId].includes(photo.itemId),
    );
    return groupPhotos([...openPhotos, ...otherPhotos], {
      bounds,
      zoom,
      maxGroupCount: MAX_GROUP_COUNT,
    });
  }, [photos, photoId, openItemId, bounds, zoom]);
}

/** The current map's photos, each with a cone in the direction that it faces. */
export function PhotosLayer() {
  const { openPanel } = usePanels();
  const camera = useMapCamera();
  const panelParams = useActivePanel()?.params ?? {};
  const groups = usePhotoGroups(panelParams);

  useMapPress((press) => {
    const photos = findPressedGroup(groups, press, camera.getView().zoom);
    if (photos)
      openPanel("photo", {
        photoId: photos[0].id,
        siblingIds: photos.map(({ id }) => id),
      });
    return Boolean(photos);
  });

  return (
    <MapChildren reservedCount={2 * groups.length}>
      {groups.map((photos) => (
        <PhotoMarkers
          key={getMarkerId(photos)}
          photos={photos}
          isSelected={photos[0].id === panelParams.photoId}
        />
      ))}
    </MapChildren>
  );
}

function buildCountLabel(photos) {
  return buildPillLabel({
    key: getMarkerId(photos),
    coordinate: [photos[0].lon, photos[0].lat],
    text: String(photos.length),
    colour: lightColors.colorOnAccent,
    backgroundColour: lightColors.colorAccent,
    haloColour: lightColors.colorPrimary,
    offsetYPt: COUNT_OFFSET_PT,
  });
}

function PhotoMarkers({ photos, isSelected }) {
  const [{ lat, lon, headingDeg }] = photos;
  const label = usePhotoLabel(photos[0]);
  const identifier = getMarkerId(photos);
  const zIndex = isSelected ? SELECTED_Z_INDEX : PHOTO_Z_INDEX;
  const getImage = (imageName) =>
    MARKER_IMAGES[isSelected ? `${imageName}-selected` : imageName];
  const showsOnePhoto = isSelected || photos.length === 1;

  return (
    <>
      {showsOnePhoto && headingDeg !== null && (
        <ImageMarker
          identifier={identifier}
          image={getImage("cone")}
          lat={lat}
          lon={lon}
          rotationDeg={headingDeg}
          anchor={CONE_ANCHOR}
          zIndex={zIndex}
        />
      )}
      <ImageMarker
        identifier={identifier}
        image={getImage("photo")}
        lat={lat}
        lon={lon}
        zIndex={zIndex + 1}
        accessibilityLabel={label}
      />
      {!showsOnePhoto && (
        <LabelMarker
          identifier={identifier}
          label={buildCountLabel(photos)}
          zIndex={zIndex + 2}
        />
      )}
    </>
  );
}
