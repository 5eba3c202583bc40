import { createTransport } from "nodemailer";

// Shorter than the clients' request timeout, so that they get "Could not send code".
const SMTP_TIMEOUT_MS = 10_000;

/** Sends plain-text mail through the server at `SMTP_URL`. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  // Given a URL, nodemailer reads its other options from the query string only.
  const url = new URL(SMTP_URL);
  for (const option of [
    "connectionTimeout",
    "greetingTimeout",
    "socketTimeout",
  ]) {
    if (!url.searchParams.has(option))
      url.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = createTransport(url.href);

  return {
    /** @param {{ to: string, subject: string, text: string }} message */
    async sendMail(message) {
      await transport.sendMail({ ...message, from: MAIL_FROM });
    },
  };
}
