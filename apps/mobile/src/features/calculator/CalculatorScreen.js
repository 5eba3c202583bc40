import { spacing } from "@flankline/core/design";
import Wind from "lucide-react-native/icons/wind";
import { useRef, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import {
  Banner,
  FontScaleLimit,
  Screen,
  SegmentedControl,
  Text,
} from "../../ui/index.js";
import { CalculatorInputs } from "./CalculatorInputs.js";
import { RecentCalculations } from "./RecentCalculations.js";
import { ResultBar, ResultCard } from "./ResultCard.js";
import { ResultDetails } from "./ResultDetails.js";
import { useStrings } from "./strings.js";
import { useCalculatorForm } from "./use-calculator-form.js";
import { WeatherButton } from "./WeatherButton.js";

const MODELS = ["mk5", "grass"];

// On a shorter screen, a fixed result and the keyboard would leave no room for the inputs.
const MIN_FIXED_RESULT_HEIGHT_PT = 780;
const FIGURES_HIDDEN_OFFSET_PT = 120;

/** McArthur Mk5 forest and CSIRO grass fire behaviour, live as the inputs change. */
export function CalculatorScreen() {
  const t = useStrings();
  const scrollRef = useRef(null);
  const { height, fontScale } = useWindowDimensions();
  const form = useCalculatorForm();
  const { values, setValues, calculation } = form;
  const isResultFixed = height / fontScale >= MIN_FIXED_RESULT_HEIGHT_PT;
  const [isScrolledPastFigures, setIsScrolledPastFigures] = useState(false);
  const hasResultBar =
    !isResultFixed && isScrolledPastFigures && Boolean(calculation.outputs);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setIsScrolledPastFigures(contentOffset.y > FIGURES_HIDDEN_OFFSET_PT);
  }

  function restoreInputs(inputs) {
    setValues(inputs);
    scrollRef.current.scrollTo({ y: 0 });
  }

  const result = (
    <View style={[styles.result, isResultFixed && styles.fixedResult]}>
      <FontScaleLimit>
        <SegmentedControl
          label={t("model.label")}
          options={MODELS.map((model) => ({
            value: model,
            label: t(`model.${model}`),
          }))}
          value={values.model}
          onChange={(model) => setValues({ model })}
        />
        <ResultCard calculation={calculation} />
      </FontScaleLimit>
    </View>
  );

  return (
    <Screen title={t("title")} scroll={false}>
      {isResultFixed && result}
      <ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!isResultFixed && result}
        <WeatherButton values={values} setValues={setValues} />
        <CalculatorInputs {...form} />
        <Text variant="label" color="colorTextSecondary" align="center">
          {t("disclaimer")}
        </Text>
        {calculation.outputs && <ResultDetails outputs={calculation.outputs} />}
        <Banner
          tone="neutral"
          icon={Wind}
          title={t("windNote.title")}
          message={t("windNote.message")}
        />
        <RecentCalculations onChooseInputs={restoreInputs} />
      </ScrollView>
      {hasResultBar && (
        <FontScaleLimit>
          <ResultBar outputs={calculation.outputs} />
        </FontScaleLimit>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { paddingTop: spacing.xs, gap: spacing.md },
  fixedResult: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
});
