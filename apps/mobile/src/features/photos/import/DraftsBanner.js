import { useRouter } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { Banner } from "../../../ui/index.js";
import { useDraftFiles } from "../photo-hooks.js";
import { useStrings } from "../strings.js";

/** Leads to the photos that are on no map yet, if there are any. Its props go to `Banner`. */
export function DraftsBanner(bannerProps) {
  const t = useStrings();
  const router = useRouter();
  const count = useDraftFiles().length;
  if (count === 0) return null;

  const action = {
    label: t("drafts.review"),
    onPress: () => router.push("/photo-import"),
  };
  return (
    <Banner
      icon={MapPinOff}
      title={t("drafts.title", { count })}
      action={action}
      {...bannerProps}
    />
  );
}
