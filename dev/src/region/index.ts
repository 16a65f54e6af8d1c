/** Builds the sample region by playing its last weeks through a real server, timers and all. */

import { DAY, millis } from "@wardwave/core";
import type { DatabaseHandle } from "@wardwave/db";
import { createLog, readSettings, startServer } from "@wardwave/server";
import { MovableClock } from "@wardwave/test/stand-in/clock";
import { FakeSender } from "@wardwave/test/stand-in/fake-sender";
import * as liveStories from "./live-stories";
import { populate } from "./populate";
import * as settledStories from "./settled-stories";
import { Stage } from "./stage";

const HISTORY = 24 * DAY;

export async function buildRegion(database: DatabaseHandle, now: number): Promise<void> {
  const clock = new MovableClock();
  clock.set(now - HISTORY);
  const server = await startServer({
    database,
    clock,
    senders: { email: new FakeSender() },
    settings: readSettings({ PORT: "0", RATE_LIMIT_PER_MINUTE: "100000", SENDS_AT_ONCE: "500" }),
    log: createLog("error"),
  });

  async function waitUntil(moment: number): Promise<void> {
    if (moment <= millis(clock.now())) return;
    clock.set(moment);
    await server.settle();
  }

  try {
    const stage = new Stage(await populate(server), now);
    const waiting = Object.values({ ...settledStories, ...liveStories }).map((tell) => ({
      story: tell(stage),
      until: 0,
    }));
    for (let next = waiting.shift(); next; next = waiting.shift()) {
      await waitUntil(next.until);
      const step = await next.story.next();
      if (!step.done) waiting.push({ story: next.story, until: step.value });
      waiting.sort((a, b) => a.until - b.until);
    }
  } finally {
    await server.stop();
  }
  await database.compact?.();
}
