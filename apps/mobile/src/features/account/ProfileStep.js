import Check from "lucide-react-native/icons/check";
import { Button, Logo, Screen, Text } from "../../ui/index.js";
import { ProfileRows } from "./ProfileRows.js";
import { useStrings } from "./strings.js";

/** Offers a new account its name, callsign and vehicle. */
export function ProfileStep({ onDone }) {
  const t = useStrings();

  return (
    <Screen
      surface
      closeIcon
      footer={
        <Button icon={Check} label={t("profile.done")} onPress={onDone} />
      }
    >
      <Logo />
      <Text role="heading" variant="titleLarge">
        {t("profile.title")}
      </Text>
      <Text color="colorTextSecondary">{t("profile.message")}</Text>
      <ProfileRows includesName />
    </Screen>
  );
}
