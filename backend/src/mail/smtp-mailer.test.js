import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { createSmtpMailer } from "./smtp-mailer.js";

const MESSAGE = { to: "ridge1@example.org", subject: "Code", text: "12345678" };

async function createMailer(t, handlers) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    ...handlers,
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  t.after(() => smtpServer.close());

  return createSmtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: "sign-in@flankline.test",
  });
}

test("delivers a message over SMTP", async (t) => {
  let receivedText;
  const mailer = await createMailer(t, {
    async onData(stream, session, acknowledge) {
      receivedText = await text(stream);
      acknowledge();
    },
  });

  await mailer.sendMail(MESSAGE);

  assert.match(
    receivedText,
    /From: sign-in@flankline\.test.*To: ridge1@example\.org.*12345678/s,
  );
});

test("rejects when the SMTP server refuses the recipient", async (t) => {
  const mailer = await createMailer(t, {
    onRcptTo: (address, session, respond) => respond(new Error("No such user")),
  });

  await assert.rejects(mailer.sendMail(MESSAGE), { code: "EENVELOPE" });
});
