import { formatAge } from "@flankline/core/units";
import Compass from "lucide-react-native/icons/compass";
import Flag from "lucide-react-native/icons/flag";
import Magnet from "lucide-react-native/icons/magnet";
import Satellite from "lucide-react-native/icons/satellite";
import { useEffect } from "react";
import { useServices } from "../../runtime/index.js";
import { Banner } from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";

const NOTICE_STYLES = {
  searching: { icon: Satellite, tone: "neutral" },
  stale: { icon: Satellite, tone: "warning", haptic: "warning" },
  inaccurate: { icon: Satellite, tone: "warning" },
  arrived: { icon: Flag, tone: "success", haptic: "success" },
  interference: { icon: Magnet, tone: "warning" },
  unavailable: { icon: Compass, tone: "warning" },
};

/** Explains the `notice` of `computeGuidance`. */
export function CompassNotice({ notice, position: { lastFix, ageMs } }) {
  const t = useStrings();
  const { haptics } = useServices();
  const { formatElevation } = useFormatters();
  const { icon, tone, haptic } = NOTICE_STYLES[notice];
  const values = {
    age: formatAge(ageMs),
    accuracy: lastFix && formatElevation(lastFix.acc),
  };

  useEffect(() => {
    if (haptic) haptics.playHaptic(haptic);
  }, [haptics, haptic]);

  return (
    <Banner
      icon={icon}
      tone={tone}
      title={t(`notices.${notice}.title`, values)}
      message={t(`notices.${notice}.message`, values)}
    />
  );
}
