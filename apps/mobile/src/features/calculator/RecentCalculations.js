import { formatDangerIndex } from "@flankline/core/fire-behaviour";
import { formatDateTime } from "@flankline/core/units";
import Trees from "lucide-react-native/icons/trees";
import Wheat from "lucide-react-native/icons/wheat";
import { useInstanceState, useServices } from "../../runtime/index.js";
import { IconTile, ListGroup, ListRow, Section } from "../../ui/index.js";
import { formatRateOfSpread } from "./calculation.js";
import { getCalculatorStore } from "./calculator-store.js";
import { useStrings } from "./strings.js";

const MODEL_ICONS = { mk5: Trees, grass: Wheat };

/** The saved calculations. `onChooseInputs` receives the form values of the one tapped. */
export function RecentCalculations({ onChooseInputs }) {
  const t = useStrings();
  const { clock } = useServices();
  const recents = useInstanceState(
    getCalculatorStore,
    (state) => state.recents,
  );
  if (recents.length === 0) return null;

  return (
    <Section title={t("recent.title")} detail={t("recent.detail")}>
      <ListGroup>
        {recents.map(({ id, model, inputs, outputs, at }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={MODEL_ICONS[model]} />}
            title={t("recent.result", {
              indexName: t(`indexName.${model}`),
              index: formatDangerIndex(outputs.dangerIndex),
              rate: formatRateOfSpread(outputs.rateOfSpreadKmh),
            })}
            subtitle={t("recent.inputs", {
              ...inputs,
              rating: t(`ratings.${outputs.rating}`),
              time: formatDateTime(at, clock.now()),
            })}
            onPress={() => onChooseInputs(inputs)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
