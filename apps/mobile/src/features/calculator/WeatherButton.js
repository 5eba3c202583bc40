import { spacing } from "@flankline/core/design";
import { formatAge, formatClockTime } from "@flankline/core/units";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../runtime/index.js";
import { Button, StatusLine, useAction } from "../../ui/index.js";
import { useMapCamera } from "../map/index.js";
import { useWeatherLoader } from "../weather/index.js";
import { WEATHER_INPUT_NAMES } from "./calculation.js";
import { useStrings } from "./strings.js";

/** A value that the forecast lacks becomes an empty field, so that an old one is not mistaken for it. */
function convertWeatherToValues(weather) {
  const formatValue = (value) =>
    Number.isFinite(value) ? String(Math.round(value)) : "";
  return Object.fromEntries(
    WEATHER_INPUT_NAMES.map((inputName) => [
      inputName,
      formatValue(weather[inputName]),
    ]),
  );
}

/** Fills the weather inputs from the forecast for the map's centre, and says where they came from. */
export function WeatherButton({ values, setValues }) {
  const t = useStrings();
  const camera = useMapCamera();
  const loadWeather = useWeatherLoader();
  const { clock, errorReporter, network } = useServices();
  const [{ weather, failureKey }, setResult] = useState({});

  const { isRunning, runAction: fillWeather } = useAction(async () => {
    const loadedWeather = await loadWeather(camera.getView().centre).catch(
      (error) => void errorReporter.reportError(error),
    );
    if (!loadedWeather)
      return setResult({
        failureKey: network.isOnline() ? "weather.failed" : "weather.offline",
      });

    setValues(convertWeatherToValues(loadedWeather));
    setResult({ weather: loadedWeather });
  });

  function getForecastKey() {
    const isEdited = Object.entries(convertWeatherToValues(weather)).some(
      ([inputName, text]) => values[inputName] !== text,
    );
    if (isEdited) return "weather.edited";
    return weather.isSaved ? "weather.saved" : "weather.forecast";
  }

  return (
    <View style={styles.container}>
      <Button
        variant="outline"
        icon={CloudSun}
        label={t("weather.use")}
        busy={isRunning}
        onPress={fillWeather}
      />
      {failureKey && (
        <StatusLine icon={CloudOff} color="colorWarning" text={t(failureKey)} />
      )}
      {weather && (
        <StatusLine
          icon={Clock}
          color={weather.isSaved ? "colorWarning" : undefined}
          text={t(getForecastKey(), {
            time: formatClockTime(weather.time),
            age: formatAge(clock.now() - weather.fetchedAt),
          })}
          detail={weather.attribution}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
