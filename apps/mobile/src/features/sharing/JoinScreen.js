import { spacing } from "@flankline/core/design";
import { ROLE_NAMES } from "@flankline/core/people";
import { useLocalSearchParams, useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import MapIcon from "lucide-react-native/icons/map";
import QrCode from "lucide-react-native/icons/qr-code";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useServices } from "../../runtime/index.js";
import {
  Badge,
  Banner,
  Button,
  CODE_LENGTH,
  CodeInput,
  Illustration,
  Screen,
  Text,
  useAction,
} from "../../ui/index.js";
import {
  QueryStatus,
  SignInRequired,
  useServerQuery,
} from "../account/index.js";
import { VEHICLE_ICONS } from "../crews/index.js";
import { describeMapDataError, useMapData } from "../map-data/index.js";
import { hasAmbiguousCharacter, parseInviteCode } from "./invite-code.js";
import { useStrings } from "./strings.js";

/** Joins a shared map by a typed code, or by the `code` of a link or QR code, after showing what it is. */
export function JoinScreen() {
  const t = useStrings();
  const { code = "" } = useLocalSearchParams();

  return (
    <SignInRequired title={t("join.title")} reason={t("join.signInReason")}>
      <JoinForm key={code} initialCode={parseInviteCode(String(code))} />
    </SignInRequired>
  );
}

function JoinForm({ initialCode }) {
  const t = useStrings();
  const router = useRouter();
  const mapData = useMapData();
  const { haptics } = useServices();
  const [code, setCode] = useState(initialCode);
  const isAmbiguous = hasAmbiguousCharacter(code);
  const isComplete = code.length === CODE_LENGTH && !isAmbiguous;
  const query = useServerQuery(
    ["invitePreview", code],
    (apiClient) => apiClient.previewInvite(code),
    { enabled: isComplete },
  );
  const invite = query.isSuccess ? query.data : null;
  const isInvalid = query.error?.code === "invite_invalid";

  const {
    runAction: joinMap,
    isRunning,
    error,
  } = useAction(async () => {
    const map = await mapData.joinMap(code);
    await mapData.switchMap(map.id);
    haptics.playHaptic("success");
    router.dismissTo("/");
  });

  function handleChangeText(text) {
    const newCode = parseInviteCode(text, code);
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) Keyboard.dismiss();
  }

  const footer = invite ? (
    <Button
      icon={Check}
      label={t(invite.role ? "join.open" : "join.join")}
      busy={isRunning}
      onPress={joinMap}
    />
  ) : (
    <Button
      variant="outline"
      icon={ScanLine}
      label={t("join.scan")}
      onPress={() => router.replace("/scanner")}
    />
  );

  return (
    <Screen surface closeIcon title={t("join.title")} footer={footer}>
      <CodeInput
        label={t("join.label")}
        value={code}
        invalid={isInvalid || isAmbiguous}
        autoFocus={initialCode === ""}
        autoCapitalize="characters"
        onChangeText={handleChangeText}
      />
      {isAmbiguous && (
        <Banner title={t("join.misread")} message={t("join.misreadMessage")} />
      )}
      {isInvalid && (
        <Banner title={t("join.invalid")} message={t("join.invalidMessage")} />
      )}
      {(!isComplete || isInvalid) && (
        <>
          <Text color="colorTextSecondary">{t("join.message")}</Text>
          <Illustration icon={QrCode} warning={isInvalid} />
        </>
      )}
      {isComplete && !isInvalid && <QueryStatus query={query} />}
      {invite && <InviteSummary invite={invite} />}
      {error && <Banner title={describeMapDataError(error)} />}
    </Screen>
  );
}

function InviteSummary({ invite: { mapName, ownerName, memberCount, role } }) {
  const t = useStrings();
  const textKey = role ? "join.alreadyMember" : "join.asViewer";

  return (
    <>
      <Illustration
        icon={MapIcon}
        satelliteIcons={Object.values(VEHICLE_ICONS)}
      />
      <View style={styles.summary}>
        <Badge tone="success" icon={CircleCheck} label={t("join.found")} />
        <Text role="heading" variant="title">
          {mapName}
        </Text>
        <Text variant="label" color="colorTextSecondary">
          {t("join.sharedBy", {
            name: ownerName,
            people: t("people", { count: memberCount }),
          })}
        </Text>
      </View>
      <Banner
        tone="neutral"
        icon={Eye}
        title={t(textKey)}
        message={t(`${textKey}Message`, { role: ROLE_NAMES[role] })}
      />
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
