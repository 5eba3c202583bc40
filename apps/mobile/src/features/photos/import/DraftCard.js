import { spacing } from "@flankline/core/design";
import { formatDateTime } from "@flankline/core/units";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPin from "lucide-react-native/icons/map-pin";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useInstance, useServices } from "../../../runtime/index.js";
import {
  Badge,
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  Subtitle,
  Text,
} from "../../../ui/index.js";
import { useNorthReference } from "../../heading/index.js";
import { usePanels } from "../../map/index.js";
import { useFormatters } from "../../preferences/index.js";
import { getPhotoDrafts } from "../instances.js";
import { PhotoImage } from "../PhotoImage.js";
import { useStrings } from "../strings.js";

const SETTLED_BADGE = { icon: CircleCheck, tone: "success" };
const UNSETTLED_BADGE = { icon: TriangleAlert, tone: "warning" };

function DraftCaption({
  draft: { position, positionSource, headingDeg, takenAt },
}) {
  const t = useStrings();
  const { clock } = useServices();
  const { describeBearing } = useNorthReference();
  if (positionSource === "currentLocation")
    return <Subtitle>{t("review.atCurrentLocation")}</Subtitle>;

  return (
    <>
      <Subtitle>
        {t("review.taken", { time: formatDateTime(takenAt, clock.now()) })}
      </Subtitle>
      {position && headingDeg !== null && (
        <Subtitle>
          {t("facing", { bearing: describeBearing(headingDeg, position) })}
        </Subtitle>
      )}
    </>
  );
}

/** A photo under review: where it will go, and where that position came from. */
export function DraftCard({ file: { photoId, draft } }) {
  const t = useStrings();
  const { openPanel } = usePanels();
  const { formatPosition } = useFormatters();
  const isSettled = ["exif", "camera", "manual"].includes(draft.positionSource);
  const isMovable = !isSettled || draft.positionSource === "manual";

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PhotoImage photo={{ id: photoId }} style={styles.thumbnail} />
        <View style={styles.text}>
          <Badge
            label={t(`review.source.${draft.positionSource}`)}
            style={styles.badge}
            {...(isSettled ? SETTLED_BADGE : UNSETTLED_BADGE)}
          />
          <Text weight={500} tabular>
            {draft.position
              ? formatPosition(draft.position)
              : t("review.noPosition")}
          </Text>
          <DraftCaption draft={draft} />
        </View>
      </View>
      {isMovable && (
        <Button
          small
          variant="secondary"
          icon={MapPin}
          label={t("review.place")}
          onPress={() => openPanel("photoPosition", { draftId: photoId })}
        />
      )}
      <RemoveButton photoId={photoId} isOnlyCopy={draft.origin === "camera"} />
    </Card>
  );
}

function RemoveButton({ photoId, isOnlyCopy }) {
  const t = useStrings();
  const photoDrafts = useInstance(getPhotoDrafts);
  const [isConfirming, setIsConfirming] = useState(false);
  const discardDraft = () => photoDrafts.discardDraft(photoId);

  return (
    <>
      <IconButton
        icon={X}
        label={t("review.remove")}
        color="colorTextSecondary"
        style={styles.removeButton}
        onPress={isOnlyCopy ? () => setIsConfirming(true) : discardDraft}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("review.discard.title")}
          message={t("review.discard.message")}
          confirmLabel={t("review.discard.confirm")}
          confirmIcon={Trash2}
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: "28%", aspectRatio: 1 },
  text: { flex: 1 },
  badge: { marginBottom: spacing.sm, marginRight: spacing.xl },
  removeButton: { position: "absolute", top: 0, right: 0 },
});
