import { useRouter } from "expo-router";
import LogIn from "lucide-react-native/icons/log-in";
import Users from "lucide-react-native/icons/users";
import {
  Banner,
  BottomSheet,
  Button,
  Text,
  useAction,
} from "../../ui/index.js";
import { describeMapDataError, useMapData } from "../map-data/index.js";
import { useSession } from "../session/index.js";
import { useStrings } from "./strings.js";
import { useLimitRedirect } from "./use-limit-redirect.js";

/** Turns a private map into a shared one, after sign-in if needed, and opens its invite. */
export function ShareMapSheet({ map, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const mapData = useMapData();
  const { status } = useSession();
  const redirectOnLimit = useLimitRedirect();

  const { runAction, isRunning, error } = useAction(async () => {
    await mapData.shareMap(map.id).catch(redirectOnLimit);
    onClose();
    router.push(`/map-settings?mapId=${map.id}`);
  });

  const footer =
    status === "signedIn" ? (
      <Button
        icon={Users}
        label={t("share.confirm")}
        busy={isRunning}
        onPress={runAction}
      />
    ) : (
      <Button
        icon={LogIn}
        label={t("share.signIn")}
        onPress={() => router.push("/sign-in")}
      />
    );

  return (
    <BottomSheet
      title={t("share.title", { name: map.name })}
      footer={footer}
      onClose={onClose}
    >
      <Text color="colorTextSecondary">{t("share.message")}</Text>
      {error && <Banner title={describeMapDataError(error)} />}
    </BottomSheet>
  );
}
