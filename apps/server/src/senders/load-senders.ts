/** The senders that the settings ask for: those of the SENDERS module, and SMTP if it has no email. */

import { pathToFileURL } from "node:url";
import { CHANNELS } from "@wardwave/schemas";
import { safeMessage } from "../log";
import type { Settings } from "../settings";
import type { EmailSender, Senders } from "./sender";
import { createSmtpSender } from "./smtp";

async function importSenders(path: string): Promise<Partial<Senders>> {
  const exported = await import(pathToFileURL(path).href).catch((error) => {
    throw new Error(`SENDERS could not be loaded: ${safeMessage(error)}`);
  });
  const channels = CHANNELS.filter((channel) => exported[channel]);
  if (channels.length === 0) throw new Error("SENDERS exports none of email, sms and push.");
  const broken = channels.find((channel) => typeof exported[channel].send !== "function");
  if (broken) throw new Error(`SENDERS exports ${broken} without a send function.`);
  return exported;
}

function smtpSender({ SMTP_URL, MAIL_FROM, SENDS_AT_ONCE }: Settings): EmailSender {
  if (!SMTP_URL) {
    throw new Error(
      "Sign-in codes need email. Set SMTP_URL and MAIL_FROM, or SENDERS to a module that exports email.",
    );
  }
  if (!MAIL_FROM) throw new Error("Set MAIL_FROM to the address that email is sent from.");
  return createSmtpSender(SMTP_URL, MAIL_FROM, SENDS_AT_ONCE);
}

export async function loadSenders(settings: Settings): Promise<Senders> {
  const { email, sms, push } = settings.SENDERS ? await importSenders(settings.SENDERS) : {};
  return { email: email ?? smtpSender(settings), sms, push };
}
