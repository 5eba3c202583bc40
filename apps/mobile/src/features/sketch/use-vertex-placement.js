import { useInstance, useServices } from "../../runtime/index.js";
import { useSnackbar } from "../../ui/index.js";
import { useMapCamera, useMapLongPress, useMapPress } from "../map/index.js";
import {
  ACCURACY_WARNING_THRESHOLD_M,
  getPositionTracker,
} from "../position/index.js";
import { useFormatters } from "../preferences/index.js";
import { isLabelPress } from "../scene/index.js";
import { placeVertex, selectVertex } from "./sketch-model.js";
import { useStrings } from "./strings.js";
import { getPressedVertexIndex } from "./VertexHandles.js";

/** Turns map taps into vertices, and returns the other ways to place one. `onPlace` runs after each. */
export function useVertexPlacement({ onChange, onPlace }) {
  const t = useStrings();
  const { haptics } = useServices();
  const camera = useMapCamera();
  const tracker = useInstance(getPositionTracker);
  const showSnackbar = useSnackbar();
  const { formatDistance } = useFormatters();
  const showWarning = (message) => showSnackbar({ message, tone: "warning" });

  function placePosition({ lat, lon }, { isAiming }) {
    haptics.playHaptic("impact");
    onChange((sketch) => ({ ...placeVertex(sketch, [lon, lat]), isAiming }));
    onPlace?.();
  }

  function placeAndShow({ lat, lon }) {
    placePosition({ lat, lon }, { isAiming: true });
    camera.moveTo({ centre: { lat, lon } });
  }

  useMapPress((press) => {
    const vertexIndex = getPressedVertexIndex(press);
    if (vertexIndex !== null) {
      haptics.playHaptic("selection");
      onChange((sketch) =>
        selectVertex(
          sketch,
          sketch.selectedIndex === vertexIndex ? null : vertexIndex,
        ),
      );
    } else if (!isLabelPress(press)) {
      placePosition(press.position, { isAiming: false });
    }
    return true;
  });

  // A handle is dragged after a long press, so one that misses it must not open another panel.
  useMapLongPress(() => true);

  return {
    placeAndShow,

    async placeAtCrosshair() {
      const { centre } = await camera.readCamera();
      placePosition(centre, { isAiming: true });
    },

    placeAtOwnPosition() {
      const fix = tracker.getCurrentFix();
      if (!fix) return showWarning(t("noFix"));

      placeAndShow(fix);
      if (fix.acc > ACCURACY_WARNING_THRESHOLD_M)
        showWarning(t("poorFix", { distance: formatDistance(fix.acc) }));
    },
  };
}
