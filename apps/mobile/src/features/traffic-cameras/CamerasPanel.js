import { radii, spacing } from "@flankline/core/design";
import {
  describeCameraRegions,
  groupCamerasByRegion,
} from "@flankline/core/layers";
import { getCoordinateBounds } from "@flankline/core/measurement";
import Clock from "lucide-react-native/icons/clock";
import ImageOff from "lucide-react-native/icons/image-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import {
  Badge,
  Button,
  createThemedStyles,
  Icon,
  ListGroup,
  Radio,
  RadioRow,
  Section,
  Subtitle,
} from "../../ui/index.js";
import { FeedSheet, useFeedContext } from "../feeds/index.js";
import { useMapCamera, usePanels } from "../map/index.js";
import { useCameraImage } from "./use-camera-image.js";

const MAX_LISTED_COUNT = 40;
// A thumbnail is the full image, so a long list of them would use too much mobile data.
const MAX_THUMBNAIL_COUNT = 6;

/** The image of one of `records`, the cameras that share a marker, and a list of them by region. */
export function CamerasPanel({ records }) {
  const { t } = useFeedContext();
  const mapCamera = useMapCamera();
  const { closePanel } = usePanels();
  const [selectedCamera, setSelectedCamera] = useState(records[0]);
  const groups = groupCamerasByRegion(records.slice(0, MAX_LISTED_COUNT));
  const CameraRow =
    records.length <= MAX_THUMBNAIL_COUNT ? ThumbnailRow : NameRow;

  function zoomToCameras() {
    closePanel();
    mapCamera.fitBounds(
      getCoordinateBounds(records.map(({ lat, lon }) => [lon, lat])),
    );
  }

  const renderRows = (cameras) => (
    <ListGroup>
      {cameras.map((camera) => (
        <CameraRow
          key={camera.id}
          camera={camera}
          selected={camera === selectedCamera}
          onPress={() => setSelectedCamera(camera)}
        />
      ))}
    </ListGroup>
  );

  return (
    <FeedSheet
      position={selectedCamera}
      title={t("cameras.title", { count: records.length })}
      category={describeCameraRegions(records, t)}
      maxHeightFraction={0.72}
    >
      <CameraImage camera={selectedCamera} />
      {groups.length === 1
        ? renderRows(groups[0].cameras)
        : groups.map(({ region, cameras }) => (
            <Section key={region} title={region}>
              {renderRows(cameras)}
            </Section>
          ))}
      {records.length > MAX_THUMBNAIL_COUNT && (
        <Button
          variant="secondary"
          icon={ZoomIn}
          label={t("zoomIn")}
          onPress={zoomToCameras}
        />
      )}
    </FeedSheet>
  );
}

function CameraImage({ camera }) {
  const styles = useStyles();
  const { t } = useFeedContext();
  const { imageUrl, caption } = useCameraImage(camera);

  if (!imageUrl) {
    return (
      <View style={[styles.frame, styles.large]}>
        <Icon icon={ImageOff} size={32} color="colorTextSecondary" />
        <Subtitle>{caption}</Subtitle>
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.large]}>
      <Image
        source={{ uri: imageUrl }}
        accessible
        aria-label={t("cameras.image", { name: camera.name })}
        style={StyleSheet.absoluteFill}
      />
      <Badge icon={Clock} label={caption} style={styles.caption} />
    </View>
  );
}

function ThumbnailRow({ camera, selected, onPress }) {
  const styles = useStyles();
  const { imageUrl, summary, refreshImage } = useCameraImage(camera);

  function handlePress() {
    onPress();
    if (!imageUrl) refreshImage();
  }

  return (
    <RadioRow
      title={camera.name}
      subtitle={summary}
      selected={selected}
      onPress={handlePress}
      leading={
        <View style={[styles.frame, styles.thumbnail]}>
          {imageUrl ? (
            <Image
              aria-hidden
              source={{ uri: imageUrl }}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon icon={ImageOff} size={22} color="colorTextSecondary" />
          )}
        </View>
      }
      trailing={
        imageUrl ? (
          <Radio selected={selected} />
        ) : (
          <Icon icon={RefreshCw} size={22} color="colorTextSecondary" />
        )
      }
    />
  );
}

function NameRow({ camera: { name, direction }, ...props }) {
  const { t } = useFeedContext();
  return (
    <RadioRow
      title={name}
      subtitle={direction && t("cameras.looking", { direction })}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    overflow: "hidden",
    backgroundColor: theme.colorSurfaceMuted,
  },
  large: { aspectRatio: 3 / 2, borderRadius: radii.lg },
  thumbnail: { width: 64, height: 48, borderRadius: radii.sm },
  caption: { position: "absolute", left: spacing.sm, bottom: spacing.sm },
}));
