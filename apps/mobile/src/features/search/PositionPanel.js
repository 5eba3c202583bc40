import { formatAge, formatDateTime } from "@flankline/core/units";
import Clock from "lucide-react-native/icons/clock";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "../../runtime/index.js";
import { StatusLine } from "../../ui/index.js";
import { useGridSystem } from "../grid/index.js";
import { MapSheet, useMapCamera } from "../map/index.js";
import { usePosition } from "../position/index.js";
import { useFormatters } from "../preferences/index.js";
import { FormatList } from "./result/FormatList.js";
import { PinSheet } from "./result/PinSheet.js";
import { OwnPositionActions } from "./result/PositionActions.js";
import { useStrings } from "./strings.js";

/** The "position" panel: a `{ lat, lon, name }` in every format, or with `isOwnPosition` the user's. */
export function PositionPanel({ isOwnPosition, ...position }) {
  return isOwnPosition ? (
    <OwnPositionSheet />
  ) : (
    <FixedPositionSheet {...position} />
  );
}

function FixedPositionSheet({ lat, lon, name: positionName }) {
  const camera = useMapCamera();
  const gridSystem = useGridSystem();
  const text = useFormatters().formatPosition({ lat, lon });
  const position = useMemo(
    () => ({ lat, lon, name: positionName, text }),
    [lat, lon, positionName, text],
  );

  useEffect(() => camera.moveTo({ centre: { lat, lon } }), [camera, lat, lon]);

  return <PinSheet position={position} gridSystem={gridSystem} />;
}

function OwnPositionSheet() {
  const t = useStrings();
  const { clock } = useServices();
  const camera = useMapCamera();
  const gridSystem = useGridSystem();
  const { formatElevation } = useFormatters();
  const { status, fix, lastFix, ageMs } = usePosition();
  const [initialFix] = useState(lastFix);

  useEffect(() => {
    if (initialFix) camera.moveTo({ centre: initialFix });
  }, [camera, initialFix]);

  if (!lastFix) {
    return (
      <MapSheet
        title={t("result.ownPosition")}
        subtitle={t(
          status === "denied" ? "result.locationOff" : "result.noFix",
        )}
      />
    );
  }

  const distance = formatElevation(lastFix.acc);
  const accuracy = t("result.accuracy", { distance });
  const staleStatus = (
    <StatusLine
      icon={Clock}
      color="colorWarning"
      text={t("result.staleFix", { age: formatAge(ageMs) })}
      detail={t("result.shortAccuracy", { distance })}
    />
  );
  const shareHeading = t("result.ownShareHeading", {
    time: formatDateTime(lastFix.t, clock.now()),
    accuracy,
  });

  return (
    <MapSheet
      title={t("result.ownPosition")}
      subtitle={fix ? accuracy : staleStatus}
      footer={
        <OwnPositionActions position={lastFix} shareHeading={shareHeading} />
      }
    >
      <FormatList position={lastFix} gridSystem={gridSystem} />
    </MapSheet>
  );
}
