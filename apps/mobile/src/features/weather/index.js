export { ForecastPanel } from "./ForecastPanel.js";
export { useWeatherLoader } from "./use-weather-loader.js";
export { WeatherSummary } from "./WeatherSummary.js";
