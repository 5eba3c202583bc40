import {
  describeQueryError,
  formatGridDistance,
  parseCoordinateQuery,
} from "@flankline/core/coordinates";
import MapPin from "lucide-react-native/icons/map-pin";
import { Banner, IconTile, ListRow, Section } from "../../../ui/index.js";
import { useFormatters } from "../../preferences/index.js";
import { useStrings } from "../strings.js";
import { DigitBoxes } from "./DigitBoxes.js";

/** Says which part of the query is wrong, and offers a correction where one is valid. */
export function QueryErrorNotice({ result, queryOptions, onChooseText }) {
  const t = useStrings();
  const { formatOffset } = useFormatters();
  const { title, message } = describeQueryError(result);
  const { groups, suggestion } = result.fault;
  const candidate =
    suggestion && parseCoordinateQuery(suggestion, queryOptions).candidates[0];

  return (
    <>
      <Banner title={title} message={t("error.noPin", { message })}>
        {groups && <DigitBoxes groups={groups} />}
      </Banner>
      {candidate?.precisionM && (
        <Section
          title={
            groups
              ? t("error.useFigures", { count: candidate.figureCount })
              : t("error.suggestion")
          }
        >
          <ListRow
            leading={<IconTile icon={MapPin} />}
            title={candidate.text}
            subtitle={`${t("square", { size: formatGridDistance(candidate.precisionM) })} · ${formatOffset(queryOptions.reference, candidate)}`}
            chevron
            onPress={() => onChooseText(suggestion)}
          />
        </Section>
      )}
    </>
  );
}
