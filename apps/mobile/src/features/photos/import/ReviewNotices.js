import { useRouter } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { useInstanceState } from "../../../runtime/index.js";
import { Banner } from "../../../ui/index.js";
import { usePlan } from "../../session/index.js";
import { describePhotoError } from "../describe-photo-error.js";
import { getPhotoDrafts } from "../instances.js";
import { useStrings } from "../strings.js";
import { usePhotoImport } from "./use-photo-import.js";

/** Whatever stops a photo under `review` from being read, placed or added, each with its next step. */
export function ReviewNotices({ review: { files, target, isOverLimit } }) {
  const t = useStrings();
  const router = useRouter();
  const { isPro } = usePlan();
  const { pickPhotoFiles } = usePhotoImport(target.itemId);
  const importErrors = useInstanceState(
    getPhotoDrafts,
    (state) => state.importErrors,
  );

  const diskFullError = importErrors.find(({ code }) => code === "disk_full");
  const hasHiddenPosition = files.some(
    ({ draft }) => draft.positionSource === "hidden",
  );
  const switchAction = {
    label: t("readOnly.switchMap"),
    onPress: () => router.push("/maps"),
  };
  const upgradeAction = {
    label: t("review.limit.upgrade"),
    onPress: () => router.push("/subscription?reason=photo_limit"),
  };

  return (
    <>
      {!target.map.canEdit && (
        <Banner icon={Lock} title={t("readOnly.title")} action={switchAction} />
      )}
      {importErrors.length > 0 && (
        <Banner
          title={
            diskFullError
              ? describePhotoError(diskFullError)
              : t("review.unreadable", { count: importErrors.length })
          }
        />
      )}
      {hasHiddenPosition && (
        <Banner
          title={t("review.hidden.title")}
          message={t("review.hidden.message")}
          action={{ label: t("review.hidden.action"), onPress: pickPhotoFiles }}
        />
      )}
      {isOverLimit && (
        <Banner
          icon={Lock}
          title={t("review.limit.title", {
            name: target.name,
            limit: target.map.limits.photosPerItem,
          })}
          message={t("review.limit.message")}
          action={isPro ? undefined : upgradeAction}
        />
      )}
    </>
  );
}
