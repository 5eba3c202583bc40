import { spacing } from "@flankline/core/design";
import { StyleSheet, View } from "react-native";
import { Illustration } from "./Illustration.js";
import { Text } from "./Text.js";

/** Says what belongs in an empty list. Its one action goes in the screen's footer. */
export function EmptyState({ title, message, ...illustrationProps }) {
  return (
    <View style={styles.container}>
      <Illustration {...illustrationProps} />
      <View style={styles.text}>
        <Text role="heading" variant="titleLarge" align="center">
          {title}
        </Text>
        <Text color="colorTextSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xl,
    paddingBottom: spacing.xl,
  },
  text: { gap: spacing.md, paddingHorizontal: spacing.md },
});
