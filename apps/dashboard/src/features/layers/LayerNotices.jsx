import {
  findCurrentStep,
  findWindChanges,
  listHotspotLegend,
  listHotspots,
  listUpcomingSteps,
  selectWarningRows,
} from "@flankline/core/layers";
import { formatDateTime } from "@flankline/core/units";
import { Clock, TriangleAlert } from "lucide-react";
import { Card, StatusLine, Text } from "../../ui/index.js";
import { useSelection } from "../map/index.js";
import { LegendEntries } from "./FeedIcon.jsx";
import { ForecastPanel, StepSummary } from "./ForecastPanel.jsx";
import {
  useFeedContext,
  useFeeds,
  useLayerRows,
  useLayerSettings,
} from "./layer-state.js";
import styles from "./Layers.module.css";

const FORECAST_HOUR_COUNT = 24;

/** What the enabled layers float over the map: the weather, the hotspot key and old-data warnings. */
export function LayerNotices() {
  const context = useFeedContext();
  const feeds = useFeeds();
  const { hotspotHours } = useLayerSettings();
  const { selection, select, clearSelection } = useSelection();
  const warningRows = selectWarningRows(useLayerRows());
  const { t, nowMs } = context;
  const hotspots = listHotspots(feeds);
  const steps = listUpcomingSteps(feeds.forecast, nowMs, FORECAST_HOUR_COUNT);
  const currentStep = findCurrentStep(steps, nowMs);
  const [windChange] = findWindChanges(steps);

  return (
    <>
      <div className={styles.notices}>
        {currentStep && (
          <Card
            as="button"
            type="button"
            isFloating
            title={t("weather.forecast")}
            className={styles.weatherSummary}
            onClick={() => select("forecast", "centre")}
          >
            <StepSummary
              step={currentStep}
              detail={t("weather.mapCentre")}
              context={context}
            />
            {windChange && (
              <StatusLine icon={TriangleAlert} tone="warning">
                {t("weather.windChangeAt", {
                  time: formatDateTime(windChange.after.time, nowMs),
                })}
              </StatusLine>
            )}
          </Card>
        )}
        {hotspots.length > 0 && (
          <Card isFloating className={styles.notice}>
            <Text variant="caption">{t("hotspots.legend")}</Text>
            <LegendEntries
              entries={listHotspotLegend(
                { hotspots, hours: hotspotHours },
                context,
              )}
            />
          </Card>
        )}
        {warningRows.map(({ id, title, subtitle }) => (
          <Card key={id} isFloating role="status" className={styles.notice}>
            <StatusLine
              icon={Clock}
              tone="warning"
            >{`${title} · ${subtitle}`}</StatusLine>
          </Card>
        ))}
      </div>
      {currentStep && selection?.kind === "forecast" && (
        <ForecastPanel
          feed={feeds.forecast}
          steps={steps}
          onClose={clearSelection}
        />
      )}
    </>
  );
}
