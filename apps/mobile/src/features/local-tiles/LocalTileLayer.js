import { useServices } from "../../runtime/index.js";
import { AndroidTileLayer } from "./AndroidTileLayer.js";
import { IosTileLayer } from "./IosTileLayer.js";

/**
 * Draws the extensionless `z/x/y` files under `directoryPath`, enlarged beyond `maxZoom`.
 *
 * @param {object} props
 * @param {number} props.zIndex Negative for a basemap, because tiles drawn as overlays have a zIndex of 0.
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
