import { TargetLayer } from "../compass/index.js";
import { CrewLayer } from "../crews/index.js";
import { DrawLayer } from "../draw/index.js";
import { GridLayer } from "../grid/index.js";
import { useHeading } from "../heading/index.js";
import { ItemsLayer } from "../items/index.js";
import { CatalogueLayers } from "../layers/index.js";
import { MeasureLayer } from "../measure/index.js";
import { PdfMapsLayer } from "../pdf-maps/index.js";
import { PhotosLayer } from "../photos/index.js";
import { OwnPositionLayer } from "../position/index.js";
import { RingsLayer } from "../rings/index.js";
import { SearchLayer } from "../search/index.js";
import { TrackLayer } from "../tracks/index.js";
import { IsolatedLayers } from "./IsolatedLayers.js";

/** Every child of the home map. Each layer subscribes to its own data, so a GPS fix re-renders no item. */
export function MapLayers() {
  return (
    <IsolatedLayers>
      <CatalogueLayers />
      <PdfMapsLayer />
      <GridLayer />
      <RingsLayer />
      <ItemsLayer />
      <PhotosLayer />
      <TrackLayer />
      <CrewLayer />
      <OwnPositionWithHeading />
      <TargetLayer />
      <SearchLayer />
      <DrawLayer />
      <MeasureLayer />
    </IsolatedLayers>
  );
}

function OwnPositionWithHeading() {
  const { headingDeg } = useHeading();
  return <OwnPositionLayer headingDeg={headingDeg} />;
}
