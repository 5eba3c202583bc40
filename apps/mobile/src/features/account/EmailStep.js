import { radii, spacing } from "@flankline/core/design";
import Clock from "lucide-react-native/icons/clock";
import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Banner,
  Button,
  CONTENT_COLUMN,
  createThemedStyles,
  Text,
  TextField,
  ThemeProvider,
} from "../../ui/index.js";
import { BrandHeader } from "./BrandHeader.js";
import { EMAIL_INPUT_PROPS, parseEmailAddress } from "./email-address.js";
import { useStrings } from "./strings.js";

/** Asks for the email address that a sign-in code is sent to. */
export function EmailStep({
  emailText,
  onChangeText,
  codeRequest,
  onEnterCode,
  onSkip,
}) {
  const styles = useStyles();
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = parseEmailAddress(emailText);
  const waitText = codeRequest.getWaitText(email);
  // The user came back from the code step, or the email left although the response was lost.
  const mayHaveCode =
    waitText !== null && codeRequest.error?.code !== "code_not_sent";

  function submitEmail() {
    setHasSubmitted(true);
    if (email && !waitText) codeRequest.requestCode(email);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ThemeProvider themeName="dark">
        <BrandHeader />
      </ThemeProvider>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.sheet}
        contentContainerStyle={[
          styles.form,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Text role="heading" variant="title">
          {t("email.title")}
        </Text>
        <TextField
          label={t("email.label")}
          placeholder={t("email.placeholder")}
          value={emailText}
          readOnly={codeRequest.isRunning}
          error={hasSubmitted && !email ? t("email.invalid") : undefined}
          autoComplete="email"
          returnKeyType="send"
          onChangeText={onChangeText}
          onSubmitEditing={submitEmail}
          {...EMAIL_INPUT_PROPS}
        />
        <CodeRequestError error={codeRequest.error} />
        <Button
          icon={waitText ? Clock : Mail}
          label={
            waitText ? t("email.retryIn", { time: waitText }) : t("email.send")
          }
          disabled={Boolean(waitText)}
          busy={codeRequest.isRunning}
          onPress={submitEmail}
        />
        {mayHaveCode && (
          <Button
            variant="text"
            label={t("email.haveCode")}
            onPress={onEnterCode}
          />
        )}
        <Button variant="outline" label={t("skipSignIn")} onPress={onSkip} />
        <Text variant="label" color="colorTextSecondary" align="center">
          {t("notAffiliated")}
        </Text>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** Says why a code was not sent. */
export function CodeRequestError({ error }) {
  const t = useStrings();
  if (!error) return null;
  return (
    <Banner
      title={t("email.failed")}
      message={t([`email.reasons.${error.code}`, "email.reasons.unknown"])}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colorSurface },
  sheet: {
    ...theme.elevationFloating,
    flexGrow: 0,
    backgroundColor: theme.colorSurface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  form: {
    ...CONTENT_COLUMN,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    gap: spacing.md,
  },
}));
