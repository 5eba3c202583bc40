import { useIsFocused } from "expo-router";
import { CrewLayer } from "../crews/index.js";
import { GridLayer } from "../grid/index.js";
import { useHeading } from "../heading/index.js";
import { PdfMapsLayer } from "../pdf-maps/index.js";
import { OwnPositionLayer } from "../position/index.js";
import { TrackLayer } from "../tracks/index.js";

/** Every child of the home map. Each layer subscribes to its own data, so a GPS fix re-renders no item. */
export function MapLayers() {
  return (
    <>
      <PdfMapsLayer />
      <GridLayer />
      <TrackLayer />
      <CrewLayer />
      <OwnPositionWithHeading />
    </>
  );
}

function OwnPositionWithHeading() {
  const { headingDeg } = useHeading({ isEnabled: useIsFocused() });
  return <OwnPositionLayer headingDeg={headingDeg} />;
}
