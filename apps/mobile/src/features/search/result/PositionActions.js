import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Share2 from "lucide-react-native/icons/share-2";
import { StyleSheet } from "react-native";
import { useServices } from "../../../runtime/index.js";
import { Button, ButtonRow, ToolButton } from "../../../ui/index.js";
import { DirectionsButton, NavigateButton } from "../../directions/index.js";
import { useCurrentMap } from "../../map-data/index.js";
import { usePanels } from "../../map/index.js";
import { useStrings } from "../strings.js";
import { buildShareText } from "./share-text.js";

/** Sends `position` as text to the system's share sheet, under an optional `heading`. */
export function ShareButton({
  position: { lat, lon },
  heading,
  ...buttonProps
}) {
  const t = useStrings();
  const { sharing, errorReporter } = useServices();

  function sharePosition() {
    sharing
      .shareText(buildShareText({ lat, lon }, heading))
      .catch(errorReporter.reportError);
  }

  return (
    <Button
      icon={Share2}
      label={t("result.share")}
      onPress={sharePosition}
      {...buttonProps}
    />
  );
}

/** It renders nothing on a read-only map. */
function SavePointButton({
  position: { lat, lon, name: positionName },
  component: Component = Button,
  ...buttonProps
}) {
  const t = useStrings();
  const { openPanel } = usePanels();
  const { canEdit } = useCurrentMap();
  if (!canEdit) return null;

  return (
    <Component
      icon={MapPinPlus}
      label={t("result.savePoint")}
      onPress={() =>
        openPanel("draw", { position: { lat, lon }, name: positionName })
      }
      {...buttonProps}
    />
  );
}

/** Directions, Save point and Navigate for a pin. */
export function PinActions({ position }) {
  // The compass would otherwise show a radioed 100 m square only as a 1 m position.
  const target = { ...position, name: position.name ?? position.text };

  return (
    <ButtonRow>
      <DirectionsButton
        component={ToolButton}
        filled
        style={styles.tool}
        target={target}
      />
      <SavePointButton
        component={ToolButton}
        filled
        style={styles.tool}
        position={position}
      />
      <NavigateButton target={target} />
    </ButtonRow>
  );
}

/** Save point and Share for the user's own position. */
export function OwnPositionActions({ position, shareHeading }) {
  return (
    <ButtonRow>
      <SavePointButton grow variant="secondary" position={position} />
      <ShareButton grow position={position} heading={shareHeading} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ tool: { flexBasis: 80 } });
