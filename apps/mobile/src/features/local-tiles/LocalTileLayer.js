import { useServices } from "../../runtime/index.js";
import { IosTileLayer } from "./IosTileLayer.js";

/**
 * Draws the extensionless `z/x/y` files under `directoryPath`, enlarged beyond `maxZoom`.
 *
 * @param {object} props
 * @param {number} props.zIndex Negative for a basemap, because iOS enlarges tiles at a zIndex of 0.
 * @param {number} [props.opacity] Android only.
 */
export function LocalTileLayer({ directoryPath, ...props }) {
  const { fileSystem, platform } = useServices();
  const PlatformLayer = platform === "ios" ? IosTileLayer : AndroidTileLayer;

  // iOS ignores a changed `urlTemplate`, and Android a changed `maximumNativeZ`.
  return (
    <PlatformLayer
      key={`${directoryPath}@${props.maxZoom}`}
      directoryUri={fileSystem.getUri(directoryPath)}
      {...props}
    />
  );
}

// `minimumZ` is not set: with `maximumNativeZ`, Android dereferences a null URL below it.
function AndroidTileLayer({
  directoryUri,
  maxZoom,
  tileSizePx,
  zIndex,
  opacity = 1,
}) {
  const { UrlTile } = useServices().mapComponents;
  return (
    <UrlTile
      urlTemplate={`${directoryUri}/{z}/{x}/{y}`}
      tileSize={tileSizePx}
      maximumNativeZ={maxZoom}
      zIndex={zIndex}
      opacity={opacity}
    />
  );
}
