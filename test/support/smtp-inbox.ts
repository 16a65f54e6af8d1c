/** A real SMTP server on loopback that keeps what it is sent. */

import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { eventually } from "./eventually";

export type Mail = ParsedMail & { recipients: string[] };
export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;

export function codeIn(subject = ""): string | undefined {
  return subject.match(/^\d{6}\b/)?.[0];
}

export async function startSmtpInbox() {
  const mails: Mail[] = [];
  const taken = new Set<Mail>();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 50,
    async onData(stream, { envelope }, accept) {
      // A sender that is killed can leave half a mail.
      const mail = await simpleParser(stream).catch(() => null);
      if (!mail || inbox.hanging) return;
      setTimeout(() => {
        mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        accept();
      }, inbox.delayMs);
    },
  });
  // A sender that is killed resets its connections.
  server.on("error", () => {});
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  /** Waits for a mail to this address that no earlier call has returned. */
  async function next(address: string, matches = (_mail: Mail) => true) {
    const mail = await eventually(`a mail to ${address}`, () =>
      inbox.to(address).find((each) => !taken.has(each) && matches(each)),
    );
    taken.add(mail);
    return mail;
  }

  const inbox = {
    /** The settings that make `wardwave serve` send here. */
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
      MAIL_FROM: "Wardwave <cover@example.org>",
    },
    mails,
    /** While true, it reads a mail and never answers. */
    hanging: false,
    delayMs: 0,
    to: (address: string): Mail[] => mails.filter((mail) => mail.recipients.includes(address)),
    next,
    async nextCode(address: string): Promise<string> {
      const { subject } = await next(address, (mail) => Boolean(codeIn(mail.subject)));
      return String(codeIn(subject));
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return inbox;
}
