import { renderItemIconSvg } from "@flankline/core/scene";
import { useMemo } from "react";
import { buildSvgUrl } from "../../ui/index.js";
import { useThemeName } from "../preferences/index.js";

/** The symbol of any item, for lists and legends. */
export function ItemIcon({
  item: { type, symbolCode, status, colour },
  size = 34,
}) {
  const tone = useThemeName();
  const url = useMemo(
    () =>
      buildSvgUrl(
        renderItemIconSvg(
          { type, symbolCode, status, colour },
          { widthPt: size, heightPt: size, tone },
        ),
      ),
    [type, symbolCode, status, colour, size, tone],
  );

  return <img src={url} width={size} height={size} alt="" />;
}
