import { CrewTrackPanel, useCrewLayerRows } from "../crews/index.js";
import { DrawPanel } from "../draw/index.js";
import { useGridLayerRows } from "../grid/index.js";
import { HotspotPanel, IncidentPanel } from "../incidents/index.js";
import { ItemChooserPanel, ItemPanel } from "../items/index.js";
import { LayersPanel, LegendPanel } from "../layers/index.js";
import { MeasurePanel } from "../measure/index.js";
import { OfflineAreaPanel } from "../offline-packs/index.js";
import { PdfSheetPanel, usePdfMapLayerRows } from "../pdf-maps/index.js";
import { PhotoPanel, PhotoPositionPanel, PhotoStrip } from "../photos/index.js";
import { RingsPanel, useRingsLayerRows } from "../rings/index.js";
import { PositionPanel, SearchPanel } from "../search/index.js";
import { CamerasPanel } from "../traffic-cameras/index.js";
import { ForecastPanel } from "../weather/index.js";
import { useNameEntries } from "./use-name-entries.js";

function AllLayersPanel() {
  const rows = [
    ...usePdfMapLayerRows(),
    ...useGridLayerRows(),
    ...useRingsLayerRows(),
    ...useCrewLayerRows(),
  ];
  return <LayersPanel extraRows={rows} />;
}

function SearchPanelWithNames(props) {
  return <SearchPanel {...props} nameEntries={useNameEntries()} />;
}

function ItemPanelWithPhotos(props) {
  return (
    <ItemPanel {...props} photoStrip={<PhotoStrip itemId={props.itemId} />} />
  );
}

/** The component of each panel name that `openPanel` accepts. It receives the parameters as props. */
export const PANELS = {
  cameras: CamerasPanel,
  crewTrack: CrewTrackPanel,
  draw: DrawPanel,
  forecast: ForecastPanel,
  hotspot: HotspotPanel,
  incident: IncidentPanel,
  item: ItemPanelWithPhotos,
  itemChooser: ItemChooserPanel,
  layers: AllLayersPanel,
  legend: LegendPanel,
  measure: MeasurePanel,
  offlineArea: OfflineAreaPanel,
  pdfSheet: PdfSheetPanel,
  photo: PhotoPanel,
  photoPosition: PhotoPositionPanel,
  position: PositionPanel,
  rings: RingsPanel,
  search: SearchPanelWithNames,
};
