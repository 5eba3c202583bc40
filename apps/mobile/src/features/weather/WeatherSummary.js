import { radii, spacing } from "@flankline/core/design";
import {
  describeForecastStep,
  findCurrentStep,
  findWindChanges,
  listUpcomingSteps,
} from "@flankline/core/layers";
import { formatClockTime } from "@flankline/core/units";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text, Touchable } from "../../ui/index.js";
import { NOTICE_TEXT_PROPS, useFeedContext, useFeeds } from "../feeds/index.js";
import { useLiveCamera, usePanels } from "../map/index.js";
import { WindArrow } from "./WindArrow.js";

const WIND_CHANGE_NOTICE_HOURS = 6;
const VALUE_TEXT = { ...NOTICE_TEXT_PROPS, variant: "headline" };
const DETAIL_TEXT = {
  ...NOTICE_TEXT_PROPS,
  weight: 400,
  color: "colorTextSecondary",
};

/** The weather at the map's centre, while that layer is on. It opens the hourly forecast. */
export function WeatherSummary() {
  const context = useFeedContext();
  const { openPanel } = usePanels();
  const { t, nowMs } = context;
  const steps = listUpcomingSteps(
    useFeeds().forecast,
    nowMs,
    WIND_CHANGE_NOTICE_HOURS,
  );
  const step = findCurrentStep(steps, nowMs);
  if (!step) return null;

  const texts = describeForecastStep(step, context);
  const [windChange] = findWindChanges(steps);

  return (
    <Card floating>
      <Touchable
        accessibilityHint={t("weather.forecast")}
        onPress={() => openPanel("forecast")}
        style={styles.summary}
      >
        <LiveWindArrow step={step} />
        <View style={styles.text}>
          <View style={styles.line}>
            <Text {...VALUE_TEXT}>{texts.wind}</Text>
            <Text {...VALUE_TEXT} weight={600} tabular>
              {texts.temperature}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              {...DETAIL_TEXT}
            >{`${t("weather.mapCentre")} · ${formatClockTime(step.time)}`}</Text>
            <Text {...DETAIL_TEXT}>{texts.humidityAndRain}</Text>
          </View>
          {windChange && (
            <View style={styles.windChange}>
              <Icon icon={TriangleAlert} size={16} color="colorWarning" />
              <Text
                {...NOTICE_TEXT_PROPS}
                variant="label"
                color="colorWarning"
                weight={500}
                style={styles.text}
              >
                {t("weather.windChangeAt", {
                  time: formatClockTime(windChange.after.time),
                })}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
    </Card>
  );
}

function LiveWindArrow({ step }) {
  return <WindArrow step={step} headingDeg={useLiveCamera().headingDeg} />;
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 56,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  text: { flex: 1 },
  windChange: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
