import { spacing } from "@flankline/core/design";
import Check from "lucide-react-native/icons/check";
import Crop from "lucide-react-native/icons/crop";
import Scan from "lucide-react-native/icons/scan";
import { View } from "react-native";
import { useInstance, useServices } from "../../../runtime/index.js";
import {
  Button,
  ButtonRow,
  createThemedStyles,
  Slider,
  SwitchRow,
  Text,
  useAction,
  useSnackbar,
} from "../../../ui/index.js";
import { convertErrorToFailure } from "../pdf-map-error.js";
import { getConversionQueue, useDisplayChange } from "../pdf-map-instances.js";
import { useStrings } from "../strings.js";

// Above zero, so that a sheet that is switched on can always be seen.
const MIN_OPACITY_PERCENT = 20;
const OPACITY_STEP_PERCENT = 5;

/** The dock of an opened sheet. iOS's tile layer has no opacity, so there it is shown or hidden. */
export function SheetControls({ pdfMap, onFit, onDone }) {
  const t = useStrings();
  const styles = useStyles();
  const { platform } = useServices();
  const changeDisplay = useDisplayChange();
  const { id, isVisible, opacity } = pdfMap;

  // What surrounds an inset is another map, which its georeferencing would misplace.
  const canShowMargins =
    pdfMap.viewport.index === pdfMap.page.mainViewportIndex;

  return (
    <>
      {platform === "ios" ? (
        <SwitchRow
          title={t("sheet.show")}
          value={isVisible}
          onValueChange={(value) => changeDisplay(id, { isVisible: value })}
          style={styles.row}
        />
      ) : (
        <OpacityRow
          percent={Math.round(opacity * 100)}
          onChange={(percent) => changeDisplay(id, { opacity: percent / 100 })}
        />
      )}
      <ButtonRow>
        {canShowMargins && <MarginsButton pdfMap={pdfMap} />}
        <Button
          grow
          variant="secondary"
          icon={Scan}
          label={t("sheet.fit")}
          style={styles.button}
          onPress={onFit}
        />
        <Button
          grow
          icon={Check}
          label={t("sheet.done")}
          style={styles.button}
          onPress={onDone}
        />
      </ButtonRow>
    </>
  );
}

function MarginsButton({ pdfMap: { id, hasMargins } }) {
  const t = useStrings();
  const styles = useStyles();
  const { errorReporter } = useServices();
  const conversionQueue = useInstance(getConversionQueue);
  const showSnackbar = useSnackbar();

  const { runAction, isRunning } = useAction(async () => {
    try {
      await conversionQueue.setMargins(id, !hasMargins);
    } catch (error) {
      const { code } = convertErrorToFailure(error, errorReporter);
      const cause = t(`failure.${code}.title`);
      showSnackbar({
        tone: "warning",
        message: t("sheet.cropFailed", { cause }),
      });
    }
  });

  return (
    <Button
      grow
      variant="secondary"
      role="switch"
      aria-checked={hasMargins}
      haptic="selection"
      icon={Crop}
      aria-label={t("sheet.margins")}
      label={t(hasMargins ? "sheet.margins" : "sheet.cropped")}
      busy={isRunning}
      style={[styles.button, !hasMargins && styles.cropped]}
      onPress={runAction}
    />
  );
}

function OpacityRow({ percent, onChange }) {
  const t = useStrings();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Text weight={500}>{t("sheet.opacity")}</Text>
      <Slider
        label={t("sheet.opacity")}
        value={percent}
        valueText={t("percent", { percent })}
        minimumValue={MIN_OPACITY_PERCENT}
        maximumValue={100}
        step={OPACITY_STEP_PERCENT}
        onValueChange={onChange}
        style={styles.slider}
      />
      <Text weight={500} tabular align="right" style={styles.percent}>
        {t("percent", { percent })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    paddingHorizontal: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  slider: { flex: 1 },
  percent: { minWidth: 44 },
  button: {
    minWidth: "29%",
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: "transparent",
  },
  cropped: {
    borderColor: theme.colorPrimary,
    backgroundColor: theme.colorSelected,
  },
}));
