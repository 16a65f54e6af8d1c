/** Lengths of time and hospital dates in SQL. */

import { and, type SQL, sql } from "drizzle-orm";
import type { ServiceContext } from "../../context";

export function nowOf(context: ServiceContext): string {
  return context.clock.now().toISOString();
}

/** Elapsed time, which a change of clocks does not stretch. */
export function interval(milliseconds: number): SQL {
  return sql.raw(`interval '${milliseconds} milliseconds'`);
}

/** Needs `hospitals`. */
export function hospitalDate(instant: SQL): SQL<string> {
  return sql`(${instant} at time zone hospitals.timezone)::date`;
}

/**
 * The shift starts between two inclusive dates on its hospital's clock. The looser bounds in UTC
 * let an index narrow the search. Needs `shifts` and `hospitals`.
 */
export function startsBetween(from: SQL | undefined, to: SQL | undefined): SQL | undefined {
  const date = hospitalDate(sql`shifts.starts_at`);
  return and(
    from &&
      sql`${date} >= ${from}::date
        and shifts.starts_at > (${from}::date - 1)::timestamp at time zone 'UTC'`,
    to &&
      sql`${date} <= ${to}::date
        and shifts.starts_at < (${to}::date + 2)::timestamp at time zone 'UTC'`,
  );
}
