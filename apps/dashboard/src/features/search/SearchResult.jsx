import {
  describeCandidateFormat,
  formatGridDistance,
  getCellCorners,
} from "@flankline/core/coordinates";
import { getCoordinateBounds } from "@flankline/core/measurement";
import { ChevronRight } from "lucide-react";
import { useEffect, useState } from "react";
import { Banner, Card, ListRow, Text } from "../../ui/index.js";
import { MapPanel, useMapCamera, ValueRows } from "../map/index.js";
import { useFormatters } from "../preferences/index.js";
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
  const [candidate, setCandidate] = useState(
    result.status === "ok" ? result.candidates[0] : null,
  );

  useEffect(() => {
    if (!candidate) return;
    const corners = getCellCorners(candidate) ?? [candidate];
    camera.fitBounds(
      getCoordinateBounds(corners.map(({ lat, lon }) => [lon, lat])),
      { maxZoom: RESULT_ZOOM },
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

  const { text, precisionM, usesReference, ignoredDatumName } = candidate;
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
      {usesReference && <Text variant="label">{t("assumedSquare")}</Text>}
      {ignoredDatumName && (
        <Banner
          tone="warning"
          title={t("ignoredDatum.title", { datumName: ignoredDatumName })}
        >
          {t("ignoredDatum.message")}
        </Banner>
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
