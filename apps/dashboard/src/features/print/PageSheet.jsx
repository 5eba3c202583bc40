import { useId } from "react";
import { DrawingNodes } from "./DrawingNodes.jsx";
import styles from "./Print.module.css";
import { useStrings } from "./strings.js";
import { useFrameDrag } from "./use-frame-drag.js";

/** The page as it will print. `zoom` is 1 when it fits the window. */
export function PageSheet({ layout, centre, zoom, onPan }) {
  const t = useStrings();
  const clipId = useId();
  const { offset, handlers } = useFrameDrag(onPan);
  const { page, box, toPagePoint } = layout.frame;

  // Until the layout for a new centre is ready, the previous one is shifted to it.
  const [centreX, centreY] = toPagePoint([centre.lon, centre.lat]);
  const shiftX = offset[0] + box.x + box.width / 2 - centreX;
  const shiftY = offset[1] + box.y + box.height / 2 - centreY;

  return (
    <svg
      role="group"
      aria-label={t("preview")}
      viewBox={`0 0 ${page.width} ${page.height}`}
      className={styles.sheet}
      style={{ "--aspect-ratio": page.width / page.height, "--zoom": zoom }}
    >
      <clipPath id={clipId}>
        <rect {...box} />
      </clipPath>
      <g aria-hidden clipPath={`url(#${clipId})`}>
        <g transform={`translate(${shiftX} ${shiftY})`}>
          <DrawingNodes
            nodes={layout.mapNodes}
            sourceId={layout.tileSource?.id}
          />
        </g>
      </g>
      <DrawingNodes nodes={layout.marginNodes} />
      <rect
        role="application"
        aria-label={t("frame")}
        tabIndex={0}
        className={styles.frame}
        {...box}
        {...handlers}
      />
    </svg>
  );
}
