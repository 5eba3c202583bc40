import {
  buildForecastRequest,
  FEED_TIMEOUT_MS,
  findCurrentStep,
} from "@flankline/core/layers";

function readCurrentWeather(body, nowMs) {
  const step = findCurrentStep(body?.forecasts?.[0]?.steps ?? [], nowMs);
  return (
    step && {
      ...step,
      fetchedAt: body.statuses[0].fetchedAt,
      attribution: body.attribution,
    }
  );
}

/**
 * Resolves with this hour's forecast step at `position`, with `fetchedAt`, `attribution` and
 * `isSaved`. Without the server it uses a forecast saved within about 10 km, and otherwise gives null.
 */
export async function loadWeather(
  { apiClient, savedFeeds, clock, errorReporter },
  position,
) {
  const request = buildForecastRequest(position);
  const body = await apiClient
    .request({
      method: "get",
      url: request.url,
      params: request.params,
      timeout: FEED_TIMEOUT_MS,
    })
    .catch(() => null);

  const weather = readCurrentWeather(body, clock.now());
  if (weather) {
    await savedFeeds
      .saveResponse(request, body)
      .catch(errorReporter.reportError);
    return { ...weather, isSaved: false };
  }

  const savedData = await savedFeeds.findSavedData(request);
  const savedWeather = readCurrentWeather(savedData?.body, clock.now());
  return savedWeather ? { ...savedWeather, isSaved: true } : null;
}
