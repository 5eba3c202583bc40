import { formatAge } from "@flankline/core/units";
import { useRouter } from "expo-router";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useInstanceState } from "../../runtime/index.js";
import { IconButton, useSnackbar, useTheme } from "../../ui/index.js";
import { getMapCamera, useMapCamera } from "../map/index.js";
import { useStrings } from "./strings.js";
import { usePosition } from "./use-position.js";

/** The least zoom at which the map centres on the user. */
export const LOCATE_ZOOM = 14;

const useIsFollowing = () =>
  useInstanceState(getMapCamera, (state) => state.isFollowing);

/** Centres the map on the user, and follows them until the map is moved. */
export function LocateButton() {
  const t = useStrings();
  const theme = useTheme();
  const router = useRouter();
  const camera = useMapCamera();
  const showSnackbar = useSnackbar();
  const isFollowing = useIsFollowing();
  const { status, lastFix, ageMs } = usePosition();

  function handlePress() {
    if (status === "denied") return router.push("/location-access");
    if (!lastFix)
      return showSnackbar({ message: t("noPositionYet"), tone: "warning" });
    if (status === "stale") {
      showSnackbar({
        message: t("oldPosition", { age: formatAge(ageMs) }),
        tone: "warning",
      });
    }
    camera.followTo({
      centre: lastFix,
      zoom: Math.max(camera.getView().zoom, LOCATE_ZOOM),
    });
  }

  return (
    <IconButton
      icon={LocateFixed}
      label={t(isFollowing ? "following" : "locate")}
      variant="floating"
      size={56}
      round
      color={isFollowing ? "colorSurface" : "colorLocation"}
      style={isFollowing && { backgroundColor: theme.colorLocation }}
      onPress={handlePress}
    />
  );
}
