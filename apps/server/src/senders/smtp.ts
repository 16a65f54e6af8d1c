/** Email by SMTP, over a pool of connections. */

import { createTransport } from "nodemailer";
import { SEND_TIMEOUT_MS } from "./dispatch";
import { emailHtml } from "./email-html";
import type { EmailSender } from "./sender";

/** Kept free of notifications, so that a sign-in code never waits for a connection. */
const CODE_CONNECTIONS = 2;
/** A silent connection is dropped before its send is given up, so that it cannot deliver late. */
const SILENCE_MS = SEND_TIMEOUT_MS * 0.75;

export function createSmtpSender(url: string, from: string, sendsAtOnce: number): EmailSender {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: sendsAtOnce + CODE_CONNECTIONS,
    maxRequeues: 0,
    connectionTimeout: SILENCE_MS,
    greetingTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
  });
  return {
    async send({ name, email }, title, body) {
      await transport.sendMail({
        from,
        to: { name, address: email },
        subject: title,
        text: body,
        html: emailHtml(title, body),
        headers: { "Auto-Submitted": "auto-generated" },
      });
      return { ok: true };
    },
    close: () => transport.close(),
  };
}
