import { lightColors, ratingColors } from "../design/index.js";
import { buildPillLabel, buildTextLabel } from "../scene/index.js";
import { groupMarkers } from "./marker-groups.js";
import {
  describeForecastStep,
  findCurrentStep,
  getDownwindDeg,
  isCalm,
} from "./weather.js";

const LABEL_SIZE = { fontSizePt: 12, heightPt: 22 };
const SPACING = { minSpacingPt: 90, maxCount: 24 };
const WIND_SPACING = { minSpacingPt: 140, maxCount: 24 };
const WIND_LABEL_OFFSET_PT = 31;
const TEMPERATURE_COLOURS = [
  { minC: 35, colour: ratingColors.extreme },
  { minC: 25, colour: ratingColors.high },
  { minC: 10, colour: lightColors.colorSurface },
  { minC: -Infinity, colour: lightColors.colorLocationSurface },
];

function buildLightLabel(fields) {
  return buildPillLabel({
    ...LABEL_SIZE,
    colour: lightColors.colorText,
    backgroundColour: lightColors.colorSurface,
    ...fields,
  });
}

/** Returns a small pill label with light text on a dark ground. */
export function buildDarkLabel(fields) {
  return buildLightLabel({
    colour: lightColors.colorOnReadout,
    backgroundColour: lightColors.colorReadout,
    ...fields,
  });
}

const LABEL_BUILDERS = {
  wind: ({ texts }, fields, tone) =>
    buildTextLabel({
      ...fields,
      tone,
      text: texts.wind,
      offsetYPt: WIND_LABEL_OFFSET_PT,
    }),
  rain({ step, texts }, fields) {
    if (!step.rainMm)
      return buildLightLabel({ ...fields, text: texts.rain ?? "–" });
    return buildDarkLabel({
      ...fields,
      text: texts.rain,
      backgroundColour: lightColors.colorLocation,
    });
  },
  temperature({ step, texts }, fields) {
    const { colour } = TEMPERATURE_COLOURS.find(
      ({ minC }) => Math.round(step.temperatureC) >= minC,
    );
    return buildLightLabel({
      ...fields,
      text: texts.temperature,
      backgroundColour: colour,
    });
  },
};

/** Returns the `markers` and `labels` of the current hour's weather at each forecast position. */
export function buildWeatherScene(forecasts, view, context) {
  const { weatherMode, nowMs, tone } = context;
  const isWind = weatherMode === "wind";
  const currentForecasts = forecasts
    .map(({ lat, lon, steps }) => ({
      lat,
      lon,
      step: findCurrentStep(steps, nowMs),
    }))
    .filter(({ step }) => step);
  const points = groupMarkers(
    currentForecasts,
    view,
    isWind ? WIND_SPACING : SPACING,
  ).map(([point]) => ({
    ...point,
    key: `weather:${point.lat},${point.lon}`,
    texts: describeForecastStep(point.step, context),
  }));

  return {
    markers: points
      .filter(({ step }) => isWind && !isCalm(step))
      .map(({ key, lat, lon, step, texts }) => ({
        key,
        lat,
        lon,
        markerId: "wind-arrow",
        rotationDeg: getDownwindDeg(step),
        title: texts.wind,
      })),
    labels: points.map((point) =>
      LABEL_BUILDERS[weatherMode](
        point,
        {
          key: `${point.key}:label`,
          coordinate: [point.lon, point.lat],
        },
        tone,
      ),
    ),
  };
}
