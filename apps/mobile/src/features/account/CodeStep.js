import { spacing } from "@flankline/core/design";
import Clock from "lucide-react-native/icons/clock";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useInstance } from "../../runtime/index.js";
import {
  Banner,
  Button,
  CODE_LENGTH,
  CodeInput,
  Logo,
  Screen,
  Spinner,
  StatusLine,
  Text,
  useAction,
  useBackHandler,
} from "../../ui/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import { CodeRequestError } from "./EmailStep.js";
import { useStrings } from "./strings.js";

/** Takes the emailed code, and submits it on its last digit. */
export function CodeStep({ email, codeRequest, onBack, onSkip, onSignedIn }) {
  const t = useStrings();
  const session = useInstance(getSession);
  const [code, setCode] = useState("");
  const {
    runAction: verifyCode,
    isRunning,
    error,
  } = useAction(async (digits) =>
    onSignedIn(await session.verifyCode(email, digits)),
  );
  const waitText = codeRequest.getWaitText(email);
  const hasError = Boolean(error) && code.length === CODE_LENGTH;
  useBackHandler(onBack);

  function handleChangeText(text) {
    if (isRunning) return;

    // A pasted code replaces the digits that it was appended to.
    const pastedCode = text.slice(code.length).match(/\d{8}/)?.[0];
    const digits = pastedCode ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verifyCode(digits);
  }

  function requestNewCode() {
    setCode("");
    codeRequest.requestCode(email);
  }

  return (
    <Screen surface onBack={onBack}>
      <Logo />
      <View style={styles.heading}>
        <Text role="heading" variant="titleLarge">
          {t("code.title")}
        </Text>
        <Text color="colorTextSecondary">
          {t("code.sentTo")}
          <Text weight={500}>{email}</Text>
        </Text>
      </View>
      <CodeInput
        label={t("code.label")}
        value={code}
        invalid={hasError}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
      />
      {isRunning && <Spinner />}
      {hasError && (
        <Banner
          title={t(`code.errors.${error.code}`, describeMapDataError(error))}
          action={
            error.isRetryable
              ? { label: t("code.retry"), onPress: () => verifyCode(code) }
              : undefined
          }
        />
      )}
      <CodeRequestError error={codeRequest.error} />
      {waitText ? (
        <StatusLine
          icon={Clock}
          text={t("code.resendIn", { time: waitText })}
        />
      ) : (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t("code.resend")}
          busy={codeRequest.isRunning}
          onPress={requestNewCode}
        />
      )}
      <View style={styles.skip}>
        <Text variant="label" color="colorTextSecondary" align="center">
          {t("privateMapsWork")}
        </Text>
        <Button variant="outline" label={t("skipSignIn")} onPress={onSkip} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  skip: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.md },
});
