import Archive from "lucide-react-native/icons/archive";
import Eye from "lucide-react-native/icons/eye";
import { Banner } from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { useStrings } from "./strings.js";

const REASON_ICONS = { archived: Archive, viewer: Eye };

/** Says why the current map cannot be edited, or renders nothing. `floating` is brief, for the map. */
export function ReadOnlyBanner({ floating }) {
  const t = useStrings();
  const { readOnlyReason } = useCurrentMap();
  if (!readOnlyReason) return null;

  return (
    <Banner
      tone="neutral"
      icon={REASON_ICONS[readOnlyReason]}
      title={t(`readOnly.${readOnlyReason}.title`)}
      message={floating ? null : t(`readOnly.${readOnlyReason}.message`)}
      floating={floating}
    />
  );
}
