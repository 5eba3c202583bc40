import { useEffect } from "react";
import { Subtitle } from "../../ui/index.js";
import { MapSheet, useMapCamera } from "../map/index.js";
import { usePosition } from "../position/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";

/** The sheet of a selected feed marker. It centres `position` and says where that is from the user. */
export function FeedSheet({ position: { lat, lon }, category, ...sheetProps }) {
  const camera = useMapCamera();

  useEffect(() => {
    camera.moveTo({ centre: { lat, lon } });
  }, [camera, lat, lon]);

  return (
    <MapSheet
      subtitle={<OffsetSubtitle position={{ lat, lon }} category={category} />}
      {...sheetProps}
    />
  );
}

function OffsetSubtitle({ position, category }) {
  const t = useStrings();
  const { fix } = usePosition();
  const { formatOffset } = useFormatters();
  const offset =
    fix && t("offsetFromUser", { offset: formatOffset(fix, position) });

  return <Subtitle>{[category, offset].filter(Boolean).join(" · ")}</Subtitle>;
}
