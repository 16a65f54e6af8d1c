/** The stand-in: the real server on a throwaway database, with fake senders and a movable clock. */

import { iso, type Moment, millis } from "@wardwave/core";
import {
  createLog,
  type RunningServer,
  readSettings,
  type ServerOptions,
  type Settings,
  startServer,
} from "@wardwave/server";
import { createBuilders } from "../support/builders";
import { type DatabaseKind, openTestDatabase } from "../support/databases";
import { MovableClock } from "./clock";
import { FakeSender } from "./fake-sender";

export interface StandInOptions extends Pick<ServerOptions, "log" | "webRoot"> {
  database?: DatabaseKind;
  /** Where the clock starts. By default, the real time. */
  now?: Moment;
  settings?: Partial<Settings>;
  /** Used in place of the fakes. `undefined` leaves a channel with no sender. */
  senders?: Partial<ServerOptions["senders"]>;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

export async function startStandIn(options: StandInOptions = {}) {
  const database = await openTestDatabase(options.database ?? "embedded");
  const clock = new MovableClock();
  if (options.now) clock.set(options.now);
  const senders = { email: new FakeSender(), sms: new FakeSender(), push: new FakeSender() };
  const settings = {
    ...readSettings({ PORT: "0", RATE_LIMIT_PER_MINUTE: "1000000", CORS_ORIGINS: "*" }),
    ...options.settings,
  };
  const start = (PORT: number, own?: Partial<Settings>) =>
    startServer({
      database,
      clock,
      senders: { ...senders, ...options.senders },
      settings: { ...settings, ...own, PORT },
      log: options.log ?? createLog("error"),
      webRoot: options.webRoot,
    });

  let server = await start(settings.PORT);
  const siblings: RunningServer[] = [];
  const { url } = server;
  // It outlives a restart.
  const context: RunningServer["context"] = {
    ...server.context,
    announce: (news) => server.context.announce(news),
  };

  async function settle() {
    for (const running of [server, ...siblings]) await running.settle();
  }

  async function moveTo(moment: Moment) {
    // A jump would end the lease of any delivery that was still in flight.
    await settle();
    clock.set(moment);
    await settle();
  }

  return {
    ...createBuilders(url, context),
    url,
    context,
    db: database.db,
    databaseUrl: database.url,
    clock,
    senders,
    settle,
    moveTo,
    advance: (ms: number) => moveTo(iso(millis(clock.now()) + ms)),
    /** Stops the server and starts another on the same database and port. */
    async restart(whileDown?: () => unknown) {
      await server.stop();
      await whileDown?.();
      server = await start(Number(new URL(url).port));
      await settle();
    },
    /** Another server with the same database, clock and senders. Only PostgreSQL shares its events. */
    async addServer(own?: Partial<Settings>) {
      const sibling = await start(0, own);
      siblings.push(sibling);
      return sibling;
    },
    async stop() {
      await Promise.all([server, ...siblings].map((running) => running.stop()));
      await database.close();
    },
  };
}
