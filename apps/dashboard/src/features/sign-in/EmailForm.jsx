import { Clock, Mail } from "lucide-react";
import { Button, Stack, Text, TextField } from "../../ui/index.js";
import { RequestError } from "../session/index.js";
import { useStrings } from "./strings.js";

/** The first step of signing in. */
export function EmailForm({ email, codeRequest, onEmailChange }) {
  const t = useStrings();
  const { error } = codeRequest;
  const countdown = error && codeRequest.countdown;
  const isInvalid = error?.code === "invalid_request";

  function handleSubmit(event) {
    event.preventDefault();
    codeRequest.mutate(email);
  }

  return (
    <Stack as="form" gap="lg" noValidate onSubmit={handleSubmit}>
      <Stack gap="xs">
        <Text as="h1" variant="titleLarge">
          {t("email.title")}
        </Text>
        <Text tone="secondary">{t("email.message")}</Text>
      </Stack>
      <TextField
        label={t("email.label")}
        type="email"
        autoComplete="email"
        autoFocus
        value={email}
        error={isInvalid && t("email.invalid")}
        onChange={onEmailChange}
      />
      {!isInvalid && <RequestError title={t("email.notSent")} error={error} />}
      <Button
        type="submit"
        size="large"
        icon={countdown ? Clock : Mail}
        isBusy={codeRequest.isPending}
        disabled={Boolean(countdown)}
      >
        {countdown
          ? t("email.retryIn", { time: countdown })
          : t("email.submit")}
      </Button>
    </Stack>
  );
}
