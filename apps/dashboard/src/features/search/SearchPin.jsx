import { getCellCorners } from "@flankline/core/coordinates";
import { lightColors } from "@flankline/core/design";
import { MapPin } from "lucide-react";
import { useMemo } from "react";
import { MapMarker, SceneLayer, Z_INDEX } from "../map/index.js";
import styles from "./Search.module.css";

/** A temporary pin, inside the square that a grid reference stands for. */
export function SearchPin({ candidate }) {
  const scene = useMemo(() => {
    const corners = getCellCorners(candidate);
    if (!corners) return {};

    const ring = [...corners, corners[0]].map(({ lat, lon }) => [lon, lat]);
    return {
      polygons: [
        {
          rings: [ring],
          fillColour: lightColors.colorAccent,
          fillOpacity: 0.45,
        },
      ],
      polylines: [
        { coordinates: ring, colour: lightColors.colorPrimary, widthPt: 2 },
      ],
    };
  }, [candidate]);

  return (
    <>
      <SceneLayer scene={scene} zIndex={Z_INDEX.tracks} />
      <MapMarker position={candidate} anchor="bottom">
        <MapPin size={40} strokeWidth={1.2} className={styles.pin} />
      </MapMarker>
    </>
  );
}
