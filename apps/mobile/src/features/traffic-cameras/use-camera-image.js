import {
  buildCameraPath,
  CAMERA_REFRESH_INTERVAL_MS,
  describeCameraImage,
} from "@flankline/core/layers";
import { useQuery } from "@tanstack/react-query";
import { useInstance, useIsAppActive } from "../../runtime/index.js";
import { useFeedContext } from "../feeds/index.js";
import { getApiClient } from "../session/index.js";

/** Returns `describeCameraImage` of a camera, kept current, with `refreshImage`. */
export function useCameraImage(camera) {
  const apiClient = useInstance(getApiClient);
  const context = useFeedContext();
  const isAppActive = useIsAppActive();
  const { data, isError, refetch } = useQuery({
    queryKey: ["trafficCamera", camera.id],
    queryFn: () =>
      apiClient.request({ method: "get", url: buildCameraPath(camera) }),
    refetchInterval: CAMERA_REFRESH_INTERVAL_MS,
    enabled: camera.isInService && isAppActive,
  });

  const result = { body: data, hasFailed: isError };
  return {
    ...describeCameraImage(camera, result, {
      ...context,
      apiUrl: apiClient.baseUrl,
    }),
    refreshImage: refetch,
  };
}
