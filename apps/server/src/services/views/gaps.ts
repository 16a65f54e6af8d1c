/** What still needs cover. The board, its totals and the order of lists all count it this way. */

import { type SQL, sql } from "drizzle-orm";

/** Slots whose remaining hours were posted again. Needs `shifts`. */
export const repostedSlots = sql<number>`(
  select coalesce(sum(rest.slots), 0) from shifts rest
  where rest.rest_of_id = shifts.id and rest.status <> 'cancelled'
)`;

/** A reposted slot counts on the shift that took it over. Needs `shifts`. */
export function unfilledSlots(now: SQL): SQL<number> {
  // Only a shift that has started can have been reposted, which spares the rest a look-up.
  return sql`greatest(0, shifts.slots - shifts.filled - case
    when shifts.status = 'open' and shifts.starts_at <= ${now} then ${repostedSlots} else 0
  end)`;
}

/** Needs `shifts`. */
export function isGap(now: SQL): SQL<boolean> {
  return sql`(shifts.status = 'open' and shifts.ends_at > ${now} and ${unfilledSlots(now)} > 0)`;
}

/** Needs `shift_lists`. */
export const isPublished = sql<boolean>`shift_lists.status <> 'draft'`;
