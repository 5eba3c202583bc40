import { spacing } from "@flankline/core/design";
import { getCoordinateBounds } from "@flankline/core/measurement";
import { useLocalSearchParams, useRouter } from "expo-router";
import MapIcon from "lucide-react-native/icons/map";
import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeepAwake } from "../../runtime/index.js";
import {
  AppBar,
  Button,
  ButtonRow,
  CONTENT_COLUMN,
  createThemedStyles,
  Dock,
  FontScaleLimit,
  OpenSettingsButton,
  Screen,
  useGoBack,
} from "../../ui/index.js";
import { useMapCamera, usePanels } from "../map/index.js";
import {
  LocationDenied,
  PositionReadout,
  usePosition,
} from "../position/index.js";
import { CompassInstrument } from "./CompassInstrument.js";
import { useStrings } from "./strings.js";
import { TargetCard } from "./TargetCard.js";
import { useSavedTarget } from "./use-saved-target.js";
import { useTarget } from "./use-target.js";

const KEEP_AWAKE_TAG = "compass";
// The margins clear the recording bar above and `NavigationIndicator` below.
const FIT_OPTIONS = { marginPt: 108, bottomMarginPt: 140, maxZoom: 16 };

/** Returns and saves the route's target. A route that names none resumes the saved one. */
function useRouteTarget() {
  const { lat, lon, name, itemId, userId } = useLocalSearchParams();
  const { savedParams, saveTarget } = useSavedTarget();
  const routeParams =
    lat === undefined ? null : { lat, lon, name, itemId, userId };
  const target = useTarget(routeParams ?? savedParams);

  const saveRouteTarget = useEffectEvent(() => {
    if (routeParams && target) saveTarget(routeParams);
  });
  useEffect(() => saveRouteTarget(), [lat, lon, name, itemId, userId]);

  return target;
}

/** Bearing, distance and bearing error to the target, or a plain compass without one. */
export function CompassScreen() {
  const styles = useStyles();
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const router = useRouter();
  const camera = useMapCamera();
  const { openPanel, closePanel } = usePanels();
  const position = usePosition();
  const target = useRouteTarget();
  const { clearTarget } = useSavedTarget();

  useKeepAwake(KEEP_AWAKE_TAG);

  function stopNavigation() {
    clearTarget();
    goBack();
  }

  function showUserAndTarget() {
    const coordinates = [position.fix, target].map(({ lat, lon }) => [
      lon,
      lat,
    ]);
    closePanel();
    router.dismissTo("/");
    camera.fitBounds(getCoordinateBounds(coordinates), FIT_OPTIONS);
  }

  function showTargetOnMap() {
    if (position.fix) showUserAndTarget();
    else if (target.item) openPanel("item", { itemId: target.item.id });
    else
      openPanel("position", {
        lat: target.lat,
        lon: target.lon,
        name: target.name,
      });
  }

  if (position.status === "denied") {
    const footer = (
      <>
        <OpenSettingsButton />
        {target && (
          <Button
            variant="text"
            label={t("showNamedOnMap", { name: target.name })}
            onPress={showTargetOnMap}
          />
        )}
      </>
    );
    return (
      <Screen surface title={t("title")} footer={footer}>
        <LocationDenied message={t("denied")} />
      </Screen>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <AppBar title={t("title")} />
        <ScrollView contentContainerStyle={styles.content}>
          <FontScaleLimit>
            <TargetCard target={target} />
            <CompassInstrument target={target} position={position} />
          </FontScaleLimit>
        </ScrollView>
      </View>
      <Dock readout={<PositionReadout />}>
        <ButtonRow>
          <Button
            grow
            variant="secondary"
            icon={X}
            label={t(target ? "stop" : "close")}
            onPress={target ? stopNavigation : goBack}
          />
          {target && (
            <Button
              grow
              icon={MapIcon}
              label={t("showOnMap")}
              onPress={showTargetOnMap}
            />
          )}
        </ButtonRow>
      </Dock>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: {
    flex: 1,
    backgroundColor: theme.isDark ? theme.colorBackground : theme.colorSurface,
  },
  column: { ...CONTENT_COLUMN, flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
}));
