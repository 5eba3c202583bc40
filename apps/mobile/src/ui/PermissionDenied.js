import { spacing } from "@flankline/core/design";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useServices } from "../runtime/index.js";
import { Button } from "./Button.js";
import { IconTile } from "./IconTile.js";
import { Illustration } from "./Illustration.js";
import { ListGroup } from "./ListGroup.js";
import { useStrings } from "./strings.js";
import { Text } from "./Text.js";

// In a shorter window, the illustration would push the steps out of view.
const MIN_ILLUSTRATED_HEIGHT_PT = 780;

/** Says what is blocked and lists the `steps` that allow it. In a step, `*words*` are emphasised. */
export function PermissionDenied({ icon, title, message, steps }) {
  const { height, fontScale } = useWindowDimensions();
  const isIllustrated = height / fontScale >= MIN_ILLUSTRATED_HEIGHT_PT;

  return (
    <>
      {isIllustrated ? (
        <Illustration icon={icon} warning />
      ) : (
        <IconTile
          icon={icon}
          size={76}
          round
          fill="colorWarningSurface"
          color="colorWarning"
        />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <Text color="colorTextSecondary">{message}</Text>
      </View>
      <ListGroup plain>
        {steps.map((step, index) => (
          <NumberedStep key={step} number={index + 1} text={step} />
        ))}
      </ListGroup>
    </>
  );
}

/** Opens the app's page in the system settings. */
export function OpenSettingsButton() {
  const t = useStrings();
  const { linking } = useServices();
  return (
    <Button
      icon={Settings}
      label={t("openSettings")}
      onPress={linking.openSettings}
    />
  );
}

function NumberedStep({ number, text }) {
  return (
    <View style={styles.step}>
      <IconTile size={32} round>
        <Text weight={600} maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      </IconTile>
      <Text style={styles.stepText}>
        {text.split("*").map((part, index) => (
          <Text key={index} weight={index % 2 === 1 ? 600 : 400}>
            {part}
          </Text>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
  step: {
    minHeight: 56,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  stepText: { flex: 1 },
});
