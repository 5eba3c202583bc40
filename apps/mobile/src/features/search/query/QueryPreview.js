import { describeCandidateFormat } from "@flankline/core/coordinates";
import { spacing } from "@flankline/core/design";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useServices } from "../../../runtime/index.js";
import { Button, Card, Divider, Icon, ListRow } from "../../../ui/index.js";
import { MapOverlay, useMapCamera } from "../../map/index.js";
import { useFormatters } from "../../preferences/index.js";
import { fitPositions, usePins } from "../pins.js";
import { ReadingNotes } from "../result/ReadingNotes.js";
import { useStrings } from "../strings.js";
import { KEY_ROW_HEIGHT_PT } from "./CoordinateKeyRow.js";
import { NameMatchRow } from "./NameMatchRow.js";
import { SEARCH_FIELD_HEIGHT_PT } from "./SearchField.js";

// Half-typed text is often a valid position far away, so the camera waits for a pause.
const CAMERA_DELAY_MS = 350;

/** The live map while the text is a valid position: its pin, its format and how far away it is. */
export function QueryPreview({ search, onSubmit, onBack }) {
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const camera = useMapCamera();
  const { haptics } = useServices();
  const { formatOffset } = useFormatters();
  const { result, origin, nameMatches } = search;
  const { candidates } = result;
  const candidate = result.status === "ok" ? candidates[0] : null;

  usePins(candidates, candidate);
  useEffect(() => void haptics.playHaptic("success"), [haptics]);
  useEffect(() => {
    const timer = setTimeout(
      () => fitPositions(camera, candidates),
      CAMERA_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [camera, candidates]);

  const summary = candidate
    ? {
        leading: <Icon icon={CircleCheck} size={26} color="colorSuccess" />,
        title: describeCandidateFormat(candidate),
        subtitle: t(`offset.${origin.source}`, {
          offset: formatOffset(origin, candidate),
        }),
      }
    : {
        leading: (
          <Icon icon={CircleQuestionMark} size={26} color="colorWarning" />
        ),
        title: t("ambiguous.title", { count: candidates.length }),
        subtitle: t("ambiguous.subtitle"),
      };

  return (
    <MapOverlay
      onBack={onBack}
      header={
        <Card floating aria-live="polite" style={styles.card}>
          <ListRow
            {...summary}
            action={
              <Button
                small
                label={t(candidate ? "show" : "choose")}
                onPress={onSubmit}
              />
            }
          />
          {candidate && (
            <ReadingNotes
              candidate={candidate}
              search={search}
              style={styles.notes}
            />
          )}
          {nameMatches.length > 0 && (
            <>
              <Divider />
              <NameMatchRow entry={nameMatches[0]} origin={origin} />
            </>
          )}
        </Card>
      }
      footer={<View style={{ height: KEY_ROW_HEIGHT_PT + insets.bottom }} />}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: SEARCH_FIELD_HEIGHT_PT + spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  notes: { paddingBottom: spacing.md },
});
