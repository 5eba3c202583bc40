import { radii } from "@flankline/core/design";
import MapIcon from "lucide-react-native/icons/map";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { Avatar, createThemedStyles, TerrainBackdrop } from "../../ui/index.js";
import { ItemsOnTerrain } from "../maps/index.js";

const MAX_DRAWN_ITEM_COUNT = 1000;

/** A still picture of items, as wide as its parent. Of very many, it draws an even sample. */
export function ItemsPreview({ items, height, omitsBasemap }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const drawnItems = useMemo(() => {
    const step = Math.ceil(items.length / MAX_DRAWN_ITEM_COUNT);
    return items.filter((_, index) => index % step === 0);
  }, [items]);

  return (
    <View
      aria-hidden
      style={[styles.preview, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && items.length > 0 && (
        <ItemsOnTerrain
          items={drawnItems}
          widthPt={width}
          heightPt={height}
          omitsBasemap={omitsBasemap}
        />
      )}
      {items.length === 0 && (
        <TerrainBackdrop style={styles.empty}>
          <Avatar icon={MapIcon} />
        </TerrainBackdrop>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  empty: { flex: 1, alignItems: "center", justifyContent: "center" },
  preview: {
    overflow: "hidden",
    borderRadius: radii.lg,
    backgroundColor: theme.colorSurfaceMuted,
  },
}));
