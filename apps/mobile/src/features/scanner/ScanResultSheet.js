import { radii, spacing } from "@flankline/core/design";
import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileDown from "lucide-react-native/icons/file-down";
import FileText from "lucide-react-native/icons/file-text";
import Globe from "lucide-react-native/icons/globe";
import Info from "lucide-react-native/icons/info";
import LockOpen from "lucide-react-native/icons/lock-open";
import Type from "lucide-react-native/icons/type";
import { useState } from "react";
import { View } from "react-native";
import { useIsOnline, useServices } from "../../runtime/index.js";
import {
  Banner,
  BottomSheet,
  Button,
  createThemedStyles,
  IconButton,
  IconTile,
  StatusLine,
  Text,
  useAction,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Shows a scanned web link's host, and opens it or imports its PDF only when asked. */
export function LinkSheet({ link: { url, host, isSecure, isPdf }, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { linking } = useServices();
  const { error, runAction: openLink } = useAction(() => linking.openUrl(url));

  const footer = (
    <>
      {isPdf && (
        <Button
          icon={FileDown}
          label={t("link.importPdf")}
          onPress={() =>
            router.replace({ pathname: "/pdf-import", params: { url } })
          }
        />
      )}
      <Button
        variant={isPdf ? "secondary" : "primary"}
        icon={ExternalLink}
        label={t("link.open")}
        onPress={openLink}
      />
      <Button variant="text" label={t("scanAgain")} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet
      leading={<IconTile icon={isPdf ? FileText : Globe} size={48} />}
      title={host}
      subtitle={t(isPdf ? "link.pdfSubtitle" : "link.subtitle")}
      footer={footer}
      onClose={onClose}
    >
      <ScannedText text={url} copyLabel={t("link.copy")} />
      <StatusLine icon={Info} text={t("link.caution")} />
      {!isSecure && (
        <StatusLine
          icon={LockOpen}
          color="colorWarning"
          text={t("link.insecure")}
        />
      )}
      {!isOnline && (
        <StatusLine
          icon={CloudOff}
          color="colorWarning"
          text={t("link.offline")}
        />
      )}
      {error && (
        <Banner title={t("link.failed")} message={t("link.failedMessage")} />
      )}
    </BottomSheet>
  );
}

/** Shows scanned text, including a link of any other scheme, without ever opening it. */
export function TextSheet({ text, onClose }) {
  const t = useStrings();

  return (
    <BottomSheet
      leading={<IconTile icon={Type} size={48} />}
      title={t("text.title")}
      subtitle={t("text.subtitle")}
      footer={<Button label={t("scanAgain")} onPress={onClose} />}
      onClose={onClose}
    >
      <ScannedText text={text} copyLabel={t("text.copy")} />
    </BottomSheet>
  );
}

function ScannedText({ text, copyLabel }) {
  const styles = useStyles();
  const t = useStrings();
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  async function copyText() {
    await clipboard.setText(text);
    setIsCopied(true);
  }

  return (
    <View style={styles.frame}>
      <Text selectable style={styles.text}>
        {text}
      </Text>
      <IconButton
        icon={isCopied ? Check : Copy}
        label={isCopied ? t("copied") : copyLabel}
        haptic="selection"
        onPress={copyText}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    flexDirection: "row",
    borderRadius: radii.lg,
    backgroundColor: theme.colorSurfaceMuted,
  },
  text: { flex: 1, minWidth: 0, paddingLeft: 14, paddingVertical: spacing.md },
}));
