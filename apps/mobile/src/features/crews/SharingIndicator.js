import { radii, spacing } from "@flankline/core/design";
import { formatDateTime } from "@flankline/core/units";
import Radio from "lucide-react-native/icons/radio";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { View } from "react-native";
import { useInstanceState, useNow } from "../../runtime/index.js";
import {
  BottomSheet,
  createThemedStyles,
  ListGroup,
  StatusLine,
  Text,
  Touchable,
} from "../../ui/index.js";
import { useMaps } from "../map-data/index.js";
import { getPositionTracker } from "../position/index.js";
import {
  filterSharingMaps,
  PUBLISH_INTERVAL_MS,
} from "./create-position-publisher.js";
import { getPositionPublisher } from "./crew-instances.js";
import { LocationSharingRow } from "./LocationSharingRow.js";
import { useStrings } from "./strings.js";

const MAX_FIX_GAP_MS = 3 * PUBLISH_INTERVAL_MS;

function getSharingState({ access, lastFixAt, isQueued, nowMs }) {
  if (access !== null && access !== "granted") return "denied";
  if (lastFixAt === null || nowMs - lastFixAt > MAX_FIX_GAP_MS)
    return "searching";
  return isQueued ? "queued" : "sending";
}

function ActiveIndicator({ maps }) {
  const styles = useStyles();
  const t = useStrings();
  const nowMs = useNow(5_000);
  const access = useInstanceState(getPositionTracker, (state) => state.access);
  const { lastFixAt, lastSentAt, isQueued } =
    useInstanceState(getPositionPublisher);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const state = getSharingState({ access, lastFixAt, isQueued, nowMs });
  const isSending = state === "sending";
  const lastSent = lastSentAt
    ? t("sharing.lastSent", { time: formatDateTime(lastSentAt, nowMs) })
    : t("sharing.notSent");

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.target}>
        <View style={[styles.pill, !isSending && styles.warning]}>
          <StatusLine
            icon={isSending ? Radio : TriangleAlert}
            color={isSending ? "colorLocation" : "colorWarning"}
            weight={500}
            text={t(`sharing.indicator.${state}`)}
          />
        </View>
      </Touchable>
      {isSheetOpen && (
        <BottomSheet
          title={t("sharing.sheetTitle")}
          subtitle={lastSent}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text color="colorTextSecondary">
            {t("sharing.sheetMessage", { count: maps.length })}
          </Text>
          <ListGroup>
            {maps.map((map) => (
              <LocationSharingRow
                key={map.id}
                mapId={map.id}
                title={map.name}
              />
            ))}
          </ListGroup>
        </BottomSheet>
      )}
    </>
  );
}

/** Shown while the position is shared on any map, and says whether it is really getting through. */
export function SharingIndicator() {
  const maps = filterSharingMaps(useMaps());
  return maps.length > 0 ? <ActiveIndicator maps={maps} /> : null;
}

const useStyles = createThemedStyles((theme) => ({
  target: {
    alignSelf: "flex-start",
    minHeight: 48,
    justifyContent: "center",
    borderRadius: radii.full,
  },
  pill: {
    ...theme.elevationFloating,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: theme.colorLocationSurface,
  },
  warning: { backgroundColor: theme.colorWarningSurface },
}));
