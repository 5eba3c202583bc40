import { formatDateTime } from "@flankline/core/units";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useInstance, useServices } from "../../runtime/index.js";
import { Slider, Text } from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";
import { getTrackCursor } from "./use-crew-tracks.js";

/** A time slider over a track's `points`. It reads out recorded fixes only, never a position between two. */
export function TrackTimeline({ points }) {
  const t = useStrings();
  const { clock } = useServices();
  const { formatPosition } = useFormatters();
  const cursor = useInstance(getTrackCursor);
  // The native sliders hold a 32-bit float, which is too coarse for epoch milliseconds.
  const [fraction, setFraction] = useState(1);

  const startMs = points[0].t;
  const endMs = points.at(-1).t;
  const point = points.findLast(
    (candidate) => candidate.t <= startMs + fraction * (endMs - startMs),
  );
  const formatTime = (timeMs) => formatDateTime(timeMs, clock.now());

  useEffect(() => cursor.setState({ point }), [cursor, point]);
  useEffect(() => () => cursor.setState({ point: null }), [cursor]);

  return (
    <View>
      <View style={styles.row}>
        <Text variant="title" tabular>
          {formatTime(point.t)}
        </Text>
        <Text weight={500} tabular>
          {formatPosition(point)}
        </Text>
      </View>
      <Slider
        label={t("panel.time")}
        value={fraction}
        valueText={formatTime(point.t)}
        disabled={points.length === 1}
        onValueChange={setFraction}
      />
      <View style={styles.row}>
        <Text variant="caption" color="colorTextSecondary" tabular>
          {formatTime(startMs)}
        </Text>
        <Text variant="caption" color="colorTextSecondary" tabular>
          {formatTime(endMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
});
