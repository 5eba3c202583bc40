import {
  FEEDS,
  listFeedRequests,
  MAX_HOTSPOT_HOURS,
} from "@flankline/core/layers";
import { getBoundsCentre } from "@flankline/core/measurement";

/** Saves every feed for a pack's area, whether or not its layer is on. */
export async function downloadFeeds(
  { apiClient, savedFeeds },
  { id, bounds },
  { signal },
) {
  const fetchBody = ({ url, params }) =>
    apiClient.request({ method: "get", url, params, signal });

  const catalogue = await fetchBody({ url: "/layers" });
  const settings = {
    enabledLayerIds: Object.keys(FEEDS),
    hotspotHours: MAX_HOTSPOT_HOURS,
  };
  for (const request of listFeedRequests(
    settings,
    { bounds, centre: getBoundsCentre(bounds) },
    catalogue,
  )) {
    await savedFeeds.saveResponse(request, await fetchBody(request), id);
  }
}
