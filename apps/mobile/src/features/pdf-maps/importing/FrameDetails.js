import { MAX_NAME_LENGTH } from "@flankline/core/sync";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  Banner,
  ListGroup,
  PromptSheet,
  RadioRow,
  Section,
  ValueRow,
} from "../../../ui/index.js";
import { usePosition } from "../../position/index.js";
import { usePreferences } from "../../preferences/index.js";
import { getDatumWarning } from "../datum-warning.js";
import { OffsetBadge, OffsetLine } from "../OffsetBadge.js";
import { measureOffset } from "../sheet-geometry.js";
import { formatGroundSize, formatScale } from "../sheet-text.js";
import { useStrings } from "../strings.js";
import { listPageFrames } from "./review-choices.js";

/** The choice of frame on a page, where it has several, and what the file says about the chosen one. */
export function FrameDetails({
  frame: { page, viewport },
  mapName,
  onRename,
  onSelectViewport,
}) {
  const t = useStrings();
  const { units } = usePreferences();
  const { fix } = usePosition();
  const [isRenaming, setIsRenaming] = useState(false);
  const pageFrames = listPageFrames(page);
  const hasOneFrame = pageFrames.length === 1;
  const offset = fix && measureOffset(viewport, fix);
  const datumWarning = getDatumWarning(viewport);

  return (
    <>
      {page.hasLargerUnreadableViewport && (
        <Banner
          title={t("review.insetTitle")}
          message={t("review.insetMessage")}
        />
      )}
      {datumWarning && (
        <Banner
          title={t(`datumWarning.${datumWarning}.title`)}
          message={t(`datumWarning.${datumWarning}.message`)}
        />
      )}
      {hasOneFrame && offset && <OffsetLine offset={offset} />}
      {!hasOneFrame && (
        <Section
          title={t("review.frames")}
          detail={t("review.frameCount", {
            count: pageFrames.length,
            number: page.index + 1,
          })}
        >
          <ListGroup>
            {pageFrames.map((frame) => {
              const isSelected = frame.viewport.index === viewport.index;
              return (
                <RadioRow
                  key={frame.viewport.index}
                  title={frame.label}
                  subtitle={formatGroundSize(frame.viewport, units)}
                  selected={isSelected}
                  trailing={
                    isSelected &&
                    offset && (
                      <OffsetBadge offset={offset} style={styles.badge} />
                    )
                  }
                  onPress={() => onSelectViewport(page, frame.viewport)}
                />
              );
            })}
          </ListGroup>
        </Section>
      )}
      <Section title={t("review.fromFile")}>
        <ListGroup>
          <ValueRow
            label={t("review.name")}
            value={mapName}
            icon={Pencil}
            onPress={() => setIsRenaming(true)}
          />
          <ValueRow label={t("review.datum")} value={viewport.crs.datumName} />
          <ValueRow
            label={t("review.projection")}
            value={viewport.crs.projectionName}
          />
          <ValueRow label={t("review.scale")} value={formatScale(viewport)} />
          {hasOneFrame && (
            <ValueRow
              label={t("review.coverage")}
              value={formatGroundSize(viewport, units)}
            />
          )}
        </ListGroup>
      </Section>
      {isRenaming && (
        <PromptSheet
          title={t("menu.rename")}
          label={t("review.name")}
          initialValue={mapName}
          maxLength={MAX_NAME_LENGTH}
          onSubmit={onRename}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Large text wraps the badge, which would otherwise take the whole row.
  badge: { maxWidth: 170 },
});
