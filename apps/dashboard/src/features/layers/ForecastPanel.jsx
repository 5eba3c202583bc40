import {
  describeFeedFreshness,
  describeForecastStep,
  describeWindChange,
  findWindChanges,
  getDownwindDeg,
  isCalm,
} from "@flankline/core/layers";
import { formatClockTime, formatDateTime } from "@flankline/core/units";
import { clsx } from "clsx";
import { ArrowUp, CircleDot, Info, Wind } from "lucide-react";
import { Banner, StatusLine, Text } from "../../ui/index.js";
import { MapPanel } from "../map/index.js";
import { useFeedContext } from "./layer-state.js";
import styles from "./Layers.module.css";

/** One forecast step: a downwind arrow, then wind and temperature above `detail`, humidity and rain. */
export function StepSummary({ step, detail, context }) {
  const texts = describeForecastStep(step, context);
  const Arrow = isCalm(step) ? CircleDot : ArrowUp;

  return (
    <span className={styles.step}>
      <span
        className={styles.windArrow}
        style={{ rotate: `${getDownwindDeg(step)}deg` }}
      >
        <Arrow size={18} />
      </span>
      <strong>{texts.wind}</strong>
      <strong>{texts.temperature}</strong>
      <Text
        as="span"
        variant="label"
        tone="secondary"
        className={styles.stepDetail}
      >
        <span>{detail}</span>
        <span>{texts.humidityAndRain}</span>
      </Text>
    </span>
  );
}

/** The hourly forecast at the map's centre, with each wind change marked. */
export function ForecastPanel({ feed, steps, onClose }) {
  const context = useFeedContext();
  const { t, nowMs } = context;
  const changes = findWindChanges(steps);
  const [nextChange] = changes;

  return (
    <MapPanel
      title={t("weather.forecast")}
      subtitle={`${t("weather.mapCentre")} · ${describeFeedFreshness(feed, context).text}`}
      onClose={onClose}
    >
      {nextChange ? (
        <Banner
          tone="warning"
          icon={Wind}
          title={t("weather.windChangeAt", {
            time: formatDateTime(nextChange.after.time, nowMs),
          })}
        >
          {describeWindChange(nextChange, context)}
        </Banner>
      ) : (
        <StatusLine icon={Wind}>{t("weather.noWindChange")}</StatusLine>
      )}
      <ol className={styles.rows}>
        {steps.map((step) => {
          const isWindChange = changes.some(({ after }) => after === step);
          const detail = [
            formatClockTime(step.time),
            isWindChange && t("weather.windChange"),
          ]
            .filter(Boolean)
            .join(" · ");
          return (
            <li
              key={step.time}
              className={clsx(styles.hour, isWindChange && styles.windChange)}
            >
              <StepSummary step={step} detail={detail} context={context} />
            </li>
          );
        })}
      </ol>
      <StatusLine icon={Info}>{t("weather.caution")}</StatusLine>
      <Text
        as="a"
        variant="label"
        tone="secondary"
        href={feed.body.attributionUrl}
        target="_blank"
        rel="noreferrer"
      >
        {feed.body.attribution}
      </Text>
    </MapPanel>
  );
}
