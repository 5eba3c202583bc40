import { spacing } from "@flankline/core/design";
import {
  filterLayerRows,
  getLayerChoice,
  setLayerEnabled,
} from "@flankline/core/layers";
import { useRouter } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Cctv from "lucide-react-native/icons/cctv";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import Flame from "lucide-react-native/icons/flame";
import Layers2 from "lucide-react-native/icons/layers-2";
import ListFilter from "lucide-react-native/icons/list-filter";
import Satellite from "lucide-react-native/icons/satellite";
import SearchX from "lucide-react-native/icons/search-x";
import Shield from "lucide-react-native/icons/shield";
import Wind from "lucide-react-native/icons/wind";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { useInstance, useIsOnline } from "../../runtime/index.js";
import {
  Banner,
  Button,
  FilterChip,
  ListGroup,
  ListRow,
  Section,
  SegmentedControl,
  StatusLine,
  TextField,
} from "../../ui/index.js";
import {
  getLayerSettingsStore,
  useFeedContext,
  useIsServerOffline,
  useLayerSettings,
} from "../feeds/index.js";
import { MapSheet, useMapView, usePanels } from "../map/index.js";
import { usePackLayerRows } from "../offline-packs/index.js";
import { BasemapPicker, useBasemapOptions } from "./BasemapPicker.js";
import { LayerRow } from "./LayerRow.js";
import { useStrings } from "./strings.js";
import { useLayerRows } from "./use-layer-rows.js";

const FILTER_DELAY_MS = 150;
const KIND_ICONS = {
  incidents: Flame,
  hotspots: Satellite,
  weather: Wind,
  cameras: Cctv,
  overlay: Layers2,
  agency: Shield,
};

function useCatalogueRows() {
  const { t } = useFeedContext();
  const store = useInstance(getLayerSettingsStore);
  const settings = useLayerSettings();

  return useLayerRows().map((row) => {
    const choice = getLayerChoice(row.kind, t);
    return {
      ...row,
      icon: KIND_ICONS[row.kind],
      onToggle: (isOn) =>
        store.setState((state) => setLayerEnabled(state, row.id, isOn)),
      controls: choice && (
        <SegmentedControl
          label={choice.label}
          options={choice.options}
          value={settings[choice.settingName]}
          onChange={(value) => store.setState({ [choice.settingName]: value })}
        />
      ),
    };
  });
}

/**
 * The basemap and every layer.
 *
 * @param {object} props
 * @param {object[]} [props.extraRows] Other features' layers, each `{ id, icon, title, subtitle, isOn,
 *   onToggle }` and optionally `bounds`, `controls`, `lockReason` and a locked row's `onPress`.
 */
export function LayersPanel({ extraRows = [] }) {
  const { t } = useFeedContext();
  const store = useInstance(getLayerSettingsStore);
  const { isRelevantOnly } = useLayerSettings();
  const { bounds } = useMapView();
  const isOffline = useIsServerOffline();
  const [filterText, setFilterText] = useState("");
  const [text] = useDebounce(filterText, FILTER_DELAY_MS);

  const filter = { text, isRelevantOnly, bounds };
  const basemapOptions = filterLayerRows(useBasemapOptions(), filter);
  const rows = [...usePackLayerRows(), ...useCatalogueRows(), ...extraRows];
  const shownRows = filterLayerRows(rows, filter);

  function showAllLayers() {
    setFilterText("");
    store.setState({ isRelevantOnly: false });
  }

  return (
    <MapSheet
      fullHeight
      title={t("title")}
      subtitle={isOffline && <ConnectionStatus />}
    >
      <View style={styles.filters}>
        <TextField
          filled
          icon={ListFilter}
          placeholder={t("filter")}
          value={filterText}
          onChangeText={setFilterText}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.filterField}
        />
        <FilterChip
          label={t("relevantHere")}
          selected={isRelevantOnly}
          onPress={() => store.setState({ isRelevantOnly: !isRelevantOnly })}
        />
      </View>
      {basemapOptions.length > 0 && <BasemapPicker options={basemapOptions} />}
      <Section
        title={t(isRelevantOnly ? "coveringView" : "allLayers")}
        detail={t("layerCount", {
          shownCount: shownRows.length,
          totalCount: rows.length,
        })}
      >
        <ListGroup plain>
          {shownRows.map((row) => (
            <LayerRow key={row.id} row={row} t={t} />
          ))}
        </ListGroup>
      </Section>
      {shownRows.length === 0 && (
        <>
          <Banner tone="neutral" icon={SearchX} title={t("noMatch")} />
          <Button
            variant="outline"
            label={t("showAll")}
            onPress={showAllLayers}
          />
        </>
      )}
      <LayerLinks />
    </MapSheet>
  );
}

function ConnectionStatus() {
  const t = useStrings();
  const hasNetwork = useIsOnline();

  return (
    <StatusLine
      icon={CloudOff}
      color="colorWarning"
      weight={500}
      text={t(hasNetwork ? "unreachable" : "offline")}
      detail={t("savedData")}
    />
  );
}

function LayerLinks() {
  const t = useStrings();
  const feedContext = useFeedContext();
  const router = useRouter();
  const { openPanel } = usePanels();

  return (
    <ListGroup>
      <ListRow
        icon={Download}
        title={t("downloadOffline")}
        chevron
        onPress={() => router.push("/offline-download")}
      />
      <ListRow
        icon={BookOpen}
        title={feedContext.t("legend.title")}
        chevron
        onPress={() => openPanel("legend")}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  filterField: { flexGrow: 1, flexBasis: 160 },
});
