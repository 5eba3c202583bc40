import { useState } from "react";
import { TrackTimeline, useReplay } from "../history/index.js";
import { CatalogueLayers, LayersPanel } from "../layers/index.js";
import { ItemsLayer, MapView, useSelection } from "../map/index.js";
import { useMapItems } from "../map-data/index.js";
import { MeasurePanel } from "../measure/index.js";
import { PhotoLayer } from "../photos/index.js";
import { SearchResult } from "../search/index.js";
import { CrewLayers } from "./CrewLayers.jsx";
import { SelectionPanel } from "./SelectionPanel.jsx";
import styles from "./Viewer.module.css";
import { ViewerToolbar } from "./ViewerToolbar.jsx";

/** The live map with its tools, above the track timeline. */
export function ViewerMap() {
  const items = useMapItems();
  const replay = useReplay();
  const { selection, select, clearSelection } = useSelection();
  const [tool, setTool] = useState(null);
  const [search, setSearch] = useState({ count: 0, result: null });
  const selectedUserId = selection?.kind === "crew" ? selection.id : null;
  const closeTool = () => setTool(null);

  function showSearchResult(result) {
    setSearch({ count: search.count + 1, result });
    setTool(result && "search");
    // In a narrow window, a panel on each side would cover the pin.
    if (result) clearSelection();
  }

  return (
    <div className={styles.mapAndTimeline}>
      <MapView>
        <ViewerToolbar
          tool={tool}
          onToolChange={setTool}
          onSearchResult={showSearchResult}
        />
        {tool === "search" && (
          <SearchResult
            key={search.count}
            result={search.result}
            onClose={closeTool}
          />
        )}
        {tool === "measure" && <MeasurePanel onClose={closeTool} />}
        {tool === "layers" && <LayersPanel onClose={closeTool} />}
        <CatalogueLayers />
        <ItemsLayer
          items={items}
          selectedItemId={selection?.id}
          onSelect={(id) => select("item", id)}
        />
        <PhotoLayer
          selectedId={selection?.id}
          onSelect={(id) => select("photo", id)}
        />
        <CrewLayers replay={replay} selectedUserId={selectedUserId} />
        <SelectionPanel />
      </MapView>
      <TrackTimeline
        replay={replay}
        selectedUserId={selectedUserId}
        onSelectCrew={(id) => select("crew", id)}
      />
    </div>
  );
}
