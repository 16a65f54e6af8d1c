/** Holds changes just short of their commit, so that a race or a crash comes at the worst moment. */

import { type Database, rowsOf } from "@wardwave/db";
import { sql } from "drizzle-orm";
import { eventually } from "../../support/eventually";

/**
 * `work` is given a way to wait until so many transactions are stuck, here or behind each other.
 * This resolves once they have all been let go and have ended.
 */
export async function whileStalled(
  db: Database,
  work: (untilStuck: (count: number) => Promise<unknown>) => Promise<unknown>,
) {
  async function transactions(which = sql`true`) {
    const rows = await rowsOf<{ name: string }>(
      db,
      sql`select concat(pid, xact_start) as name from pg_stat_activity
        where datname = current_database() and ${which}`,
    );
    return rows.map(({ name }) => name);
  }

  let stuck: string[] = [];
  await db.transaction(async (tx) => {
    // A change writes to one of these after it has read and decided everything.
    await tx.execute(sql`lock table history, reminder_ledger in exclusive mode`);
    await work((count) =>
      eventually(`${count} stuck transactions`, async () => {
        stuck = await transactions(sql`wait_event_type = 'Lock'`);
        return stuck.length >= count;
      }),
    );
  });
  await eventually("them to end", async () =>
    (await transactions()).every((name) => !stuck.includes(name)),
  );
}
