import { spacing } from "@flankline/core/design";
import { formatByteSize } from "@flankline/core/units";
import Download from "lucide-react-native/icons/download";
import FileOutput from "lucide-react-native/icons/file-output";
import Globe from "lucide-react-native/icons/globe";
import HardDrive from "lucide-react-native/icons/hard-drive";
import LockOpen from "lucide-react-native/icons/lock-open";
import MessageSquare from "lucide-react-native/icons/message-square";
import Smartphone from "lucide-react-native/icons/smartphone";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { IconTile, ListGroup, ListRow, Section, Text } from "../../ui/index.js";
import { useStrings } from "./strings.js";

const TIP_ICONS = {
  original: MessageSquare,
  georeference: FileOutput,
  resend: Download,
  unlock: LockOpen,
  reproject: MessageSquare,
  split: MessageSquare,
  flatten: FileOutput,
  freeSpace: HardDrive,
  closeApps: Smartphone,
  lockdown: LockOpen,
  webView: Smartphone,
  saveLocally: Download,
  nearby: Users,
  browser: Globe,
};

const TIPS_BY_CODE = {
  not_georeferenced: ["original", "georeference"],
  not_pdf: ["original"],
  truncated: ["resend"],
  damaged: ["resend", "georeference"],
  password_required: ["unlock"],
  unsupported_projection: ["reproject"],
  unknown_datum: ["reproject"],
  datum_outside_area: ["reproject"],
  invalid_georeferencing: ["original", "georeference"],
  file_too_large: ["split", "flatten"],
  too_many_pages: ["split"],
  disk_full: ["freeSpace"],
  render_timeout: ["closeApps", "flatten"],
  out_of_memory: ["closeApps", "flatten"],
  render_failed: ["resend", "flatten"],
  webassembly_unavailable: ["lockdown", "webView"],
  file_unreadable: ["saveLocally"],
  link_invalid: ["original"],
  link_offline: ["nearby"],
  link_refused: ["browser", "original"],
  link_failed: ["browser", "nearby"],
  link_not_pdf: ["browser"],
};

/** Says what went wrong with an import or conversion, and what to try next. */
export function FailureDetails({
  failure: { code, crsName, missingBytes = 0 },
}) {
  const t = useStrings();

  return (
    <>
      <View role="alert" style={styles.text}>
        <Text role="heading" variant="title">
          {t(`failure.${code}.title`)}
        </Text>
        <Text color="colorTextSecondary">
          {t(`failure.${code}.message`, {
            crsName,
            missingSize: formatByteSize(missingBytes),
          })}
        </Text>
      </View>
      <Section title={t("import.whatToTry")}>
        <ListGroup plain>
          {TIPS_BY_CODE[code].map((tip) => (
            <ListRow
              key={tip}
              leading={<IconTile icon={TIP_ICONS[tip]} />}
              title={t(`tip.${tip}.title`)}
              subtitle={t(`tip.${tip}.hint`)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
