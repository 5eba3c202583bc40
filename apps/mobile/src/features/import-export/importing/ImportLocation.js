import { getBoundsCentre } from "@flankline/core/measurement";
import { getCombinedBounds } from "@flankline/core/scene";
import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo } from "react";
import { StatusLine } from "../../../ui/index.js";
import { usePosition } from "../../position/index.js";
import { useFormatters } from "../../preferences/index.js";
import { useStrings } from "../strings.js";

/** Says where one or more `items` are, which the preview cannot show without a basemap. */
export function ImportLocation({ items }) {
  const t = useStrings();
  const { fix } = usePosition();
  const { formatOffset, formatPosition } = useFormatters();
  const centre = useMemo(
    () => getBoundsCentre(getCombinedBounds(items)),
    [items],
  );

  const text = fix
    ? t("import.centreOffset", { offset: formatOffset(fix, centre) })
    : t("import.centrePosition", { position: formatPosition(centre) });
  return <StatusLine icon={MapPin} text={text} />;
}
