import { lightColors } from "@flankline/core/design";
import { containsPosition } from "@flankline/core/measurement";
import { SELECTION_MARKER_ID } from "@flankline/core/symbols";
import { useMemo } from "react";
import { SceneLayer, useMapView, Z_INDEX } from "../map/index.js";
import { useMapPhotos } from "../map-data/index.js";

const MIN_ZOOM = 12;
const MAX_PHOTO_COUNT = 300;
const { colorPrimary, colorSurface } = lightColors;

const CAMERA_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">
  <rect x="1" y="1" width="22" height="22" rx="7" fill="${colorPrimary}" stroke="${colorSurface}" stroke-width="1.5"/>
  <path d="M6 9.5h2.5l1.2-2h4.6l1.2 2H18v7H6z" fill="${colorSurface}" stroke="${colorSurface}" stroke-linejoin="round"/>
  <circle cx="12" cy="12.6" r="2.3" fill="${colorPrimary}"/>
</svg>`;

const CONE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="72" height="72" viewBox="0 0 72 72">
  <path d="M36 36 20 6a34 34 0 0 1 32 0z" fill="${colorPrimary}" fill-opacity=".3" stroke="${colorSurface}" stroke-opacity=".7"/>
</svg>`;

function buildPhotoMarkers({ id: photoId, lat, lon, headingDeg }, isSelected) {
  const marker = { photoId, coordinate: [lon, lat] };

  return [
    headingDeg !== null && {
      ...marker,
      svg: CONE_SVG,
      sizePt: 72,
      rotationDeg: headingDeg,
      isDecoration: true,
    },
    isSelected && { ...marker, markerId: SELECTION_MARKER_ID, sizePt: 44 },
    { ...marker, svg: CAMERA_SVG, sizePt: 24 },
  ].filter(Boolean);
}

/** The newest photos in view, each with a cone in the direction that the lens faced. */
export function PhotoLayer({ selectedId, onSelect }) {
  const photos = useMapPhotos();
  const { bounds, zoom } = useMapView();

  const scene = useMemo(() => {
    const visiblePhotos = photos
      .filter((photo) => containsPosition(bounds, photo))
      .filter(
        (photo, index) =>
          photo.id === selectedId ||
          (zoom >= MIN_ZOOM && index < MAX_PHOTO_COUNT),
      );
    return {
      markers: visiblePhotos.flatMap((photo) =>
        buildPhotoMarkers(photo, photo.id === selectedId),
      ),
    };
  }, [photos, bounds, zoom, selectedId]);

  return (
    <SceneLayer
      scene={scene}
      zIndex={Z_INDEX.photos}
      onSelect={({ photoId }) => onSelect(photoId)}
    />
  );
}
