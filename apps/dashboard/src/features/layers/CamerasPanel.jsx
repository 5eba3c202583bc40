import {
  buildCameraPath,
  CAMERA_REFRESH_INTERVAL_MS,
  describeCameraImage,
  describeCameraRegions,
  groupCamerasByRegion,
} from "@flankline/core/layers";
import { useQuery } from "@tanstack/react-query";
import { Clock, ImageOff } from "lucide-react";
import { useState } from "react";
import { Badge, ListRow, Radio, Text } from "../../ui/index.js";
import { MapPanel } from "../map/index.js";
import { useApiClient } from "../session/index.js";
import { useFeedContext } from "./layer-state.js";
import styles from "./Layers.module.css";

/** The image of one of `records`, the cameras that share a marker, and a list of them by region. */
export function CamerasPanel({ records, onClose }) {
  const { t } = useFeedContext();
  const [selectedCamera, setSelectedCamera] = useState(records[0]);
  const groups = groupCamerasByRegion(records);
  const hasChoice = records.length > 1;

  return (
    <MapPanel
      title={t("cameras.title", { count: records.length })}
      subtitle={describeCameraRegions(records, t)}
      media={<CameraImage camera={selectedCamera} />}
      onClose={onClose}
    >
      {groups.map(({ region, cameras }) => (
        <div key={region} className={styles.rows}>
          {groups.length > 1 && (
            <Text
              as="h3"
              variant="caption"
              tone="secondary"
              className={styles.rowsHeading}
            >
              {region}
            </Text>
          )}
          {cameras.map((camera) => (
            <ListRow
              key={camera.id}
              as={hasChoice ? "label" : "div"}
              title={camera.name}
              subtitle={
                camera.direction &&
                t("cameras.looking", { direction: camera.direction })
              }
              isSelected={hasChoice && camera.id === selectedCamera.id}
              trailing={
                hasChoice && (
                  <Radio
                    name="camera"
                    checked={camera.id === selectedCamera.id}
                    onChange={() => setSelectedCamera(camera)}
                  />
                )
              }
            />
          ))}
        </div>
      ))}
    </MapPanel>
  );
}

function CameraImage({ camera }) {
  const apiClient = useApiClient();
  const context = useFeedContext();
  const { data, isError } = useQuery({
    queryKey: ["trafficCamera", camera.id],
    queryFn: () => apiClient.request({ url: buildCameraPath(camera) }),
    refetchInterval: CAMERA_REFRESH_INTERVAL_MS,
    enabled: camera.isInService,
  });
  const { imageUrl, caption } = describeCameraImage(
    camera,
    { body: data, hasFailed: isError },
    { ...context, apiUrl: apiClient.baseUrl },
  );

  return (
    <figure className={styles.cameraImage}>
      {imageUrl ? (
        <img
          src={imageUrl}
          alt={context.t("cameras.image", { name: camera.name })}
        />
      ) : (
        <ImageOff size={32} />
      )}
      <figcaption>
        <Badge icon={Clock}>{caption}</Badge>
      </figcaption>
    </figure>
  );
}
