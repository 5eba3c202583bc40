import MapIcon from "lucide-react-native/icons/map";
import Unlink from "lucide-react-native/icons/unlink";
import { Button, EmptyState, Screen, useGoBack } from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Shown for a link that matches no screen. */
export function NotFoundScreen() {
  const t = useStrings();
  const goBack = useGoBack();

  return (
    <Screen
      surface
      footer={
        <Button icon={MapIcon} label={t("notFound.back")} onPress={goBack} />
      }
    >
      <EmptyState
        icon={Unlink}
        warning
        title={t("notFound.title")}
        message={t("notFound.message")}
      />
    </Screen>
  );
}
