import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/**
 * A loopback SMTP server that delivers nothing and keeps each recipient's latest sign-in code.
 *
 * @param {(mail: { email: string, code: string }) => void} [onSignInCode]
 */
export async function startMailCatcher(onSignInCode) {
  const codesByEmail = new Map();

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const email = envelope.rcptTo[0].address;
      const code = (await text(stream)).match(/^Subject: (\d{8})/m)?.[1];

      codesByEmail.set(email, code);
      onSignInCode?.({ email, code });
      acknowledge();
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    readSignInCode: (email) => codesByEmail.get(email.toLowerCase()),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
