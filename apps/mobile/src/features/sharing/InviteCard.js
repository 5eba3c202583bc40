import { lightColors, radii, spacing } from "@flankline/core/design";
import { formatInviteCode } from "@flankline/core/people";
import { formatDate } from "@flankline/core/units";
import Ban from "lucide-react-native/icons/ban";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useServices } from "../../runtime/index.js";
import {
  ActionSheet,
  Banner,
  Button,
  createThemedStyles,
  IconButton,
  Spinner,
  Text,
} from "../../ui/index.js";
import { useServerAction, useServerQuery } from "../account/index.js";
import { useStrings } from "./strings.js";

const QR_SIZE_PT = 116;
const QR_MARGIN_PT = 10;
const MAX_QR_SCALE = 1.5;
// It grows with the text size, which moves the details below the QR code.
const MIN_DETAILS_WIDTH_PT = 150;

/** The invite as a QR code, a code and a link. An Owner can replace it or turn it off. */
export function InviteCard({ map }) {
  const styles = useStyles();
  const t = useStrings();
  const { sharing, clock } = useServices();
  const { fontScale } = useWindowDimensions();
  const qrScale = Math.min(MAX_QR_SCALE, Math.max(1, fontScale));
  const { tryChange } = useServerAction();
  const { data: invite, isPending } = useServerQuery(
    ["invite", map.id],
    (apiClient) => apiClient.getInvite(map.id),
  );
  const [isChanging, setIsChanging] = useState(false);
  const isOwner = map.role === "owner";
  const rotateInvite = () =>
    tryChange((apiClient) => apiClient.rotateInvite(map.id));
  const expireInvite = () =>
    tryChange((apiClient) => apiClient.expireInvite(map.id));

  // The card holds its place, so that the switch below does not move under a finger.
  if (isPending) {
    return (
      <View style={styles.card}>
        <View style={styles.loading}>
          <Spinner color="colorOnReadout" />
        </View>
      </View>
    );
  }
  // The member list below shows the offline and error states for both.
  if (!invite) return null;

  if (invite.isExpired) {
    return (
      <Banner
        icon={Ban}
        title={t("invite.expired")}
        message={t(
          isOwner ? "invite.expiredForOwner" : "invite.expiredForMember",
        )}
        action={isOwner && { label: t("invite.renew"), onPress: rotateInvite }}
      />
    );
  }

  const code = formatInviteCode(invite.code);

  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t("invite.qrLabel")}
        style={styles.qrCode}
      >
        <QRCode
          value={invite.url}
          size={QR_SIZE_PT * qrScale}
          color={lightColors.colorText}
        />
      </View>
      <View
        style={[
          styles.details,
          { flexBasis: MIN_DETAILS_WIDTH_PT * fontScale },
        ]}
      >
        <Text variant="label" color="colorOnReadoutSecondary">
          {t("invite.code", {
            date: formatDate(invite.expiresAt, clock.now()),
          })}
        </Text>
        <Text variant="title" color="colorOnReadout" selectable>
          {code}
        </Text>
        <Text variant="caption" weight={400} color="colorOnReadoutSecondary">
          {t("invite.role")}
        </Text>
        <View style={styles.buttons}>
          <Button
            small
            grow
            variant="accent"
            icon={Share}
            label={t("invite.share")}
            onPress={() =>
              sharing.shareText(
                t("invite.shareText", {
                  name: map.name,
                  url: invite.url,
                  code,
                }),
              )
            }
          />
          {isOwner && (
            <IconButton
              variant="outline"
              icon={RefreshCw}
              color="colorOnReadout"
              label={t("invite.change")}
              onPress={() => setIsChanging(true)}
            />
          )}
        </View>
      </View>
      {isChanging && (
        <ActionSheet
          title={t("invite.change")}
          subtitle={t("invite.changeMessage")}
          onClose={() => setIsChanging(false)}
          actions={[
            {
              icon: RefreshCw,
              title: t("invite.rotate"),
              onPress: rotateInvite,
            },
            { icon: Ban, title: t("invite.expire"), onPress: expireInvite },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    padding: 13,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: theme.isDark ? theme.colorFloatingBorder : theme.colorReadout,
    backgroundColor: theme.colorReadout,
  },
  loading: {
    flex: 1,
    height: QR_SIZE_PT + 2 * QR_MARGIN_PT,
    justifyContent: "center",
  },
  qrCode: {
    padding: QR_MARGIN_PT,
    borderRadius: radii.md,
    backgroundColor: lightColors.colorSurface,
  },
  details: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  buttons: {
    marginTop: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
  },
}));
