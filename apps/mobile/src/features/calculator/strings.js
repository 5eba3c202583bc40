import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("calculator", {
  title: "Fire calculator",
  model: { label: "Model", mk5: "Forest · Mk5", grass: "Grass · CSIRO" },
  indexName: { mk5: "FFDI", grass: "GFDI" },
  indexLabel: { mk5: "Danger index (FFDI)", grass: "Mk4 index (GFDI)" },
  spread: {
    flat: "Spread on flat ground",
    uphill: "Spread {{degrees}}° uphill",
    downhill: "Spread {{degrees}}° downhill",
  },
  speedUnit: "km/h",
  ratings: {
    none: "None",
    moderate: "Moderate",
    high: "High",
    extreme: "Extreme",
    catastrophic: "Catastrophic",
    "low-moderate": "Low to moderate",
    "very-high": "Very high",
    severe: "Severe",
  },
  ratingLabel: "Estimated rating: {{rating}}",
  estimate: "Estimated rating",
  legacyRating: "Old scale: {{rating}}",
  noResult: "No result yet",
  fixInput: "Fix the {{input}} to calculate.",
  inputs: {
    temperatureC: { label: "Temperature", hint: "°C", unit: "°C" },
    relativeHumidityPercent: {
      label: "Humidity",
      hint: "0 to 100%",
      unit: "%",
    },
    windSpeedKmh: { label: "Wind speed", hint: "km/h at 10 m", unit: " km/h" },
    droughtFactor: { label: "Drought factor", hint: "1 to 10", unit: "" },
    fuelLoadTonnesPerHa: { label: "Fuel load", hint: "t/ha", unit: " t/ha" },
    curingPercent: { label: "Curing", hint: "0 to 100%", unit: "%" },
    fuelMoisturePercent: {
      label: "Fuel moisture",
      hint: "2 to 20%",
      unit: "%",
    },
    slopeDeg: { label: "Slope", hint: "Degrees uphill", unit: "°" },
    dangerIndex: { label: "Danger index" },
  },
  range: "Enter {{min}} to {{max}}{{unit}}",
  moistureLimit: "The grass model stops at 20% moisture.",
  moisture: {
    label: "Estimate fuel moisture",
    estimated: "{{percent}}% from the weather",
    hint: "From temperature and humidity",
    tooMoist: "{{percent}}% is outside the valid range",
    tooMoistMessage:
      "The grass model covers 2 to 20% moisture. Grass this moist can still burn in wind.",
  },
  pasture: {
    label: "Pasture",
    natural: "Natural",
    grazed: "Grazed",
    "eaten-out": "Eaten out",
  },
  weather: {
    use: "Use weather at map centre",
    forecast: "Forecast for {{time}}",
    edited: "Forecast, adjusted",
    saved: "Forecast for {{time}}, saved {{age}} ago",
    offline: "Unavailable offline. Enter the weather by hand.",
    failed: "No forecast is available. Enter the weather by hand.",
  },
  extrapolated: {
    title: "Extrapolated",
    message: "Beyond the range that the model was tested on: {{inputs}}.",
  },
  details: {
    title: "Also estimated",
    flameHeight: "Flame height on flat",
    spotting: "Spotting on flat",
    hourlyRun: "Run in one hour",
  },
  windNote: {
    title: "Using a hand-held wind meter",
    message:
      "The models need the wind at 10 m in the open. Multiply your reading by 1.25 in open grass, 1.7 in woodland or 2.4 in open forest.",
  },
  disclaimer:
    "A model estimate, not an official rating.\nTrust what the fire is doing in front of you.",
  recent: {
    title: "Recent",
    detail: "Tap one to use its inputs",
    result: "{{indexName}} {{index}} · {{rate}} km/h",
    inputs:
      "{{time}} · {{rating}}\n{{temperatureC}}°C, humidity {{relativeHumidityPercent}}%, wind {{windSpeedKmh}} km/h",
  },
});
