/** Keeps a number of one channel's deliveries in flight. Each channel has a worker of its own. */

import { setTimeout } from "node:timers/promises";
import type { Channel, ChannelState } from "@wardwave/schemas";
import { type Loop, startLoop } from "../loop";
import { attemptDelivery, type Courier } from "./attempt";
import { claimDeliveries, type Delivery, settleDeliveries } from "./queue";

const BEAT_MS = 500;
const LOCK_WAIT_MS = 5;

export function startDeliveries(courier: Courier, channel: Channel, atOnce: number): Loop {
  const { db, clock, log } = courier.context;
  const inFlight = new Set<Promise<void>>();
  /** By notification. They are kept through an outage, so that what was sent is not sent again. */
  const unrecorded = new Map<string, ChannelState>();

  function begin(delivery: Delivery): void {
    if (unrecorded.has(delivery.notification_id)) return;
    const attempt = attemptDelivery(courier, channel, delivery)
      .then((state) => {
        if (state) unrecorded.set(delivery.notification_id, state);
      })
      .catch((error) => log.error({ channel, err: error }, "delivery waits for its lease to end"))
      .finally(() => {
        inFlight.delete(attempt);
        loop.wake();
      });
    inFlight.add(attempt);
  }

  async function record(): Promise<number> {
    const ended = [...unrecorded].map(([notification_id, state]) => ({ notification_id, state }));
    if (ended.length === 0) return 0;
    const recorded = await settleDeliveries(db, channel, ended);
    for (const id of recorded) unrecorded.delete(id);
    if (recorded.length === 0) await setTimeout(LOCK_WAIT_MS);
    return ended.length;
  }

  const loop = startLoop({
    name: `${channel} deliveries`,
    everyMs: BEAT_MS,
    log,
    async pass() {
      const ended = await record();
      const room = atOnce - inFlight.size;
      const claimed = room > 0 ? await claimDeliveries(db, channel, room, clock.now()) : [];
      for (const delivery of claimed) begin(delivery);
      return ended + claimed.length;
    },
  });

  return {
    wake: loop.wake,
    async drain() {
      const done = (await loop.drain()) + inFlight.size;
      await Promise.all(inFlight);
      return done;
    },
    async stop() {
      await loop.stop();
      await Promise.all(inFlight);
      try {
        while (unrecorded.size > 0) await record();
      } catch (error) {
        log.error({ channel, err: error }, "some deliveries may be sent again");
      }
    },
  };
}
