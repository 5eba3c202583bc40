import { CrewLayer } from "../crews/index.js";
import { PdfMapsLayer } from "../pdf-maps/index.js";
import { OwnPositionLayer } from "../position/index.js";

/** Every child of the home map. Each layer subscribes to its own data, so a GPS fix re-renders no item. */
export function MapLayers() {
  return (
    <>
      <PdfMapsLayer />
      <CrewLayer />
      <OwnPositionLayer />
    </>
  );
}
