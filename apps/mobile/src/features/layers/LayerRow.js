import { spacing } from "@flankline/core/design";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";
import {
  Badge,
  IconTile,
  ListRow,
  StatusLine,
  SwitchRow,
} from "../../ui/index.js";

const LOCK_BADGES = {
  offline: { labelKey: "offline", icon: CloudOff },
  unreachable: { labelKey: "unreachable", icon: CloudOff },
  subscription: { labelKey: "subscription", icon: Lock, tone: "accent" },
  other: { labelKey: "locked", icon: KeyRound },
};

/** A layer's switch, with its `controls` beneath while it is on, or the reason that it is locked. */
export function LayerRow({ row, t }) {
  const { icon, title, subtitle, isWarning, isOn, lockReason, controls } = row;

  if (lockReason) {
    const { labelKey, ...badgeProps } =
      LOCK_BADGES[lockReason] ?? LOCK_BADGES.other;
    return (
      <ListRow
        leading={<IconTile icon={icon} color="colorTextSecondary" />}
        title={title}
        subtitle={subtitle}
        color="colorTextSecondary"
        trailing={<Badge label={t(`lockBadges.${labelKey}`)} {...badgeProps} />}
        onPress={row.onPress}
      />
    );
  }

  return (
    <View>
      <SwitchRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={
          isWarning ? (
            <StatusLine icon={Clock} color="colorWarning" text={subtitle} />
          ) : (
            subtitle
          )
        }
        value={isOn}
        onValueChange={row.onToggle}
      />
      {isOn && controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: 52, paddingBottom: spacing.md },
});
