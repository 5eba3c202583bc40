import { useInstanceState, useServices } from "../../../runtime/index.js";
import { Banner } from "../../../ui/index.js";
import { useStrings } from "../strings.js";
import {
  getTrackRecorder,
  useHasBackgroundAccess,
} from "./recorder-instance.js";

/** Warns of whatever could lose part of the recording. `floating` is the short form for the map. */
export function RecordingBanners({ floating }) {
  const t = useStrings();
  const hasBackgroundAccess = useHasBackgroundAccess();
  const hasUnwrittenChanges = useInstanceState(
    getTrackRecorder,
    (state) => state.hasUnwrittenChanges,
  );
  const { linking } = useServices();

  return (
    <>
      {hasUnwrittenChanges && (
        <Banner
          floating={floating}
          title={t("storage.title")}
          message={t("storage.message")}
        />
      )}
      {!hasBackgroundAccess && (
        <Banner
          floating={floating}
          title={t("foreground.title")}
          message={!floating && t("foreground.message")}
          action={{
            label: t("foreground.action"),
            onPress: linking.openSettings,
          }}
        />
      )}
    </>
  );
}
