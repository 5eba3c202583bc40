import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import {
  useInstance,
  useInstanceState,
  useServices,
} from "../../runtime/index.js";
import {
  Button,
  EmptyState,
  OpenSettingsButton,
  PermissionDenied,
  Screen,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";
import { getPositionTracker } from "./use-position.js";

const useAccess = () =>
  useInstanceState(getPositionTracker, (state) => state.access);

/** Explains how to turn location on. `message` says what is blocked and what still works. */
export function LocationDenied({ message }) {
  const t = useStrings();
  const access = useAccess();
  const { platform } = useServices();
  const [settingsStep, ...laterSteps] = t(`access.steps.${platform}`, {
    returnObjects: true,
  });
  const firstStep = access === "disabled" ? t("access.device") : settingsStep;

  return (
    <PermissionDenied
      icon={LocateOff}
      title={t(access === "approximate" ? "approximate" : "denied")}
      message={message}
      steps={[firstStep, ...laterSteps]}
    />
  );
}

/** The state of the location permission, and the way to change it. */
export function LocationAccessScreen() {
  const t = useStrings();
  const { platform } = useServices();
  const tracker = useInstance(getPositionTracker);
  const access = useAccess();
  const hasBackgroundAccess = useInstanceState(
    getPositionTracker,
    (state) => state.hasBackgroundAccess,
  );

  return (
    <Screen
      surface
      title={t("access.title")}
      footer={
        access === "undetermined" ? (
          <Button
            icon={LocateFixed}
            label={t("access.allow")}
            onPress={tracker.requestAccess}
          />
        ) : (
          <OpenSettingsButton />
        )
      }
    >
      {access === "granted" ? (
        <EmptyState
          icon={LocateFixed}
          title={t("access.grantedTitle")}
          message={t(
            hasBackgroundAccess
              ? "access.alwaysMessage"
              : "access.whileOpenMessage",
            { option: t(`access.alwaysOption.${platform}`) },
          )}
        />
      ) : (
        <LocationDenied message={t("access.message")} />
      )}
    </Screen>
  );
}
