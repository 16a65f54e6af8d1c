/** Starts everything that one process runs, and stops it in order. */

import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { SECOND } from "@wardwave/core";
import type { DatabaseHandle } from "@wardwave/db";
import { CHANNELS } from "@wardwave/schemas";
import type { Logger } from "pino";
import { createApp } from "./app";
import { startDeliveries } from "./jobs/deliveries/worker";
import { startDirectMail } from "./jobs/direct-mail";
import { startScheduler } from "./jobs/scheduler";
import { startUpkeep } from "./jobs/upkeep";
import { startNewsroom } from "./live/newsroom";
import { acceptSockets, makeClientsCatchUp } from "./live/sockets";
import { createLog } from "./log";
import { createMetrics } from "./metrics";
import { createDispatch } from "./senders/dispatch";
import type { Senders } from "./senders/sender";
import { createAuthenticator } from "./services/accounts/sessions";
import type { News } from "./services/change/news";
import { type Clock, type ServiceContext, systemClock } from "./services/context";
import type { Settings } from "./settings";

const CALLS_GRACE_MS = 15 * SECOND;

export interface ServerOptions {
  /** Whoever opened it closes it, after `stop`. */
  database: DatabaseHandle;
  senders: Senders;
  settings: Settings;
  clock?: Clock;
  log?: Logger;
  /** The folder of the web app's export. */
  webRoot?: string;
}

export interface RunningServer {
  url: string;
  context: ServiceContext;
  /** Resolves once every due timer, delivery and live event has been dealt with. */
  settle(): Promise<void>;
  /** Takes no more calls, and finishes the work in flight. */
  stop(): Promise<void>;
}

async function listen(http: Server, { HOST, PORT }: Settings): Promise<string> {
  // After a restart, every phone in the region reconnects at once.
  await once(http.listen({ host: HOST, port: PORT, backlog: 4096 }), "listening");
  const { port } = http.address() as AddressInfo;
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
}

async function finishCalls(http: Server): Promise<void> {
  http.prependListener("request", (_request, reply) => reply.setHeader("Connection", "close"));
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), CALLS_GRACE_MS);
  await once(http.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, senders, settings, webRoot } = options;
  const { clock = systemClock, log = createLog(settings.LOG_LEVEL) } = options;

  const relay = await database.openRelay?.<News>();
  // Longer than a proxy keeps an idle connection, so that it never reuses one as it closes.
  const http = createServer({ keepAliveTimeout: 125 * SECOND });
  const url = await listen(http, settings).catch(async (error) => {
    await relay?.close();
    throw error;
  });

  // Nothing below waits, so no call arrives before the app is in place.
  const context: ServiceContext = {
    db: database.db,
    clock,
    log,
    channels: CHANNELS.filter((channel) => senders[channel]),
    publicUrl: settings.PUBLIC_URL ?? url,
    defaultCountry: settings.DEFAULT_COUNTRY,
    emailNow: (...email) => directMail.send(...email),
    announce(news) {
      relay?.send(news);
      newsroom.report(news);
      if (news.notifications?.length) for (const worker of workers) worker.wake();
    },
  };
  const metrics = createMetrics();
  const authenticate = createAuthenticator(context, settings.RATE_LIMIT_PER_MINUTE);
  http.on("request", createApp({ context, settings, authenticate, metrics, webRoot }));

  const io = acceptSockets(http, authenticate, metrics);
  const newsroom = startNewsroom(context, io);
  relay?.on("message", newsroom.report).on("gap", () => makeClientsCatchUp(io));

  const dispatch = createDispatch(senders, log, metrics);
  const courier = { context, dispatch, retryBaseMs: settings.RETRY_BASE_MS };
  const directMail = startDirectMail(courier);
  const workers = CHANNELS.map((name) => startDeliveries(courier, name, settings.SENDS_AT_ONCE));
  const timers = startScheduler(context);
  const upkeep = startUpkeep(context, database);
  for (const loop of [...timers, ...workers]) loop.wake();

  // Each stage makes work for the next.
  const stages = [timers, [directMail, ...workers], [newsroom]];
  return {
    url,
    context,
    async settle() {
      let done: number;
      do {
        done = 0;
        for (const job of stages.flat()) done += await job.drain();
      } while (done > 0);
    },
    async stop() {
      const calls = finishCalls(http);
      io.engine.close();
      await Promise.all([calls, upkeep.stop()]);
      for (const stage of stages) await Promise.all(stage.map((job) => job.stop()));
      await relay?.close();
      await Promise.all(context.channels.map((channel) => senders[channel]?.close?.()));
    },
  };
}
