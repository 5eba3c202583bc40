import { matchesFilter } from "@flankline/core/text-search";
import { Archive, Map as MapIcon, Search } from "lucide-react";
import { useState } from "react";
import { useSearchParam } from "../../runtime/index.js";
import {
  Button,
  EmptyState,
  SegmentedControl,
  TextField,
} from "../../ui/index.js";
import { MapCard } from "./MapCard.jsx";
import styles from "./MapsPage.module.css";
import { useStrings } from "./strings.js";

const STATES = ["active", "archived"];
const PAGE_LENGTH = 12;
const EMPTY_ICONS = { active: MapIcon, archived: Archive, search: Search };

/** The user's maps, filtered by state and name. */
export function MapGrid({ maps, onChange }) {
  const t = useStrings();
  const [state, setState] = useSearchParam("state", STATES[0], STATES);
  const [filterText, setFilterText] = useState("");
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);

  const listMaps = (mapState) =>
    maps.filter(
      (map) => map.state === mapState && matchesFilter(filterText, [map.name]),
    );
  const stateOptions = STATES.map((value) => ({
    value,
    label: t(`states.${value}`, { count: listMaps(value).length }),
  }));
  const matchingMaps = listMaps(state);
  const emptyReason = filterText ? "search" : state;

  return (
    <>
      <div className={styles.filters}>
        <SegmentedControl
          label={t("stateFilter")}
          isLabelHidden
          options={stateOptions}
          value={state}
          onChange={setState}
        />
        <TextField
          label={t("search")}
          isLabelHidden
          placeholder={t("search")}
          icon={Search}
          value={filterText}
          onChange={setFilterText}
        />
      </div>
      {matchingMaps.length === 0 && (
        <EmptyState
          icon={EMPTY_ICONS[emptyReason]}
          title={t(`empty.${emptyReason}.title`)}
        >
          {t(`empty.${emptyReason}.message`)}
        </EmptyState>
      )}
      <ul className={styles.grid}>
        {matchingMaps.slice(0, visibleCount).map((map) => (
          <MapCard key={map.id} map={map} onChange={onChange} />
        ))}
      </ul>
      {matchingMaps.length > visibleCount && (
        <Button
          variant="outline"
          onClick={() => setVisibleCount(visibleCount + PAGE_LENGTH)}
        >
          {t("showMore")}
        </Button>
      )}
    </>
  );
}
