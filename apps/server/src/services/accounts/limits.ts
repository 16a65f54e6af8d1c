/** Rate limits. They are counted in the database, so they hold across processes and restarts. */

import { countdownLabel, DAY, iso, MINUTE, millis } from "@wardwave/core";
import { type Database, rowsOf } from "@wardwave/db";
import { type SQL, sql } from "drizzle-orm";
import { Refusal } from "../../refusal";
import type { Operand } from "../rules/sql";

const COUNTED = {
  calls: { window: MINUTE, excess: "Too many calls." },
  codes: { window: 15 * MINUTE, excess: "Too many codes were sent to this address." },
  guesses: { window: DAY, excess: "Too many wrong codes were entered for this address." },
} as const;
type Counted = keyof typeof COUNTED;

export interface Tally {
  count: number;
  resets_at: string;
}

export class LimitReached extends Refusal {
  readonly waitMs: number;

  constructor(what: Counted, tally: Tally, now: Date) {
    const waitMs = millis(tally.resets_at) - millis(now);
    super("rate_limited", `${COUNTED[what].excess} Try again in ${countdownLabel(waitMs)}.`);
    this.waitMs = waitMs;
  }
}

export function tallyKey(what: Counted, subject: Operand): SQL {
  return sql`${sql.raw(`'${what} '`)} || ${subject}::text`;
}

/** A statement that counts one more against each `subject` of a relation, giving its Tally. */
export function addToTally(what: Counted, subjects: SQL, now: Operand): SQL {
  const lapsed = sql`tallies.resets_at <= ${now}`;
  const window = sql.raw(`interval '${COUNTED[what].window} ms'`);
  return sql`
    insert into tallies (key, count, resets_at)
    select ${tallyKey(what, sql`subject`)}, 1, ${now}::timestamptz + ${window}
    from (${subjects}) as counted (subject)
    on conflict (key) do update set
      count = case when ${lapsed} then 1 else tallies.count + 1 end,
      resets_at = case when ${lapsed} then excluded.resets_at else tallies.resets_at end
    returning count, resets_at`;
}

/** Counts one more, and refuses it if that is more than `allowed`. */
export async function spend(
  db: Database,
  what: Counted,
  subject: string,
  allowed: number,
  now: Date,
): Promise<void> {
  const [tally] = await rowsOf<Tally>(db, addToTally(what, sql`select ${subject}::text`, iso(now)));
  if (tally && tally.count > allowed) throw new LimitReached(what, tally, now);
}
