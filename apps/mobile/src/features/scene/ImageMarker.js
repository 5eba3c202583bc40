import { memo } from "react";
import { useServices } from "../../runtime/index.js";
import { convertPositionToLatLng } from "../map/index.js";

const CENTRE = { x: 0.5, y: 0.5 };

/**
 * A marker drawn from a prerendered PNG. With `rotationDeg` it turns with the map; without, it
 * stays upright. Other props go to react-native-maps' Marker.
 */
export const ImageMarker = memo(function ImageMarker({
  image,
  lat,
  lon,
  rotationDeg,
  anchor = CENTRE,
  ...markerProps
}) {
  const { mapComponents, platform } = useServices();
  const { Marker } = mapComponents;
  // Android has no `icon`, and on iOS `image` costs a view per marker.
  const imageProps = platform === "ios" ? { icon: image } : { image };

  // A changed zIndex would move the native view, which on iOS loses its icon.
  return (
    <Marker
      key={markerProps.zIndex}
      coordinate={convertPositionToLatLng({ lat, lon })}
      anchor={anchor}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg ?? 0}
      tracksViewChanges={false}
      stopPropagation
      {...imageProps}
      {...markerProps}
    />
  );
});
