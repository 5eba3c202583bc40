import {
  describeCandidateFormat,
  formatGridDistance,
  getCellCorners,
} from "@flankline/core/coordinates";
import { getCoordinateBounds } from "@flankline/core/measurement";
import { ChevronRight, Info, TriangleAlert } from "lucide-react";
import { useEffect, useState } from "react";
import { Card, ListRow, StatusLine, Text } from "../../ui/index.js";
import { MapPanel, useMapCamera, ValueRows } from "../map/index.js";
import { useFormatters, usePreferences } from "../preferences/index.js";
import { listReadingNotes } from "./reading-notes.js";
import { SearchPin } from "./SearchPin.jsx";
import { useStrings } from "./strings.js";

const RESULT_ZOOM = 15;

function CandidateList({ candidates, onSelect }) {
  const t = useStrings();
  const { formatDistance } = useFormatters();

  return (
    <Card>
      {candidates.map((candidate) => (
        <ListRow
          key={`${candidate.lat},${candidate.lon}`}
          as="button"
          title={candidate.text}
          subtitle={t(candidate.isCorrection ? "correction" : "fromCentre", {
            distance: formatDistance(candidate.distanceM),
          })}
          trailing={<ChevronRight size={20} />}
          onClick={() => onSelect(candidate)}
        />
      ))}
    </Card>
  );
}

/** Shows a valid query's position. An ambiguous one gets no pin until the user chooses. */
export function SearchResult({ result, onClose }) {
  const t = useStrings();
  const camera = useMapCamera();
  const { gridSystem } = usePreferences();
  const [candidate, setCandidate] = useState(
    result.status === "ok" ? result.candidates[0] : null,
  );

  useEffect(() => {
    if (!candidate) return;
    const corners = getCellCorners(candidate) ?? [candidate];
    camera.fitBounds(
      getCoordinateBounds(corners.map(({ lat, lon }) => [lon, lat])),
      { maxZoom: RESULT_ZOOM, avoidsLeftPanel: true },
    );
  }, [camera, candidate]);

  if (!candidate) {
    return (
      <MapPanel
        side="left"
        title={t("ambiguous.title")}
        subtitle={t("ambiguous.subtitle")}
        onClose={onClose}
      >
        <CandidateList candidates={result.candidates} onSelect={setCandidate} />
      </MapPanel>
    );
  }

  const { text, precisionM } = candidate;
  const otherCandidates = [...result.candidates, ...result.alternatives].filter(
    (other) => other !== candidate,
  );

  return (
    <MapPanel
      side="left"
      title={text}
      subtitle={describeCandidateFormat(candidate)}
      onClose={onClose}
    >
      <SearchPin candidate={candidate} />
      {listReadingNotes(candidate, gridSystem).map(
        ({ key, values, isWarning }) => (
          <StatusLine
            key={key}
            icon={isWarning ? TriangleAlert : Info}
            tone={isWarning ? "warning" : "secondary"}
          >
            {t(`notes.${key}`, values)}
          </StatusLine>
        ),
      )}
      <ValueRows
        rows={
          precisionM
            ? [{ label: t("square"), value: formatGridDistance(precisionM) }]
            : []
        }
        position={candidate}
      />
      {otherCandidates.length > 0 && (
        <>
          <Text variant="caption" tone="secondary">
            {t("alternatives")}
          </Text>
          <CandidateList candidates={otherCandidates} onSelect={setCandidate} />
        </>
      )}
    </MapPanel>
  );
}
