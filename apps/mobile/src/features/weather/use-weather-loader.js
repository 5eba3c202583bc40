import { useCallback } from "react";
import { useServices } from "../../runtime/index.js";
import { getSavedFeeds } from "../feeds/index.js";
import { getApiClient } from "../session/index.js";
import { loadWeather } from "./load-weather.js";

/** Returns `loadWeather`, bound to this phone: a function of `{ lat, lon }`. */
export function useWeatherLoader() {
  const services = useServices();

  return useCallback(
    (position) =>
      loadWeather(
        {
          ...services,
          apiClient: getApiClient(services),
          savedFeeds: getSavedFeeds(services),
        },
        position,
      ),
    [services],
  );
}
