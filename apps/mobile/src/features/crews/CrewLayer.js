import { chooseNamedCrews } from "@flankline/core/scene";
import { formatAge, formatClockTime } from "@flankline/core/units";
import { useWindowDimensions } from "react-native";
import { useInstanceState } from "../../runtime/index.js";
import { useCurrentMap } from "../map-data/index.js";
import {
  useActivePanel,
  useMapPress,
  useMapView,
  usePanels,
} from "../map/index.js";
import { MapChildren } from "../scene/index.js";
import { CrewMarker, MAX_LABEL_FONT_SCALE } from "./CrewMarker.js";
import { CrewTracks } from "./CrewTracks.js";
import { useSavedCrews } from "./use-crew-positions.js";
import { getTrackCursor } from "./use-crew-tracks.js";

const getMarkerId = (crew) => `crew:${crew.userId}`;

/** Where `crew` was at the time slider's time, unless that is its last position. */
function PastPositionMarker({ crew }) {
  const { point } = useInstanceState(getTrackCursor);
  if (!point || point.t === crew.at) return null;

  return (
    <CrewMarker
      variant="past"
      lat={point.lat}
      lon={point.lon}
      label={formatClockTime(point.t)}
      vehicleType={crew.vehicleType}
    />
  );
}

function addLabel(crew) {
  const isLive = crew.freshness === "live";
  const label = isLive ? crew.name : `${crew.name} · ${formatAge(crew.ageMs)}`;
  return { ...crew, isLive, label };
}

function CrewMarkers({ crews, selectedUserId }) {
  const { fontScale } = useWindowDimensions();
  const visibleCrews = crews
    .filter((crew) => !crew.isOwn && crew.freshness !== "expired")
    .map(addLabel);
  const namedUserIds = chooseNamedCrews(visibleCrews, useMapView(), {
    selectedUserId,
    fontScale: Math.min(fontScale, MAX_LABEL_FONT_SCALE),
  });

  return (
    <MapChildren>
      {visibleCrews.map((crew) => (
        <CrewMarker
          key={crew.userId}
          identifier={getMarkerId(crew)}
          variant={crew.freshness}
          isSelected={crew.userId === selectedUserId}
          isCompact={!namedUserIds.has(crew.userId)}
          lat={crew.lat}
          lon={crew.lon}
          label={crew.label}
          vehicleType={crew.vehicleType}
        />
      ))}
    </MapChildren>
  );
}

/** The other members' positions on the current map, and any past tracks that are switched on. */
export function CrewLayer() {
  const crews = useSavedCrews(useCurrentMap().id);
  const activePanel = useActivePanel();
  const { openPanel } = usePanels();
  const selectedUserId =
    activePanel?.name === "crewTrack" ? activePanel.params.userId : undefined;
  const selectedCrew = crews.find(({ userId }) => userId === selectedUserId);

  useMapPress(({ markerId }) => {
    const crew = crews.find((candidate) => getMarkerId(candidate) === markerId);
    if (!crew || (activePanel && !selectedUserId)) return false;

    openPanel("crewTrack", { userId: crew.userId });
    return true;
  });

  return (
    <>
      <CrewTracks userId={selectedUserId} />
      {selectedCrew && <PastPositionMarker crew={selectedCrew} />}
      <CrewMarkers crews={crews} selectedUserId={selectedUserId} />
    </>
  );
}
