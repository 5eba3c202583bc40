import { spacing } from "@flankline/core/design";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { StatusLine } from "../../../ui/index.js";
import { useStrings } from "../strings.js";
import { listReadingNotes } from "./reading-notes.js";

/** Names the grid and origin on which `candidate` was read, and warns of any doubt about it. */
export function ReadingNotes({ candidate, search, style }) {
  const t = useStrings();
  const notes = listReadingNotes(candidate, search);
  if (notes.length === 0) return null;

  const assumptions = notes
    .filter(({ isWarning }) => !isWarning)
    .map(({ key, values }) => t(key, values));

  return (
    <View style={[styles.notes, style]}>
      {notes
        .filter(({ isWarning }) => isWarning)
        .map(({ key, values }) => (
          <StatusLine
            key={key}
            icon={TriangleAlert}
            color="colorWarning"
            weight={500}
            text={t(key, values)}
          />
        ))}
      {assumptions.length > 0 && (
        <StatusLine icon={Info} text={assumptions.join(" · ")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.xs } });
