import { spacing } from "@flankline/core/design";
import {
  describeFeedFreshness,
  describeForecastStep,
  describeWindChange,
  EMPTY_FEED,
  findWindChanges,
  listUpcomingSteps,
} from "@flankline/core/layers";
import {
  formatClockTime,
  formatDate,
  formatDateTime,
} from "@flankline/core/units";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Info from "lucide-react-native/icons/info";
import Wind from "lucide-react-native/icons/wind";
import { View } from "react-native";
import { useServices } from "../../runtime/index.js";
import {
  Banner,
  Button,
  createThemedStyles,
  FontScaleLimit,
  ListGroup,
  SkeletonRows,
  StatusLine,
  Subtitle,
  Text,
} from "../../ui/index.js";
import { useFeedContext, useFeeds } from "../feeds/index.js";
import { MapSheet, useMapView } from "../map/index.js";
import { WindArrow } from "./WindArrow.js";

const SHOWN_HOUR_COUNT = 24;

/** The hourly forecast at the map's centre, with each wind change marked. */
export function ForecastPanel() {
  const context = useFeedContext();
  const feed = useFeeds().forecast ?? EMPTY_FEED;
  const { t, nowMs } = context;
  const steps = listUpcomingSteps(feed, nowMs, SHOWN_HOUR_COUNT);
  const isLoading = !feed.body && !feed.hasFailed;

  return (
    <MapSheet
      crosshair
      title={t("weather.forecast")}
      subtitle={`${t("weather.mapCentre")} · ${describeFeedFreshness(feed, context).text}`}
    >
      {isLoading && <SkeletonRows />}
      {!isLoading && steps.length === 0 && (
        <Banner
          icon={CloudOff}
          title={t("weather.noForecast")}
          message={t("weather.noForecastAdvice")}
        />
      )}
      {steps.length > 0 && (
        <>
          <HourlyForecast steps={steps} context={context} />
          <StatusLine icon={Info} text={t("weather.caution")} />
          <Attribution
            text={feed.body.attribution}
            url={feed.body.attributionUrl}
          />
        </>
      )}
    </MapSheet>
  );
}

function HourlyForecast({ steps, context }) {
  const { t, nowMs } = context;
  const changes = findWindChanges(steps);
  const [nextChange] = changes;

  return (
    <>
      {nextChange ? (
        <Banner
          icon={Wind}
          title={t("weather.windChangeAt", {
            time: formatDateTime(nextChange.after.time, nowMs),
          })}
          message={describeWindChange(nextChange, context)}
        />
      ) : (
        <StatusLine icon={Wind} text={t("weather.noWindChange")} />
      )}
      <FontScaleLimit maxScale={1.5}>
        <ListGroup>
          {steps.map((step) => (
            <ForecastRow
              key={step.time}
              step={step}
              context={context}
              isWindChange={changes.some(({ after }) => after === step)}
            />
          ))}
        </ListGroup>
      </FontScaleLimit>
    </>
  );
}

function ForecastRow({ step, context, isWindChange }) {
  const styles = useStyles();
  const { headingDeg } = useMapView();
  const { t, nowMs } = context;
  const texts = describeForecastStep(step, context);
  const date = formatDate(step.time, nowMs);

  return (
    <View accessible style={[styles.row, isWindChange && styles.windChange]}>
      <View style={styles.time}>
        <Text variant="control" tabular>
          {formatClockTime(step.time)}
        </Text>
        {date !== formatDate(nowMs, nowMs) && <Subtitle>{date}</Subtitle>}
      </View>
      <WindArrow step={step} headingDeg={headingDeg} size={32} />
      <View style={styles.values}>
        {isWindChange && (
          <Text variant="caption" color="colorWarning">
            {t("weather.windChange")}
          </Text>
        )}
        <View style={styles.line}>
          <Text weight={500}>{texts.wind}</Text>
          <Text weight={600} tabular>
            {texts.temperature}
          </Text>
        </View>
        <View style={styles.line}>
          <Subtitle>{texts.gusts}</Subtitle>
          <Subtitle>{texts.humidityAndRain}</Subtitle>
        </View>
      </View>
    </View>
  );
}

function Attribution({ text, url }) {
  const { linking } = useServices();
  if (!url) return <Subtitle>{text}</Subtitle>;
  return (
    <Button
      variant="text"
      small
      role="link"
      label={text}
      onPress={() => linking.openUrl(url)}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  windChange: { backgroundColor: theme.colorWarningSurface },
  time: { minWidth: 46 },
  values: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
}));
