import BatteryMedium from "lucide-react-native/icons/battery-medium";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useInstance, useServices } from "../../../runtime/index.js";
import {
  BottomSheet,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Text,
} from "../../../ui/index.js";
import { getPositionTracker } from "../../position/index.js";
import { useStrings } from "../strings.js";

/** Returns a function that shows the system's "always" prompt, or Settings once it may not be shown again. */
export function useRequestBackgroundAccess() {
  const { backgroundLocation, linking, errorReporter } = useServices();
  const positionTracker = useInstance(getPositionTracker);

  async function requestAccess() {
    const { canAskAgain } = await backgroundLocation.getPermission();
    if (!canAskAgain) return linking.openSettings();

    await backgroundLocation.requestPermission();
    await positionTracker.refreshSubscriptions();
  }
  return () => requestAccess().catch(errorReporter.reportError);
}

/** Gives the reason for "always" location before the system asks for it. */
export function BackgroundAccessSheet({ onClose }) {
  const t = useStrings();
  const { platform } = useServices();
  const requestBackgroundAccess = useRequestBackgroundAccess();

  function handleContinue() {
    onClose();
    requestBackgroundAccess();
  }

  return (
    <BottomSheet
      title={t("always.title")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("always.allow")} onPress={handleContinue} />
          <Button variant="text" label={t("always.refuse")} onPress={onClose} />
        </>
      }
    >
      <Text color="colorTextSecondary">{t("always.message")}</Text>
      <ListGroup plain>
        <ListRow
          leading={<IconTile icon={LocateFixed} />}
          title={t(`always.${platform}`)}
          subtitle={t("always.choiceHint")}
        />
        <ListRow
          leading={<IconTile icon={BatteryMedium} />}
          title={t("always.useTitle")}
          subtitle={t("always.useHint")}
        />
      </ListGroup>
    </BottomSheet>
  );
}
