import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import {
  Button,
  CODE_LENGTH,
  CodeInput,
  Row,
  Stack,
  Text,
} from "../../ui/index.js";
import { RequestError, startSession, useApiClient } from "../session/index.js";
import { useStrings } from "./strings.js";

/** The second step of signing in. It submits on the last digit. */
export function CodeForm({ email, codeRequest, onChangeEmail }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const [code, setCode] = useState("");
  const verification = useMutation({
    mutationFn: apiClient.verifyCode,
    onSuccess: startSession,
  });
  const isCodeRefused = verification.error?.status === 400;
  const { countdown } = codeRequest;

  function handleChange(nextCode) {
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH && nextCode !== code)
      verification.mutate({ email, code: nextCode });
  }

  function handleSubmit(event) {
    event.preventDefault();
    verification.mutate({ email, code });
  }

  function resendCode() {
    handleChange("");
    codeRequest.mutate(email);
  }

  return (
    <Stack as="form" gap="lg" onSubmit={handleSubmit}>
      <Stack gap="xs">
        <Text as="h1" variant="titleLarge">
          {t("code.title")}
        </Text>
        <Text tone="secondary">{t("code.message", { email })}</Text>
      </Stack>
      <CodeInput
        label={t("code.label")}
        isNumeric
        value={code}
        error={isCodeRefused && t(`code.errors.${verification.error.code}`)}
        onChange={handleChange}
      />
      {!isCodeRefused && (
        <RequestError title={t("code.failed")} error={verification.error} />
      )}
      <RequestError title={t("email.notSent")} error={codeRequest.error} />
      <Button type="submit" size="large" isBusy={verification.isPending}>
        {t("code.submit")}
      </Button>
      <Row isEven>
        <Button variant="outline" onClick={onChangeEmail}>
          {t("code.changeEmail")}
        </Button>
        <Button
          variant="outline"
          disabled={Boolean(countdown)}
          isBusy={codeRequest.isPending}
          onClick={resendCode}
        >
          {countdown
            ? t("code.resendIn", { time: countdown })
            : t("code.resend")}
        </Button>
      </Row>
    </Stack>
  );
}
