import { getLayerChoice, setLayerEnabled } from "@flankline/core/layers";
import { listRingIntervals } from "@flankline/core/scene";
import {
  Cctv,
  Flame,
  Grid3x3,
  Layers2,
  Radar,
  Satellite,
  Shield,
  Wind,
} from "lucide-react";
import { Button, SegmentedControl } from "../../ui/index.js";
import { useMapView } from "../map/index.js";
import {
  useFeedContext,
  useLayerRows,
  useLayerSettings,
} from "./layer-state.js";

const KIND_ICONS = {
  incidents: Flame,
  hotspots: Satellite,
  weather: Wind,
  cameras: Cctv,
  overlay: Layers2,
  agency: Shield,
};

function SettingControl({ settingName, label, options }) {
  const value = useLayerSettings((settings) => settings[settingName]);
  return (
    <SegmentedControl
      isLabelHidden
      label={label}
      options={options}
      value={value}
      onChange={(newValue) =>
        useLayerSettings.setState({ [settingName]: newValue })
      }
    />
  );
}

/** Returns every layer row, with its `icon`, `onToggle` and any `controls`. */
export function usePanelRows() {
  const { t, units } = useFeedContext();
  const { showsGrid, ringCentre, ringIntervalIndex } = useLayerSettings();
  const { centre } = useMapView();
  const ringIntervals = listRingIntervals(units);

  const catalogueRows = useLayerRows().map((row) => {
    const choice = getLayerChoice(row.kind, t);
    return {
      ...row,
      icon: KIND_ICONS[row.kind],
      onToggle: (isOn) =>
        useLayerSettings.setState((settings) =>
          setLayerEnabled(settings, row.id, isOn),
        ),
      controls: choice && <SettingControl {...choice} />,
    };
  });
  const gridRow = {
    id: "grid",
    icon: Grid3x3,
    title: t("grid.title"),
    subtitle: t("grid.description"),
    isOn: showsGrid,
    onToggle: (isOn) => useLayerSettings.setState({ showsGrid: isOn }),
  };
  const ringRow = {
    id: "rings",
    icon: Radar,
    title: t("rings.title"),
    subtitle: t("rings.description", {
      interval: ringIntervals[ringIntervalIndex].label,
    }),
    isOn: ringCentre !== null,
    onToggle: (isOn) =>
      useLayerSettings.setState({ ringCentre: isOn ? centre : null }),
    controls: (
      <>
        <SettingControl
          settingName="ringIntervalIndex"
          label={t("rings.interval")}
          options={ringIntervals.map(({ label }, index) => ({
            value: index,
            label,
          }))}
        />
        <Button
          variant="secondary"
          onClick={() => useLayerSettings.setState({ ringCentre: centre })}
        >
          {t("rings.recentre")}
        </Button>
      </>
    ),
  };
  return [...catalogueRows, gridRow, ringRow];
}
