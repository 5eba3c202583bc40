import { ListGroup, Section } from "../../../ui/index.js";
import { useStrings } from "../strings.js";
import { GridSystemSection } from "./GridSystemSection.js";
import { NameMatchRow } from "./NameMatchRow.js";
import { QueryErrorNotice } from "./QueryErrorNotice.js";
import { QueryExamples } from "./QueryExamples.js";
import { ClearRecentsButton, RecentSearches } from "./RecentSearches.js";

/** What shows while the text is not a position: its error, name matches, recents and examples. */
export function QueryHelp({
  search,
  isEmpty,
  hasError,
  onChooseText,
  onChooseCandidate,
}) {
  const t = useStrings();
  const { result, nameMatches, origin, activeGrid, queryOptions } = search;
  const hasExamples =
    nameMatches.length === 0 &&
    (!hasError || result.reason === "no_coordinate");

  return (
    <>
      {nameMatches.length > 0 && (
        <Section title={t("names")}>
          <ListGroup plain>
            {nameMatches.map((entry) => (
              <NameMatchRow key={entry.id} entry={entry} origin={origin} />
            ))}
          </ListGroup>
        </Section>
      )}
      {hasError && (
        <QueryErrorNotice
          result={result}
          queryOptions={queryOptions}
          onChooseText={onChooseText}
        />
      )}
      {isEmpty && (
        <RecentSearches origin={origin} onChooseCandidate={onChooseCandidate} />
      )}
      {hasExamples && (
        <QueryExamples
          origin={origin}
          gridSystem={activeGrid.gridSystem}
          onChooseText={onChooseText}
        />
      )}
      {(hasExamples || result.reason === "outside_grid") && (
        <GridSystemSection activeGrid={activeGrid} origin={origin} />
      )}
      {isEmpty && <ClearRecentsButton />}
    </>
  );
}
