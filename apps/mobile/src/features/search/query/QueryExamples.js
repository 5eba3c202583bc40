import {
  formatCoordinate,
  formatCoordinateParts,
  getApplicableGridSystem,
} from "@flankline/core/coordinates";
import { computeDestination } from "@flankline/core/measurement";
import { ListGroup, Section, ValueRow } from "../../../ui/index.js";
import { useStrings } from "../strings.js";

const EXAMPLE_DISTANCE_M = 1100;
const EXAMPLE_BEARING_DEG = 116;
const NATIONAL_GRID_SYSTEMS = ["bng", "nztm"];

function listExamples(origin, gridSystem) {
  const position = computeDestination(
    origin,
    EXAMPLE_DISTANCE_M,
    EXAMPLE_BEARING_DEG,
  );
  const radioParts = formatCoordinateParts(position, "grid", {
    gridSystem,
  }).filter(({ emphasis }) => emphasis);
  const isNational = NATIONAL_GRID_SYSTEMS.includes(
    getApplicableGridSystem(gridSystem, position),
  );

  return [
    { id: "local", text: radioParts.map(({ text }) => text).join(" ") },
    isNational
      ? {
          id: "national",
          text: formatCoordinate(position, "grid", { gridSystem }),
        }
      : { id: "mgrs", text: formatCoordinate(position, "grid") },
    { id: "dd", text: formatCoordinate(position, "dd") },
    { id: "ddm", text: formatCoordinate(position, "ddm") },
  ];
}

/** One place near `origin`, in the commonest formats. */
export function QueryExamples({ origin, gridSystem, onChooseText }) {
  const t = useStrings();

  return (
    <Section title={t("examples.title")} detail={t("examples.detail")}>
      <ListGroup>
        {listExamples(origin, gridSystem).map(({ id, text }) => (
          <ValueRow
            key={id}
            label={t(`examples.${id}`)}
            value={text}
            onPress={() => onChooseText(text)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
