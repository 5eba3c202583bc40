import { useRouter } from "expo-router";
import { useInstance, useInstanceState } from "../../runtime/index.js";
import { Divider, ListRow, SwitchRow, useAction } from "../../ui/index.js";
import { describeMapDataError, useMap, useMapData } from "../map-data/index.js";
import { getPositionTracker } from "../position/index.js";
import { useSyncSummary } from "../sync/index.js";
import { useStrings } from "./strings.js";

function getStateKey({ isOn, isDisconnected, hasBackgroundAccess }) {
  if (!isOn) return "sharing.off";
  if (isDisconnected) return "sharing.disconnected";
  return hasBackgroundAccess ? "sharing.on" : "sharing.foregroundOnly";
}

/** The switch that shares the user's position on an active shared map, asking for access if needed. */
export function LocationSharingRow({ mapId, title, icon }) {
  const t = useStrings();
  const router = useRouter();
  const mapData = useMapData();
  const map = useMap(mapId);
  const { isDisconnected } = useSyncSummary();
  const tracker = useInstance(getPositionTracker);
  const hasBackgroundAccess = useInstanceState(
    getPositionTracker,
    (state) => state.hasBackgroundAccess,
  );

  const { runAction: setSharing, error } = useAction(
    async (isSharingLocation) => {
      // An approximate location is kilometres out, so it is never shared.
      if (isSharingLocation && (await tracker.requestAccess()) !== "granted")
        router.push("/location-access");
      else await mapData.updateMapSettings(mapId, { isSharingLocation });
    },
  );

  if (map?.state !== "active") return null;

  const isOn = map.settings.isSharingLocation;
  const stateText = t(
    getStateKey({ isOn, isDisconnected, hasBackgroundAccess }),
  );

  return (
    <>
      <SwitchRow
        icon={icon}
        title={title ?? t("sharing.title")}
        subtitle={error ? describeMapDataError(error) : stateText}
        value={isOn}
        onValueChange={setSharing}
      />
      {isOn && !hasBackgroundAccess && (
        <>
          <Divider />
          <ListRow
            title={t("sharing.allowBackground")}
            subtitle={t("sharing.allowBackgroundHint")}
            color="colorWarning"
            chevron
            onPress={() => router.push("/location-access")}
          />
        </>
      )}
    </>
  );
}
