import { spacing } from "@flankline/core/design";
import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import Link from "lucide-react-native/icons/link";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../runtime/index.js";
import {
  Banner,
  Button,
  IconButton,
  PromptSheet,
  useAction,
} from "../../../ui/index.js";
import { PdfMapError } from "../pdf-map-error.js";
import { useStrings } from "../strings.js";
import { parsePdfLink } from "./pdf-link.js";
import { pickPdf } from "./pick-pdf.js";

/** Lets the user pick a file or enter a link, and passes it to `onChoose` as an import's origin. */
export function ImportButtons({ label, variant, onChoose }) {
  const t = useStrings();
  const { documentPicker } = useServices();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);

  const picking = useAction(async () => {
    const origin = await pickPdf(documentPicker);
    if (origin) onChoose(origin);
  });

  function submitLink(link) {
    if (!parsePdfLink(link))
      throw new PdfMapError(
        "link_invalid",
        "link must be an http or https URL",
      );
    onChoose({ link });
  }

  return (
    <>
      {picking.error && <Banner title={t("import.pickerFailed")} />}
      <View style={styles.row}>
        <Button
          icon={FileUp}
          variant={variant}
          label={label}
          style={styles.pickButton}
          onPress={picking.runAction}
        />
        <IconButton
          icon={Link}
          variant="muted"
          size={56}
          label={t("import.fromLink")}
          onPress={() => setIsLinkSheetOpen(true)}
        />
      </View>
      {isLinkSheetOpen && (
        <PromptSheet
          title={t("import.fromLink")}
          label={t("import.link")}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          submitIcon={Download}
          submitLabel={t("import.download")}
          describeError={() => t("import.linkInvalid")}
          onSubmit={submitLink}
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  pickButton: { flex: 1 },
});
