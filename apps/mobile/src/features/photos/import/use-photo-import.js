import { usePathname, useRouter } from "expo-router";
import { useServices } from "../../../runtime/index.js";
import { useAction, useSnackbar } from "../../../ui/index.js";
import { describePhotoError } from "../describe-photo-error.js";
import { getPhotoDrafts } from "../instances.js";

const REVIEW_ROUTE = "/photo-import";

/**
 * Returns functions that open a picker and then the review screen: `pickPhotos` for the library,
 * and `pickPhotoFiles` for photos whose position the library hid.
 */
export function usePhotoImport(itemId) {
  const services = useServices();
  const router = useRouter();
  const isReviewOpen = usePathname() === REVIEW_ROUTE;
  const showSnackbar = useSnackbar();

  const { runAction: importFrom } = useAction(async (openPicker, options) => {
    try {
      const assets = await openPicker();
      if (assets.length === 0) return;

      getPhotoDrafts(services).importPhotos(assets, { itemId, ...options });
      if (!isReviewOpen) router.push(REVIEW_ROUTE);
    } catch (error) {
      showSnackbar({ message: describePhotoError(error), tone: "warning" });
    }
  });

  return {
    pickPhotos: () => importFrom(services.photoLibrary.pickPhotos),
    pickPhotoFiles: () =>
      importFrom(services.photoLibrary.pickPhotoFiles, {
        replacesHidden: true,
      }),
  };
}
