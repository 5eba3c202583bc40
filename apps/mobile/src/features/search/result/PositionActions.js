import { spacing } from "@flankline/core/design";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Share2 from "lucide-react-native/icons/share-2";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../runtime/index.js";
import { Button, ButtonRow, ToolButton } from "../../../ui/index.js";
import { DirectionsButton, NavigateButton } from "../../directions/index.js";
import { useCurrentMap } from "../../map-data/index.js";
import { usePanels } from "../../map/index.js";
import { useStrings } from "../strings.js";
import { buildShareText } from "./share-text.js";

/** Returns the button props of Share, and of Save point unless the map is read-only. */
function useActionProps({ lat, lon, name: positionName }, shareHeading) {
  const t = useStrings();
  const { sharing, errorReporter } = useServices();
  const { openPanel } = usePanels();
  const { canEdit } = useCurrentMap();

  return {
    shareProps: {
      icon: Share2,
      label: t("result.share"),
      onPress: () =>
        sharing
          .shareText(buildShareText({ lat, lon }, shareHeading))
          .catch(errorReporter.reportError),
    },
    saveProps: canEdit && {
      icon: MapPinPlus,
      label: t("result.savePoint"),
      onPress: () =>
        openPanel("draw", { position: { lat, lon }, name: positionName }),
    },
  };
}

/** Share, Directions, Save point and Navigate for a pin. */
export function PinActions({ position, shareHeading }) {
  const { shareProps, saveProps } = useActionProps(position, shareHeading);
  // The compass would otherwise show a radioed 100 m square only as a 1 m position.
  const target = { ...position, name: position.name ?? position.text };

  return (
    <View style={styles.row}>
      <ToolButton filled style={styles.tool} {...shareProps} />
      <DirectionsButton
        component={ToolButton}
        filled
        style={styles.tool}
        target={target}
      />
      {saveProps && <ToolButton filled style={styles.tool} {...saveProps} />}
      <NavigateButton small target={target} />
    </View>
  );
}

/** Save point and Share for the user's own position. */
export function OwnPositionActions({ position, shareHeading }) {
  const { shareProps, saveProps } = useActionProps(position, shareHeading);

  return (
    <ButtonRow>
      {saveProps && <Button grow variant="secondary" {...saveProps} />}
      <Button grow {...shareProps} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tool: {
    flex: 0,
    flexGrow: 1,
    flexBasis: "auto",
    minWidth: 48,
    paddingHorizontal: 2,
  },
});
