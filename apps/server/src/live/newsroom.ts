/** Gathers news and broadcasts it a batch at a time, so that a busy minute costs few queries. */

import { MINUTE } from "@wardwave/core";
import { type Job, startLoop } from "../jobs/loop";
import type { News } from "../services/change/news";
import type { ServiceContext } from "../services/context";
import { broadcast } from "./broadcast";
import { type LiveServer, makeClientsCatchUp } from "./sockets";

export interface Newsroom extends Job {
  report(news: News): void;
}

export function startNewsroom(context: ServiceContext, io: LiveServer): Newsroom {
  const waiting: News[] = [];
  const loop = startLoop({
    name: "live events",
    everyMs: MINUTE,
    log: context.log,
    async pass() {
      const batch = waiting.splice(0);
      try {
        if (batch.length > 0) await broadcast(context, io, batch);
      } catch (error) {
        waiting.length = 0;
        makeClientsCatchUp(io);
        throw error;
      }
      return batch.length;
    },
  });

  return {
    ...loop,
    report(news) {
      waiting.push(news);
      loop.wake();
    },
  };
}
