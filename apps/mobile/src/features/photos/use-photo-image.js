import { useQuery } from "@tanstack/react-query";
import { useInstance, useIsOnline } from "../../runtime/index.js";
import { getPhotoDownloads } from "./instances.js";
import { usePhotoFile } from "./photo-hooks.js";

/**
 * Fetches a photo's image when it is not on this phone.
 *
 * @returns {{ status: "ready" | "awaitingUpload" | "offline" | "failed" | "loading", file?: object, retryDownload: () => void }}
 */
export function usePhotoImage(photo) {
  const { downloadPhoto } = useInstance(getPhotoDownloads);
  const file = usePhotoFile(photo.id);
  const isOnline = useIsOnline();
  const { isError, isFetching, refetch } = useQuery({
    queryKey: ["photo-download", photo.id],
    queryFn: ({ signal }) => downloadPhoto(photo, { signal }).then(() => null),
    enabled: Boolean(!file && photo.isUploaded && isOnline),
  });

  function getStatus() {
    if (file) return "ready";
    if (!photo.isUploaded) return "awaitingUpload";
    if (!isOnline) return "offline";
    return isError && !isFetching ? "failed" : "loading";
  }

  return { status: getStatus(), file, retryDownload: () => refetch() };
}
