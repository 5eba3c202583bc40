import styles from "./SignInPage.module.css";

const POINT_COUNT = 120;
const CONTOUR_RADII = Array.from({ length: 22 }, (_, index) => 24 + index * 38);
const FIRE_RADIUS = 195;

/** An arc of an uneven ring around the summit, between two fractions of a turn. */
function buildContour(radius, startTurn = 0, endTurn = 1) {
  return Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
    const angle =
      2 * Math.PI * (startTurn + ((endTurn - startTurn) * index) / POINT_COUNT);
    const relief =
      1 +
      0.14 * Math.sin(2 * angle + 2) +
      0.08 * Math.sin(3 * angle + radius / 170) +
      0.04 * Math.sin(7 * angle - radius / 130);
    return [
      480 + radius * relief * Math.cos(angle),
      320 + radius * relief * Math.sin(angle) * 0.85,
    ];
  }).join(" ");
}

/** Contours around a fire with one flank held and the other proposed, as in the logo. */
export function ContourArt() {
  return (
    <svg
      className={styles.art}
      viewBox="0 0 860 900"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden="true"
    >
      {CONTOUR_RADII.map((radius) => (
        <polygon
          key={radius}
          className={styles.contour}
          points={buildContour(radius)}
        />
      ))}
      <polygon
        className={styles.burntArea}
        points={buildContour(FIRE_RADIUS)}
      />
      <polyline
        className={styles.heldFlank}
        points={buildContour(FIRE_RADIUS, 0.3, 0.86)}
      />
      <polyline
        className={styles.proposedFlank}
        points={buildContour(FIRE_RADIUS, 0.885, 1.285)}
      />
    </svg>
  );
}
