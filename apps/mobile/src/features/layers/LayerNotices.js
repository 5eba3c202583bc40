import { countOmittedAreas, selectWarningRows } from "@flankline/core/layers";
import Clock from "lucide-react-native/icons/clock";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { useMemo } from "react";
import { useIsOnline } from "../../runtime/index.js";
import { Text } from "../../ui/index.js";
import { useOmittedTracksText } from "../crews/index.js";
import { NOTICE_TEXT_PROPS, useFeedContext, useFeeds } from "../feeds/index.js";
import { HotspotLegend } from "../incidents/index.js";
import { useMapCamera, useMapView, usePanels } from "../map/index.js";
import { WeatherSummary } from "../weather/index.js";
import { MapWarning } from "./MapWarning.js";
import { NoBasemapNotice } from "./NoBasemapNotice.js";
import { useLayerRows } from "./use-layer-rows.js";

/** What the layers float over the home map: the weather, the hotspot key, and warnings of old or missing data. */
export function LayerNotices() {
  const isOnline = useIsOnline();

  return (
    <>
      <WeatherSummary />
      <HotspotLegend />
      {!isOnline && <NoBasemapNotice />}
      <DataAgeNotice />
      <OmittedAreasNotice />
      <OmittedTracksNotice />
    </>
  );
}

/** Without this, a map whose feed is down would look like one with no fires. */
function DataAgeNotice() {
  const { openPanel } = usePanels();
  const rows = selectWarningRows(useLayerRows());
  if (rows.length === 0) return null;

  return (
    <MapWarning icon={Clock} onPress={() => openPanel("layers")}>
      {rows.map(({ id, title, subtitle }) => (
        <Text key={id} {...NOTICE_TEXT_PROPS} color="colorWarning">
          {title}
          <Text {...NOTICE_TEXT_PROPS} weight={400}>{` · ${subtitle}`}</Text>
        </Text>
      ))}
    </MapWarning>
  );
}

function OmittedAreasNotice() {
  const { t } = useFeedContext();
  const feeds = useFeeds();
  const { bounds } = useMapView();
  const count = useMemo(
    () => countOmittedAreas(feeds, bounds),
    [feeds, bounds],
  );
  if (count === 0) return null;

  return <ZoomInWarning text={t("incidents.omittedAreas", { count })} />;
}

function OmittedTracksNotice() {
  const text = useOmittedTracksText();
  return text && <ZoomInWarning text={text} />;
}

function ZoomInWarning({ text }) {
  const camera = useMapCamera();
  const { centre, zoom } = useMapView();

  return (
    <MapWarning
      icon={ZoomIn}
      onPress={() => camera.moveTo({ centre, zoom: zoom + 1 })}
    >
      <Text {...NOTICE_TEXT_PROPS} color="colorWarning">
        {text}
      </Text>
    </MapWarning>
  );
}
