import { radii, spacing } from "@flankline/core/design";
import { getPersonName } from "@flankline/core/people";
import { StyleSheet, View } from "react-native";
import {
  IconTile,
  TerrainBackdrop,
  Text,
  ThemeProvider,
} from "../../ui/index.js";
import { VEHICLE_ICONS } from "../crews/index.js";

/** The vehicle, callsign and email address of `user`, over terrain. */
export function AccountCard({ user }) {
  return (
    <ThemeProvider themeName="dark">
      <TerrainBackdrop style={styles.card}>
        <View accessible style={styles.content}>
          <IconTile
            icon={VEHICLE_ICONS[user.vehicleType]}
            size={72}
            round
            fill="colorAccent"
            color="colorOnAccent"
          />
          <Text variant="titleLarge" align="center" style={styles.name}>
            {getPersonName(user)}
          </Text>
          <Text variant="label" align="center">
            {user.email}
          </Text>
        </View>
      </TerrainBackdrop>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl },
  content: { padding: spacing.xl, alignItems: "center" },
  name: { marginTop: spacing.md },
});
