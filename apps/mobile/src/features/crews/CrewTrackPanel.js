import { preventFigureWrapping } from "@flankline/core/coordinates";
import { getCoordinateBounds } from "@flankline/core/measurement";
import { VEHICLE_NAMES } from "@flankline/core/people";
import { useRouter } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Navigation from "lucide-react-native/icons/navigation";
import Route from "lucide-react-native/icons/route";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { useEffect, useEffectEvent } from "react";
import {
  Banner,
  Divider,
  FontScaleLimit,
  IconButton,
  ListRow,
  SkeletonRows,
  StatusLine,
} from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { MapSheet, useMapCamera, usePanels } from "../map/index.js";
import { usePosition } from "../position/index.js";
import { useFormatters } from "../preferences/index.js";
import { CrewAvatar, CrewStatus } from "./CrewIdentity.js";
import { useStrings } from "./strings.js";
import { TrackRangeControl } from "./TrackRangeControl.js";
import { TrackTimeline } from "./TrackTimeline.js";
import { useSavedCrews } from "./use-crew-positions.js";
import {
  useCrewTracks,
  useOmittedTracksText,
  useTrackRange,
} from "./use-crew-tracks.js";

// The margin leaves room for the crew's marker at either end of the track.
const FIT_OPTIONS = { maxZoom: 15, marginPt: 64 };

function LastPositionRow({ crew }) {
  const t = useStrings();
  const router = useRouter();
  const { fix } = usePosition();
  const { formatOffset, formatPosition } = useFormatters();

  const subtitle =
    fix && !crew.isOwn
      ? t("panel.positionWithOffset", { offset: formatOffset(fix, crew) })
      : t("panel.position");
  const openCompass = () =>
    router.push({
      pathname: "/compass",
      params: {
        lat: crew.lat,
        lon: crew.lon,
        name: crew.name,
        userId: crew.userId,
      },
    });

  return (
    <ListRow
      title={preventFigureWrapping(formatPosition(crew))}
      subtitle={subtitle}
      action={
        !crew.isOwn && (
          <IconButton
            icon={Navigation}
            variant="muted"
            size={56}
            label={t("panel.navigate")}
            onPress={openCompass}
          />
        )
      }
    />
  );
}

function PastTrack({ crew }) {
  const t = useStrings();
  const camera = useMapCamera();
  const { data, error, refetch } = useCrewTracks({ userId: crew.userId });
  const points = data?.tracks[0]?.points ?? [];
  const hasPoints = points.length > 0;

  const fitTrack = useEffectEvent(() => {
    camera.fitBounds(
      getCoordinateBounds([crew, ...points].map(({ lon, lat }) => [lon, lat])),
      FIT_OPTIONS,
    );
  });
  useEffect(() => fitTrack(), [hasPoints]);

  if (hasPoints) return <TrackTimeline points={points} />;
  if (data)
    return (
      <Banner
        tone="neutral"
        icon={Route}
        title={t("panel.noTrack")}
        message={t("panel.noTrackHint")}
      />
    );
  if (!error) return <SkeletonRows rowCount={1} />;

  const title = t(
    error.status === 0 ? "panel.unavailableOffline" : "panel.failed",
  );
  return (
    <Banner
      icon={CloudOff}
      title={title}
      message={t("panel.needsServer")}
      action={{ label: t("panel.retry"), onPress: refetch }}
    />
  );
}

/** One member's last position and past track, over the live map. */
export function CrewTrackPanel({ userId }) {
  const { closePanel } = usePanels();
  const range = useTrackRange();
  const omittedTracksText = useOmittedTracksText();
  const crew = useSavedCrews(useCurrentMap().id).find(
    (candidate) => candidate.userId === userId,
  );
  const isMember = crew !== undefined;

  useEffect(() => {
    if (!isMember) closePanel();
  }, [isMember, closePanel]);

  if (!isMember) return null;

  return (
    <MapSheet
      title={crew.name}
      subtitle={
        <CrewStatus crew={crew} detail={VEHICLE_NAMES[crew.vehicleType]} />
      }
      leading={<CrewAvatar crew={crew} size={48} />}
    >
      {/* Larger text would split a grid reference, and leave no map for the track. */}
      <FontScaleLimit maxScale={1.5}>
        <LastPositionRow crew={crew} />
        <Divider />
        {omittedTracksText && (
          <StatusLine
            icon={ZoomIn}
            color="colorWarning"
            text={omittedTracksText}
          />
        )}
        <PastTrack key={range} crew={crew} />
        <TrackRangeControl />
      </FontScaleLimit>
    </MapSheet>
  );
}
