import { formatDateTime } from "@flankline/core/units";
import History from "lucide-react-native/icons/history";
import {
  useInstance,
  useInstanceState,
  useServices,
} from "../../../runtime/index.js";
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Section,
} from "../../../ui/index.js";
import { useFormatters } from "../../preferences/index.js";
import { useStrings } from "../strings.js";
import { getRecentSearchStore } from "./recent-searches.js";

/** The last positions that were shown, with their distance from `origin`. */
export function RecentSearches({ origin, onChooseCandidate }) {
  const t = useStrings();
  const { clock } = useServices();
  const { formatOffset } = useFormatters();
  const { recents } = useInstanceState(getRecentSearchStore);
  if (recents.length === 0) return null;

  return (
    <Section title={t("recent")}>
      <ListGroup plain>
        {recents.map(({ candidate, searchedAt }) => (
          <ListRow
            key={candidate.text}
            leading={<IconTile icon={History} />}
            title={candidate.text}
            subtitle={`${t(`offset.${origin.source}`, { offset: formatOffset(origin, candidate) })} · ${formatDateTime(searchedAt, clock.now())}`}
            chevron
            onPress={() =>
              onChooseCandidate({ ...candidate, usesReference: false })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Empties the recent searches, if there are any. */
export function ClearRecentsButton() {
  const t = useStrings();
  const store = useInstance(getRecentSearchStore);
  const { recents } = useInstanceState(getRecentSearchStore);
  if (recents.length === 0) return null;

  return (
    <Button
      small
      variant="text"
      label={t("clearRecent")}
      onPress={() => store.setState({ recents: [] })}
    />
  );
}
