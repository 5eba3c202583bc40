import { useRouter } from "expo-router";
import { useInstance, useInstanceState } from "../../runtime/index.js";
import { Divider, ListRow, SwitchRow, useAction } from "../../ui/index.js";
import { describeMapDataError, useMap, useMapData } from "../map-data/index.js";
import { getPositionTracker } from "../position/index.js";
import { useStrings } from "./strings.js";

/** The switch that shares the user's position on an active shared map, asking for access if needed. */
export function LocationSharingRow({ mapId, title }) {
  const t = useStrings();
  const router = useRouter();
  const mapData = useMapData();
  const map = useMap(mapId);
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
  const onText = t(
    hasBackgroundAccess ? "sharing.on" : "sharing.foregroundOnly",
  );
  const stateText = isOn ? onText : t("sharing.off");

  return (
    <>
      <SwitchRow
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
