import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useHidesGoogleTiles } from "../layers/index.js";
import {
  MapCanvas,
  MapControlsContext,
  useActivePanel,
  usePanels,
} from "../map/index.js";
import { CurrentMapFitter } from "../maps/index.js";
import { LocateButton, PositionFollower } from "../position/index.js";
import { usePreferences } from "../preferences/index.js";
import { HomePanel } from "./HomePanel.js";
import { MapLayers } from "./MapLayers.js";
import { PANELS } from "./panels.js";
import { StatusBarShade } from "./StatusBarShade.js";

/** The map, with every feature's layers on it and one panel over it. */
export function HomeScreen() {
  const { units } = usePreferences();
  const mapControls = useMemo(
    () => ({ units, locateButton: <LocateButton /> }),
    [units],
  );

  return (
    <View style={styles.screen}>
      <HomeMap>
        <MapLayers />
      </HomeMap>
      <PositionFollower />
      <CurrentMapFitter />
      <StatusBarShade />
      <MapControlsContext value={mapControls}>
        <ActivePanel />
      </MapControlsContext>
    </View>
  );
}

function HomeMap({ children }) {
  return (
    <MapCanvas hidesGoogleTiles={useHidesGoogleTiles()}>{children}</MapCanvas>
  );
}

function ActivePanel() {
  const panel = useActivePanel();
  const { closePanel } = usePanels();

  // Only the error screen unmounts the map. Trying again must not reopen a panel that failed.
  useEffect(() => closePanel, [closePanel]);

  if (!panel) return <HomePanel />;
  const Panel = PANELS[panel.name];
  return <Panel key={panel.key} {...panel.params} />;
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
