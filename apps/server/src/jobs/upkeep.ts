/** Prunes what has expired and compacts the embedded database. A delivery goes as it settles. */

import { iso, MINUTE } from "@wardwave/core";
import { type DatabaseHandle, sessions, signInCodes, tallies } from "@wardwave/db";
import { lte, not, sql } from "drizzle-orm";
import { isLiveSession } from "../services/accounts/sessions";
import type { ServiceContext } from "../services/context";
import { type Loop, startLoop } from "./loop";

export async function pruneExpired({ db, clock }: ServiceContext): Promise<void> {
  const now = iso(clock.now());
  const expiries = [
    [signInCodes, lte(signInCodes.expires_at, now)],
    [sessions, not(isLiveSession(now))],
    [tallies, lte(tallies.resets_at, now)],
  ] as const;
  for (const [table, expired] of expiries) {
    // Rows in use are left for next time, so that processes pruning together cannot deadlock.
    await db.execute(sql`
      delete from ${table}
      where ctid = any(array(select ctid from ${table} where ${expired} for update skip locked))`);
  }
}

export function startUpkeep(context: ServiceContext, database: DatabaseHandle): Loop {
  return startLoop({
    name: "upkeep",
    everyMs: 10 * MINUTE,
    log: context.log,
    async pass() {
      await pruneExpired(context);
      await database.compact?.();
      return 0;
    },
  });
}
