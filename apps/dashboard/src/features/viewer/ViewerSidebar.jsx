import { ROLE_NAMES } from "@flankline/core/people";
import { ChevronsUpDown, ListFilter } from "lucide-react";
import { useDeferredValue, useState } from "react";
import { useSearchParam } from "../../runtime/index.js";
import {
  IconButton,
  SegmentedControl,
  Sidebar,
  TextField,
} from "../../ui/index.js";
import { CrewList, useCrews } from "../crews/index.js";
import { ItemList } from "../items/index.js";
import { useSelection } from "../map/index.js";
import {
  useCurrentMap,
  useLiveMapState,
  useMapItems,
  useMapPhotos,
} from "../map-data/index.js";
import { PhotoList } from "../photos/index.js";
import { useStrings } from "./strings.js";

const LISTS = { item: ItemList, crew: CrewList, photo: PhotoList };
const KINDS = Object.keys(LISTS);

/** The map's name above its filterable lists of items, crews and photos. */
export function ViewerSidebar() {
  const t = useStrings();
  const map = useCurrentMap();
  const memberCount = useLiveMapState((state) => state.members?.length);
  const counts = {
    item: useMapItems().length,
    crew: useCrews().length,
    photo: useMapPhotos().length,
  };
  const { selection, select } = useSelection();
  const [kind, setKind] = useSearchParam("list", KINDS[0], KINDS);
  const [filterTexts, setFilterTexts] = useState({});
  const deferredFilterTexts = useDeferredValue(filterTexts);

  const List = LISTS[kind];
  const summaryParts = [
    t(`states.${map.state}`),
    ROLE_NAMES[map.role],
    memberCount && t("people", { count: memberCount }),
  ];

  return (
    <Sidebar
      title={map.name}
      subtitle={summaryParts.filter(Boolean).join(" · ")}
      action={
        <IconButton
          to="/maps"
          variant="secondary"
          icon={ChevronsUpDown}
          label={t("switchMap")}
        />
      }
    >
      <SegmentedControl
        label={t("list")}
        isLabelHidden
        options={KINDS.map((value) => ({
          value,
          label: t(`tabs.${value}`, { count: counts[value] }),
        }))}
        value={kind}
        onChange={setKind}
      />
      <TextField
        variant="muted"
        label={t(`filters.${kind}`)}
        isLabelHidden
        placeholder={t(`filters.${kind}`)}
        icon={ListFilter}
        value={filterTexts[kind] ?? ""}
        onChange={(text) => setFilterTexts({ ...filterTexts, [kind]: text })}
      />
      <List
        filterText={deferredFilterTexts[kind] ?? ""}
        selectedId={selection?.id}
        onSelect={(id) => select(kind, id)}
      />
    </Sidebar>
  );
}
