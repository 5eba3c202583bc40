import { PASTURE_TYPES } from "@flankline/core/fire-behaviour";
import { View } from "react-native";
import {
  ListGroup,
  Section,
  SegmentedControl,
  SwitchRow,
} from "../../ui/index.js";
import { listInputNames, WEATHER_INPUT_NAMES } from "./calculation.js";
import { InputError, InputRow } from "./InputRow.js";
import { useStrings } from "./strings.js";

/** The inputs of the chosen model. */
export function CalculatorInputs({ control, values, setValues, calculation }) {
  const t = useStrings();
  const renderInput = (inputName) => (
    <InputRow
      key={inputName}
      control={control}
      inputName={inputName}
      isInvalid={calculation.invalidNames.includes(inputName)}
    />
  );

  if (values.model === "mk5") {
    return <ListGroup>{listInputNames(values).map(renderInput)}</ListGroup>;
  }

  return (
    <>
      <ListGroup>
        {[...WEATHER_INPUT_NAMES, "curingPercent"].map(renderInput)}
        <MoistureSourceRow
          isEstimated={values.isMoistureEstimated}
          calculation={calculation}
          onChange={(isMoistureEstimated) => setValues({ isMoistureEstimated })}
        />
        {!values.isMoistureEstimated && renderInput("fuelMoisturePercent")}
        {renderInput("slopeDeg")}
      </ListGroup>
      <Section title={t("pasture.label")}>
        <SegmentedControl
          label={t("pasture.label")}
          options={PASTURE_TYPES.map((pasture) => ({
            value: pasture,
            label: t(`pasture.${pasture}`),
          }))}
          value={values.pasture}
          onChange={(pasture) => setValues({ pasture })}
        />
      </Section>
    </>
  );
}

function MoistureSourceRow({
  isEstimated,
  calculation: { inputs, invalidNames },
  onChange,
}) {
  const t = useStrings();
  const percent = isEstimated && inputs.fuelMoisturePercent?.toFixed(1);

  return (
    <View>
      <SwitchRow
        title={t("moisture.label")}
        subtitle={
          percent ? t("moisture.estimated", { percent }) : t("moisture.hint")
        }
        value={isEstimated}
        onValueChange={onChange}
      />
      {isEstimated && invalidNames.includes("fuelMoisturePercent") && (
        <InputError
          title={t("moisture.tooMoist", { percent })}
          message={t("moisture.tooMoistMessage")}
        />
      )}
    </View>
  );
}
