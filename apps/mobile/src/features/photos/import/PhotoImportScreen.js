import { MAX_NOTES_LENGTH } from "@flankline/core/sync";
import Check from "lucide-react-native/icons/check";
import Images from "lucide-react-native/icons/images";
import { useInstanceState } from "../../../runtime/index.js";
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Spinner,
  TextField,
} from "../../../ui/index.js";
import { describePhotoError } from "../describe-photo-error.js";
import { getPhotoDrafts } from "../instances.js";
import { useStrings } from "../strings.js";
import { DraftCard } from "./DraftCard.js";
import { ReviewNotices } from "./ReviewNotices.js";
import { usePhotoImport } from "./use-photo-import.js";
import { usePhotoReview } from "./use-photo-review.js";

/** Reviews the photos that are on no map yet. Leaving the screen keeps them. */
export function PhotoImportScreen() {
  const t = useStrings();
  const review = usePhotoReview();
  const { pickPhotos } = usePhotoImport();
  const remainingCount = useInstanceState(
    getPhotoDrafts,
    (state) => state.remainingCount,
  );
  const count = review.files.length + remainingCount;
  const title = t("review.title", { count });

  if (count === 0) {
    return (
      <Screen
        title={title}
        closeIcon
        footer={
          <Button
            icon={Images}
            label={t("review.choose")}
            onPress={pickPhotos}
          />
        }
      >
        <ReviewNotices review={review} />
        <EmptyState
          icon={Images}
          title={t("review.emptyTitle")}
          message={t("review.emptyMessage")}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      closeIcon
      footer={
        review.target.map.canEdit && (
          <AddFooter review={review} isReading={remainingCount > 0} />
        )
      }
    >
      <ReviewNotices review={review} />
      {review.files.map((file) => (
        <DraftCard key={file.photoId} file={file} />
      ))}
      {remainingCount > 0 && (
        <ListGroup>
          <ListRow
            leading={<Spinner />}
            title={t("review.reading", { count: remainingCount })}
          />
        </ListGroup>
      )}
      <TextField
        label={t("review.note", { count })}
        placeholder={t("addNote")}
        maxLength={MAX_NOTES_LENGTH}
        returnKeyType="done"
        value={review.note}
        onChangeText={review.setNote}
      />
    </Screen>
  );
}

function AddFooter({ review, isReading }) {
  const t = useStrings();
  const { files, placedCount, target, isOverLimit, isAdding, addError } =
    review;

  function getLabel() {
    if (placedCount === 0 && !isReading) return t("review.placeFirst");
    if (isOverLimit) return t("review.addUnattached");
    if (placedCount < files.length)
      return t("review.addPlaced", { count: placedCount });
    return t("review.add", { name: target.name });
  }

  return (
    <>
      {addError && <Banner title={describePhotoError(addError)} />}
      <Button
        icon={Check}
        label={getLabel()}
        haptic="success"
        disabled={isReading || placedCount === 0}
        busy={isAdding}
        onPress={isOverLimit ? review.addToMap : review.addToTarget}
      />
    </>
  );
}
