import { Banner, ListGroup, Section, ValueRow } from "../../ui/index.js";
import { useFormatters, usePreferences } from "../preferences/index.js";
import { useStrings } from "./strings.js";

/** The secondary outputs, in the user's units. */
export function ResultDetails({
  outputs: {
    rateOfSpreadKmh,
    flameHeightM,
    spottingDistanceKm,
    extrapolatedNames,
  },
}) {
  const t = useStrings();
  const { units } = usePreferences();
  const { formatDistance, formatElevation } = useFormatters();
  const extrapolatedInputs = extrapolatedNames
    .map((inputName) => t(`inputs.${inputName}.label`).toLowerCase())
    .join(", ");

  return (
    <Section title={t("details.title")}>
      <ListGroup>
        <ValueRow
          label={t("details.hourlyRun")}
          value={formatDistance(rateOfSpreadKmh * 1000)}
        />
        <ValueRow
          label={t("details.flameHeight")}
          value={
            units === "metric"
              ? `${flameHeightM.toFixed(1)} m`
              : formatElevation(flameHeightM)
          }
        />
        {spottingDistanceKm !== undefined && (
          <ValueRow
            label={t("details.spotting")}
            value={formatDistance(spottingDistanceKm * 1000)}
          />
        )}
      </ListGroup>
      {extrapolatedNames.length > 0 && (
        <Banner
          title={t("extrapolated.title")}
          message={t("extrapolated.message", { inputs: extrapolatedInputs })}
        />
      )}
    </Section>
  );
}
