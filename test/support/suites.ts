/** Gives a Vitest suite its stand-in, on one database or on each. */

import { afterAll, beforeAll, describe } from "vitest";
import { type StandIn, type StandInOptions, startStandIn } from "../stand-in";
import type { DatabaseKind } from "./databases";

export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** One stand-in for the tests of the enclosing suite. It is filled in before the first runs. */
export function sharedStandIn(options?: StandInOptions): StandIn {
  const server = {} as StandIn;
  beforeAll(async () => {
    Object.assign(server, await startStandIn(options));
  });
  afterAll(() => server.stop?.());
  return server;
}

export function forEachDatabase(suite: (database: DatabaseKind) => void): void {
  describe("on the embedded database", () => suite("embedded"));
  describe.runIf(hasPostgres)("on PostgreSQL", () => suite("postgres"));
}

export function onBothDatabases(suite: (server: StandIn) => void, options?: StandInOptions): void {
  forEachDatabase((database) => suite(sharedStandIn({ ...options, database })));
}

export function onPostgres(suite: (server: StandIn) => void, options?: StandInOptions): void {
  describe.runIf(hasPostgres)("on PostgreSQL", () =>
    suite(sharedStandIn({ ...options, database: "postgres" })),
  );
}
