import { radii } from "@flankline/core/design";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "./Icon.js";
import { createThemedStyles } from "./theme.js";

// These only draw a state: the row or tile that contains them is the press target.

/** The mark of a single choice. */
export function Radio({ selected, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.mark, selected && styles.selected, style]}>
      {selected && (
        <Icon
          icon={Check}
          size={15}
          strokeWidth={3}
          color="colorIconOnPrimary"
        />
      )}
    </View>
  );
}

/** The mark of a multiple choice. */
export function Checkbox({ selected }) {
  const styles = useStyles();
  return <Radio selected={selected} style={styles.square} />;
}

/** The mark of an on or off setting. */
export function Switch({ value }) {
  const styles = useStyles();

  return (
    <View style={[styles.track, value && styles.selected]}>
      <View style={value ? styles.thumbOn : styles.thumbOff}>
        {value && (
          <Icon icon={Check} size={16} strokeWidth={2.5} color="colorPrimary" />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  mark: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: theme.colorBorderStrong,
    alignItems: "center",
    justifyContent: "center",
  },
  selected: {
    backgroundColor: theme.colorPrimary,
    borderColor: theme.colorPrimary,
  },
  square: { borderRadius: 7 },
  track: {
    width: 52,
    height: 32,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: theme.colorBorderStrong,
    backgroundColor: theme.colorSurfaceMuted,
    justifyContent: "center",
  },
  thumbOff: {
    width: 18,
    height: 18,
    marginLeft: 5,
    borderRadius: radii.full,
    backgroundColor: theme.colorBorderStrong,
  },
  thumbOn: {
    width: 26,
    height: 26,
    marginLeft: 21,
    borderRadius: radii.full,
    backgroundColor: theme.colorIconOnPrimary,
    alignItems: "center",
    justifyContent: "center",
  },
}));
