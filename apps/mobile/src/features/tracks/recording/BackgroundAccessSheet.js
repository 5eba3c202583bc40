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

/** Gives the reason for "always" location before the system asks for it. */
export function BackgroundAccessSheet({ onClose }) {
  const t = useStrings();
  const { backgroundLocation, errorReporter, platform } = useServices();
  const positionTracker = useInstance(getPositionTracker);

  function handleContinue() {
    onClose();
    backgroundLocation
      .requestPermission()
      .then(positionTracker.refreshSubscriptions, errorReporter.reportError);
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
