/** The three interfaces that messages leave through. */

import type { LinkTarget } from "@wardwave/core";
import type { User } from "@wardwave/schemas";

export type SendResult = { ok: true } | { ok: false; error: unknown };

/** What a tap on the message should open. */
export type SendTarget = Required<LinkTarget>;

export interface Sender {
  send(user: User, title: string, body: string, target?: SendTarget): Promise<SendResult>;
  /** Called once at shutdown, after the last send. */
  close?(): void | Promise<void>;
}

export type EmailSender = Sender;
export type SmsSender = Sender;
export type PushSender = Sender;

export interface Senders {
  email: EmailSender;
  sms?: SmsSender;
  push?: PushSender;
}
