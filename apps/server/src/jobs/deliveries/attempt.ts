/** What becomes of one claimed delivery: sent, skipped, failed, or put back for later. */

import { setTimeout } from "node:timers/promises";
import { APP_BASE_PATH, appPathFor, iso, millis } from "@wardwave/core";
import type { Channel, ChannelState } from "@wardwave/schemas";
import type { Dispatch, Outgoing } from "../../senders/dispatch";
import { fitSms } from "../../senders/sms-text";
import type { ServiceContext } from "../../services/context";
import { hurryEarlier } from "./order";
import { type Delivery, putBack } from "./queue";

const RETRIES = 3;
const BACKOFF = 4;
const TURN_WAIT_MS = 100;
const ADDRESS = { email: "email", sms: "mobile", push: "push_token" } as const;

export interface Courier {
  context: ServiceContext;
  dispatch: Dispatch;
  retryBaseMs: number;
}

/** The wait before the next attempt, or null when there is to be none. */
export function retryWait(baseMs: number, failures: number): number | null {
  return failures > RETRIES ? null : baseMs * BACKOFF ** (failures - 1);
}

function compose(channel: Channel, delivery: Delivery, publicUrl: string): Outgoing {
  const link = publicUrl + APP_BASE_PATH + appPathFor(delivery.target);
  if (channel === "email") return { ...delivery, body: `${delivery.body}\n\n${link}` };
  return channel === "sms" ? { ...delivery, ...fitSms(delivery, link) } : delivery;
}

/** Gives the channel's final state, or null if the delivery went back in the queue. */
export async function attemptDelivery(
  { context, dispatch, retryBaseMs }: Courier,
  channel: Channel,
  delivery: Delivery,
): Promise<ChannelState | null> {
  const { db, clock, channels, publicUrl } = context;
  const { user } = delivery;
  // They may have switched the channel off, or signed out of their phone, since it was queued.
  const reachable = user[`notify_${channel}`] && user[ADDRESS[channel]];
  if (delivery.outdated || !reachable || !channels.includes(channel)) return "skipped";

  if (delivery.behind) {
    const due_at = await hurryEarlier(db, channel, delivery.notification_id, clock.now());
    await setTimeout(TURN_WAIT_MS);
    await putBack(db, delivery, { due_at });
    return null;
  }

  if (await dispatch(channel, compose(channel, delivery, publicUrl))) return "sent";

  const attempts = delivery.attempts + 1;
  const wait = retryWait(retryBaseMs, attempts);
  if (wait === null) return "failed";
  await putBack(db, delivery, { attempts, due_at: iso(millis(clock.now()) + wait) });
  return null;
}
