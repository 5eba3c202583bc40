import { useQuery } from "@tanstack/react-query";
import { clsx } from "clsx";
import { CloudUpload, ImageOff } from "lucide-react";
import { useState } from "react";
import { useApiClient } from "../session/index.js";
import styles from "./Photos.module.css";
import { useStrings } from "./strings.js";

// A ticket lasts an hour.
const TICKET_REFRESH_INTERVAL_MS = 45 * 60_000;

/** The address of a photo's bytes, or null until the map's ticket has arrived. */
export function usePhotoUrl({ id, mapId }) {
  const apiClient = useApiClient();
  const { data } = useQuery({
    queryKey: ["photoTicket", mapId],
    queryFn: () => apiClient.createTicket(`photos:${mapId}`),
    staleTime: TICKET_REFRESH_INTERVAL_MS,
    refetchInterval: TICKET_REFRESH_INTERVAL_MS,
  });
  return data ? apiClient.getPhotoUrl(mapId, id, data.ticket) : null;
}

/** A photo, or why it cannot be shown. */
export function PhotoImage({ photo, isThumbnail }) {
  const t = useStrings();
  const url = usePhotoUrl(photo);
  const [failedUrl, setFailedUrl] = useState();
  const className = clsx(styles.image, isThumbnail && styles.thumbnail);

  if (!photo.isUploaded || url === failedUrl) {
    return (
      <span className={className}>
        {photo.isUploaded ? <ImageOff /> : <CloudUpload />}
        <span className={clsx(isThumbnail && "visually-hidden")}>
          {t(photo.isUploaded ? "loadFailed" : "notUploaded")}
        </span>
      </span>
    );
  }
  if (!url) return <span className={className} />;

  const description = isThumbnail ? "" : photo.note || t("untitled");
  return (
    <img
      className={className}
      src={url}
      alt={description}
      onError={() => setFailedUrl(url)}
    />
  );
}
