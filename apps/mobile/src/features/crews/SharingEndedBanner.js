import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useInstance, useInstanceState } from "../../runtime/index.js";
import { Banner } from "../../ui/index.js";
import { getEndedSharingStore } from "./crew-instances.js";
import { useStrings } from "./strings.js";

/** Says, one map at a time and until dismissed, that location sharing ended without the user's switch. */
export function SharingEndedBanner() {
  const t = useStrings();
  const store = useInstance(getEndedSharingStore);
  const [map, ...otherMaps] = useInstanceState(getEndedSharingStore).endedMaps;
  if (!map) return null;

  return (
    <Banner
      floating
      icon={MapPinOff}
      title={t("sharing.ended.title")}
      message={t(`sharing.ended.${map.reason}`, { map: map.name })}
      action={{
        label: t("sharing.ended.dismiss"),
        onPress: () => store.setState({ endedMaps: otherMaps }),
      }}
    />
  );
}
