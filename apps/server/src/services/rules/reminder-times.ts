/** When reminders fall due. */

import { type SQL, sql } from "drizzle-orm";
import type { Operand } from "./sql";

/** 24 h before the deadline, or halfway there for something that began later than that. */
export function deadlineReminderAt(since: Operand, deadline: Operand): SQL<string> {
  const from = sql`${since}::timestamptz`;
  const to = sql`${deadline}::timestamptz`;
  return sql`case when ${from} <= ${to} - interval '24 hours'
    then ${to} - interval '24 hours' else ${from} + (${to} - ${from}) / 2 end`;
}

/** 12 h before the start, and never for a shift confirmed later than that. Needs `shift_requests`. */
export function shiftReminderAt(confirmedAt: Operand): SQL<string | null> {
  const due = sql`shift_requests.starts_at - interval '12 hours'`;
  return sql`case when ${confirmedAt}::timestamptz <= ${due} then ${due} end`;
}
