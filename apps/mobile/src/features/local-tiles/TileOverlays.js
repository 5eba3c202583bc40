import { useServices } from "../../runtime/index.js";
import { getTileBounds } from "./enlarged-tiles.js";

/** Draws the tile at each "z/x/y" address as a ground overlay, which scales to any zoom. Its zIndex is 0. */
export function TileOverlays({ directoryUri, addresses }) {
  const { Overlay } = useServices().mapComponents;

  return addresses.map((address) => {
    const [west, south, east, north] = getTileBounds(address);
    return (
      <Overlay
        key={address}
        image={{ uri: `${directoryUri}/${address}` }}
        bounds={[
          [north, east],
          [south, west],
        ]}
      />
    );
  });
}
