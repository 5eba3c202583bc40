import { FEED_MARKERS } from "@flankline/core/layers";
import { buildSvgUrl, Text } from "../../ui/index.js";
import styles from "./Layers.module.css";

/** A feed's map marker, as a decorative icon. */
export function FeedIcon({ markerId, size = 40 }) {
  return (
    <img
      src={buildSvgUrl(FEED_MARKERS[markerId].svg)}
      width={size}
      height={size}
      alt=""
    />
  );
}

/** Marker icons with their meanings. `entries` are `{ markerId, label }`. */
export function LegendEntries({ entries }) {
  return (
    <ul className={styles.legendEntries}>
      {entries.map(({ markerId, label }) => (
        <Text key={markerId} as="li" variant="label">
          <FeedIcon markerId={markerId} size={28} />
          {label}
        </Text>
      ))}
    </ul>
  );
}
