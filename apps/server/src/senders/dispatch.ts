/** One attempt to send: bounded in time, counted, and logged without the message's words. */

import { SECOND } from "@wardwave/core";
import type { Channel, User } from "@wardwave/schemas";
import pTimeout from "p-timeout";
import type { Logger } from "pino";
import type { Metrics } from "../metrics";
import type { Senders, SendTarget } from "./sender";

export const SEND_TIMEOUT_MS = 20 * SECOND;

export interface Outgoing {
  user: User;
  title: string;
  body: string;
  target?: SendTarget;
}

/** Says whether the message went. It never throws. */
export type Dispatch = (channel: Channel, message: Outgoing) => Promise<boolean>;

const WORDS = /[\p{L}\p{N}]+/gu;

/** A gateway may quote what it refused, so every word of the message is taken out of its reason. */
function safeReason(error: unknown, { user, title, body }: Outgoing): string {
  const words = new Set(
    [title, body, user.email, user.mobile, user.push_token].join().match(WORDS),
  );
  const reason = error instanceof Error ? error.message : String(error);
  return reason.replace(WORDS, (word) => (words.has(word) ? "…" : word)).slice(0, 300);
}

export function createDispatch(senders: Senders, log: Logger, metrics: Metrics): Dispatch {
  return async (channel, message) => {
    const { user, title, body, target } = message;
    try {
      const sending = Promise.resolve(senders[channel]?.send(user, title, body, target));
      const result = await pTimeout(sending, { milliseconds: SEND_TIMEOUT_MS });
      if (result?.ok !== true) throw result?.error ?? "The sender did not answer { ok: true }";
      metrics.sends.inc({ channel, result: "ok" });
      return true;
    } catch (error) {
      metrics.sends.inc({ channel, result: "error" });
      log.warn({ channel, user_id: user.id, reason: safeReason(error, message) }, "send failed");
      return false;
    }
  };
}
