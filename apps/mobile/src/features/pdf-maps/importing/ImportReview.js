import { formatByteSize } from "@flankline/core/units";
import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";
import { useInstance, useServices } from "../../../runtime/index.js";
import { Banner, Button, Screen, useAction } from "../../../ui/index.js";
import { getPositionTracker } from "../../position/index.js";
import { useOpenSheet } from "../display/use-open-sheet.js";
import { convertErrorToFailure } from "../pdf-map-error.js";
import { usePdfMaps } from "../pdf-map-instances.js";
import { getProgressRoute } from "../routes.js";
import { useStrings } from "../strings.js";
import { findImportedSheet } from "./add-sheets.js";
import { suggestMapName } from "./file-names.js";
import { FrameDetails } from "./FrameDetails.js";
import { PagePicker } from "./PagePicker.js";
import { findInitialPage, listChosenFrames } from "./review-choices.js";

/** Shows what was read from a PDF, and lets the user choose its pages and frames. */
export function ImportReview({ review, onAddFrames }) {
  const t = useStrings();
  const pdfMaps = usePdfMaps();
  const positionTracker = useInstance(getPositionTracker);
  const mapPages = review.pages.filter((page) => page.mainViewport);
  // The sheets that this review adds must not show as repeats while it closes.
  const [earlierIds] = useState(() => pdfMaps.map(({ id }) => id));
  const earlierPdfMaps = pdfMaps.filter(({ id }) => earlierIds.includes(id));
  const [choices, setChoices] = useState(() => ({
    mapName: suggestMapName(review.fileName, review.title),
    pageIndexes: [
      findInitialPage(mapPages, positionTracker.getCurrentFix()).index,
    ],
    viewportIndexByPage: {},
  }));
  const changeChoices = (changes) => setChoices({ ...choices, ...changes });

  const frames = listChosenFrames(mapPages, choices);
  const findSheet = (frame) =>
    findImportedSheet(earlierPdfMaps, {
      ...frame,
      fingerprint: review.fingerprint,
    });
  const repeatedSheets = frames.map(findSheet).filter(Boolean);
  const newFrames = frames.filter((frame) => !findSheet(frame));
  const lastChosenFrame = frames.find(
    ({ page }) => page.index === choices.pageIndexes.at(-1),
  );

  function selectViewport(page, viewport) {
    changeChoices({
      viewportIndexByPage: {
        ...choices.viewportIndexByPage,
        [page.index]: viewport.index,
      },
    });
  }

  return (
    <Screen
      surface
      closeIcon
      title={t("review.title")}
      footer={
        <ReviewFooter
          newFrames={newFrames}
          repeatedSheets={repeatedSheets}
          onAddFrames={onAddFrames}
        />
      }
    >
      <PagePicker
        review={review}
        pageIndexes={choices.pageIndexes}
        onChange={(pageIndexes) => changeChoices({ pageIndexes })}
      />
      {lastChosenFrame && (
        <FrameDetails
          frame={lastChosenFrame}
          mapName={choices.mapName}
          onRename={(mapName) => changeChoices({ mapName })}
          onSelectViewport={selectViewport}
        />
      )}
    </Screen>
  );
}

function ReviewFooter({ newFrames, repeatedSheets, onAddFrames }) {
  const t = useStrings();
  const openSheet = useOpenSheet();
  const [repeatedSheet] = repeatedSheets;

  if (newFrames.length === 0 && !repeatedSheet)
    return <Button disabled label={t("review.selectPage")} />;
  return (
    <>
      {repeatedSheet && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t("review.repeatedTitle")}
          message={t("review.repeated", {
            count: repeatedSheets.length,
            name: repeatedSheet.name,
          })}
        />
      )}
      {newFrames.length > 0 ? (
        <AddButton frames={newFrames} onAddFrames={onAddFrames} />
      ) : (
        <Button
          icon={MapIcon}
          label={t("review.openExisting")}
          onPress={() => openSheet(repeatedSheet.id)}
        />
      )}
    </>
  );
}

function AddButton({ frames, onAddFrames }) {
  const t = useStrings();
  const router = useRouter();
  const { errorReporter } = useServices();
  const [failure, setFailure] = useState(null);

  const { runAction, isRunning } = useAction(async () => {
    try {
      const [pdfMap] = await onAddFrames(frames);
      router.replace(getProgressRoute(pdfMap.id, { opensWhenReady: true }));
    } catch (error) {
      setFailure(convertErrorToFailure(error, errorReporter));
    }
  });

  return (
    <>
      {failure && (
        <Banner
          title={t(`failure.${failure.code}.title`)}
          message={t(`failure.${failure.code}.message`, {
            missingSize: formatByteSize(failure.missingBytes ?? 0),
          })}
        />
      )}
      <Button
        icon={Check}
        label={t("review.add", { count: frames.length })}
        busy={isRunning}
        onPress={runAction}
      />
    </>
  );
}
